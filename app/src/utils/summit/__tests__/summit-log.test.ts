import { fillMissingYears, searchSummits, sortSummits } from "../summit-log";

const SUMMITS = [
  { id: "high", name: "Zimba", eleM: 2643, ascentCount: 1, lastDate: "2024-07-01" },
  { id: "unnamed", name: null, eleM: 2200, ascentCount: 1, lastDate: "2026-07-01" },
  { id: "low", name: "Älpli", eleM: 1800, ascentCount: 5, lastDate: "2025-07-01" },
];

it.each([
  ["latest", ["unnamed", "low", "high"]],
  ["highest", ["high", "unnamed", "low"]],
  ["mostClimbed", ["low", "high", "unnamed"]],
  ["name", ["low", "high", "unnamed"]],
])("sorts by %s", (order, expectedIds) => {
  expect(sortSummits(SUMMITS, order, "de").map((summit) => summit.id)).toEqual(expectedIds);
});

it("finds a summit without its accents", () => {
  expect(searchSummits(SUMMITS, "alp")).toEqual([SUMMITS[2]]);
});

it("gives a year without ascents a count of 0", () => {
  const yearCounts = fillMissingYears([
    { year: 2020, count: 2 },
    { year: 2022, count: 1 },
  ]);

  expect(yearCounts).toEqual([
    { year: 2020, count: 2 },
    { year: 2021, count: 0 },
    { year: 2022, count: 1 },
  ]);
});
