import { FakePhotoPicker, type FakeImage } from "../stand-ins/fake-photo-picker";

/** Unless a test has set `nextImages`, the browser's file dialog serves as camera and library. It reads no EXIF data. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  protected override async chooseImages(isMultiple: boolean): Promise<FakeImage[]> {
    if (this.nextImages.length > 0) return super.chooseImages(isMultiple);
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      multiple: isMultiple,
    });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Promise.all(
      Array.from(input.files ?? [], async (file) => ({ bytes: new Uint8Array(await file.arrayBuffer()) })),
    );
  }

  protected override async encodeJpeg(bytes: Uint8Array, maxEdgePx: number): Promise<Uint8Array> {
    const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
    return new Uint8Array(await jpeg.arrayBuffer());
  }
}
