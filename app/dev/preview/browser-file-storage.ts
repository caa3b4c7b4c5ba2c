import { createStore, del, entries, set, type UseStore } from "idb-keyval";

import { MemoryFileStorage } from "../stand-ins/memory-file-storage";

/** Keeps a copy of each file in IndexedDB, so that it survives a reload. */
export class BrowserFileStorage extends MemoryFileStorage {
  private readonly store: UseStore;
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  constructor(name: string) {
    super(name);
    this.store = createStore(`cairnbook-${name}`, "files");
  }

  async loadFiles(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array>(this.store)) this.files.set(path, bytes);
  }

  override getUri(path: string): string {
    const bytes = this.files.get(path);
    if (!bytes) return "data:,";
    const url = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, url);
    return url;
  }

  override async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    await super.writeFile(path, content);
    await set(path, this.files.get(path), this.store);
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    await del(path, this.store);
  }
}
