import type { EdgePadding } from "@/types/map";

export const MAP_ZOOM = {
  min: 2,
  max: 18,
  /** Zones and POIs are loaded from this zoom, at which the screen spans at most a few grid cells. */
  mapData: 10,
  surroundings: 12.5,
  position: 14,
  closeUp: 15.5,
} as const;

/** The highest zoom at which the server has each tile layer. */
export const MAX_TILE_ZOOM = { base: 14, terrain: 13, slope: 14 } as const;

/** In dp. With the size of an icon or a line, this makes a touch target of about 48 dp. */
export const MAP_TAP_RADIUS = 16;

export const CAMERA_ANIMATION_MS = 500;

export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };
