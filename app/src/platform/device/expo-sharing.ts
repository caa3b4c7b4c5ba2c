import { File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";

import type { SharedFileType, Sharing } from "@/platform/sharing";

const OPTIONS_BY_TYPE: Record<SharedFileType, SharingOptions> = {
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

export const expoSharing: Sharing = {
  shareFile: (path, type) => shareAsync(new File(Paths.cache, path).uri, OPTIONS_BY_TYPE[type]),
};
