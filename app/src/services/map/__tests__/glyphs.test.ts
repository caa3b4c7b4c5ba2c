import { MemoryFileStorage } from "../../../../dev/stand-ins/memory-file-storage";
import { installGlyphs } from "../glyphs";

const FONT_DIRECTORY = "glyphs/Inter_500Medium";

let documents: MemoryFileStorage;

beforeEach(() => {
  documents = new MemoryFileStorage("documents");
});

it.each([
  ["Latin", "0-255"],
  ["Greek", "768-1023"],
  ["Cyrillic", "1024-1279"],
])("installs the %s glyphs", async (_script, range) => {
  await installGlyphs(documents);

  expect((await documents.readBytes(`${FONT_DIRECTORY}/${range}.pbf`)).length).toBeGreaterThan(10_000);
});

it("installs an empty file for a script that is not bundled", async () => {
  await installGlyphs(documents);

  expect(await documents.readBytes(`${FONT_DIRECTORY}/65280-65535.pbf`)).toHaveLength(0);
});

it("writes nothing at the second launch", async () => {
  await installGlyphs(documents);
  const writeFile = jest.spyOn(documents, "writeFile");

  await installGlyphs(documents);

  expect(writeFile).not.toHaveBeenCalled();
});

it("repeats an installation that a full disk interrupted", async () => {
  documents.freeBytes = 1000;
  await expect(installGlyphs(documents)).rejects.toThrow("No space left");
  documents.freeBytes = 1e9;

  await installGlyphs(documents);

  expect(await documents.hasFile(`${FONT_DIRECTORY}/0-255.pbf`)).toBe(true);
});
