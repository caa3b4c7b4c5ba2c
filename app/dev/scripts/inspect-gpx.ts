/** Usage: inspect-gpx.ts FILE... Prints one JSON line per file with what the app's importer reads from it. */
import { readFile } from "node:fs/promises";
import { resolve } from "node:path";

import { gpx as texts } from "@/i18n/en/gpx";
import { GpxError } from "@/utils/gpx/gpx-error";
import { parseGpx, type GpxTrack } from "@/utils/gpx/parse-gpx";
import { listRepairs, sumRepairs } from "@/utils/gpx/repairs";
import { readTiming } from "@/utils/hike/timing";
import { calculateStatistics } from "@/utils/track/statistics";

function summarizeTrack({ name, segments }: GpxTrack): object {
  const { distanceM, ascentM } = calculateStatistics(segments);
  const timing = readTiming(segments);
  return {
    name: name || null,
    pointCount: segments.flat().length,
    segmentCount: segments.length,
    distanceM,
    ascentM,
    startedAt: timing && new Date(timing.startedAt).toISOString(),
  };
}

async function inspectFile(path: string): Promise<object> {
  try {
    // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
    const { tracks } = await parseGpx(await readFile(resolve(process.env.INIT_CWD ?? ".", path)));
    for (const { kind, count } of listRepairs(sumRepairs(tracks.map((track) => track.repairs)))) {
      console.warn(`${path}: warning: repair ${kind} was applied ${count} times.`);
    }
    return { tracks: tracks.map(summarizeTrack) };
  } catch (error) {
    process.exitCode = 1;
    return { error: error instanceof GpxError ? texts.errors[error.code].title : (error as Error).message };
  }
}

async function inspectFiles(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error("Usage: npm run gpx:inspect -- FILE...");
    process.exitCode = 2;
  }
  for (const path of paths) console.log(JSON.stringify(await inspectFile(path)));
}

void inspectFiles(process.argv.slice(2));
