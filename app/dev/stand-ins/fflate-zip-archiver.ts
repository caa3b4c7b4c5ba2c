import { unzipSync, zipSync } from "fflate";

import type { FileStorage } from "@/platform/file-storage";
import type { ZipArchiver, ZipEntry } from "@/platform/zip-archiver";

export class FflateZipArchiver implements ZipArchiver {
  private readonly cache: FileStorage;

  constructor(cache: FileStorage) {
    this.cache = cache;
  }

  async listEntries(zipPath: string): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    unzipSync(await this.cache.readBytes(zipPath), {
      filter({ name, originalSize }) {
        if (!name.endsWith("/")) entries.push({ path: name, sizeBytes: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractEntries(zipPath: string, entryPaths: string[], directoryPath: string): Promise<void> {
    const includedPaths = new Set(entryPaths);
    const entries = unzipSync(await this.cache.readBytes(zipPath), { filter: ({ name }) => includedPaths.has(name) });
    for (const [path, bytes] of Object.entries(entries)) await this.cache.writeFile(`${directoryPath}/${path}`, bytes);
  }

  async createZip(directoryPath: string, zipPath: string): Promise<void> {
    const entries: Record<string, Uint8Array> = {};
    for (const { path } of await this.cache.listFiles(directoryPath)) {
      entries[path.slice(directoryPath.length + 1)] = await this.cache.readBytes(path);
    }
    await this.cache.writeFile(zipPath, zipSync(entries));
  }
}
