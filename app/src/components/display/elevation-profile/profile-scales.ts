import { scaleLinear, type ScaleLinear } from "d3-scale";

import type { Profile } from "@/utils/track/profile";

/** Room for the axis labels, and above the curve for summit names. */
const MARGIN = { top: 26, right: 8, bottom: 20, left: 52 };

/** A flat walk is drawn flat, instead of being stretched to the chart's height. */
const MIN_ELEVATION_RANGE_M = 100;

/** Share of the elevation range that stays free below the lowest point. */
const BASE_SHARE = 0.08;

/** Map metres of distance (`x`) and of elevation (`y`) to dp. */
export interface ProfileScales {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
}

export function createProfileScales(profile: Profile, width: number, height: number): ProfileScales {
  const rangeM = Math.max(MIN_ELEVATION_RANGE_M, profile.maxEleM - profile.minEleM);
  return {
    x: scaleLinear([0, profile.distanceM], [MARGIN.left, width - MARGIN.right]),
    y: scaleLinear(
      [profile.minEleM - rangeM * BASE_SHARE, profile.minEleM + rangeM],
      [height - MARGIN.bottom, MARGIN.top],
    ),
  };
}

/** The text anchor that keeps a label at `distanceM` inside the chart. */
export function selectTextAnchor({ x }: ProfileScales, distanceM: number): "start" | "middle" | "end" {
  const share = distanceM / x.domain()[1];
  if (share < 0.2) return "start";
  return share > 0.75 ? "end" : "middle";
}
