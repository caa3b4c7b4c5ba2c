import type { TFunction } from "i18next";

import type { Waypoint } from "@/types/records";

export function getWaypointName({ name, kind }: Waypoint, t: TFunction): string {
  return name ?? t(`plan.waypoints.kinds.${kind}`);
}

/** The waypoint's number and name. */
export function getWaypointLabel(waypoint: Waypoint, t: TFunction): string {
  return t("plan.waypoints.label", { number: waypoint.order + 1, name: getWaypointName(waypoint, t) });
}
