import type { Feature, GeoJsonProperties } from "geojson";

import type { BoundingBox, LatLon } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { listCorners } from "@/utils/geo/bounds";
import { toCoordinates } from "@/utils/geo/coordinates";

export function createOverlay(id: string, features: Feature[], layers: OverlayLayer[]): MapOverlay {
  return { id, data: { type: "FeatureCollection", features }, layers };
}

export function createPointFeature(position: LatLon, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: toCoordinates(position) } };
}

export function createBoxFeature(bbox: BoundingBox): Feature {
  const corners = listCorners(bbox).map(toCoordinates);
  return { type: "Feature", properties: {}, geometry: { type: "Polygon", coordinates: [[...corners, corners[0]]] } };
}

/** Leaves out lines of fewer than two points, which are invalid GeoJSON. */
export function createLineFeatures(lines: LatLon[][], properties: GeoJsonProperties = {}): Feature[] {
  return lines
    .filter((line) => line.length > 1)
    .map((line) => ({
      type: "Feature",
      properties,
      geometry: { type: "LineString", coordinates: line.map(toCoordinates) },
    }));
}
