import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { Database } from "@/types/database";

/** Reads the user's records. `queryKey` starts with `queryKeys.records`, so every edit or sync refreshes the result. */
export function useRecordQuery<Data>(queryKey: QueryKey, readData: (db: Database) => Data): UseQueryResult<Data> {
  const { db } = useServiceContext();
  return useQuery({ queryKey, queryFn: () => readData(db), staleTime: Infinity });
}
