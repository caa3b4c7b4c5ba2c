import type { DocumentPicker, ExternalFile, IncomingFiles } from "@/platform/external-files";
import type { FileStorage } from "@/platform/file-storage";
import { wrapFileContent, type FileContent } from "@/services/import/file-content";

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user picks next. An empty list cancels the picker. */
  nextFiles: FileContent[] = [];
  private readonly cache: FileStorage;

  constructor(cache: FileStorage) {
    this.cache = cache;
  }

  async pickFiles({ isMultiple }: { isMultiple: boolean }): Promise<ExternalFile[]> {
    const files = isMultiple ? this.nextFiles : this.nextFiles.slice(0, 1);
    this.nextFiles = [];
    return files.map((file) => wrapFileContent(this.cache, file));
  }
}

export class SimulatedIncomingFiles implements IncomingFiles {
  private readonly cache: FileStorage;
  private readonly listeners = new Set<(file: ExternalFile) => void>();

  constructor(cache: FileStorage) {
    this.cache = cache;
  }

  /** Simulates "Open with Cairnbook" in another app. */
  openFile(file: FileContent): void {
    this.listeners.forEach((listener) => listener(wrapFileContent(this.cache, file)));
  }

  subscribe(listener: (file: ExternalFile) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
