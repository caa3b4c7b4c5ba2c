import { findHike } from "@/db/hike-repository";
import { savePhoto } from "@/db/photo-repository";
import type { PickedPhoto } from "@/platform/photo-picker";
import type { ServiceContext } from "@/services/context";
import { publishRecordEdit } from "@/services/record-changes";
import { readExifPosition, readExifTime } from "@/utils/photo/exif";
import { createRandomId } from "@/utils/record/ids";
import { getPhotoPath, getThumbnailPath } from "@/utils/record/photo-paths";

import { deletePhotoFiles } from "./delete-photos";

const PHOTO_EDGE_PX = 2560;
const THUMBNAIL_EDGE_PX = 480;

/** Holds the id of the hike for which the picker was last opened. */
const TARGET_HIKE_KEY = "photoTargetHikeId";

export type PhotoSource = "camera" | "library";

export interface PhotoProgress {
  processedCount: number;
  totalCount: number;
}

interface AddPhotosOptions {
  hikeId: string;
  source: PhotoSource;
  /** Stops before the next photo; the photos that are already stored stay. */
  signal?: AbortSignal;
  onProgress?(progress: PhotoProgress): void;
}

/** Lets the user take or pick photos, and stores each with the hike. A photo that fails does not stop the others. */
export async function addPhotos(
  context: ServiceContext,
  { hikeId, source, signal, onProgress }: AddPhotosOptions,
): Promise<{ failedCount: number }> {
  const { photoPicker, settingsStorage } = context.platform;
  await settingsStorage.setItem(TARGET_HIKE_KEY, hikeId);
  const pickedPhotos = await (source === "camera" ? photoPicker.takePhoto() : photoPicker.pickPhotos());
  const takenAt = source === "camera" ? Date.now() : undefined;

  let failedCount = 0;
  for (const [index, pickedPhoto] of pickedPhotos.entries()) {
    onProgress?.({ processedCount: index, totalCount: pickedPhotos.length });
    if (!signal?.aborted && !(await storePhoto(context, hikeId, pickedPhoto, takenAt))) failedCount++;
    pickedPhoto.deleteTemporaryFile();
  }
  return { failedCount };
}

/** Android may end the app while the camera is open, and delivers the photo at the next launch. */
export async function recoverInterruptedPhotos(context: ServiceContext): Promise<void> {
  const { photoPicker, settingsStorage } = context.platform;
  const hikeId = await settingsStorage.getItem(TARGET_HIKE_KEY);
  if (hikeId === null) return;
  for (const pickedPhoto of await photoPicker.recoverPhotos()) {
    await storePhoto(context, hikeId, pickedPhoto);
    pickedPhoto.deleteTemporaryFile();
  }
}

export function startPhotoRecovery(context: ServiceContext): () => void {
  // A picker that fails here has no photo to deliver.
  recoverInterruptedPhotos(context).catch(() => undefined);
  return () => undefined;
}

/** Returns whether the photo was stored. The files are written before the record that names them. */
async function storePhoto(
  context: ServiceContext,
  hikeId: string,
  { exif, encodeJpeg }: PickedPhoto,
  knownTime?: number,
): Promise<boolean> {
  const { db, platform } = context;
  const id = createRandomId();
  try {
    await platform.documents.writeFile(getPhotoPath(id), await encodeJpeg(PHOTO_EDGE_PX));
    await platform.documents.writeFile(getThumbnailPath(id), await encodeJpeg(THUMBNAIL_EDGE_PX));
    const hike = findHike(db, hikeId);
    if (!hike) throw new Error(`No hike has the id ${hikeId}.`);
    const takenAt = knownTime ?? readExifTime(exif, hike.timeZone);
    const position = readExifPosition(exif) ?? { lat: null, lon: null };
    savePhoto(db, { id, hikeId, takenAt, ...position, caption: "", createdAt: Date.now() });
  } catch {
    await deletePhotoFiles(context, id);
    return false;
  }
  await publishRecordEdit(context);
  return true;
}
