import type { LatLon } from "@/types/geo";

import { getLongitudeScale, METERS_PER_DEGREE } from "./distance";

/** Moves `position` on the local tangent plane, which is accurate for a few kilometres. */
export function offsetPosition({ lat, lon }: LatLon, eastM: number, northM: number): LatLon {
  return { lat: lat + northM / METERS_PER_DEGREE, lon: lon + eastM / (METERS_PER_DEGREE * getLongitudeScale(lat)) };
}
