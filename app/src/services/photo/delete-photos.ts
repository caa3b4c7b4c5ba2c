import { erasePhoto, listDeletedPhotoIds } from "@/db/photo-repository";
import type { ServiceContext } from "@/services/context";
import { getPhotoPath, getThumbnailPath } from "@/utils/record/photo-paths";

export async function deletePhoto(context: ServiceContext, photoId: string): Promise<void> {
  erasePhoto(context.db, photoId);
  await deleteObsoletePhotoFiles(context);
}

/** Deletes the files of every deleted photo, including those that an interrupted deletion left behind. */
export async function deleteObsoletePhotoFiles(context: ServiceContext): Promise<void> {
  for (const photoId of listDeletedPhotoIds(context.db)) await deletePhotoFiles(context, photoId);
}

export async function deletePhotoFiles({ platform }: ServiceContext, photoId: string): Promise<void> {
  await platform.documents.deleteFile(getPhotoPath(photoId));
  await platform.documents.deleteFile(getThumbnailPath(photoId));
}
