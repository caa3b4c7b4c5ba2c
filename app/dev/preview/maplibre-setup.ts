import { addProtocol, AJAXError, setWorkerUrl } from "maplibre-gl";

import type { FileStorage } from "@/platform/file-storage";

/** Lets maplibre-gl read stored files, as the phone's renderer reads `file://` URLs. */
export function configureMapLibre(documents: FileStorage): void {
  setWorkerUrl("/maplibre-gl-worker.mjs");
  addProtocol("stored", async ({ url }) => {
    const path = decodeURIComponent(url.slice(documents.rootUrl.length));
    if (!(await documents.hasFile(path))) throw new AJAXError(404, "Not Found", url, new Blob());
    // maplibre-gl transfers the buffer to its worker, so it gets a copy.
    return { data: (await documents.readBytes(path)).slice().buffer };
  });
}
