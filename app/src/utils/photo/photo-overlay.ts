import type { LatLon } from "@/types/geo";
import type { MapOverlay, OverlayLayer } from "@/types/map";
import { createOverlay, createPointFeature } from "@/utils/map-style/features";

const LAYERS: OverlayLayer[] = [
  {
    id: "photo-marker",
    type: "symbol",
    layout: { "icon-image": "photo", "icon-allow-overlap": true, "icon-ignore-placement": true },
  },
];

export function createPhotoOverlay(positions: LatLon[]): MapOverlay {
  const features = positions.map((position) => createPointFeature(position));
  return createOverlay("photos", features, LAYERS);
}
