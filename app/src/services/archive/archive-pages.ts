import type { FetchQueryOptions } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { listHikeSummaries, listHikeTexts, sumHikes, type HikeSelection, type HikeText } from "@/db/archive-repository";
import type { ServiceContext } from "@/services/context";
import type { ArchiveFilter, HikeSummary, HikeTotals } from "@/types/archive";
import type { Database } from "@/types/database";
import { containsAllTerms, normalizeSearchText, parseSearchTerms } from "@/utils/archive/search";

const PAGE_SIZE = 30;

export interface ArchivePage {
  hikes: HikeSummary[];
  /** Of all hikes that match the filter. Only the first page has them. */
  totals: HikeTotals | null;
  nextOffset: number | null;
}

export async function loadArchivePage(
  context: ServiceContext,
  { searchText, year }: ArchiveFilter,
  offset = 0,
): Promise<ArchivePage> {
  const terms = parseSearchTerms(searchText);
  const selection: HikeSelection = { year, rowIds: terms.length > 0 ? await searchHikes(context, terms) : undefined };
  const hikes = listHikeSummaries(context.db, selection, { limit: PAGE_SIZE, offset });
  return {
    hikes,
    totals: offset === 0 ? sumHikes(context.db, selection) : null,
    nextOffset: hikes.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Prepares the next search, so that its first key press is as fast as the later ones. */
export function prefetchSearchTexts({ db, queryClient }: ServiceContext): Promise<void> {
  return queryClient.prefetchQuery(createSearchTextsQuery(db));
}

async function searchHikes({ db, queryClient }: ServiceContext, terms: string[]): Promise<number[]> {
  const hikeTexts = await queryClient.fetchQuery(createSearchTextsQuery(db));
  return hikeTexts.filter(({ text }) => containsAllTerms(text, terms)).map(({ rowId }) => rowId);
}

/** SQLite cannot ignore accents, so the texts are normalized here and cached until the next edit or sync. */
function createSearchTextsQuery(db: Database): FetchQueryOptions<HikeText[]> {
  return {
    queryKey: queryKeys.hikeTexts,
    queryFn: () => listHikeTexts(db).map(({ rowId, text }) => ({ rowId, text: normalizeSearchText(text) })),
    staleTime: Infinity,
    structuralSharing: false,
  };
}
