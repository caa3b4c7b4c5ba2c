import { zipSync } from "fflate";

import { createTestContext } from "@/test/context";

import { unpackZip } from "../unpack-zip";

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function writeZip(sizesByPath) {
  const entries = Object.entries(sizesByPath).map(([path, sizeBytes]) => [path, new Uint8Array(sizeBytes)]);
  await context.platform.cache.writeFile("input.zip", zipSync(Object.fromEntries(entries)));
}

function unpackInput(options = {}) {
  return unpackZip(context, "input.zip", "output", { maxUnpackedBytes: 1000, ...options });
}

it("extracts the included entries and counts only those against the limit", async () => {
  await writeZip({ "a/small": 1000, large: 5000 });

  expect(await unpackInput({ isIncluded: (path) => path !== "large" })).toEqual({
    files: [{ path: "output/a/small", sizeBytes: 1000 }],
    skippedPaths: ["large"],
  });
});

it("writes nothing when the entries together exceed the limit", async () => {
  await writeZip({ first: 500, second: 501 });

  await expect(unpackInput()).rejects.toMatchObject({ code: "zipTooLarge" });
  expect(await context.platform.cache.listFiles("output")).toEqual([]);
});

it("refuses a zip that does not fit in the free storage", async () => {
  await writeZip({ first: 500 });
  context.platform.cache.freeBytes = 499;

  await expect(unpackInput()).rejects.toMatchObject({ code: "noSpace" });
});

it.each(["../outside", "a/../../outside", "..\\outside", "/outside", "C:\\outside"])(
  "refuses the entry path %s",
  async (path) => {
    await writeZip({ [path]: 1 });

    await expect(unpackInput()).rejects.toMatchObject({ code: "damagedZip" });
  },
);
