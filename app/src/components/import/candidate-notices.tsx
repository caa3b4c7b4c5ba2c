import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { ImportCandidate, ImportTarget } from "@/services/import/import-types";
import type { Track } from "@/types/geo";
import { listRepairs, MAX_STEP_M } from "@/utils/gpx/repairs";
import { joinTrackSegments } from "@/utils/plan/imported-lines";

interface Props {
  candidate: ImportCandidate;
  track: Track;
  target: ImportTarget;
}

export function CandidateNotices({ candidate: { duplicate, repairs }, track, target }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const routeCount = useMemo(() => (target === "route" ? joinTrackSegments(track).length : 0), [track, target]);
  const distance = formatter.formatDistance(MAX_STEP_M).text;
  const repairTexts = listRepairs(repairs).map(({ kind, count }) =>
    t(`gpx.repairs.${kind}`, { count, number: formatter.formatNumber(count), distance }),
  );
  return (
    <>
      {duplicate && (
        <Notice
          tone="warning"
          icon="content-copy"
          title={t(`gpx.duplicate.${duplicate.origin}`)}
          message={t("gpx.duplicate.message", { name: duplicate.name })}
        />
      )}
      {repairTexts.length > 0 && (
        <Notice tone="info" icon="auto-fix" title={t("gpx.repairs.title")} message={repairTexts.join(" ")} />
      )}
      {routeCount > 1 && (
        <Notice tone="info" icon="call-split" message={t("gpx.preview.splitRoute", { count: routeCount })} />
      )}
    </>
  );
}
