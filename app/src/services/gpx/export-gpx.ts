import { listExportableHikes } from "@/db/export-repository";
import { findHike, findTrack } from "@/db/hike-repository";
import { findRoute } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import { deleteTemporaryDirectory, getTemporaryDirectory } from "@/services/files/temporary-files";
import type { Database } from "@/types/database";
import type { Hike } from "@/types/records";
import { getToday } from "@/utils/date/local-date";
import { createFileStem, createUniqueFileStems } from "@/utils/files/file-names";
import { writeGpx } from "@/utils/gpx/write-gpx";
import { createRandomId } from "@/utils/record/ids";
import { createProgressReporter } from "@/utils/task/progress";

/** The share of the progress that writing the GPX files takes; compressing them takes the rest. */
const WRITING_SHARE = 0.8;

export type ExportSubject = { hikeId: string } | { routeId: string };

export interface HikeArchive {
  /** In the cache. */
  zipPath: string;
  /** Hikes that were left out because sync has not delivered their track yet. */
  missingCount: number;
}

/** Opens the share sheet for a hike or a planned route as a GPX file. */
export async function exportGpx({ db, platform }: ServiceContext, subject: ExportSubject): Promise<void> {
  const file = "hikeId" in subject ? createHikeFile(db, subject.hikeId) : createRouteFile(db, subject.routeId);
  if (!file) throw new Error(`No track is stored for subject ${JSON.stringify(subject)}.`);
  const path = `${getTemporaryDirectory(createRandomId())}/${createFileStem(file.title)}.gpx`;
  await platform.cache.writeFile(path, file.text);
  await platform.sharing.shareFile(path, "gpx");
}

/** Writes every completed hike to a zip, one at a time. Rejects if `signal` is aborted. */
export async function createHikeArchive(
  context: ServiceContext,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<HikeArchive> {
  const { cache, zip } = context.platform;
  const exportId = createRandomId();
  const entryDirectory = `${getTemporaryDirectory(exportId)}/entries`;
  const zipPath = `${getTemporaryDirectory(exportId)}/Cairnbook-GPX-${getToday()}.zip`;
  const reportProgress = createProgressReporter(signal, onProgress);
  const hikes = listExportableHikes(context.db);
  const stems = createUniqueFileStems(hikes.map(createHikeTitle));
  let missingCount = 0;
  try {
    for (const [index, hike] of hikes.entries()) {
      await reportProgress((index / hikes.length) * WRITING_SHARE);
      const file = createHikeFile(context.db, hike.id);
      if (file) await cache.writeFile(`${entryDirectory}/${stems[index]}.gpx`, file.text);
      else missingCount++;
    }
    await zip.createZip(entryDirectory, zipPath, {
      signal,
      onProgress: (fraction) => onProgress(WRITING_SHARE + fraction * (1 - WRITING_SHARE)),
    });
    await cache.deleteDirectory(entryDirectory);
    return { zipPath, missingCount };
  } catch (error) {
    await deleteTemporaryDirectory(context, exportId);
    throw error;
  }
}

function createHikeFile(db: Database, hikeId: string): { title: string; text: string } | null {
  const hike = findHike(db, hikeId);
  const segments = findTrack(db, hikeId);
  return hike && segments && { title: createHikeTitle(hike), text: writeGpx({ ...hike, segments }) };
}

function createRouteFile(db: Database, routeId: string): { title: string; text: string } | null {
  const route = findRoute(db, routeId);
  // A track rather than a GPX route: devices reroute between route points, and accept only a few hundred.
  return route && { title: route.name, text: writeGpx({ name: route.name, segments: [route.geometry] }) };
}

function createHikeTitle({ localDate, name }: Pick<Hike, "localDate" | "name">): string {
  return `${localDate} ${name}`;
}
