import { MINUTE_MS } from "@/constants/time";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import type { Dataset } from "@/services/map-data/datasets";
import type { Freshness } from "@/types/map-data";

const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * Returns the `refetchInterval` for a query on `dataset`. An incomplete result is retried sooner, except offline:
 * a restored connection refetches every such query.
 */
export function useRefreshInterval<Item>({
  maxAgeMs,
}: Dataset<Item>): (query: { state: { data?: { freshness: Freshness } } }) => number {
  const isOnline = useIsOnline();
  return ({ state }) => (isOnline && state.data?.freshness.state !== "checked" ? RETRY_INTERVAL_MS : maxAgeMs);
}
