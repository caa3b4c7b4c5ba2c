import { fetchPois, fetchZones, type SourcedItems } from "@/api/map-data";
import type { Api, RequestOptions } from "@/api/request";
import { DAY_MS, HOUR_MS } from "@/constants/time";
import type { CellKey } from "@/db/cell-repository";
import type { Poi, RestrictionZone } from "@/types/api";
import type { BoundingBox } from "@/types/geo";

export interface Dataset<Item> {
  name: CellKey["dataset"];
  /** A cached cell is used without a request up to this age. */
  maxAgeMs: number;
  getId(item: Item): string;
  fetchItems(api: Api, bounds: BoundingBox, options: RequestOptions): Promise<SourcedItems<Item>>;
}

export const ZONES: Dataset<RestrictionZone> = {
  name: "zones",
  maxAgeMs: HOUR_MS,
  getId: (zone) => zone.id,
  fetchItems: fetchZones,
};

export const POIS: Dataset<Poi> = {
  name: "pois",
  maxAgeMs: 7 * DAY_MS,
  getId: (poi) => poi.osmId,
  fetchItems: fetchPois,
};
