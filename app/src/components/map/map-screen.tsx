import { useRef, type ReactElement } from "react";

import { useDefaultCamera } from "@/hooks/map/useDefaultCamera";
import type { MapViewHandle } from "@/platform/map-view";

import { FullScreenMap } from "./full-screen-map";

export function MapScreen(): ReactElement | null {
  const mapRef = useRef<MapViewHandle>(null);
  const initialCamera = useDefaultCamera();
  return initialCamera && <FullScreenMap mapRef={mapRef} initialCamera={initialCamera} />;
}
