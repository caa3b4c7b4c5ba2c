import type { PhotoPicker, PickedPhoto } from "@/platform/photo-picker";

export interface FakeImage {
  bytes: Uint8Array;
  exif?: Record<string, unknown>;
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the next pick or shot returns. */
  nextImages: FakeImage[] = [];
  /** What `recoverPhotos` returns. */
  interruptedImages: FakeImage[] = [];
  isCameraAllowed = true;
  temporaryFileCount = 0;

  async pickPhotos(): Promise<PickedPhoto[]> {
    return this.toPickedPhotos(await this.chooseImages(true));
  }

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraAllowed;
  }

  async takePhoto(): Promise<PickedPhoto[]> {
    return this.toPickedPhotos(await this.chooseImages(false));
  }

  async recoverPhotos(): Promise<PickedPhoto[]> {
    return this.toPickedPhotos(this.interruptedImages.splice(0));
  }

  protected async chooseImages(isMultiple: boolean): Promise<FakeImage[]> {
    return this.nextImages.splice(0, isMultiple ? Infinity : 1);
  }

  /** Takes one byte for one pixel of the edge. An empty image counts as corrupt. */
  protected async encodeJpeg(bytes: Uint8Array, maxEdgePx: number): Promise<Uint8Array> {
    if (bytes.length === 0) throw new Error("The image could not be decoded.");
    return bytes.slice(0, maxEdgePx);
  }

  private toPickedPhotos(images: FakeImage[]): PickedPhoto[] {
    this.temporaryFileCount += images.length;
    return images.map(({ bytes, exif = {} }) => ({
      exif,
      encodeJpeg: (maxEdgePx) => this.encodeJpeg(bytes, maxEdgePx),
      deleteTemporaryFile: () => void this.temporaryFileCount--,
    }));
  }
}
