import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { MAP_ZOOM, NO_PADDING } from "@/constants/map";
import { useViewportData } from "@/hooks/map-data/useViewportData";
import { useCoverage } from "@/hooks/map/useCoverage";
import { useOfflineCoverage } from "@/hooks/offline/useOfflineCoverage";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { useSetting } from "@/hooks/settings/useSetting";
import type { MapViewHandle } from "@/platform/map-view";
import { findWorstFreshness } from "@/services/map-data/cell-cache";
import { POIS, ZONES } from "@/services/map-data/datasets";
import type { MapViewport } from "@/types/map";
import { findNearestBounds, intersectsBounds } from "@/utils/geo/bounds";

interface Props {
  mapRef: RefObject<MapViewHandle | null>;
  viewport: MapViewport;
}

/** Says what the map does not show, so that an empty map is never taken for a clear one. */
export function MapStatus({ mapRef, viewport }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const coverage = useCoverage().data;
  const offlineCoverage = useOfflineCoverage();
  const isZoneLayerOn = useSetting("mapLayers").zones;
  const zones = useViewportData(ZONES, viewport);
  const pois = useViewportData(POIS, viewport);

  const availableBoxes = offlineCoverage ?? coverage;
  if (availableBoxes && !availableBoxes.some((bounds) => intersectsBounds(bounds, viewport.bounds))) {
    const bounds = findNearestBounds(availableBoxes, viewport.center);
    const action = bounds && {
      label: t("map.status.showCoverage"),
      onPress: () => mapRef.current?.moveCamera({ bounds, padding: NO_PADDING }),
    };
    const texts = offlineCoverage
      ? { title: t("offline.map.outsideTitle"), message: t("offline.map.outsideMessage") }
      : { title: t("map.status.outsideCoverage") };
    return <Notice isFloating tone="warning" icon="map-marker-off-outline" {...texts} action={action} />;
  }
  if (viewport.zoom < MAP_ZOOM.mapData) {
    return isZoneLayerOn ? (
      <Notice isFloating tone="neutral" icon="magnify-plus-outline" message={t("map.status.zoomIn")} />
    ) : null;
  }
  if (!zones.freshness)
    return <Notice isFloating tone="neutral" icon="shield-search" message={t("zones.check.checking")} />;

  const freshness = pois.freshness ? findWorstFreshness([zones.freshness, pois.freshness]) : zones.freshness;
  if (freshness.state === "unchecked") {
    const title = t(zones.freshness.state === "unchecked" ? "zones.check.unchecked" : "map.status.poisUnchecked");
    return <Notice isFloating tone="warning" icon="help-circle-outline" title={title} />;
  }
  if (freshness.state === "cached") {
    const date = formatter.formatDateTime(freshness.checkedAt);
    return <Notice isFloating tone="neutral" icon="history" message={t("map.status.cached", { date })} />;
  }
  return null;
}
