import type { ZipErrorCode } from "@/services/files/unpack-zip";
import type { PreviewLine } from "@/types/geo";
import type { IsoDate, TrackStatistics } from "@/types/records";
import type { GpxErrorCode } from "@/utils/gpx/gpx-error";
import type { RepairCounts } from "@/utils/gpx/repairs";

export type ImportSource = "gpx" | "community";
export type ImportTarget = "hike" | "route";
export type ImportErrorCode =
  GpxErrorCode | Exclude<ZipErrorCode, "notZip"> | "noGpxInZip" | "otherFormat" | "readFailed";

/** What the user can change before saving. */
export interface CandidateChoices {
  name: string;
  target: ImportTarget;
  /** The date of a hike, which cannot be saved without one. */
  localDate: IsoDate | null;
  /** The date of a route. */
  plannedDate: IsoDate;
}

/** A track that can be saved. Its points stay in the cache, so that a batch of thousands fits in memory. */
export interface ImportCandidate extends CandidateChoices {
  id: string;
  /** Cache files whose segments, in this order, make up the track. */
  trackPaths: string[];
  notes: string;
  /** Null if the file has no usable times. */
  startedAt: number | null;
  statistics: TrackStatistics;
  previewLine: PreviewLine;
  fingerprint: string;
  repairs: RepairCounts;
  /** A hike in the archive, or an earlier track of this import, with the same points and times. */
  duplicate: { name: string; origin: "archive" | "import" } | null;
  isSelected: boolean;
}

export interface FileResult {
  id: string;
  name: string;
  errorCode: ImportErrorCode | null;
  /** One per track; empty after an error. */
  candidates: ImportCandidate[];
  /** All tracks as one; null unless the file has several different ones. */
  mergedCandidate: ImportCandidate | null;
  isMerged: boolean;
}

export interface ImportSession {
  source: ImportSource;
  phase: "reading" | "ready" | "saving";
  /** Progress of reading or saving, from 0 to 1. */
  fraction: number;
  /** Aborts the reading or saving. */
  controller: AbortController;
  results: FileResult[];
}
