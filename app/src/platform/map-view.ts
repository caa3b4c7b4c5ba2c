import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import type { Feature } from "geojson";
import type { Ref } from "react";
import type { ImageRequireSource } from "react-native";

import type { LatLon } from "@/types/geo";
import type { CameraTarget, MapOverlay, MapViewport, ScreenPoint } from "@/types/map";

export interface MapViewHandle {
  /** Animates the camera. A call before the map has loaded takes effect when it has. */
  moveCamera(target: CameraTarget): void;
  project(position: LatLon): Promise<ScreenPoint>;
  unproject(point: ScreenPoint): Promise<LatLon>;
  /** The features of `layerIds` that are drawn within `radius` dp of `point`. */
  queryFeatures(point: ScreenPoint, radius: number, layerIds: string[]): Promise<Feature[]>;
}

/** A map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  /** Icons by the name that layers use. */
  images: Record<string, ImageRequireSource>;
  /** Drawn in order. The ids and their order must not change while the map is mounted; empty `data` hides one. */
  overlays: MapOverlay[];
  initialCamera: CameraTarget;
  isInteractive: boolean;
  onPress?(position: LatLon, point: ScreenPoint): void;
  /** Called when the user starts to pan, zoom or rotate. */
  onGestureStart?(): void;
  /** Called when the map has loaded and after each camera movement. */
  onViewportChange?(viewport: MapViewport): void;
}
