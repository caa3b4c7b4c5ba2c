import { unzipSync, zipSync } from "fflate";

import { listAscentsOfHike, removeAscent } from "@/db/ascent-repository";
import { findHike, updateHike } from "@/db/hike-repository";
import { insertRecording } from "@/db/recording-repository";
import { listLoggedSummits } from "@/db/summit-repository";
import { deleteHike } from "@/services/hike/delete-hike";
import { wrapFileContent } from "@/services/import/file-content";
import { createTestContext } from "@/test/context";
import { saveFullArchive } from "@/test/fixtures/full-archive";
import { saveAscent, saveHike } from "@/test/fixtures/hikes";
import { savePhotoWithFiles } from "@/test/fixtures/photo-files";
import { createDevice, listEntries, readSnapshot, syncDevices, TestCloud, truncateBytes } from "@/test/sync";
import { createRandomId } from "@/utils/record/ids";
import { getPhotoPath } from "@/utils/record/photo-paths";
import { createRecording } from "@/utils/recording/recording";

import { MANIFEST_NAME } from "../backup-format";
import { createBackup } from "../create-backup";
import { closeBackup, openBackup } from "../open-backup";
import { restoreBackup } from "../restore-backup";

const { signal } = new AbortController();
const onProgress = () => {};

let source, target, hikeId, photoId;

async function createZip() {
  return source.platform.cache.readBytes((await createBackup(source, signal, onProgress)).zipPath);
}

async function restoreZip(context, bytes, options = {}) {
  const file = wrapFileContent(context.platform.cache, { name: "backup.zip", bytes });
  const backup = await openBackup(context, file, signal, onProgress);
  const summary = await restoreBackup(context, backup, { signal, onProgress, ...options });
  await closeBackup(context, backup);
  return summary;
}

function alterEntry(zipBytes, path, alterBytes) {
  const entries = unzipSync(zipBytes);
  return zipSync({ ...entries, [path]: alterBytes(entries[path]) });
}

beforeEach(async () => {
  [source, target] = [await createTestContext(), await createTestContext()];
  ({ hikeId, photoId } = await saveFullArchive(source));
});

it("gives a fresh installation the same archive, photos and summit log", async () => {
  const summary = await restoreZip(target, await createZip());

  expect(summary).toEqual({ restored: { hike: 1, photo: 1, route: 1, collection: 1, summit: 1 } });
  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  expect(listLoggedSummits(target.db)).toMatchObject([{ ascentCount: 1 }]);
});

it("leaves out a recording in progress and its photos", async () => {
  const expectedSnapshot = await readSnapshot(source);
  const recordingId = createRandomId();
  insertRecording(source.db, createRecording(recordingId, null, Date.now()), "Running");
  await savePhotoWithFiles(source, recordingId);

  await restoreZip(target, await createZip());

  expect(await readSnapshot(target)).toEqual(expectedSnapshot);
});

it("keeps a hike that the backup lacks", async () => {
  const ownHike = saveHike(target.db);

  await restoreZip(target, await createZip());

  expect(findHike(target.db, ownHike.id)).toMatchObject(ownHike);
});

it("keeps and reports a later edit", async () => {
  const zipBytes = await createZip();
  updateHike(source.db, hikeId, { notes: "Later" });

  const summary = await restoreZip(source, zipBytes);

  expect(summary.keptEdit).toEqual({ hike: 1 });
  expect(findHike(source.db, hikeId).notes).toBe("Later");
});

it("keeps and reports a later deletion", async () => {
  const zipBytes = await createZip();
  await deleteHike(source, hikeId);

  const summary = await restoreZip(source, zipBytes);

  expect(summary.keptDeletion).toEqual({ hike: 1, photo: 1 });
  expect(findHike(source.db, hikeId)).toBeNull();
});

it("applies and reports a deletion that the backup holds", async () => {
  await restoreZip(target, await createZip());
  await deleteHike(source, hikeId);

  const summary = await restoreZip(target, await createZip());

  expect(summary.deleted).toEqual({ hike: 1 });
  expect((await readSnapshot(target)).photoFiles).toEqual({});
});

