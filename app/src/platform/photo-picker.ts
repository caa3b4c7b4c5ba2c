/** An image in the picker's temporary storage. */
export interface PickedPhoto {
  /** EXIF values by tag name. */
  exif: Record<string, unknown>;
  /** An upright JPEG without metadata, scaled down so that its longer edge is at most `maxEdgePx`. */
  encodeJpeg(maxEdgePx: number): Promise<Uint8Array>;
  deleteTemporaryFile(): void;
}

/** Each list is empty if the user cancels. */
export interface PhotoPicker {
  /** Opens the system's photo picker, which needs no permission. */
  pickPhotos(): Promise<PickedPhoto[]>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedPhoto[]>;
  /** The photos of a pick during which the system ended the app. Returns them only once. */
  recoverPhotos(): Promise<PickedPhoto[]>;
}
