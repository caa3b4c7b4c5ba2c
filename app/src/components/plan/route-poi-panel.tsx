import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { POI_ICONS } from "@/components/map/poi-icons";
import { Skeleton } from "@/components/status/skeleton";
import { SkeletonBlock } from "@/components/status/skeleton-block";
import { SIZE } from "@/constants/dimensions";
import type { RouteAnalysis } from "@/hooks/plan/useRouteAnalysis";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LatLon } from "@/types/geo";
import type { RoutePoi } from "@/types/plan";

import { TruncatedRows } from "./truncated-rows";

interface Props {
  analysis: RouteAnalysis;
  onShowOnMap(position: LatLon): void;
}

export function RoutePoiPanel({ analysis: { pois, poiFreshness }, onShowOnMap }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describePoi({ kind, name, eleM }: RoutePoi): string | undefined {
    const parts = [name !== null && t(`map.poi.kinds.${kind}`), eleM !== null && formatter.formatElevation(eleM).text];
    return parts.filter(Boolean).join(" · ") || undefined;
  }

  if (!poiFreshness) {
    return (
      <Panel title={t("plan.pois.title")}>
        <Skeleton>
          <SkeletonBlock height={SIZE.iconTile} />
        </Skeleton>
      </Panel>
    );
  }
  const isIncomplete = poiFreshness.state === "unchecked";
  return (
    <Panel title={t("plan.pois.title")}>
      {pois.length > 0 && (
        <TruncatedRows>
          {pois.map((poi) => (
            <ListRow
              key={poi.osmId}
              icon={POI_ICONS[poi.kind]}
              tone={poi.kind === "peak" ? "highlight" : "info"}
              title={poi.name ?? t(`map.poi.kinds.${poi.kind}`)}
              description={describePoi(poi)}
              trailing={<Text variant="secondaryStrong">{formatter.formatDistance(poi.routeDistanceM).text}</Text>}
              onPress={() => onShowOnMap(poi)}
            />
          ))}
        </TruncatedRows>
      )}
      {(isIncomplete || pois.length === 0) && (
        <Text variant="secondary">{t(isIncomplete ? "map.status.poisUnchecked" : "plan.pois.none")}</Text>
      )}
    </Panel>
  );
}
