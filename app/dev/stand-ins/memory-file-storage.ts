import type { FileStorage, StoredFile } from "@/platform/file-storage";

export class MemoryFileStorage implements FileStorage {
  readonly rootUrl: string;
  /** Lower it to simulate a full disk. */
  freeBytes = 8e9;
  protected readonly files = new Map<string, Uint8Array>();

  constructor(name: string) {
    this.rootUrl = `stored://${name}/`;
  }

  getUri(path: string): string {
    return this.rootUrl + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`No file at path ${path}.`);
    return bytes;
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(path));
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    if (bytes.length > this.freeBytes) throw new Error("No space left on device.");
    this.freeBytes += (this.files.get(path)?.length ?? 0) - bytes.length;
    this.files.set(path, bytes);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const bytes = await this.readBytes(sourcePath);
    await this.deleteFile(sourcePath);
    await this.writeFile(targetPath, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.freeBytes += this.files.get(path)?.length ?? 0;
    this.files.delete(path);
  }

  async deleteDirectory(path: string): Promise<void> {
    for (const file of await this.listFiles(path)) await this.deleteFile(file.path);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, bytes]) => ({ path, sizeBytes: bytes.length }));
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
