import { getRhumbLineBearing } from "geolib";

import type { LatLon } from "@/types/geo";

import { getLongitudeScale, METERS_PER_DEGREE } from "./distance";

const COMPASS_DIRECTIONS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function findCompassDirection(from: LatLon, to: LatLon): CompassDirection {
  const sectorCount = COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[Math.round((getRhumbLineBearing(from, to) / 360) * sectorCount) % sectorCount];
}

/** Moves `position` on the local tangent plane, which is accurate for a few kilometres. */
export function offsetPosition({ lat, lon }: LatLon, eastM: number, northM: number): LatLon {
  return { lat: lat + northM / METERS_PER_DEGREE, lon: lon + eastM / (METERS_PER_DEGREE * getLongitudeScale(lat)) };
}
