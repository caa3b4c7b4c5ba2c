export const MAX_NAME_LENGTH = 120;

/** The server refuses a longer community search. */
export const MAX_SEARCH_LENGTH = 100;

export const OFF_ROUTE_THRESHOLD_M = { min: 50, max: 200, default: 100 } as const;

export const MAX_WAYPOINT_COUNT = 50;
export const MAX_ROUTE_DISTANCE_M = 300_000;
