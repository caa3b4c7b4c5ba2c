import { File, Paths } from "expo-file-system";

import type { ExternalFile } from "@/platform/external-files";

interface FileSource {
  uri: string;
  name: string;
  /** The system made this copy for the app, so it is moved rather than left behind. */
  isTemporaryCopy: boolean;
}

export function createExternalFile({ uri, name, isTemporaryCopy }: FileSource): ExternalFile {
  const source = new File(uri);
  return {
    name,
    sizeBytes: source.size,
    async copyToCache(path) {
      const target = new File(Paths.cache, path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      if (isTemporaryCopy) await source.move(target, { overwrite: true });
      else await source.copy(target, { overwrite: true });
    },
  };
}
