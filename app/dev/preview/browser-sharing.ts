import type { FileContent } from "@/services/import/file-content";

import { FakeSharing } from "../stand-ins/fake-sharing";

/** Downloads the file in place of the share sheet. */
export class BrowserSharing extends FakeSharing {
  protected override deliverFile({ name, bytes }: FileContent): void {
    const url = URL.createObjectURL(new Blob([bytes.slice()]));
    Object.assign(document.createElement("a"), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  }
}
