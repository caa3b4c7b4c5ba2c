import {
  Camera,
  Images,
  Map,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement } from "react";

import { CAMERA_ANIMATION_MS, MAP_ZOOM, NO_PADDING } from "@/constants/map";
import type { MapViewProps } from "@/platform/map-view";
import type { CameraTarget } from "@/types/map";
import { toCoordinates, toLatLon } from "@/utils/geo/coordinates";

import { addOverlayAnchors, NativeMapOverlay } from "./native-map-overlay";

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
  // Before the style has loaded, the camera ignores calls, and a call to the map crashes Android's UI thread.
  const [styleLoad] = useState(createDeferred);
  const isLoadedRef = useRef(false);
  const anchoredStyle = useMemo(() => addOverlayAnchors(mapStyle, overlays.length), [mapStyle, overlays.length]);

  async function waitForMap(): Promise<MapRef> {
    await styleLoad.promise;
    if (!mapRef.current) throw new Error("The map view is not mounted.");
    return mapRef.current;
  }

  function reportViewport({ center, zoom, bearing, bounds }: ViewState): void {
    // Earlier events describe the default camera, not `initialCamera`.
    if (isLoadedRef.current) onViewportChange?.({ center: toLatLon(center), zoom, bearing, bounds });
  }

  function handleStyleLoad(): void {
    if (isLoadedRef.current) return;
    isLoadedRef.current = true;
    styleLoad.resolve();
    mapRef.current?.getViewState().then(reportViewport, ignoreUnmountError);
  }

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      const stop = { ...toViewState(target), duration: CAMERA_ANIMATION_MS, easing: "ease" as const };
      styleLoad.promise.then(() => cameraRef.current?.setStop(stop)).catch(ignoreUnmountError);
    },
    async project(position) {
      const map = await waitForMap();
      const [x, y] = await map.project(toCoordinates(position));
      return { x, y };
    },
    async unproject({ x, y }) {
      const map = await waitForMap();
      return toLatLon(await map.unproject([x, y]));
    },
    async queryFeatures({ x, y }, radius, layerIds) {
      const map = await waitForMap();
      return map.queryRenderedFeatures(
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
      mapStyle={anchoredStyle}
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
      {overlays.map((overlay, index) => (
        <NativeMapOverlay key={overlay.id} overlay={overlay} index={index} />
      ))}
    </Map>
  );
}

function toViewState(target: CameraTarget): InitialViewState {
  return "bounds" in target ? target : { padding: NO_PADDING, ...target, center: toCoordinates(target.center) };
}

function createDeferred(): { promise: Promise<void>; resolve(): void } {
  let resolve = (): void => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** A native call rejects if its view unmounts before the call runs. */
function ignoreUnmountError(): void {}
