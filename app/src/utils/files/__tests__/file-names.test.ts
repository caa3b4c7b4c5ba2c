import { createFileStem, createUniqueFileStems } from "../file-names";

it.each([
  ["Piz Süla", "Piz Süla"],
  ["富士山", "富士山"],
  ['../a/b\\c: "d"? [e]', "a b c d e"],
  ["CON", "CON_"],
  ["...", "Cairnbook"],
])("turns %j into %j", (title, expectedStem) => {
  expect(createFileStem(title)).toBe(expectedStem);
});

it("keeps a long name within the limit of file systems", () => {
  expect(Buffer.byteLength(`${createFileStem("𠮷".repeat(120))} (1000).gpx.partial`)).toBeLessThanOrEqual(255);
});

it("numbers names that differ only in case or unsafe characters", () => {
  expect(createUniqueFileStems(["Tour", "tour", "Tour?", "Tour (2)"])).toEqual([
    "Tour",
    "tour (2)",
    "Tour (3)",
    "Tour (2) (2)",
  ]);
});
