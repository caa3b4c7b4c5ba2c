import type { LatLon, LatLonEle } from "@/types/geo";
import { findMinimum } from "@/utils/array/arrays";
import { calculateDistance, interpolatePosition } from "@/utils/geo/distance";

import { calculateStatistics } from "./statistics";

const SAMPLE_COUNT = 160;
/** The gradient at a sample is measured between the samples this many steps before and after it. */
const GRADIENT_SAMPLE_RADIUS = 2;

interface ProfilePoint extends LatLon {
  distanceM: number;
  eleM: number;
}

export interface ProfileSample extends ProfilePoint {
  /** Rise over run; negative downhill. */
  gradient: number;
}

export interface Profile {
  /** One list per track segment that has elevations. */
  sections: ProfileSample[][];
  distanceM: number;
  minEleM: number;
  maxEleM: number;
}

/** Resamples `lines` at equal distances. Returns null when they have no length or no elevations. */
export function createProfile(lines: LatLonEle[][]): Profile | null {
  const { distanceM, maxEleM } = calculateStatistics(lines);
  if (distanceM === 0 || maxEleM === null) return null;
  const sections = measureLines(lines)
    .filter((points) => points.length > 1)
    .map((points) => addGradients(resamplePoints(points, distanceM / SAMPLE_COUNT)));
  if (sections.length === 0) return null;
  return { sections, distanceM, maxEleM, minEleM: Math.min(...sections.flat().map((sample) => sample.eleM)) };
}

export function findSampleAtDistance(profile: Profile, distanceM: number): ProfileSample {
  return findMinimum(profile.sections.flat(), (sample) => Math.abs(sample.distanceM - distanceM));
}

export function findSampleNear(profile: Profile, position: LatLon): ProfileSample {
  return findMinimum(profile.sections.flat(), (sample) => calculateDistance(sample, position));
}

function measureLines(lines: LatLonEle[][]): ProfilePoint[][] {
  let distanceM = 0;
  return lines.map((line) =>
    line.flatMap((point, index) => {
      if (index > 0) distanceM += calculateDistance(line[index - 1], point);
      return point.ele === null ? [] : { lat: point.lat, lon: point.lon, eleM: point.ele, distanceM };
    }),
  );
}

function resamplePoints(points: ProfilePoint[], stepM: number): ProfilePoint[] {
  const samples = [points[0]];
  let distanceM = points[0].distanceM + stepM;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    for (; distanceM < to.distanceM; distanceM += stepM) {
      const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
      const eleM = from.eleM + (to.eleM - from.eleM) * fraction;
      samples.push({ ...interpolatePosition(from, to, fraction), distanceM, eleM });
    }
  }
  return [...samples, points[points.length - 1]];
}

function addGradients(points: ProfilePoint[]): ProfileSample[] {
  return points.map((point, index) => {
    const before = points[Math.max(0, index - GRADIENT_SAMPLE_RADIUS)];
    const after = points[Math.min(points.length - 1, index + GRADIENT_SAMPLE_RADIUS)];
    const runM = after.distanceM - before.distanceM;
    return { ...point, gradient: runM === 0 ? 0 : (after.eleM - before.eleM) / runM };
  });
}
