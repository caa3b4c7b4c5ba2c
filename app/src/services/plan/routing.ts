import { ApiError, ConnectionError, type RequestOptions } from "@/api/request";
import { fetchRoute } from "@/api/routing";
import { SECOND_MS } from "@/constants/time";
import { isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import { canRouteOffline, findOfflineRoute } from "@/services/offline/offline-routing";
import type { RouteResponse } from "@/types/api";
import { isRouteErrorCode } from "@/utils/plan/routing-failure";
import { checkRequestLimits, type RoutingRequest } from "@/utils/routing/request";
import { RouteError } from "@/utils/routing/route-error";

/** The request timeout where the phone's router is a fallback. */
const DOWNLOADED_AREA_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * Asks the server, and within downloaded areas falls back to the phone's router.
 * Throws a RouteError if `request` has no route. Any other error means that no router could answer.
 */
export async function requestRoute(
  context: ServiceContext,
  request: RoutingRequest,
  signal: AbortSignal,
): Promise<RouteResponse> {
  checkRequestLimits(request);
  if (!canRouteOffline(context, request)) return requestServerRoute(context, request, { signal });
  try {
    return await requestServerRoute(context, request, { signal, timeoutMs: DOWNLOADED_AREA_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof RouteError || signal.aborted) throw error;
    return findOfflineRoute(context, request);
  }
}

async function requestServerRoute(
  { api, store }: ServiceContext,
  request: RoutingRequest,
  options: RequestOptions,
): Promise<RouteResponse> {
  if (!store.get(isOnlineAtom)) throw new ConnectionError("The server is unreachable.");
  try {
    return await fetchRoute(api, request, options);
  } catch (error) {
    if (!(error instanceof ApiError) || !isRouteErrorCode(error.body.code)) throw error;
    const { code, message, waypointIndex, requiredGrade } = error.body;
    throw new RouteError(code, message, waypointIndex, requiredGrade);
  }
}
