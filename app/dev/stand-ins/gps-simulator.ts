import { scaleLinear } from "d3-scale";

import { SECOND_MS } from "@/constants/time";
import type { LatLonEle } from "@/types/geo";
import type { LocationFix } from "@/types/location";
import { offsetPosition } from "@/utils/geo/direction";
import { calculateCumulativeDistances } from "@/utils/geo/distance";
import { LineIndex } from "@/utils/geo/line-index";
import { getGeoidHeight } from "@/utils/location/geoid";

import { GpsNoise, NOISE_SIGMA_M } from "./gps-noise";
import type { SimulatedLocationProvider } from "./simulated-location-provider";

const NOISE_FREE_ACCURACY_M = 3;
/** A phone reports the radius that holds 68% of its fixes, which is 1.5 standard deviations of one axis. */
const NOISY_ACCURACY_M = 1.5 * NOISE_SIGMA_M.horizontal;
const NO_ERROR = { eastM: 0, northM: 0, upM: 0 };
const OFFSET_DIRECTION_COUNT = 24;

/** Plain JSON, so that the preview can keep it across a reload. */
export interface Walk {
  line: LatLonEle[];
  distanceM: number;
  isWalking: boolean;
  speedMPerS: number;
  /** Displacement from the line; null on it. */
  offset: { eastM: number; northM: number } | null;
  hasNoise: boolean;
  hasSignal: boolean;
}

/** A simulated hiker. It sends one fix per simulated second, with ellipsoid heights as the location task has them. */
export class GpsSimulator {
  readonly walk: Walk = {
    line: [],
    distanceM: 0,
    isWalking: false,
    speedMPerS: 1,
    offset: null,
    hasNoise: false,
    hasSignal: true,
  };
  lineLengthM = 0;
  private getPointAt: (distanceM: number) => LatLonEle = () => this.walk.line[0];
  private readonly provider: SimulatedLocationProvider;
  private readonly noise: GpsNoise;

  constructor(provider: SimulatedLocationProvider, line: LatLonEle[], seed = 1) {
    this.provider = provider;
    this.noise = new GpsNoise(seed);
    this.setLine(line);
  }

  /** Moves the hiker to the start of `line`, standing still. */
  setLine(line: LatLonEle[]): void {
    Object.assign(this.walk, { line, distanceM: 0, isWalking: false, offset: null });
    // The scale needs two points.
    const points = line.length > 1 ? line : [line[0], line[0]];
    const distances = calculateCumulativeDistances(points);
    this.lineLengthM = distances[distances.length - 1];
    this.getPointAt = scaleLinear(distances, points);
  }

  /** Moves the hiker to the closest position that is `distanceM` away from every part of the line. */
  leaveRoute(distanceM: number): void {
    const lineIndex = new LineIndex(this.walk.line);
    const origin = this.getPointAt(this.walk.distanceM);
    for (let attempt = 0; ; attempt++) {
      const radiusM = distanceM + Math.floor(attempt / OFFSET_DIRECTION_COUNT);
      const angle = (2 * Math.PI * attempt) / OFFSET_DIRECTION_COUNT;
      const [eastM, northM] = [radiusM * Math.sin(angle), radiusM * Math.cos(angle)];
      this.walk.offset = { eastM, northM };
      if (lineIndex.findNearest(offsetPosition(origin, eastM, northM)).distanceM >= distanceM) return;
    }
  }

  returnToRoute(): void {
    this.walk.offset = null;
  }

  /** Walks `distanceM`, by default to the end of the line, and then stands still. */
  async walkDistance(distanceM: number = this.lineLengthM - this.walk.distanceM): Promise<void> {
    this.walk.isWalking = true;
    const fixes = this.generateFixes(Math.ceil(distanceM / this.walk.speedMPerS));
    this.walk.isWalking = false;
    await this.provider.emitFixes(fixes);
  }

  /** Simulates `durationS` seconds and delivers their fixes as one batch. */
  advanceTime(durationS: number): Promise<void> {
    return this.provider.emitFixes(this.generateFixes(durationS));
  }

  /** Advances the clock and the hiker by `durationS` seconds, and returns the fixes without delivering them. */
  generateFixes(durationS: number): LocationFix[] {
    const { walk } = this;
    const fixes = Array.from({ length: durationS }, () => {
      this.provider.time += SECOND_MS;
      this.noise.advance();
      if (walk.isWalking) walk.distanceM = Math.min(this.lineLengthM, walk.distanceM + walk.speedMPerS);
      return this.createFix();
    });
    return walk.hasSignal ? fixes : [];
  }

  private createFix(): LocationFix {
    const { distanceM, hasNoise } = this.walk;
    const point = this.getPointAt(distanceM);
    const offset = this.walk.offset ?? NO_ERROR;
    const error = hasNoise ? this.noise : NO_ERROR;
    return {
      ...offsetPosition(point, offset.eastM + error.eastM, offset.northM + error.northM),
      accuracyM: hasNoise ? NOISY_ACCURACY_M : NOISE_FREE_ACCURACY_M,
      ellipsoidHeightM: point.ele === null ? null : point.ele + getGeoidHeight(point) + error.upM,
      t: this.provider.time,
    };
  }
}
