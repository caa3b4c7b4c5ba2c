export const MAX_NAME_LENGTH = 120;

export const OFF_ROUTE_THRESHOLD_M = { min: 50, max: 200, default: 100 } as const;
