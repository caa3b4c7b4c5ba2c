import { GeoJSONSource, Layer } from "@maplibre/maplibre-react-native";
import { memo, type ReactElement } from "react";

import type { MapOverlay } from "@/types/map";

interface Props {
  overlay: MapOverlay;
}

/** Memoized, because GeoJSONSource serializes its data at each render. */
export const NativeMapOverlay = memo(function NativeMapOverlay({ overlay }: Props): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
