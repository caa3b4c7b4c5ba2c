import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { loadArchivePage, type ArchivePage } from "@/services/archive/archive-pages";
import type { ArchiveFilter } from "@/types/archive";

type LoadedHikes = Pick<ArchivePage, "hikes" | "totals">;

/** The hikes that match `filter`, as far as their pages are loaded. The previous result stays while a new one loads. */
export function useArchivePages(filter: ArchiveFilter): UseInfiniteQueryResult<LoadedHikes> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: queryKeys.archivePages(filter),
    queryFn: ({ pageParam }) => loadArchivePage(context, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

function joinPages({ pages }: { pages: ArchivePage[] }): LoadedHikes {
  return { hikes: pages.flatMap((page) => page.hikes), totals: pages[0].totals };
}
