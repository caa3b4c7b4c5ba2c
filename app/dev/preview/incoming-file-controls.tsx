import type { ReactElement } from "react";

import { chooseFiles } from "./browser-document-picker";
import type { PreviewPlatform } from "./preview-platform";

interface Props {
  platform: PreviewPlatform;
}

export function IncomingFileControls({ platform: { incomingFiles } }: Props): ReactElement {
  async function openChosenFile(): Promise<void> {
    for (const file of await chooseFiles(false)) incomingFiles.openFile(file);
  }

  return (
    <section>
      <h2>Other apps</h2>
      <button onClick={openChosenFile}>Open a file with Cairnbook</button>
    </section>
  );
}
