import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { StatProps } from "@/components/display/stat";
import { StatGrid } from "@/components/display/stat-grid";
import { useRecordingFigures } from "@/hooks/recording/useRecordingFigures";
import type { Recording } from "@/utils/recording/recording";

interface Props {
  recording: Recording;
  variant: StatProps["variant"];
}

export function RecordingFigures({ recording, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { distance, time, ascent } = useRecordingFigures(recording);
  return (
    <StatGrid
      stats={[
        { label: t("common.stats.distance"), measure: distance, variant },
        { label: t("recording.time"), measure: time, variant },
        { label: t("common.stats.ascent"), measure: ascent, variant },
      ]}
    />
  );
}
