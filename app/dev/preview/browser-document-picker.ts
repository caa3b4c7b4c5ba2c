import type { ExternalFile } from "@/platform/external-files";
import type { FileContent } from "@/services/import/file-content";

import { FakeDocumentPicker } from "../stand-ins/memory-external-files";

/** Opens the browser's file chooser. */
export class BrowserDocumentPicker extends FakeDocumentPicker {
  override async pickFiles(options: { isMultiple: boolean }): Promise<ExternalFile[]> {
    this.nextFiles = await chooseFiles(options.isMultiple);
    return super.pickFiles(options);
  }
}

export async function chooseFiles(isMultiple: boolean): Promise<FileContent[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple: isMultiple, hidden: true });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  input.remove();
  const files = Array.from(input.files ?? []);
  return Promise.all(files.map(async (file) => ({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) })));
}
