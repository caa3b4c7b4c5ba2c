import type { ChallengingSegment, Grade, PathGrade } from "./api";
import type { LatLon, LatLonEle, PreviewLine } from "./geo";

/** A calendar date as YYYY-MM-DD. Instants are numbers: milliseconds since the Unix epoch. */
export type IsoDate = string;

/** The fields that sync needs. Only the functions of db/synced-records.ts set the last three. */
export interface SyncedRecord {
  id: string;
  updatedAt: number;
  /** Id of the device that made the last edit; breaks ties of `updatedAt`. */
  updatedBy: string;
  deleted: boolean;
}

/** A record as a caller supplies it. */
export type Unstamped<T> = Omit<T, "updatedAt" | "updatedBy" | "deleted">;

/** A value is null when the track lacks the elevations or times to compute it. */
export interface TrackStatistics {
  distanceM: number;
  ascentM: number | null;
  descentM: number | null;
  maxEleM: number | null;
  movingTimeS: number | null;
  totalTimeS: number | null;
}

export interface Waypoint extends LatLon {
  order: number;
  kind: "start" | "destination" | "via";
  /** Of the POI on which the waypoint was put. */
  name?: string;
}

export interface PlannedRoute extends SyncedRecord {
  name: string;
  /** An imported route keeps the file's geometry, and its grade is assumed. */
  source: "planned" | "imported";
  isRoundTrip: boolean;
  plannedDate: IsoDate;
  maxGrade: Grade;
  waypoints: Waypoint[];
  geometry: LatLonEle[];
  previewLine: PreviewLine;
  distanceM: number;
  ascentM: number | null;
  descentM: number | null;
  estDurationMin: number;
  difficulty: Grade;
  pathGrades: PathGrade[];
  challengingSegments: ChallengingSegment[];
  restrictionHits: string[];
  createdAt: number;
}

/** A route as lists show it. */
export type RouteSummary = Omit<PlannedRoute, "geometry" | "waypoints" | "challengingSegments">;

export interface Hike extends SyncedRecord, TrackStatistics {
  name: string;
  status: "recording" | "paused" | "completed";
  source: "recorded" | "gpx" | "community";
  plannedRouteId: string | null;
  startedAt: number;
  endedAt: number | null;
  /** IANA name of the time zone at the start. */
  timeZone: string;
  /** The date of `startedAt` in `timeZone`. */
  localDate: IsoDate;
  previewLine: PreviewLine;
  /** Equal for tracks with the same points and times; null until the hike is completed. */
  trackFingerprint: string | null;
  notes: string;
}

export interface Photo extends SyncedRecord {
  hikeId: string;
  takenAt: number | null;
  lat: number | null;
  lon: number | null;
  caption: string;
  createdAt: number;
}

export interface Collection extends SyncedRecord {
  name: string;
  kind: "multiDay" | "trip" | "longTrail" | "other";
  createdAt: number;
}

export interface CollectionMember extends SyncedRecord {
  collectionId: string;
  hikeId: string;
}

export interface Summit extends SyncedRecord, LatLon {
  osmId: string;
  name: string | null;
  eleM: number | null;
  note: string;
}

export interface Ascent extends SyncedRecord {
  summitId: string;
  hikeId: string;
  reachedAt: number;
  /** False for a suggestion, which does not count until the user confirms it. */
  confirmed: boolean;
}
