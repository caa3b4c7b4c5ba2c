import { listPhotosOfHike } from "@/db/photo-repository";
import { createTestContext } from "@/test/context";
import { saveHike } from "@/test/fixtures/hikes";

import { addPhotos, recoverInterruptedPhotos } from "../add-photos";
import { deletePhoto } from "../delete-photos";

const IMAGE = { bytes: new Uint8Array(4000) };
const CORRUPT_IMAGE = { bytes: new Uint8Array() };

let context, hikeId;

beforeEach(async () => {
  context = await createTestContext();
  hikeId = saveHike(context.db).id;
});

function addImages(images, options = {}) {
  context.platform.photoPicker.nextImages = images;
  return addPhotos(context, { hikeId, source: "library", ...options });
}

function listPhotos() {
  return listPhotosOfHike(context.db, hikeId);
}

function listFiles() {
  return context.platform.documents.listFiles("photos");
}

it("stores a scaled copy and a thumbnail under relative paths", async () => {
  await addImages([IMAGE]);

  const [{ id }] = listPhotos();
  expect(await listFiles()).toEqual([
    { path: `photos/${id}.jpg`, sizeBytes: 2560 },
    { path: `photos/${id}.thumbnail.jpg`, sizeBytes: 480 },
  ]);
});

it("stores the EXIF time and position", async () => {
  await addImages([
    { ...IMAGE, exif: { DateTimeOriginal: "2026:07:10 09:30:00", GPSLatitude: 47.1, GPSLongitude: 9.6 } },
  ]);

  expect(listPhotos()).toMatchObject([{ takenAt: Date.parse("2026-07-10T07:30Z"), lat: 47.1, lon: 9.6 }]);
});

it("gives a camera photo the current time", async () => {
  const startTime = Date.now();

  await addImages([IMAGE], { source: "camera" });

  expect(listPhotos()[0].takenAt).toBeGreaterThanOrEqual(startTime);
});

it("stores the other photos when one is corrupt", async () => {
  expect(await addImages([IMAGE, CORRUPT_IMAGE, IMAGE])).toEqual({ failedCount: 1 });
  expect(listPhotos()).toHaveLength(2);
});

it("leaves no record and no file when the disk fills up", async () => {
  context.platform.documents.freeBytes = 2600;

  expect(await addImages([IMAGE])).toEqual({ failedCount: 1 });
  expect([listPhotos(), await listFiles()]).toEqual([[], []]);
});

it("keeps the photos that were stored before Cancel", async () => {
  const controller = new AbortController();
  const onProgress = ({ processedCount }) => processedCount === 1 && controller.abort();

  await addImages([IMAGE, IMAGE, IMAGE], { signal: controller.signal, onProgress });

  expect(listPhotos()).toHaveLength(1);
});

it("deletes the picker's temporary files", async () => {
  await addImages([IMAGE, CORRUPT_IMAGE]);

  expect(context.platform.photoPicker.temporaryFileCount).toBe(0);
});

it("recovers a photo whose shot the system interrupted", async () => {
  await addImages([], { source: "camera" });
  context.platform.photoPicker.interruptedImages = [IMAGE];

  await recoverInterruptedPhotos(context);

  expect(listPhotos()).toHaveLength(1);
});

it("deletes both files with the photo", async () => {
  await addImages([IMAGE]);

  await deletePhoto(context, listPhotos()[0].id);

  expect([listPhotos(), await listFiles()]).toEqual([[], []]);
});
