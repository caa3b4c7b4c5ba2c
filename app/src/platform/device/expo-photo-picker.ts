import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";

import type { PhotoPicker, PickedPhoto } from "@/platform/photo-picker";

const JPEG_QUALITY = 0.85;

// At quality 1 the picker copies the original file, so that the photo is compressed only once.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], exif: true, quality: 1 };

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos() {
    return toPickedPhotos(await launchImageLibraryAsync({ ...PICKER_OPTIONS, allowsMultipleSelection: true }));
  },
  async requestCameraPermission() {
    return (await requestCameraPermissionsAsync()).granted;
  },
  async takePhoto() {
    return toPickedPhotos(await launchCameraAsync(PICKER_OPTIONS));
  },
  async recoverPhotos() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? toPickedPhotos(result) : [];
  },
};

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    exif: exif ?? {},
    encodeJpeg: (maxEdgePx) => encodeJpeg(uri, maxEdgePx),
    deleteTemporaryFile: () => deleteFile(uri),
  }));
}

async function encodeJpeg(sourceUri: string, maxEdgePx: number): Promise<Uint8Array> {
  const image = await renderScaledImage(sourceUri, maxEdgePx);
  const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
  const { uri } = await image.saveAsync(options).finally(() => image.release());
  return new File(uri).bytes().finally(() => deleteFile(uri));
}

/** Releases each bitmap itself, since a batch of photos would exhaust the memory before a garbage collection. */
async function renderScaledImage(sourceUri: string, maxEdgePx: number): Promise<ImageRef> {
  const manipulation = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker may report a size of 0, so the size is read from the decoded image.
    const original = await manipulation.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePx) return original;
    return await manipulation
      .resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx })
      .renderAsync()
      .finally(() => original.release());
  } finally {
    manipulation.release();
  }
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
