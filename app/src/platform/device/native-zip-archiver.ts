import { Paths } from "expo-file-system";
import { listContents, subscribe, unzip, zip } from "react-native-zip-archive";

import type { ZipArchiver, ZipTaskOptions } from "@/platform/zip-archiver";

export const nativeZipArchiver: ZipArchiver = {
  async listEntries(zipPath) {
    const entries = await listContents(toNativePath(zipPath));
    return entries.filter((entry) => !entry.isDirectory).map(({ path, size }) => ({ path, sizeBytes: size }));
  },

  extractEntries(zipPath, entryPaths, directoryPath, { signal, onProgress } = {}) {
    const task = unzip(toNativePath(zipPath), toNativePath(directoryPath), { entries: entryPaths, signal });
    return observeProgress(task, onProgress);
  },

  createZip(directoryPath, zipPath, { signal, onProgress } = {}) {
    return observeProgress(zip(toNativePath(directoryPath), toNativePath(zipPath), { signal }), onProgress);
  },
};

async function observeProgress(task: Promise<string>, onProgress: ZipTaskOptions["onProgress"]): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await task;
  } finally {
    subscription.remove();
  }
}

/** The library strips "file://" from a URI but does not decode its percent-encoding. */
function toNativePath(cachePath: string): string {
  return decodeURIComponent(Paths.join(Paths.cache, cachePath));
}
