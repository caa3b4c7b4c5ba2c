import { listHikeTitles } from "@/db/archive-repository";
import { findHike, findTrack } from "@/db/hike-repository";
import { findRoute } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import { packZip } from "@/services/files/pack-zip";
import { getTemporaryDirectory } from "@/services/files/temporary-files";
import type { Database } from "@/types/database";
import type { Hike } from "@/types/records";
import { createFileStem, createUniqueFileStems } from "@/utils/files/file-names";
import { writeGpx } from "@/utils/gpx/write-gpx";
import { createRandomId } from "@/utils/record/ids";

export type ExportSubject = { hikeId: string } | { routeId: string };

/** Opens the share sheet for a hike or a planned route as a GPX file. */
export async function exportGpx({ db, platform }: ServiceContext, subject: ExportSubject): Promise<void> {
  const file = "hikeId" in subject ? createHikeFile(db, subject.hikeId) : createRouteFile(db, subject.routeId);
  if (!file) throw new Error(`No track is stored for subject ${JSON.stringify(subject)}.`);
  const path = `${getTemporaryDirectory(createRandomId())}/${createFileStem(file.title)}.gpx`;
  await platform.cache.writeFile(path, file.text);
  await platform.sharing.shareFile(path, "gpx");
}

/** Writes every completed hike to a zip and returns its path in the cache. Rejects if `signal` is aborted. */
export function createHikeArchive(
  context: ServiceContext,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<string> {
  return packZip(context, { label: "GPX", signal, onProgress }, async ({ writeEntry, reportProgress }) => {
    const hikes = listHikeTitles(context.db);
    const stems = createUniqueFileStems(hikes.map(createHikeTitle));
    for (const [index, hike] of hikes.entries()) {
      await reportProgress(index / hikes.length);
      // Sync may have deleted the hike since the listing.
      const file = createHikeFile(context.db, hike.id);
      if (file) await writeEntry(`${stems[index]}.gpx`, file.text);
    }
  });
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
