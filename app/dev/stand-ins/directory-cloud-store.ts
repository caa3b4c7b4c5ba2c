import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import type { CloudFile, CloudStore } from "@/platform/cloud-store";

/** A cloud in a local directory. Its file calls are synchronous, so concurrent syncs interleave reproducibly. */
export class DirectoryCloudStore implements CloudStore {
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = rootDirectory;
  }

  async list(directoryPath: string): Promise<CloudFile[]> {
    const directory = join(this.rootDirectory, directoryPath);
    if (!existsSync(directory)) return [];
    return readdirSync(directory).flatMap((name) => {
      const stats = statSync(join(directory, name));
      return stats.isFile() ? { name, sizeBytes: stats.size, modifiedAt: stats.mtimeMs } : [];
    });
  }

  async read(path: string): Promise<Uint8Array | null> {
    const filePath = join(this.rootDirectory, path);
    return existsSync(filePath) ? new Uint8Array(readFileSync(filePath)) : null;
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    const filePath = join(this.rootDirectory, path);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(filePath, bytes);
  }

  async delete(path: string): Promise<void> {
    rmSync(join(this.rootDirectory, path), { force: true });
  }
}
