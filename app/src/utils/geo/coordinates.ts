import type { LatLon } from "@/types/geo";

/** Converts to GeoJSON order: `[lon, lat]`. */
export function toCoordinates({ lat, lon }: LatLon): [number, number] {
  return [lon, lat];
}

export function toLatLon([lon, lat]: number[]): LatLon {
  return { lat, lon };
}
