import {
  GeoJSONSource,
  Layer,
  type LayerSpecification,
  type StyleSpecification,
} from "@maplibre/maplibre-react-native";
import { memo, type ReactElement } from "react";

import type { MapOverlay } from "@/types/map";

interface Props {
  overlay: MapOverlay;
  /** The overlay's index in the drawing order. */
  index: number;
}

/** Memoized, because GeoJSONSource serializes its data at each render. */
export const NativeMapOverlay = memo(function NativeMapOverlay({ overlay, index }: Props): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={getAnchorId(index)} />
      ))}
    </GeoJSONSource>
  );
});

/**
 * Appends one hidden layer per overlay, below which that overlay is inserted. Without them the drawing order would
 * change with the style, after which Android adds the sources again in the order of a hash map.
 */
export function addOverlayAnchors(mapStyle: StyleSpecification, overlayCount: number): StyleSpecification {
  const anchors = Array.from({ length: overlayCount }, (_, index): LayerSpecification => ({
    id: getAnchorId(index),
    type: "background",
    layout: { visibility: "none" },
  }));
  return { ...mapStyle, layers: [...mapStyle.layers, ...anchors] };
}

function getAnchorId(index: number): string {
  return `overlay-anchor-${index}`;
}
