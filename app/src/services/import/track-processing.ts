/** The work on all points of a track, in slices, so that a 20 MB file never blocks the screen. */
import type { ServiceContext } from "@/services/context";
import type { PreviewLine, Track, TrackSegment } from "@/types/geo";
import type { TrackStatistics } from "@/types/records";
import { sumValues } from "@/utils/array/arrays";
import { createPreviewLine } from "@/utils/geo/preview-line";
import { decodeTrack, encodeTrack } from "@/utils/track/encoding";
import { addPoint, createAccumulator, readStatistics, startSegment } from "@/utils/track/statistics";

const SLICE_POINT_COUNT = 5000;
const THUMBNAIL_POINT_COUNT = 300;

/** Awaited between slices; it yields to the event loop, and rejects once the import is aborted. */
export type StepHandler = () => Promise<void>;

/** The file holds a JSON array with one array of encoded slices per segment. */
export async function writeCachedTrack(
  { platform }: ServiceContext,
  path: string,
  track: Track,
  onStep: StepHandler,
): Promise<void> {
  const encodedSegments: string[][] = track.map(() => []);
  for (const [index, segment] of track.entries()) {
    for (const slice of splitIntoSlices(segment)) {
      encodedSegments[index].push(encodeTrack([slice]));
      await onStep();
    }
  }
  await platform.cache.writeFile(path, JSON.stringify(encodedSegments));
}

/** The segments of all `paths` as one track. */
export async function readCachedTracks({ platform }: ServiceContext, paths: string[]): Promise<Track> {
  const texts = await Promise.all(paths.map((path) => platform.cache.readText(path)));
  const encodedSegments = texts.flatMap((text): string[][] => JSON.parse(text));
  return encodedSegments.map((encodedSlices) => encodedSlices.flatMap(decodeTrack).flat());
}

export async function calculateStatisticsInSlices(track: Track, onStep: StepHandler): Promise<TrackStatistics> {
  const accumulator = createAccumulator();
  for (const segment of track) {
    startSegment(accumulator);
    for (const slice of splitIntoSlices(segment)) {
      for (const point of slice) addPoint(accumulator, point);
      await onStep();
    }
  }
  return readStatistics(accumulator);
}

/** A preview line from a sample of the points, which is enough for a thumbnail. */
export function createThumbnailLine(track: Track): PreviewLine {
  const pointCount = sumValues(track, (segment) => segment.length);
  const step = Math.ceil(pointCount / THUMBNAIL_POINT_COUNT);
  return createPreviewLine(track.map((segment) => segment.filter((_, index) => index % step === 0)));
}

function splitIntoSlices(segment: TrackSegment): TrackSegment[] {
  return Array.from({ length: Math.ceil(segment.length / SLICE_POINT_COUNT) }, (_, index) =>
    segment.slice(index * SLICE_POINT_COUNT, (index + 1) * SLICE_POINT_COUNT),
  );
}
