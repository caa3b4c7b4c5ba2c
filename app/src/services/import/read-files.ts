import { MAX_GPX_SIZE_BYTES, MAX_UNPACKED_GPX_BYTES } from "@/constants/limits";
import type { ExternalFile } from "@/platform/external-files";
import type { StoredFile } from "@/platform/file-storage";
import type { ServiceContext } from "@/services/context";
import { unpackZip, ZipError } from "@/services/files/unpack-zip";
import { getFileName } from "@/utils/files/file-names";
import { GpxError } from "@/utils/gpx/gpx-error";
import { parseGpx } from "@/utils/gpx/parse-gpx";
import { createRandomId } from "@/utils/record/ids";
import { scaleProgress, type ProgressReporter } from "@/utils/task/progress";

import { createFileResult, type ImportBatch } from "./candidates";
import type { FileResult, ImportErrorCode } from "./import-types";

/** Also ".gpx.gz" of a Strava export, and ".gpx.xml" or ".gpx.txt" as browsers save downloads. */
const GPX_ENTRY_PATTERN = /\.gpx(\.(gz|xml|txt))?$/i;
/** These are reported rather than skipped, since each is a hike that the user would miss. */
const OTHER_TRACK_ENTRY_PATTERN = /\.(fit|tcx|kml|kmz|zip)(\.gz)?$/i;
/** macOS adds a metadata entry of the same name for every file. */
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

/** The share of a zip's progress that its extraction takes. */
const EXTRACTION_SHARE = 0.05;

/** Gives each file, and each GPX entry of a zip, its own result, newest first. Rejects only when it is aborted. */
export async function readFiles(
  context: ServiceContext,
  batch: ImportBatch,
  files: ExternalFile[],
  reportProgress: ProgressReporter,
): Promise<FileResult[]> {
  const results: FileResult[][] = [];
  for (const [index, file] of files.entries()) {
    const reportFileProgress = scaleProgress(reportProgress, index / files.length, 1 / files.length);
    results.push(await catchFileError(file.name, readExternalFile(context, batch, file, reportFileProgress)));
    await reportFileProgress(1);
  }
  return results.flat().sort((first, second) => getSortKey(second) - getSortKey(first));
}

async function readExternalFile(
  context: ServiceContext,
  batch: ImportBatch,
  file: ExternalFile,
  reportProgress: ProgressReporter,
): Promise<FileResult[]> {
  const path = `${batch.directory}/${createRandomId()}`;
  await file.copyToCache(path);
  try {
    return await readZip(context, batch, { name: file.name, path }, reportProgress);
  } catch (error) {
    if (!(error instanceof ZipError && error.code === "notZip")) throw error;
  }
  try {
    return await readGpxFile(context, batch, { name: file.name, path, sizeBytes: file.sizeBytes }, reportProgress);
  } catch (error) {
    // The content is neither a zip nor a GPX, so the extension decides which message fits.
    throw error instanceof GpxError && /\.zip$/i.test(file.name) ? new ZipError("damagedZip") : error;
  }
}

async function readZip(
  context: ServiceContext,
  batch: ImportBatch,
  { name, path }: { name: string; path: string },
  reportProgress: ProgressReporter,
): Promise<FileResult[]> {
  const { files, skippedPaths } = await unpackZip(context, path, `${path}-entries`, {
    maxUnpackedBytes: MAX_UNPACKED_GPX_BYTES,
    isIncluded: (entryPath) => matchesEntry(GPX_ENTRY_PATTERN, entryPath),
    signal: batch.signal,
    // An abort reaches the extraction through `signal`.
    onProgress: (fraction) => void reportProgress(fraction * EXTRACTION_SHARE).catch(() => {}),
  });
  await context.platform.cache.deleteFile(path);

  const results = skippedPaths
    .filter((entryPath) => matchesEntry(OTHER_TRACK_ENTRY_PATTERN, entryPath))
    .map((entryPath) => createErrorResult(getFileName(entryPath), "otherFormat"));
  const entryShare = (1 - EXTRACTION_SHARE) / files.length;
  for (const [index, file] of files.entries()) {
    const entry = { ...file, name: getFileName(file.path) };
    const reportEntryProgress = scaleProgress(reportProgress, EXTRACTION_SHARE + index * entryShare, entryShare);
    results.push(...(await catchFileError(entry.name, readGpxFile(context, batch, entry, reportEntryProgress))));
    await reportEntryProgress(1);
  }
  return results.length > 0 ? results : [createErrorResult(name, "noGpxInZip")];
}

async function readGpxFile(
  context: ServiceContext,
  batch: ImportBatch,
  { name, path, sizeBytes }: StoredFile & { name: string },
  reportProgress: ProgressReporter,
): Promise<FileResult[]> {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) throw new GpxError("tooLarge");
  const gpxDocument = await parseGpx(await context.platform.cache.readBytes(path), reportProgress);
  await context.platform.cache.deleteFile(path);
  return [await createFileResult(context, batch, { ...gpxDocument, fileName: name }, () => reportProgress(1))];
}

/** Also absorbs an abort, which the caller's next progress report throws again. */
async function catchFileError(fileName: string, task: Promise<FileResult[]>): Promise<FileResult[]> {
  try {
    return await task;
  } catch (error) {
    const code = error instanceof GpxError || error instanceof ZipError ? error.code : "readFailed";
    return [createErrorResult(fileName, code === "notZip" ? "damagedZip" : code)];
  }
}

function matchesEntry(pattern: RegExp, entryPath: string): boolean {
  return pattern.test(entryPath) && !MACOS_METADATA_PATTERN.test(entryPath);
}

function createErrorResult(name: string, errorCode: ImportErrorCode): FileResult {
  return { id: createRandomId(), name, errorCode, candidates: [], mergedCandidate: null, isMerged: false };
}

/** In descending order: files by start time, then those without times, then failed ones. */
function getSortKey({ candidates }: FileResult): number {
  return candidates.length === 0 ? -1 : (candidates[0].startedAt ?? 0);
}
