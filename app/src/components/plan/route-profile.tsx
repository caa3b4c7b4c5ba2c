import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { scrubbedPositionAtom } from "@/atoms/scrubbed-position-atom";
import { ElevationProfile } from "@/components/display/elevation-profile/elevation-profile";
import { Notice } from "@/components/status/notice";
import { SIZE } from "@/constants/dimensions";
import type { RouteAnalysis } from "@/hooks/plan/useRouteAnalysis";
import type { RouteLine } from "@/types/plan";
import { getElevationCoverage } from "@/utils/plan/elevation-coverage";

interface Props {
  route: RouteLine;
  analysis: RouteAnalysis;
}

export function RouteProfile({ route, analysis: { lines, summits, challenges } }: Props): ReactElement {
  const { t } = useTranslation();
  const setScrubbedPosition = useSetAtom(scrubbedPositionAtom);
  const coverage = getElevationCoverage(route);
  if (coverage === "none") {
    return <Notice tone="warning" title={t("plan.noElevation.title")} message={t("plan.noElevation.message")} />;
  }
  return (
    <>
      {coverage === "partial" && (
        <Notice tone="warning" title={t("plan.partialElevation.title")} message={t("plan.partialElevation.message")} />
      )}
      <ElevationProfile
        lines={lines}
        summits={summits}
        highlights={challenges}
        height={SIZE.compactChart}
        onScrub={setScrubbedPosition}
      />
    </>
  );
}
