import type { ExternalFile } from "@/platform/external-files";
import type { FileStorage } from "@/platform/file-storage";

export interface FileContent {
  name: string;
  bytes: Uint8Array;
}

/** Lets content that is already in memory, such as a download, take the import path of a picked file. */
export function wrapFileContent(cache: FileStorage, { name, bytes }: FileContent): ExternalFile {
  return { name, sizeBytes: bytes.length, copyToCache: (path) => cache.writeFile(path, bytes) };
}
