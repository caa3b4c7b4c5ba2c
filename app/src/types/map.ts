import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-react-native";
import type { FeatureCollection } from "geojson";

import type { BoundingBox, LatLon } from "./geo";

export type OverlayLayer =
  | Omit<CircleLayerSpecification, "source">
  | Omit<FillLayerSpecification, "source">
  | Omit<LineLayerSpecification, "source">
  | Omit<SymbolLayerSpecification, "source">;

/** A GeoJSON source with its layers. `layers` is constant for an `id`; only `data` changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

export interface MapCamera {
  center: LatLon;
  zoom: number;
  bearing: number;
}

export interface MapViewport extends MapCamera {
  bounds: BoundingBox;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget =
  | { center: LatLon; zoom?: number; bearing?: number; padding?: EdgePadding }
  | { bounds: BoundingBox; padding: EdgePadding };

/** A position in dp from the map view's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}
