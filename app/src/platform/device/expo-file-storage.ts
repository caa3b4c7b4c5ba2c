import { Directory, File, Paths } from "expo-file-system";

import type { FileStorage, StoredFile } from "@/platform/file-storage";

const PARTIAL_FILE_SUFFIX = ".partial";

export class ExpoFileStorage implements FileStorage {
  readonly rootUrl: string;

  constructor(root: Directory) {
    this.rootUrl = root.uri;
  }

  getUri(path: string): string {
    // The library's own joining leaves "[", "]", "|" and "^" unencoded, and Android then rejects the URI.
    return this.rootUrl + path.split("/").map(encodeURIComponent).join("/");
  }

  async hasFile(path: string): Promise<boolean> {
    return new File(this.getUri(path)).exists;
  }

  readBytes(path: string): Promise<Uint8Array> {
    return new File(this.getUri(path)).bytes();
  }

  readText(path: string): Promise<string> {
    return new File(this.getUri(path)).text();
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    // An empty file cannot be partly written, and the first launch writes hundreds of them.
    if (content.length === 0) return this.prepareTarget(path).write("");
    const partialFile = this.prepareTarget(path + PARTIAL_FILE_SUFFIX);
    try {
      partialFile.write(content);
    } catch (error) {
      await this.deleteFile(path + PARTIAL_FILE_SUFFIX);
      throw error;
    }
    partialFile.moveSync(new File(this.getUri(path)), { overwrite: true });
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await new File(this.getUri(sourcePath)).move(this.prepareTarget(targetPath), { overwrite: true });
  }

  async deleteFile(path: string): Promise<void> {
    const file = new File(this.getUri(path));
    if (file.exists) file.delete();
  }

  async deleteDirectory(path: string): Promise<void> {
    const directory = new Directory(this.getUri(path));
    if (directory.exists) directory.delete();
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    const directory = new Directory(this.getUri(directoryPath));
    return directory.exists ? listRecursively(directory, directoryPath) : [];
  }

  async getFreeBytes(): Promise<number> {
    return Paths.availableDiskSpace;
  }

  private prepareTarget(path: string): File {
    const file = new File(this.getUri(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }
}

function listRecursively(directory: Directory, directoryPath: string): StoredFile[] {
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listRecursively(entry, path) : { path, sizeBytes: entry.size };
  });
}
