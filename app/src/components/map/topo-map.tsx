import { useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { MAP_ICONS } from "@/assets/map-icons";
import { SPACING } from "@/constants/dimensions";
import { MAP_COLORS } from "@/constants/map-colors";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToday } from "@/hooks/app/useToday";
import { useMapDataOverlays } from "@/hooks/map/useMapDataOverlays";
import { useMapStyle } from "@/hooks/map/useMapStyle";
import { useCoverageMask } from "@/hooks/offline/useCoverageMask";
import type { MapViewHandle, MapViewProps } from "@/platform/map-view";
import type { MapOverlay, MapViewport } from "@/types/map";
import type { IsoDate } from "@/types/records";

import { MapCaption } from "./map-caption";

export interface TopoMapProps extends Pick<
  MapViewProps,
  "initialCamera" | "onPress" | "onGestureStart" | "onViewportChange"
> {
  ref?: Ref<MapViewHandle>;
  /** Drawn above the zones and below the POIs. Memoize each overlay; the ids must not change while mounted. */
  lineOverlays?: MapOverlay[];
  /** Drawn above everything else, under the same rules as `lineOverlays`. */
  markerOverlays?: MapOverlay[];
  /** Zones that are not valid on this date are muted. Defaults to today. */
  zoneDate?: IsoDate;
  /** Height of a sheet or panel that covers the map's bottom edge. */
  bottomInset?: number;
  isInteractive?: boolean;
}

/** The map of every screen: topographic style, zones, POIs, scale bar and attribution. It fills its parent. */
export function TopoMap({
  lineOverlays = [],
  markerOverlays = [],
  zoneDate,
  bottomInset = 0,
  isInteractive = true,
  onViewportChange,
  ...viewProps
}: TopoMapProps): ReactElement {
  const { MapView } = useServiceContext().platform;
  const mapStyle = useMapStyle();
  const coverageMask = useCoverageMask();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const today = useToday();
  const { zones, pois } = useMapDataOverlays(viewport, zoneDate ?? today);

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.map, !isInteractive && styles.inert]}>
      <MapView
        {...viewProps}
        mapStyle={mapStyle}
        images={MAP_ICONS}
        overlays={[coverageMask, zones, ...lineOverlays, pois, ...markerOverlays]}
        isInteractive={isInteractive}
        onViewportChange={handleViewportChange}
      />
      <View style={[styles.caption, { bottom: bottomInset + SPACING.sm }]}>
        <MapCaption viewport={viewport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { backgroundColor: MAP_COLORS.ground },
  inert: { pointerEvents: "none" },
  caption: { position: "absolute", left: SPACING.sm, pointerEvents: "none" },
});
