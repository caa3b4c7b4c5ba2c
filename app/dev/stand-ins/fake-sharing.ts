import type { FileStorage } from "@/platform/file-storage";
import type { Sharing } from "@/platform/sharing";
import type { FileContent } from "@/services/import/file-content";
import { getFileName } from "@/utils/files/file-names";

export class FakeSharing implements Sharing {
  readonly sharedFiles: FileContent[] = [];
  private readonly cache: FileStorage;

  constructor(cache: FileStorage) {
    this.cache = cache;
  }

  async shareFile(path: string): Promise<void> {
    this.deliverFile({ name: getFileName(path), bytes: await this.cache.readBytes(path) });
  }

  protected deliverFile(file: FileContent): void {
    this.sharedFiles.push(file);
  }
}
