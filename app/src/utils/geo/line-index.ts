import Flatbush from "flatbush";
import { getDistance } from "geolib";

import type { BoundingBox, LatLon } from "@/types/geo";

import { calculateBounds, expandBounds } from "./bounds";
import { getLongitudeScale, interpolatePosition } from "./distance";

export const DISTANCE_ACCURACY_M = 0.01;

/** The point of one line segment that is closest to a position. */
export interface LineProjection {
  startIndex: number;
  /** Equals `startIndex` on a line of one point. */
  endIndex: number;
  /** 0 at the line segment's start, 1 at its end. */
  fraction: number;
  position: LatLon;
  distanceM: number;
}

/** A spatial index over the line segments of a line with at least one point. */
export class LineIndex {
  private readonly line: LatLon[];
  private readonly tree: Flatbush;

  constructor(line: LatLon[]) {
    this.line = line;
    this.tree = new Flatbush(Math.max(1, line.length - 1));
    for (let index = 0; index < this.tree.numItems; index++) {
      const start = line[index];
      const end = line[this.getEndIndex(index)];
      this.tree.add(
        Math.min(start.lon, end.lon),
        Math.min(start.lat, end.lat),
        Math.max(start.lon, end.lon),
        Math.max(start.lat, end.lat),
      );
    }
    this.tree.finish();
  }

  /** The line segments whose bounding boxes intersect `bounds`. */
  findLineSegments(bounds: BoundingBox): [LatLon, LatLon][] {
    return this.tree.search(...bounds).map((index) => [this.line[index], this.line[this.getEndIndex(index)]]);
  }

  /** One projection for each line segment within `radiusM` of `position`, in the order of the line. */
  findWithin(position: LatLon, radiusM: number): LineProjection[] {
    return this.tree
      .search(...expandBounds(calculateBounds([position]), radiusM))
      .sort((first, second) => first - second)
      .map((index) => this.projectPosition(position, index))
      .filter((projection) => projection.distanceM <= radiusM);
  }

  findNearest(position: LatLon): LineProjection {
    // The tree compares bounding boxes in degrees, so its neighbour only gives an upper bound for the distance.
    const [neighborIndex] = this.tree.neighbors(position.lon, position.lat, 1);
    let nearest = this.projectPosition(position, neighborIndex);
    for (const candidate of this.findWithin(position, nearest.distanceM)) {
      if (candidate.distanceM < nearest.distanceM) nearest = candidate;
    }
    return nearest;
  }

  private projectPosition(target: LatLon, startIndex: number): LineProjection {
    const endIndex = this.getEndIndex(startIndex);
    const fraction = calculateClosestFraction(target, this.line[startIndex], this.line[endIndex]);
    const position = interpolatePosition(this.line[startIndex], this.line[endIndex], fraction);
    return { startIndex, endIndex, fraction, position, distanceM: getDistance(target, position, DISTANCE_ACCURACY_M) };
  }

  private getEndIndex(startIndex: number): number {
    return Math.min(startIndex + 1, this.line.length - 1);
  }
}

/** Where the line segment from `start` to `end` is closest to `target`, from 0 to 1. */
export function calculateClosestFraction(target: LatLon, start: LatLon, end: LatLon): number {
  const lonScale = getLongitudeScale(target.lat);
  const deltaX = (end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const dotProduct = (target.lon - start.lon) * lonScale * deltaX + (target.lat - start.lat) * deltaY;
  return Math.max(0, Math.min(1, dotProduct / squaredLength));
}
