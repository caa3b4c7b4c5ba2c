import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconButtonProps } from "@/components/form/icon-button";
import { OfflineStrip } from "@/components/status/offline-strip";
import { SPACING } from "@/constants/dimensions";
import type { MapViewHandle } from "@/platform/map-view";
import type { MapViewport } from "@/types/map";

import { LayerSheet } from "./layer-sheet";
import { MapButton } from "./map-button";
import { SlopeLegend } from "./slope-legend";
import { TopoMap, type TopoMapProps } from "./topo-map";

interface Props extends Omit<TopoMapProps, "ref" | "isInteractive"> {
  mapRef: RefObject<MapViewHandle | null>;
  onBack?(): void;
  /** Floating notices, between Back and the buttons on the right. */
  notices?: ReactNode;
  /** Reports the size of all that floats there, including the offline strip and the slope legend. */
  onNoticesLayout?(event: LayoutChangeEvent): void;
  /** Below the layers button, top right. */
  topButtons?: IconButtonProps[];
  /** Bottom right, above `bottomInset`. */
  bottomButtons?: IconButtonProps[];
  /** Views above the map and below its controls. */
  children?: ReactNode;
}

/** Below this rotation the map counts as facing north, and the compass is hidden. */
const MIN_COMPASS_BEARING_DEGREES = 0.5;

/** An edge-to-edge map with its floating controls. It fills its parent. */
export function FullScreenMap({
  mapRef,
  onBack,
  notices,
  onNoticesLayout,
  topButtons = [],
  bottomButtons = [],
  onViewportChange,
  children,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* The map is light in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <TopoMap {...mapProps} ref={mapRef} onViewportChange={handleViewportChange} />
      {children}
      <View style={[styles.topRow, { top: insets.top + SPACING.md }]}>
        {onBack && <MapButton icon="arrow-left" label={t("common.actions.back")} onPress={onBack} />}
        <View testID="map-notices" onLayout={onNoticesLayout} style={[styles.column, styles.notices]}>
          <OfflineStrip isFloating />
          {notices}
          <SlopeLegend />
        </View>
        <View style={styles.column}>
          <MapButton icon="layers-outline" label={t("map.layers.title")} onPress={() => setIsLayerSheetOpen(true)} />
          {topButtons.map((button) => (
            <MapButton key={button.label} {...button} />
          ))}
          {viewport && Math.abs(viewport.bearing) >= MIN_COMPASS_BEARING_DEGREES && (
            <MapButton
              icon="navigation"
              color="error"
              label={t("map.compass")}
              style={{ transform: [{ rotate: `${-viewport.bearing}deg` }] }}
              onPress={() => mapRef.current?.moveCamera({ center: viewport.center, bearing: 0 })}
            />
          )}
        </View>
      </View>
      <View style={[styles.column, styles.bottomColumn, { bottom: (mapProps.bottomInset ?? 0) + SPACING.md }]}>
        {bottomButtons.map((button) => (
          <MapButton key={button.label} {...button} />
        ))}
      </View>
      {isLayerSheetOpen && <LayerSheet onClose={() => setIsLayerSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  topRow: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  column: { gap: SPACING.sm, pointerEvents: "box-none" },
  notices: { flex: 1 },
  bottomColumn: { position: "absolute", right: SPACING.md },
});
