import { listSuggestionHikeIds, listUncheckedHikeIds } from "@/db/ascent-repository";
import {
  countAscentsByYear,
  findSummit,
  listAscentsOfSummit,
  listLoggedSummits,
  listPhotosOfSummit,
} from "@/db/summit-repository";
import type { LoggedSummit, SummitAscent, YearCount } from "@/types/archive";
import type { Database } from "@/types/database";
import type { Photo, Summit } from "@/types/records";
import { fillMissingYears } from "@/utils/summit/summit-log";

export interface SummitLog {
  /** Highest first. */
  summits: LoggedSummit[];
  ascentsByYear: YearCount[];
  uncheckedHikeIds: string[];
  /** One entry for each ascent that waits for the user's confirmation. */
  suggestionHikeIds: string[];
}

export interface SummitDetails {
  summit: Summit;
  /** Latest first. */
  ascents: SummitAscent[];
  photos: Photo[];
}

export function readSummitLog(db: Database): SummitLog {
  return {
    summits: listLoggedSummits(db),
    ascentsByYear: fillMissingYears(countAscentsByYear(db)),
    uncheckedHikeIds: listUncheckedHikeIds(db),
    suggestionHikeIds: listSuggestionHikeIds(db),
  };
}

export function readSummitDetails(db: Database, summitId: string): SummitDetails | null {
  const summit = findSummit(db, summitId);
  return summit && { summit, ascents: listAscentsOfSummit(db, summitId), photos: listPhotosOfSummit(db, summitId) };
}
