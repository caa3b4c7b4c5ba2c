import type { FileStorage } from "@/platform/file-storage";
import type { ServiceContext } from "@/services/context";
import { getToday } from "@/utils/date/local-date";
import { createRandomId } from "@/utils/record/ids";
import { createProgressReporter, scaleProgress, type ProgressReporter } from "@/utils/task/progress";

import { deleteTemporaryDirectory, getTemporaryDirectory } from "./temporary-files";

/** The share of the progress that writing the entries takes; compressing them takes the rest. */
const WRITING_SHARE = 0.7;

export interface ZipWriter {
  /** `path` is relative to the root of the zip. */
  writeEntry: FileStorage["writeFile"];
  reportProgress: ProgressReporter;
}

interface PackOptions {
  /** The zip is named Cairnbook-LABEL-DATE.zip. */
  label: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Zips what `writeEntries` writes, and returns the zip's path in the cache. Rejects if `signal` is aborted. */
export async function packZip(
  context: ServiceContext,
  { label, signal, onProgress }: PackOptions,
  writeEntries: (writer: ZipWriter) => Promise<void>,
): Promise<string> {
  const { cache, zip } = context.platform;
  const taskId = createRandomId();
  const entryDirectory = `${getTemporaryDirectory(taskId)}/entries`;
  const zipPath = `${getTemporaryDirectory(taskId)}/Cairnbook-${label}-${getToday()}.zip`;
  try {
    await writeEntries({
      writeEntry: (path, content) => cache.writeFile(`${entryDirectory}/${path}`, content),
      reportProgress: scaleProgress(createProgressReporter(signal, onProgress), 0, WRITING_SHARE),
    });
    await zip.createZip(entryDirectory, zipPath, {
      signal,
      onProgress: (fraction) => onProgress(WRITING_SHARE + fraction * (1 - WRITING_SHARE)),
    });
    await cache.deleteDirectory(entryDirectory);
    return zipPath;
  } catch (error) {
    await deleteTemporaryDirectory(context, taskId);
    throw error;
  }
}
