/**
 * How far zones or POIs of an area can be trusted. `cached`: complete as of `checkedAt`, but a refresh failed.
 * `unchecked`: some may be missing, so an empty result does not mean that there are none.
 */
export type Freshness = { state: "checked" } | { state: "cached"; checkedAt: number } | { state: "unchecked" };

export interface MapData<Item> {
  items: Item[];
  freshness: Freshness;
}

/** Index of a cell in the grid by which zones and POIs are requested. */
export interface GridCell {
  column: number;
  row: number;
}
