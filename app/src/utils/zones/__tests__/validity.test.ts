import { createZone } from "@/test/fixtures/map-data";

import { isZoneValidOn } from "../validity";

it.each([
  ["2026-12-14", false],
  ["2026-12-15", true],
  ["2027-01-10", true],
  ["2027-04-15", true],
  ["2027-04-16", false],
])("a season across New Year on %s is %s", (date, expected) => {
  expect(isZoneValidOn(createZone({ seasons: [{ start: "12-15", end: "04-15" }] }), date)).toBe(expected);
});

it.each([
  ["2026-08-24", false],
  ["2026-08-25", true],
  ["2026-10-30", true],
  ["2026-10-31", false],
])("a closure with both ends on %s is %s", (date, expected) => {
  expect(isZoneValidOn(createZone({ validFrom: "2026-08-25", validTo: "2026-10-30" }), date)).toBe(expected);
});

it("counts a period that could not be parsed as valid", () => {
  expect(isZoneValidOn(createZone({ periodText: "En cas de neige" }), "2027-07-10")).toBe(true);
});

describe("shooting days", () => {
  const zone = createZone({ dates: ["2026-09-08", "2026-09-10"] });

  it("are valid on an announced day", () => {
    expect(isZoneValidOn(zone, "2026-09-08")).toBe(true);
  });

  it("are not valid between announced days", () => {
    expect(isZoneValidOn(zone, "2026-09-09")).toBe(false);
  });

  it("count as valid after the last announced day, where nothing is known", () => {
    expect(isZoneValidOn(zone, "2026-11-01")).toBe(true);
  });
});
