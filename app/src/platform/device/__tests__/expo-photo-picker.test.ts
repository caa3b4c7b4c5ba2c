import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { expoPhotoPicker } from "../expo-photo-picker";

const mockDeleteFile = jest.fn();

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ exists: true, bytes: async () => `bytes of ${uri}`, delete: () => mockDeleteFile(uri) })),
}));

const RESULT = { canceled: false, assets: [{ uri: "file:///picked.heic", exif: { Make: "Acme" } }] };

async function encodeImage(width, height) {
  const createImage = () => ({
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: "file:///saved.jpg" })),
  });
  const [original, scaled] = [createImage(), createImage()];
  const manipulation = {
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(scaled),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  ImagePicker.launchCameraAsync.mockResolvedValue(RESULT);
  const [photo] = await expoPhotoPicker.takePhoto();
  return { bytes: await photo.encodeJpeg(1000), manipulation, original, scaled };
}

it("picks several images with their EXIF data", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(RESULT);

  expect(await expoPhotoPicker.pickPhotos()).toMatchObject([{ exif: { Make: "Acme" } }]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    exif: true,
    quality: 1,
    allowsMultipleSelection: true,
  });
});

it("returns no photo when the user cancels", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});

it("reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.requestCameraPermission()).toBe(false);
});

it.each([
  [RESULT, 1],
  [null, 0],
  [{ code: "ERR_FAILED", message: "Failed" }, 0],
])("recovers the photos of the pending result %j", async (result, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoPicker.recoverPhotos()).toHaveLength(expectedCount);
});

it.each([
  [4000, 3000, { width: 1000 }],
  [3000, 4000, { height: 1000 }],
])("scales the longer edge of %d by %d pixels", async (width, height, expectedSize) => {
  expect((await encodeImage(width, height)).manipulation.resize).toHaveBeenCalledWith(expectedSize);
});

it("does not enlarge a small image", async () => {
  expect((await encodeImage(800, 600)).manipulation.resize).not.toHaveBeenCalled();
});

it("returns the bytes of the JPEG and deletes its file", async () => {
  const { bytes, scaled } = await encodeImage(4000, 3000);

  expect(scaled.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.85 });
  expect(bytes).toBe("bytes of file:///saved.jpg");
  expect(mockDeleteFile.mock.calls).toEqual([["file:///saved.jpg"]]);
});

it("releases every native object", async () => {
  const { manipulation, original, scaled } = await encodeImage(4000, 3000);

  for (const nativeObject of [manipulation, original, scaled]) expect(nativeObject.release).toHaveBeenCalledTimes(1);
});
