import pLimit from "p-limit";

import type { SourcedItems } from "@/api/map-data";
import { SECOND_MS } from "@/constants/time";
import { findCachedCell, saveCachedCell, type CachedCell } from "@/db/cell-repository";
import { isOnlineAtom } from "@/services/connection/connection-state";
import type { ServiceContext } from "@/services/context";
import type { SourceStatus } from "@/types/api";
import type { Freshness, GridCell, MapData } from "@/types/map-data";
import { getCellBounds, getCellId } from "@/utils/geo/grid";

import type { Dataset } from "./datasets";

const MAX_CONCURRENT_REQUESTS = 4;
/** The request timeout for a cell that has a cached copy as a fallback. */
const CACHED_CELL_TIMEOUT_MS = 4 * SECOND_MS;

interface LoadOptions {
  /** Requests even a recently checked cell, with the full timeout. */
  isRefreshForced?: boolean;
}

/**
 * Returns the zones or POIs of `cells`, from the cache where it is recent and else from the server.
 * A failed request does not throw: the result holds what the cache has, and `freshness` says so.
 */
export async function loadMapData<Item>(
  context: ServiceContext,
  dataset: Dataset<Item>,
  cells: GridCell[],
  options: LoadOptions = {},
): Promise<MapData<Item>> {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  const results = await Promise.all(cells.map((cell) => limit(() => loadCell(context, dataset, cell, options))));
  return {
    items: removeDuplicates(
      dataset,
      results.flatMap((result) => result.items),
    ),
    freshness: findWorstFreshness(results.map((result) => result.freshness)),
  };
}

export function findWorstFreshness(values: Freshness[]): Freshness {
  if (values.some((value) => value.state === "unchecked")) return { state: "unchecked" };
  const cacheTimes = values.flatMap((value) => (value.state === "cached" ? value.checkedAt : []));
  return cacheTimes.length > 0 ? { state: "cached", checkedAt: Math.min(...cacheTimes) } : { state: "checked" };
}

async function loadCell<Item>(
  { api, db, store }: ServiceContext,
  dataset: Dataset<Item>,
  cell: GridCell,
  { isRefreshForced }: LoadOptions,
): Promise<MapData<Item>> {
  const key = { dataset: dataset.name, cellId: getCellId(cell) };
  const cached = findCachedCell<Item>(db, key) ?? { items: [], checkedAt: null };
  if (!store.get(isOnlineAtom)) return toOutdatedResult(cached);
  const checkedAt = isRefreshForced ? null : cached.checkedAt;
  if (checkedAt !== null && Math.abs(Date.now() - checkedAt) < dataset.maxAgeMs) {
    return { items: cached.items, freshness: { state: "checked" } };
  }

  const timeoutMs = checkedAt === null ? undefined : CACHED_CELL_TIMEOUT_MS;
  const response = await dataset.fetchItems(api, getCellBounds(cell), { timeoutMs }).catch(() => null);
  if (!response) return toOutdatedResult(cached);
  const updated = applyResponse(dataset, cached, response);
  saveCachedCell(db, key, updated);
  const isCurrent = response.sourceStatuses.every((status) => status.state === "checked");
  return isCurrent ? { items: updated.items, freshness: { state: "checked" } } : toOutdatedResult(updated);
}

/** A complete response replaces the cached cell. A partial one only adds to it, so that no known item is lost. */
function applyResponse<Item>(
  dataset: Dataset<Item>,
  cached: CachedCell<Item>,
  { items, sourceStatuses }: SourcedItems<Item>,
): CachedCell<Item> {
  if (sourceStatuses.some((status) => status.state === "unavailable")) {
    return { items: removeDuplicates(dataset, [...cached.items, ...items]), checkedAt: cached.checkedAt };
  }
  return { items, checkedAt: Math.min(Date.now(), ...listStaleTimes(sourceStatuses)) };
}

function listStaleTimes(sourceStatuses: SourceStatus[]): number[] {
  return sourceStatuses.flatMap(({ state, checkedAt }) =>
    state === "stale" && checkedAt ? Date.parse(checkedAt) : [],
  );
}

function toOutdatedResult<Item>({ items, checkedAt }: CachedCell<Item>): MapData<Item> {
  return { items, freshness: checkedAt === null ? { state: "unchecked" } : { state: "cached", checkedAt } };
}

/** Keeps the last item of each id. */
function removeDuplicates<Item>(dataset: Dataset<Item>, items: Item[]): Item[] {
  return [...new Map(items.map((item) => [dataset.getId(item), item])).values()];
}
