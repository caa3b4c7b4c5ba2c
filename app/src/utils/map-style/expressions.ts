import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

import { MAP_COLORS } from "@/constants/map-colors";
import type { UnitSystem } from "@/types/settings";
import { UNITS } from "@/utils/format/formatter";

export type Expression = ExpressionSpecification;

export const IS_ABOVE_GROUND: Expression = ["!", ["has", "tunnel"]];

/** Interpolates between the values at integer zooms. A `base` above 1 makes the value grow faster at high zoom. */
export function interpolateByZoom(valuesByZoom: Record<number, number | string | Expression>, base = 1): Expression {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ["interpolate", ["exponential", base], ["zoom"], ...stops] as Expression;
}

/** Selects a value by the feature's `kind` property. */
export function matchKind<Value extends number | string>(values: Record<string, Value>, fallback: Value): Expression {
  return ["match", ["get", "kind"], ...Object.entries(values).flat(), fallback] as unknown as Expression;
}

export function hasKind(...kinds: string[]): Expression {
  return ["match", ["get", "kind"], kinds, true, false];
}

/** The feature's `ele` property, which is in metres, as text such as "2571 m" or "8435 ft". */
export function formatElevation(units: UnitSystem): Expression {
  const { short, shortInM } = UNITS[units];
  return ["concat", ["to-string", ["round", ["/", ["get", "ele"], shortInM]]], ` ${short}`];
}

export function createTextPaint(color: string | Expression) {
  return { "text-color": color, "text-halo-color": MAP_COLORS.halo, "text-halo-width": 1.3, "text-halo-blur": 0.3 };
}

/** The properties with which a layer reads one source layer of the base tiles. */
export function selectSourceLayer(sourceLayer: string) {
  return { source: "base", "source-layer": sourceLayer };
}
