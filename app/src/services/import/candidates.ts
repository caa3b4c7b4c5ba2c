import { findDuplicateHike } from "@/db/hike-repository";
import type { ServiceContext } from "@/services/context";
import type { IsoDate } from "@/types/records";
import type { GpxDocument, GpxTrack } from "@/utils/gpx/parse-gpx";
import { sumRepairs } from "@/utils/gpx/repairs";
import { createTrackFingerprint } from "@/utils/hike/fingerprint";
import { readTiming } from "@/utils/hike/timing";
import { createRandomId } from "@/utils/record/ids";
import { truncateName } from "@/utils/record/truncate-name";

import type { FileResult, ImportCandidate, ImportSource } from "./import-types";
import {
  calculateStatisticsInSlices,
  createThumbnailLine,
  writeCachedTrack,
  type StepHandler,
} from "./track-processing";

const EXTENSION_PATTERN = /(\.(gpx|xml|txt|gz))+$/i;

/** What the files of one import share. */
export interface ImportBatch {
  source: ImportSource;
  /** The cache directory of this import. */
  directory: string;
  signal: AbortSignal;
  today: IsoDate;
  /** The tracks read so far. */
  namesByFingerprint: Map<string, string>;
}

/** Summarises the tracks of a file and moves their points to the cache. */
export async function createFileResult(
  context: ServiceContext,
  batch: ImportBatch,
  { fileName, tracks, isRouteOnly }: GpxDocument & { fileName: string },
  onStep: StepHandler,
): Promise<FileResult> {
  const fileTitle = fileName.replace(EXTENSION_PATTERN, "").trim() || fileName;
  const isPlanned = isRouteOnly || batch.source === "community";
  // A community track is usually named by its device, whereas `fileName` is the report's title.
  const names = tracks.map((track) => (batch.source === "gpx" && track.name.trim() ? track.name : fileTitle));
  const members: { track: GpxTrack; candidate: ImportCandidate }[] = [];
  for (const [index, name] of numberRepeatedNames(names).entries()) {
    const track = { ...tracks[index], name };
    const trackPath = `${batch.directory}/${createRandomId()}.json`;
    await writeCachedTrack(context, trackPath, track.segments, onStep);
    members.push({
      track,
      candidate: await createCandidate(context, batch, { ...track, trackPaths: [trackPath], isPlanned }, onStep),
    });
  }

  const candidates = members.map((member) => member.candidate);
  const distinctMembers = [...new Map(members.map((member) => [member.candidate.fingerprint, member])).values()];
  const result = { id: createRandomId(), name: fileName, errorCode: null, candidates, isMerged: false };
  if (distinctMembers.length === 1) return { ...result, mergedCandidate: null };

  distinctMembers.sort((first, second) => (first.candidate.startedAt ?? 0) - (second.candidate.startedAt ?? 0));
  const mergedTrack = mergeTracks(
    truncateName(fileTitle),
    distinctMembers.map((member) => member.track),
  );
  const trackPaths = distinctMembers.flatMap((member) => member.candidate.trackPaths);
  const mergedCandidate = await createCandidate(context, batch, { ...mergedTrack, trackPaths, isPlanned }, onStep);
  // A file that was once saved merged must show as a duplicate, not as new separate tracks.
  return { ...result, mergedCandidate, isMerged: mergedCandidate.duplicate?.origin === "archive" };
}

async function createCandidate(
  context: ServiceContext,
  batch: ImportBatch,
  { name, notes, segments, repairs, trackPaths, isPlanned }: GpxTrack & { trackPaths: string[]; isPlanned: boolean },
  onStep: StepHandler,
): Promise<ImportCandidate> {
  const timing = readTiming(segments);
  const statistics = await calculateStatisticsInSlices(segments, onStep);
  const fingerprint = createTrackFingerprint(segments);
  const duplicate = findDuplicate(context, batch, fingerprint);
  if (!duplicate) batch.namesByFingerprint.set(fingerprint, name);
  return {
    id: createRandomId(),
    trackPaths,
    name,
    notes,
    target: statistics.totalTimeS !== null && !isPlanned ? "hike" : "route",
    localDate: timing?.localDate ?? null,
    plannedDate: batch.today,
    startedAt: timing?.startedAt ?? null,
    statistics,
    previewLine: createThumbnailLine(segments),
    fingerprint,
    repairs,
    duplicate,
    isSelected: !duplicate,
  };
}

function findDuplicate({ db }: ServiceContext, batch: ImportBatch, fingerprint: string): ImportCandidate["duplicate"] {
  const hike = findDuplicateHike(db, fingerprint);
  if (hike) return { name: hike.name, origin: "archive" };
  const name = batch.namesByFingerprint.get(fingerprint);
  return name === undefined ? null : { name, origin: "import" };
}

function mergeTracks(name: string, tracks: GpxTrack[]): GpxTrack {
  return {
    name,
    notes: [...new Set(tracks.map((track) => track.notes))].filter(Boolean).join("\n\n"),
    segments: tracks.flatMap((track) => track.segments),
    repairs: sumRepairs(tracks.map((track) => track.repairs)),
  };
}

/** Appends the track's number to each name that occurs more than once. */
function numberRepeatedNames(names: string[]): string[] {
  const countsByName = new Map<string, number>();
  for (const name of names) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  return names.map((name, index) => truncateName(name, countsByName.get(name) === 1 ? "" : ` (${index + 1})`));
}
