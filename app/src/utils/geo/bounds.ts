import type { BoundingBox, LatLon } from "@/types/geo";
import { findMinimum } from "@/utils/array/arrays";

import { calculateDistance, getLongitudeScale, METERS_PER_DEGREE } from "./distance";

export const MAX_MERCATOR_LATITUDE = 85.0511;

/** `points` must not be empty. */
export function calculateBounds(points: LatLon[]): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** Adds at least `marginM` on every side, within the extent of the map. */
export function expandBounds([west, south, east, north]: BoundingBox, marginM: number): BoundingBox {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = latMargin / getLongitudeScale(Math.max(Math.abs(south), Math.abs(north)));
  return [
    Math.max(-180, west - lonMargin),
    Math.max(-MAX_MERCATOR_LATITUDE, south - latMargin),
    Math.min(180, east + lonMargin),
    Math.min(MAX_MERCATOR_LATITUDE, north + latMargin),
  ];
}

export function containsPosition([west, south, east, north]: BoundingBox, { lat, lon }: LatLon): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function intersectsBounds([west, south, east, north]: BoundingBox, other: BoundingBox): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth;
}

export function getCenter([west, south, east, north]: BoundingBox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Counterclockwise from the south-west. */
export function listCorners([west, south, east, north]: BoundingBox): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

export function findNearestBounds(candidates: BoundingBox[], position: LatLon): BoundingBox | undefined {
  if (candidates.length === 0) return undefined;
  return findMinimum(candidates, (bounds) => calculateDistance(getCenter(bounds), position));
}
