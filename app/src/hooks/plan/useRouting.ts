import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { queryKeys } from "@/constants/query-keys";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { checkConnection } from "@/services/connection/connection-state";
import { requestRoute } from "@/services/plan/routing";
import type { RouteResponse } from "@/types/api";
import type { RouteDraft } from "@/types/plan";
import { createRouteRequest } from "@/utils/plan/draft";
import { toRoutingFailure, type RoutingFailure } from "@/utils/plan/routing-failure";

export interface Routing {
  /** The route of the current draft. */
  route: RouteResponse | null;
  /** `route`, or the previous draft's route while `isPending`, so that the map and the figures do not flicker. */
  displayedRoute: RouteResponse | null;
  isPending: boolean;
  failure: RoutingFailure | null;
  retry(): void;
}

/** Routes `draft`. A change aborts the running request, and an undo is answered from the query cache. */
export function useRouting(draft: RouteDraft): Routing {
  const context = useServiceContext();
  const isOnline = useIsOnline();
  const request = createRouteRequest(draft);
  const isRoutable = request.waypoints.length >= 2;
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.routing(request),
    queryFn: ({ signal }) => requestRoute(context, request, signal),
    enabled: isRoutable,
    placeholderData: isRoutable ? keepPreviousData : undefined,
    staleTime: Infinity,
    // Comparing thousands of points with those of the previous route would save no render.
    structuralSharing: false,
  });
  const failure = error && toRoutingFailure(error);

  const retryAfterReconnect = useEffectEvent(() => {
    if (failure?.cause === "connection") void refetch();
  });
  useEffect(() => {
    if (isOnline) retryAfterReconnect();
  }, [isOnline]);

  return {
    route: isPlaceholderData ? null : (data ?? null),
    displayedRoute: data ?? null,
    isPending: isRoutable && (isPending || isPlaceholderData),
    failure,
    retry() {
      void checkConnection(context);
      void refetch();
    },
  };
}
