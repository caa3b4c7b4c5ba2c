import { ApiError } from "@/api/request";
import { fetchRoute } from "@/api/routing";
import type { ServiceContext } from "@/services/context";
import type { RouteResponse } from "@/types/api";
import { isRouteErrorCode } from "@/utils/plan/routing-failure";
import { checkRequestLimits, type OfflineRouteRequest } from "@/utils/routing/request";
import { RouteError } from "@/utils/routing/route-error";

/** Throws a RouteError if `request` has no route. Any other error means that no router could answer. */
export async function requestRoute(
  { api }: ServiceContext,
  request: OfflineRouteRequest,
  signal: AbortSignal,
): Promise<RouteResponse> {
  checkRequestLimits(request);
  try {
    return await fetchRoute(api, request, signal);
  } catch (error) {
    if (!(error instanceof ApiError) || !isRouteErrorCode(error.body.code)) throw error;
    const { code, message, waypointIndex, requiredGrade } = error.body;
    throw new RouteError(code, message, waypointIndex, requiredGrade);
  }
}
