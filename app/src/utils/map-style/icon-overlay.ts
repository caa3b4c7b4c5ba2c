import type { LatLon } from "@/types/geo";
import type { MapOverlay } from "@/types/map";

import { createOverlay, createPointFeature } from "./features";

/** Draws the map icon `iconName` at each position, whatever it overlaps. */
export function createIconOverlay(iconName: string, positions: LatLon[]): MapOverlay {
  const features = positions.map((position) => createPointFeature(position));
  return createOverlay(`${iconName}-markers`, features, [
    {
      id: `${iconName}-marker`,
      type: "symbol",
      layout: { "icon-image": iconName, "icon-allow-overlap": true, "icon-ignore-placement": true },
    },
  ]);
}
