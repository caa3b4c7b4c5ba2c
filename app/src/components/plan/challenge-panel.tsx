import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LatLon } from "@/types/geo";
import type { Challenge } from "@/types/plan";

import { TruncatedRows } from "./truncated-rows";

interface Props {
  challenges: Challenge[];
  onShowOnMap(position: LatLon): void;
}

export function ChallengePanel({ challenges, onShowOnMap }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (challenges.length === 0) return null;
  return (
    <Panel title={t("plan.challenges.title")}>
      <TruncatedRows>
        {challenges.map(({ reason, grade, startDistanceM, endDistanceM, lat, lon }, index) => (
          <ListRow
            key={index}
            icon={reason === "steep" ? "slope-uphill" : "alert"}
            tone="danger"
            title={t(`plan.challenges.${reason}`, { grade })}
            description={t("plan.challenges.extent", {
              start: formatter.formatDistance(startDistanceM).text,
              length: formatter.formatDistance(endDistanceM - startDistanceM).text,
            })}
            onPress={() => onShowOnMap({ lat, lon })}
          />
        ))}
      </TruncatedRows>
    </Panel>
  );
}
