import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { Notice } from "@/components/status/notice";
import type { RouteAnalysis } from "@/hooks/plan/useRouteAnalysis";
import type { LatLon } from "@/types/geo";
import type { RouteLine } from "@/types/plan";

interface Props {
  route: RouteLine;
  analysis: RouteAnalysis;
  height?: number;
  onScrub(position: LatLon | null): void;
}

export function RouteProfile({
  route,
  analysis: { lines, summits, challenges },
  height,
  onScrub,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (route.ascentM === null) {
    return <Notice tone="warning" title={t("plan.noElevation.title")} message={t("plan.noElevation.message")} />;
  }
  return <ElevationProfile lines={lines} summits={summits} highlights={challenges} height={height} onScrub={onScrub} />;
}
