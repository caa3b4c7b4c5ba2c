import type { MapCamera } from "@/types/map";
import { calculateMetersPerDp } from "@/utils/geo/camera";

import { createMeasure, type Formatter } from "./formatter";

/** The longest bar of at most `maxWidth` dp that stands for 1, 2 or 5 times a power of ten. */
export function calculateScaleBar(
  camera: MapCamera,
  maxWidth: number,
  formatter: Formatter,
): { width: number; label: string } {
  const maxDistanceM = maxWidth * calculateMetersPerDp(camera.center.lat, camera.zoom);
  const inLongUnits = formatter.convertDistance(maxDistanceM);
  const { value, unit } = inLongUnits.value >= 1 ? inLongUnits : formatter.convertElevation(maxDistanceM);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const roundValue = magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
  return {
    width: (maxWidth * roundValue) / value,
    label: createMeasure(formatter.formatNumber(roundValue), unit).text,
  };
}
