import {
  Camera,
  Images,
  Map,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useImperativeHandle, useRef, type ReactElement } from "react";

import { CAMERA_ANIMATION_MS, MAP_ZOOM, NO_PADDING } from "@/constants/map";
import type { MapViewProps } from "@/platform/map-view";
import type { CameraTarget } from "@/types/map";
import { toCoordinates, toLatLon } from "@/utils/geo/coordinates";

import { NativeMapOverlay } from "./native-map-overlay";

export function NativeMapView({
  ref,
  mapStyle,
  images,
  overlays,
  initialCamera,
  isInteractive,
  onPress,
  onGestureStart,
  onViewportChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  // The native camera rejects calls until the map has loaded.
  const isLoadedRef = useRef(false);
  const pendingTargetRef = useRef<CameraTarget>(null);

  function getMap(): MapRef {
    if (!mapRef.current) throw new Error("The map view is not mounted.");
    return mapRef.current;
  }

  function moveCamera(target: CameraTarget): void {
    if (!isLoadedRef.current) {
      pendingTargetRef.current = target;
      return;
    }
    void cameraRef.current?.setStop({ ...toViewState(target), duration: CAMERA_ANIMATION_MS, easing: "ease" });
  }

  function reportViewport({ center, zoom, bearing, bounds }: ViewState): void {
    onViewportChange?.({ center: toLatLon(center), zoom, bearing, bounds });
  }

  async function handleStyleLoad(): Promise<void> {
    if (isLoadedRef.current) return;
    isLoadedRef.current = true;
    if (pendingTargetRef.current) moveCamera(pendingTargetRef.current);
    reportViewport(await getMap().getViewState());
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    async project(position) {
      const [x, y] = await getMap().project(toCoordinates(position));
      return { x, y };
    },
    async unproject({ x, y }) {
      return toLatLon(await getMap().unproject([x, y]));
    },
    queryFeatures({ x, y }, radius, layerIds) {
      return getMap().queryRenderedFeatures(
        [
          [x - radius, y - radius],
          [x + radius, y + radius],
        ],
        { layers: layerIds },
      );
    },
  }));

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      touchRotate={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={({ nativeEvent: { lngLat, point } }) => onPress?.(toLatLon(lngLat), { x: point[0], y: point[1] })}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGestureStart?.();
      }}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      // Unlike the events that wait for tiles, this one also fires offline.
      onDidFinishLoadingStyle={handleStyleLoad}
    >
      <Camera
        ref={cameraRef}
        initialViewState={toViewState(initialCamera)}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
      />
      <Images images={images} />
      {overlays.map((overlay) => (
        <NativeMapOverlay key={overlay.id} overlay={overlay} />
      ))}
    </Map>
  );
}

function toViewState(target: CameraTarget): InitialViewState {
  return "bounds" in target ? target : { padding: NO_PADDING, ...target, center: toCoordinates(target.center) };
}
