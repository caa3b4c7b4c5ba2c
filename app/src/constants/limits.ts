export const MAX_NAME_LENGTH = 120;

/** The server refuses a longer community search. */
export const MAX_SEARCH_LENGTH = 100;

export const OFF_ROUTE_THRESHOLD_M = { min: 50, max: 200, default: 100 } as const;

/** An older position means that the signal is lost. */
export const MAX_POSITION_AGE_MS = 60_000;

export const MAX_WAYPOINT_COUNT = 50;
export const MAX_ROUTE_DISTANCE_M = 300_000;

export const MAX_GPX_SIZE_BYTES = 20 * 1024 ** 2;
/** Applies to the GPX entries of one zip; 2,000 hikes of 5,000 points take about 1.2 GB. */
export const MAX_UNPACKED_GPX_BYTES = 2 * 1024 ** 3;

/** An offline area of any shape may have the surface of a square with this side. */
export const MAX_OFFLINE_SQUARE_SIDE_M = 100_000;
/** Downloads leave this much storage free, so that a recording can always be saved. */
export const STORAGE_RESERVE_BYTES = 50e6;
