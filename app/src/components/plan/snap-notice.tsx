import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { WaypointMarker } from "@/utils/map-style/waypoint-overlay";

interface Props {
  markers: WaypointMarker[];
}

/** Names the waypoints that the route does not reach. Renders nothing if it reaches all. */
export function SnapNotice({ markers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const snaps = markers.flatMap(({ waypoint, distantSnap }) =>
    distantSnap ? { number: waypoint.order + 1, distanceM: distantSnap.snapDistanceM } : [],
  );
  if (snaps.length === 0) return null;
  const title = t("plan.waypoints.snapTitle", {
    count: snaps.length,
    numbers: snaps.map(({ number }) => number).join(", "),
    distance: formatter.formatDistance(Math.max(...snaps.map(({ distanceM }) => distanceM))).text,
  });
  return <Notice tone="warning" icon="map-marker-distance" title={title} message={t("plan.waypoints.snapMessage")} />;
}
