import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToday } from "@/hooks/app/useToday";
import { useRefreshInterval } from "@/hooks/map-data/useRefreshInterval";
import { ZONES } from "@/services/map-data/datasets";
import { checkRouteRestrictions } from "@/services/plan/route-restrictions";
import type { RouteSummary } from "@/types/records";
import { getEffectiveDate } from "@/utils/plan/draft";

/** The restrictions of a route in a list. Until the check has finished, they are those of the previous check. */
export function useRouteRestrictions(route: RouteSummary): { zoneCount: number; isUnchecked: boolean } {
  const context = useServiceContext();
  const date = getEffectiveDate(route.plannedDate, useToday());
  const getRefreshInterval = useRefreshInterval(ZONES);
  const { data, isError } = useQuery({
    queryKey: queryKeys.routeRestrictions(route.id, route.updatedAt, date),
    queryFn: () => checkRouteRestrictions(context, route.id, date),
    staleTime: getRefreshInterval,
    refetchInterval: getRefreshInterval,
  });

  return {
    zoneCount: (data?.zoneIds ?? route.restrictionHits).length,
    isUnchecked: isError || data?.freshness.state === "unchecked",
  };
}
