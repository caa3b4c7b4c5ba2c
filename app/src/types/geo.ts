export interface LatLon {
  lat: number;
  lon: number;
}

/** `ele` is in metres above sea level. */
export interface LatLonEle extends LatLon {
  ele: number | null;
}

/** `t` is in milliseconds since the Unix epoch. */
export interface TrackPoint extends LatLonEle {
  t: number | null;
}

/** A track point, or a route point, which has no time. */
export type LinePoint = LatLonEle & Partial<Pick<TrackPoint, "t">>;

/** Points recorded without interruption. */
export type TrackSegment = TrackPoint[];

/** Nothing is drawn or counted across the gap between two segments. */
export type Track = TrackSegment[];

/** A simplified track for thumbnails and overview maps: `[lon, lat]` pairs per segment. */
export type PreviewLine = [number, number][][];

export type BoundingBox = [west: number, south: number, east: number, north: number];
