import type { ZoneType } from "@/types/api";

export const MAP_COLORS = { ground: "#F6F3EA" };

export const ZONE_COLORS: Record<ZoneType, string> = {
  nature_reserve: "#2E7D4F",
  wildlife_rest: "#C2417F",
  military: "#C62828",
  private: "#6C6054",
  closure: "#E06A00",
};

/** The colours in which the server draws slope tiles. */
export const SLOPE_BANDS = [
  { label: "30–35°", color: "#F2D024" },
  { label: "35–40°", color: "#F28C1E" },
  { label: "40–45°", color: "#D92B2B" },
  { label: "> 45°", color: "#8E44AD" },
];
