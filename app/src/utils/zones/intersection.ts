import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import type { RestrictionZone } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { IsoDate } from "@/types/records";
import { calculateBounds } from "@/utils/geo/bounds";
import { toCoordinates, toLatLon } from "@/utils/geo/coordinates";
import { LineIndex } from "@/utils/geo/line-index";

import { isZoneValidOn } from "./validity";

type LineSegment = [LatLon, LatLon];

export function findZonesAt(zones: RestrictionZone[], position: LatLon): RestrictionZone[] {
  return zones.filter((zone) => isInsideZone(zone, position));
}

/** The zones that any of `lines` enters and that are valid on `date`. */
export function findRestrictions(zones: RestrictionZone[], lines: LatLon[][], date: IsoDate): RestrictionZone[] {
  const validZones = zones.filter((zone) => isZoneValidOn(zone, date));
  return findIntersectingZones(validZones, lines);
}

/** The zones that any of `lines` enters, whatever the date. */
export function findIntersectingZones(zones: RestrictionZone[], lines: LatLon[][]): RestrictionZone[] {
  const indexedLines = lines.filter((line) => line.length > 0).map((line) => ({ line, index: new LineIndex(line) }));
  return zones.filter((zone) => {
    const rings = zone.polygon.coordinates.flat().map((ring) => ring.map(toLatLon));
    // A line that crosses no ring lies wholly inside or outside, so its first point decides.
    return indexedLines.some(
      ({ line, index }) => rings.some((ring) => crossesRing(index, ring)) || isInsideZone(zone, line[0]),
    );
  });
}

function isInsideZone(zone: RestrictionZone, position: LatLon): boolean {
  return booleanPointInPolygon(toCoordinates(position), zone.polygon);
}

function crossesRing(lineIndex: LineIndex, ring: LatLon[]): boolean {
  if (lineIndex.findLineSegments(calculateBounds(ring)).length === 0) return false;
  return ring.slice(1).some((end, index) => {
    const edge: LineSegment = [ring[index], end];
    return lineIndex
      .findLineSegments(calculateBounds(edge))
      .some((lineSegment) => separatesEnds(edge, lineSegment) && separatesEnds(lineSegment, edge));
  });
}

/** Whether the infinite line through `divider` passes between, or touches, the ends of `lineSegment`. */
function separatesEnds([from, to]: LineSegment, lineSegment: LineSegment): boolean {
  const [startSide, endSide] = lineSegment.map((point) =>
    Math.sign((to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon)),
  );
  return startSide * endSide <= 0;
}
