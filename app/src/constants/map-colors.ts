import type { ZoneType } from "@/types/api";

import { GRADE_COLORS } from "./colors";

export const MAP_COLORS = {
  ground: "#F8F5EC",
  noData: "#ECEBE6",
  halo: "rgba(252, 251, 246, 0.88)",

  forestEdge: "#8FB87A",
  water: "#B4DAF0",
  waterLine: "#4C9FD3",
  waterText: "#1D6699",
  rockLine: "#5F5B57",

  reliefShadow: "rgba(48, 66, 88, 0.68)",
  reliefHighlight: "rgba(255, 252, 226, 0.6)",
  reliefAccent: "rgba(70, 76, 84, 0.08)",
  contour: "#A3713F",
  contourText: "#7F5226",

  building: "#57524E",
  buildingNear: "#A39C94",
  border: "#9C6BA8",
  roadCasing: "#7D776F",
  track: "#635B52",
  railway: "#55504C",

  text: "#1F2326",
  minorText: "#4D4A45",
};

export const LAND_COVER_COLORS = {
  forest: "#C9E0B2",
  scrub: "#DDE8C2",
  grass: "#F0F3DA",
  orchard: "#E5EDC4",
  wetland: "#E0EEE2",
  sand: "#F4EBCF",
  scree: "#EBE8E2",
  rock: "#DDDAD6",
  glacier: "#E6F3FA",
  urban: "#EEE6DB",
};

export const ROAD_COLORS = {
  motorway: "#F3BE82",
  primary: "#F8D9A8",
  secondary: "#FBF0BE",
  other: "#FFFFFF",
};

export const TRAIL_COLORS = {
  // The yellow of the trail signs is too pale for a thin line.
  hiking: "#D19200",
  mountain: GRADE_COLORS.T2.background,
  alpine: GRADE_COLORS.T4.background,
  ungraded: "#4A3F38",
  viaFerrata: "#1F2326",
  closed: "#8E8A85",
};

export const POI_COLORS = {
  shelter: "#9A3F16",
  water: "#1B7FB8",
  viewpoint: "#2E7D4F",
  transport: "#4C6580",
};

export const ZONE_COLORS: Record<ZoneType, string> = {
  nature_reserve: "#2E7D4F",
  wildlife_rest: "#C2417F",
  military: "#C62828",
  private: "#6C6054",
  closure: "#E06A00",
};

/** The colours in which the server draws slope tiles. */
export const SLOPE_BANDS = [
  { label: "30–35°", color: "#F2D500" },
  { label: "35–40°", color: "#F58A1F" },
  { label: "40–45°", color: "#DE2D26" },
  { label: "> 45°", color: "#8E3FB0" },
];
