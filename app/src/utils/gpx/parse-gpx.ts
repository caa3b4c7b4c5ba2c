import { MAX_GPX_SIZE_BYTES } from "@/constants/limits";
import type { Track, TrackPoint, TrackSegment } from "@/types/geo";
import { calculateDistance } from "@/utils/geo/distance";

import { GpxError } from "./gpx-error";
import { decompressGzip, isGzip } from "./gzip";
import { parseElevation, parseNumber, parseTime } from "./point-values";
import { countRepair, MAX_STEP_M, type RepairCounts } from "./repairs";
import { findTimeOutliers } from "./time-outliers";
import { CONTINUATION_ATTRIBUTE, readXmlChunks } from "./xml-chunks";
import { listElements, readText, type XmlElement } from "./xml-nodes";

export interface GpxTrack {
  /** Empty if the file names neither the track nor itself. */
  name: string;
  notes: string;
  /** At least one segment, each with at least one point. */
  segments: Track;
  repairs: RepairCounts;
}

export interface GpxDocument {
  /** Not empty. The file's routes, if it has no track. */
  tracks: GpxTrack[];
  isRouteOnly: boolean;
}

/** Awaited after each chunk, so that it can yield to the event loop, or throw to cancel. */
type ProgressHandler = (fraction: number) => Promise<void> | void;

interface TrackDraft extends GpxTrack {
  /** The segment that the next point continues; null starts a new one. */
  openSegment: TrackSegment | null;
}

interface DocumentDraft {
  name: string;
  notes: string;
  tracks: TrackDraft[];
  routes: TrackDraft[];
  hasWaypoints: boolean;
}

/** Reads a GPX 1.0 or 1.1 file, which may be gzip-compressed. Throws GpxError. */
export async function parseGpx(fileBytes: Uint8Array, onProgress?: ProgressHandler): Promise<GpxDocument> {
  if (fileBytes.length > MAX_GPX_SIZE_BYTES) throw new GpxError("tooLarge");
  const bytes = isGzip(fileBytes) ? await decompressGzip(fileBytes, () => onProgress?.(0)) : fileBytes;
  const draft: DocumentDraft = { name: "", notes: "", tracks: [], routes: [], hasWaypoints: false };
  for (const { nodes, fraction } of readXmlChunks(bytes)) {
    const root = listElements(nodes).find((element) => element.localName === "gpx");
    if (root) readRoot(draft, root);
    else if (nodes.length > 0) throw new GpxError("unreadable");
    await onProgress?.(fraction);
  }
  return completeDocument(draft);
}

function readRoot(draft: DocumentDraft, root: XmlElement): void {
  for (const child of listElements(root.childNodes)) {
    if (child.localName === "trk") readTrack(draft.tracks, child);
    else if (child.localName === "rte") readTrack(draft.routes, child);
    else if (child.localName === "wpt") draft.hasWaypoints = true;
    else if (child.localName === "metadata") listElements(child.childNodes).forEach((field) => readLabel(draft, field));
    // GPX 1.0 has no metadata element.
    else readLabel(draft, child);
  }
}

function readTrack(tracks: TrackDraft[], element: XmlElement): void {
  if (tracks.length === 0 || !isContinuation(element)) {
    tracks.push({ name: "", notes: "", segments: [], repairs: {}, openSegment: null });
  }
  const track = tracks[tracks.length - 1];
  for (const child of listElements(element.childNodes)) {
    if (child.localName === "trkseg") readSegment(track, child);
    else if (child.localName === "rtept") readPoint(track, child);
    else readLabel(track, child);
  }
}

function readLabel(target: { name: string; notes: string }, element: XmlElement): void {
  if (element.localName === "name") target.name = readText(element);
  else if (element.localName === "desc") target.notes = readText(element) || target.notes;
  else if (element.localName === "cmt") target.notes ||= readText(element);
}

function readSegment(track: TrackDraft, element: XmlElement): void {
  if (!isContinuation(element)) track.openSegment = null;
  for (const child of listElements(element.childNodes)) {
    if (child.localName === "trkpt") readPoint(track, child);
  }
}

function readPoint(track: TrackDraft, { attributes, childNodes }: XmlElement): void {
  const point: TrackPoint = {
    lat: parseNumber(attributes?.lat),
    lon: parseNumber(attributes?.lon),
    ele: null,
    t: null,
  };
  if (!hasValidPosition(point)) {
    countRepair(track.repairs, "droppedPoint");
    track.openSegment = null;
    return;
  }
  for (const child of listElements(childNodes)) {
    if (child.childNodes.length === 0) continue;
    if (child.localName === "ele") {
      point.ele = parseElevation(readText(child));
      if (point.ele === null) countRepair(track.repairs, "ignoredElevation");
    } else if (child.localName === "time") {
      point.t = parseTime(readText(child));
      if (point.t === null) countRepair(track.repairs, "ignoredTime");
    }
  }
  appendPoint(track, point);
}

/** Devices write 0, 0 while they have no fix. */
function hasValidPosition({ lat, lon }: TrackPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function appendPoint(track: TrackDraft, point: TrackPoint): void {
  const segment = track.openSegment;
  if (segment && calculateDistance(segment[segment.length - 1], point) <= MAX_STEP_M) {
    segment.push(point);
    return;
  }
  if (segment) countRepair(track.repairs, "splitStep");
  track.openSegment = [point];
  track.segments.push(track.openSegment);
}

function isContinuation(element: XmlElement): boolean {
  return element.attributes?.[CONTINUATION_ATTRIBUTE] !== undefined;
}

function completeDocument(draft: DocumentDraft): GpxDocument {
  const isRouteOnly = !draft.tracks.some(hasPoints);
  const usableTracks = (isRouteOnly ? draft.routes : draft.tracks).filter(hasPoints);
  if (usableTracks.length === 0) {
    const hasDroppedPoints = [...draft.tracks, ...draft.routes].some(({ repairs }) => repairs.droppedPoint);
    if (hasDroppedPoints) throw new GpxError("noValidPoints");
    throw new GpxError(draft.hasWaypoints ? "waypointsOnly" : "noTrack");
  }
  usableTracks.forEach(ignoreTimeOutliers);
  const tracks = usableTracks.map(({ name, notes, segments, repairs }) => ({
    name: name || draft.name,
    notes: notes || draft.notes,
    segments,
    repairs,
  }));
  return { tracks, isRouteOnly };
}

function ignoreTimeOutliers({ segments, repairs }: GpxTrack): void {
  for (const point of segments.flatMap(findTimeOutliers)) {
    point.t = null;
    countRepair(repairs, "ignoredTime");
  }
}

function hasPoints(track: GpxTrack): boolean {
  return track.segments.length > 0;
}
