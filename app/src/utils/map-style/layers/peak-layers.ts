import type { SymbolLayerSpecification } from "@maplibre/maplibre-react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { MAP_COLORS } from "@/constants/map-colors";
import { MAP_FONTS } from "@/constants/map-fonts";

import { createTextPaint, hasKind, interpolateByZoom, type Expression } from "../expressions";

const TEXT_COLORS = { peak: MAP_COLORS.text, climbed_peak: OVERLAY_COLORS.summit, saddle: MAP_COLORS.minorText };

/**
 * The symbol, name and elevation of a peak or saddle; the lowest `rank` wins a collision.
 * Base tiles and the POI overlay both use it, so a peak that is in both collides with itself and is drawn once.
 */
export function createPeakLayer(
  id: string,
  kind: keyof typeof TEXT_COLORS,
  elevationText: Expression,
): Omit<SymbolLayerSpecification, "source"> {
  const isPeak = kind !== "saddle";
  return {
    id,
    type: "symbol",
    minzoom: isPeak ? 8 : 13,
    filter: hasKind(kind),
    layout: {
      "symbol-sort-key": ["get", "rank"],
      "icon-image": kind,
      "icon-size": interpolateByZoom({ 8: 0.7, 13: 1 }),
      "text-field": [
        "case",
        ["all", ["has", "name"], ["has", "ele"]],
        ["concat", ["get", "name"], "\n", elevationText],
        ["has", "ele"],
        elevationText,
        ["to-string", ["get", "name"]],
      ],
      "text-font": isPeak ? MAP_FONTS.regular : MAP_FONTS.italic,
      "text-size": isPeak ? interpolateByZoom({ 8: 10, 13: 12, 16: 14 }) : 11,
      "text-line-height": 1.15,
      "text-anchor": "top",
      // Clears the disc of a waypoint on the peak.
      "text-offset": [0, 0.95],
      "text-padding": interpolateByZoom({ 9: 12, 11: 2 }),
      // From this zoom on, the symbol stays when its text has no room.
      "text-optional": ["step", ["zoom"], false, 13, true],
    },
    paint: createTextPaint(TEXT_COLORS[kind]),
  };
}
