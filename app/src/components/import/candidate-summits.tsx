import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/display/badge";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Notice } from "@/components/status/notice";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { MapData } from "@/types/map-data";
import type { DetectedSummit } from "@/utils/summit/detection";

interface Props {
  /** Undefined while they load. */
  summits: MapData<DetectedSummit> | undefined;
}

export function CandidateSummits({ summits }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const items = summits?.items ?? [];
  const isUnchecked = summits?.freshness.state === "unchecked";
  return (
    <Panel title={t("gpx.summits.title")}>
      {items.length > 0 && (
        <RowGroup>
          {items.map(({ peak, confirmed }) => (
            <ListRow
              key={peak.osmId}
              icon="image-filter-hdr"
              tone={confirmed ? "highlight" : "neutral"}
              title={peak.name ?? t("summit.unnamed")}
              description={formatter.formatElevation(peak.eleM).text}
              trailing={!confirmed && <Badge label={t("gpx.summits.suggested")} />}
            />
          ))}
        </RowGroup>
      )}
      {isUnchecked && <Notice tone="neutral" icon="cloud-off-outline" message={t("gpx.summits.unchecked")} />}
      {items.length === 0 && !isUnchecked && (
        <Text variant="secondary">{t(summits ? "gpx.summits.none" : "gpx.summits.searching")}</Text>
      )}
    </Panel>
  );
}
