import type { StoredFile } from "@/platform/file-storage";
import type { ZipTaskOptions } from "@/platform/zip-archiver";
import type { ServiceContext } from "@/services/context";
import { sumValues } from "@/utils/array/arrays";

/** An absolute path, a Windows drive, or a ".." component, with either separator. */
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)/i;

/** `damagedZip` covers a password and an entry that would leave the output directory. */
export type ZipErrorCode = "notZip" | "damagedZip" | "zipTooLarge" | "noSpace";

export class ZipError extends Error {
  readonly code: ZipErrorCode;

  constructor(code: ZipErrorCode, options?: ErrorOptions) {
    super(`The zip was rejected with code ${code}.`, options);
    this.code = code;
  }
}

interface UnpackedZip {
  files: StoredFile[];
  /** The entries that `isIncluded` rejected. */
  skippedPaths: string[];
}

interface UnpackOptions extends ZipTaskOptions {
  /** Applies to the sum of the included entries, and is checked before any is written. */
  maxUnpackedBytes: number;
  isIncluded?(entryPath: string): boolean;
}

/**
 * Extracts `zipPath` into `outputDirectory`, both in the cache. Throws ZipError.
 * The caller deletes `outputDirectory`, also after a failure.
 */
export async function unpackZip(
  { platform: { zip, cache } }: ServiceContext,
  zipPath: string,
  outputDirectory: string,
  { maxUnpackedBytes, isIncluded = () => true, ...taskOptions }: UnpackOptions,
): Promise<UnpackedZip> {
  const allEntries = await zip.listEntries(zipPath).catch(() => []);
  if (allEntries.length === 0) throw new ZipError("notZip");
  const entries = allEntries.filter((entry) => isIncluded(entry.path));
  const skippedPaths = allEntries.map((entry) => entry.path).filter((path) => !isIncluded(path));
  if (entries.length === 0) return { files: [], skippedPaths };

  const entryPaths = entries.map((entry) => entry.path);
  if (entryPaths.some((path) => ESCAPING_PATH_PATTERN.test(path))) throw new ZipError("damagedZip");
  const unpackedBytes = sumValues(entries, (entry) => entry.sizeBytes);
  if (unpackedBytes > maxUnpackedBytes) throw new ZipError("zipTooLarge");
  if (unpackedBytes > (await cache.getFreeBytes())) throw new ZipError("noSpace");

  try {
    await zip.extractEntries(zipPath, entryPaths, outputDirectory, taskOptions);
  } catch (error) {
    throw taskOptions.signal?.aborted ? error : new ZipError("damagedZip", { cause: error });
  }
  return { files: await cache.listFiles(outputDirectory), skippedPaths };
}
