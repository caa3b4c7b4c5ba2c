import type { UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { findRoute } from "@/db/route-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";
import type { PlannedRoute } from "@/types/records";

export function useRoute(routeId: string | null): UseQueryResult<PlannedRoute | null> {
  return useRecordQuery(queryKeys.route(routeId), (db) => (routeId === null ? null : findRoute(db, routeId)));
}
