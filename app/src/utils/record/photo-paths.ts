/** Paths are relative to the documents directory, whose absolute path changes with each iOS update. */
export const PHOTO_DIRECTORY = "photos";

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.thumbnail.jpg`;
}
