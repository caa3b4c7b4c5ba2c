import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconButtonProps } from "@/components/form/icon-button";
import { DownloadSheet } from "@/components/offline/download-sheet";
import { RecordingControls } from "@/components/recording/recording-controls";
import { RecordingNotices } from "@/components/recording/recording-notices";
import { ZoneSheet } from "@/components/zones/zone-sheet";
import { SPACING } from "@/constants/dimensions";
import { MAP_ZOOM } from "@/constants/map";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useLayoutSize } from "@/hooks/app/useLayoutSize";
import { useLocateUser } from "@/hooks/location/useLocateUser";
import { useUserPosition } from "@/hooks/location/useUserPosition";
import { useFollowPosition } from "@/hooks/map/useFollowPosition";
import { useMapSelection } from "@/hooks/map/useMapSelection";
import { useIsRecording } from "@/hooks/recording/useIsRecording";
import { useRecordingOverlays } from "@/hooks/recording/useRecordingOverlays";
import { useUpdateSettings } from "@/hooks/settings/useUpdateSettings";
import type { MapViewHandle } from "@/platform/map-view";
import type { BoundingBox } from "@/types/geo";
import type { CameraTarget, MapViewport } from "@/types/map";
import { getToday } from "@/utils/date/local-date";
import { createPositionOverlay } from "@/utils/map-style/position-overlay";

import { FullScreenMap } from "./full-screen-map";
import { MapStatus } from "./map-status";
import { PoiSheet } from "./poi-sheet";

interface Props {
  initialCamera: CameraTarget;
}

/** The Map tab's map, with the user's position, the recording and the sheets for what is tapped. */
export function BrowseMap({ initialCamera }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { poi, zones, selectAt, clearSelection } = useMapSelection(mapRef, viewport);

  const isRecording = useIsRecording();
  const recordingOverlays = useRecordingOverlays();
  const noticesSize = useLayoutSize();
  const topInset = useSafeAreaInsets().top + SPACING.md + noticesSize.height;
  const controlsSize = useLayoutSize();
  const bottomInset = isRecording ? controlsSize.height : 0;

  const [downloadBounds, setDownloadBounds] = useState<BoundingBox | null>(null);
  const downloadButton: IconButtonProps = {
    icon: "download-outline",
    label: t("offline.download.visibleArea"),
    onPress: () => setDownloadBounds(viewport?.bounds ?? null),
  };

  const locateUser = useLocateUser();
  const position = useUserPosition();
  const positionOverlay = useMemo(() => createPositionOverlay(position), [position]);
  const zoom = viewport?.zoom ?? MAP_ZOOM.position;
  const { isFollowing, startFollowing, stopFollowing } = useFollowPosition(mapRef, {
    position,
    zoom,
    topInset,
    bottomInset,
    isRecording,
  });

  async function recenterMap(): Promise<void> {
    if (position ?? (await locateUser())) startFollowing();
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    const { bounds: _bounds, ...lastMapCamera } = nextViewport;
    // The world view only stands in until the position or the coverage is known.
    if (lastMapCamera.zoom > MAP_ZOOM.min) updateSettings({ lastMapCamera });
  }

  return (
    <View style={styles.screen}>
      <FullScreenMap
        mapRef={mapRef}
        initialCamera={initialCamera}
        lineOverlays={recordingOverlays}
        markerOverlays={[positionOverlay]}
        bottomInset={bottomInset}
        notices={isRecording ? <RecordingNotices /> : viewport && <MapStatus mapRef={mapRef} viewport={viewport} />}
        topButtons={isRecording ? [] : [downloadButton]}
        bottomButtons={[
          isFollowing
            ? { icon: "crosshairs-gps", color: "primary", label: t("map.stopFollowing"), onPress: stopFollowing }
            : { icon: "crosshairs", label: t("map.recenter"), onPress: recenterMap },
        ]}
        onNoticesLayout={noticesSize.onLayout}
        onPress={selectAt}
        onGestureStart={stopFollowing}
        onViewportChange={handleViewportChange}
      />
      <View onLayout={controlsSize.onLayout} style={styles.controls}>
        <RecordingControls />
      </View>
      {poi && <PoiSheet poi={poi} userPosition={position?.isStale ? null : position} onClose={clearSelection} />}
      {zones.length > 0 && <ZoneSheet zones={zones} date={getToday()} onClose={clearSelection} />}
      {downloadBounds && (
        <DownloadSheet
          bbox={downloadBounds}
          onQueued={() => navigation.navigate("OfflineAreas")}
          onClose={() => setDownloadBounds(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "flex-end" },
  controls: { pointerEvents: "box-none" },
});
