import type { ApiErrorBody, Grade } from "@/types/api";
import { RouteError } from "@/utils/routing/route-error";

const ROUTE_ERROR_CODES = [
  "too_many_waypoints",
  "route_too_long",
  "outside_coverage",
  "too_far_from_path",
  "no_path",
  "grade_limit",
] as const satisfies ApiErrorBody["code"][];

type RouteErrorCode = (typeof ROUTE_ERROR_CODES)[number];

export interface RoutingFailure {
  cause: RouteErrorCode | "connection";
  waypointIndex: number | null;
  requiredGrade: Grade | null;
}

/** Whether `code` rejects the waypoints, as opposed to reporting a server error. */
export function isRouteErrorCode(code: string): code is RouteErrorCode {
  return ROUTE_ERROR_CODES.some((routeErrorCode) => routeErrorCode === code);
}

export function toRoutingFailure(error: Error): RoutingFailure {
  if (error instanceof RouteError && isRouteErrorCode(error.body.code)) {
    const { waypointIndex = null, requiredGrade = null } = error.body;
    return { cause: error.body.code, waypointIndex, requiredGrade };
  }
  return { cause: "connection", waypointIndex: null, requiredGrade: null };
}
