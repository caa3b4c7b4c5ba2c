import { Directory, File, Paths } from "expo-file-system";

import { ExpoFileStorage } from "../expo-file-storage";

// jest-expo runs the library's own in-memory implementation of its native module.
const storage = new ExpoFileStorage(new Directory(Paths.document));

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.deleteDirectory("tiles");
});

it("creates missing directories when it writes", async () => {
  await storage.writeFile("tiles/base/1/2", "content");

  expect(await storage.readText("tiles/base/1/2")).toBe("content");
});

it("replaces a file and leaves no temporary one", async () => {
  await storage.writeFile("tiles/base/1", "old");

  await storage.writeFile("tiles/base/1", new Uint8Array(5));

  expect(await storage.listFiles("tiles")).toEqual([{ path: "tiles/base/1", sizeBytes: 5 }]);
});

it("replaces a file with empty content", async () => {
  await storage.writeFile("tiles/1", "old");

  await storage.writeFile("tiles/1", new Uint8Array(0));

  expect(await storage.listFiles("tiles")).toEqual([{ path: "tiles/1", sizeBytes: 0 }]);
});

it("keeps the old content when a write fails", async () => {
  await storage.writeFile("tiles/1", "old");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left on device.");
  });

  await expect(storage.writeFile("tiles/1", "new")).rejects.toThrow("No space");
  expect(await storage.readText("tiles/1")).toBe("old");
});

it("moves a file into a new directory", async () => {
  await storage.writeFile("tiles/1", "content");

  await storage.moveFile("tiles/1", "tiles/base/1");

  expect((await storage.listFiles("tiles")).map((file) => file.path)).toEqual(["tiles/base/1"]);
});

it("ignores the deletion of a missing file", async () => {
  await expect(storage.deleteFile("tiles/missing")).resolves.toBeUndefined();
});

it("lists a missing directory as empty", async () => {
  expect(await storage.listFiles("tiles")).toEqual([]);
});

it("percent-encodes the characters that Android rejects in a URI", () => {
  expect(storage.getUri("tiles/Tour [1]|2.gpx")).toBe(`${Paths.document.uri}tiles/Tour%20%5B1%5D%7C2.gpx`);
});
