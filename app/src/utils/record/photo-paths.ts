/** Paths are relative to the documents directory, whose absolute path changes with each iOS update. */
export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `photos/${photoId}.thumbnail.jpg`;
}
