import { useMemo } from "react";

import { queryKeys } from "@/constants/query-keys";
import { listClimbedOsmIds } from "@/db/summit-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";

/** The `osmId` of each peak in the summit log. The set keeps its identity until its content changes. */
export function useClimbedOsmIds(): ReadonlySet<string> {
  const osmIds = useRecordQuery(queryKeys.climbedOsmIds, listClimbedOsmIds).data;
  return useMemo(() => new Set(osmIds), [osmIds]);
}
