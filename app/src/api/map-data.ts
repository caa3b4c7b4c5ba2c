import type { Poi, RestrictionZone, SourceStatus } from "@/types/api";
import type { BoundingBox } from "@/types/geo";

import { sendRequest, type Api, type RequestOptions } from "./request";

export interface SourcedItems<Item> {
  items: Item[];
  sourceStatuses: SourceStatus[];
}

interface Region {
  bbox: BoundingBox;
  importedAt: number;
}

export async function fetchZones(
  api: Api,
  bounds: BoundingBox,
  options: RequestOptions,
): Promise<SourcedItems<RestrictionZone>> {
  const params = { query: { bbox: bounds.join(",") } };
  const { zones, sourceStatuses } = await sendRequest(
    api,
    (client, signal) => client.GET("/zones", { params, signal }),
    options,
  );
  return { items: zones, sourceStatuses };
}

export async function fetchPois(api: Api, bounds: BoundingBox, options: RequestOptions): Promise<SourcedItems<Poi>> {
  const params = { query: { bbox: bounds.join(",") } };
  const { pois, sourceStatuses } = await sendRequest(
    api,
    (client, signal) => client.GET("/pois", { params, signal }),
    options,
  );
  return { items: pois, sourceStatuses };
}

export async function fetchRegions(api: Api, abortSignal?: AbortSignal): Promise<Region[]> {
  const { regions } = await sendRequest(api, (client, signal) => client.GET("/regions", { signal }), {
    signal: abortSignal,
  });
  return regions.map(({ bbox: [west, south, east, north], importedAt }) => ({
    bbox: [west, south, east, north],
    importedAt: Date.parse(importedAt),
  }));
}

/** The bounds of each region for which the server has a map. */
export async function fetchCoverage(api: Api): Promise<BoundingBox[]> {
  return (await fetchRegions(api)).map(({ bbox }) => bbox);
}