it("brings a deleted hike back on request, on every synced device", async () => {
  const cloud = new TestCloud();
  const [first, second] = [await createDevice(cloud), await createDevice(cloud)];
  await restoreZip(first, await createZip());
  await deleteHike(first, hikeId);
  await syncDevices(first, second);

  await restoreZip(first, await createZip(), { shouldUndelete: true });
  await syncDevices(first, second);

  const { tracks, photoFiles } = await readSnapshot(source);
  expect(await readSnapshot(second)).toMatchObject({ tracks, photoFiles });
  expect(listLoggedSummits(second.db)).toEqual(listLoggedSummits(source.db));
});

it("keeps a summit that was removed after the backup removed when deleted items are restored", async () => {
  const zipBytes = await createZip();
  removeAscent(source.db, listAscentsOfHike(source.db, hikeId)[0].id);

  await restoreZip(source, zipBytes, { shouldUndelete: true });

  expect(listLoggedSummits(source.db)).toEqual([]);
});

it("brings a deleted hike back without the summit that had been removed from it", async () => {
  removeAscent(source.db, listAscentsOfHike(source.db, hikeId)[0].id);
  const zipBytes = await createZip();
  await deleteHike(source, hikeId);

  await restoreZip(source, zipBytes, { shouldUndelete: true });
  saveAscent(source.db, findHike(source.db, hikeId));

  expect(listLoggedSummits(source.db)).toEqual([]);
});

it("skips and reports a damaged photo, and restores the rest", async () => {
  const summary = await restoreZip(target, alterEntry(await createZip(), getPhotoPath(photoId), truncateBytes));

  expect(summary).toEqual({ damaged: { photo: 1 }, restored: { hike: 1, route: 1, collection: 1, summit: 1 } });
});

it("reads a backup that was unpacked and zipped again with its directory", async () => {
  const entries = { "My backup": unzipSync(await createZip()), [`__MACOSX/._${MANIFEST_NAME}`]: new Uint8Array(1) };

  await restoreZip(target, zipSync(entries));

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
});

it.each([
  ["a file that is no zip", "notBackup", () => new TextEncoder().encode("<gpx/>")],
  ["a zip of GPX files", "notBackup", () => zipSync({ "hike.gpx": new Uint8Array(1) })],
  ["a half-copied backup", "notBackup", truncateBytes],
  ["a damaged record file", "damagedBackup", (zipBytes) => alterEntry(zipBytes, "records/0.json", truncateBytes)],
  [
    "a path that leaves the directory",
    "damagedBackup",
    (zipBytes) => alterEntry(zipBytes, "../a", () => new Uint8Array(1)),
  ],
  [
    "a newer format",
    "newerFormat",
    (zipBytes) => alterEntry(zipBytes, MANIFEST_NAME, () => new TextEncoder().encode('{"formatVersion":2}')),
  ],
])("rejects %s as %s, and leaves nothing behind", async (_, code, alterZip) => {
  const { freeBytes } = target.platform.cache;

  await expect(restoreZip(target, alterZip(await createZip()))).rejects.toMatchObject({ code });

  expect([listEntries(target), target.platform.cache.freeBytes]).toEqual([[], freeBytes]);
});

it("refuses a backup that does not fit on the phone when unpacked", async () => {
  const zipBytes = await createZip();
  target.platform.cache.freeBytes = zipBytes.length;

  await expect(restoreZip(target, zipBytes)).rejects.toMatchObject({ code: "noSpace" });
});

it("refuses to create a backup without space for the photos", async () => {
  source.platform.cache.freeBytes = 100;

  await expect(createZip()).rejects.toMatchObject({ code: "noSpace" });
});

it("counts the photos whose files are missing on the phone", async () => {
  await source.platform.documents.deleteFile(getPhotoPath(photoId));

  expect(await createBackup(source, signal, onProgress)).toMatchObject({ incompleteCount: 1 });
});
