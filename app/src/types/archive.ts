import type { Ascent, Collection, Hike, IsoDate, Summit, TrackStatistics } from "./records";

/** What the user has typed and chosen above a list of hikes. */
export interface ArchiveFilter {
  searchText: string;
  /** Null for all years. */
  year: number | null;
}

/** A hike as lists show it. */
export interface HikeSummary extends Pick<
  Hike,
  "id" | "name" | "localDate" | "distanceM" | "ascentM" | "movingTimeS" | "previewLine"
> {
  coverPhotoId: string | null;
  /** Of the counted ascents, highest first. */
  summitNames: Summit["name"][];
}

/** A sum is null when none of the hikes has the value. */
export interface HikeTotals extends TrackStatistics {
  hikeCount: number;
  firstDate: IsoDate | null;
  lastDate: IsoDate | null;
}

export interface CollectionSummary extends Pick<Collection, "id" | "name" | "kind"> {
  totals: HikeTotals;
  coverPhotoId: string | null;
}

/** An ascent as its hike shows it. `deleted` is set if the user has removed it. */
export interface HikeAscent extends Pick<Ascent, "id" | "reachedAt" | "confirmed" | "deleted"> {
  summit: Summit;
  /** Whether it counts, and no counted ascent of the summit is earlier. */
  isFirst: boolean;
}

/** An ascent as its summit shows it. */
export interface SummitAscent extends Pick<Ascent, "id" | "reachedAt"> {
  hike: Hike;
}

/** A summit with at least one counted ascent. */
export interface LoggedSummit extends Pick<Summit, "id" | "name" | "eleM"> {
  ascentCount: number;
  lastDate: IsoDate;
}

export interface YearCount {
  year: number;
  count: number;
}
