import { useEffect } from "react";

import { queryKeys } from "@/constants/query-keys";
import { refreshRestrictionHits } from "@/db/route-repository";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { ZoneCheck } from "@/hooks/map-data/useZoneCheck";
import type { PlannedRoute } from "@/types/records";

/** Stores the result of `zoneCheck` for the route's card. An incomplete check only adds zones. */
export function useRestrictionHitsRefresh(
  { id, restrictionHits }: PlannedRoute,
  { zones, freshness }: ZoneCheck,
): void {
  const { db, queryClient } = useServiceContext();
  const state = freshness?.state;

  useEffect(() => {
    if (!state) return;
    const zoneIds = new Set([...zones.map((zone) => zone.id), ...(state === "unchecked" ? restrictionHits : [])]);
    if (zoneIds.size === restrictionHits.length && restrictionHits.every((zoneId) => zoneIds.has(zoneId))) return;
    refreshRestrictionHits(db, id, [...zoneIds]);
    void queryClient.invalidateQueries({ queryKey: queryKeys.records });
  }, [db, queryClient, id, restrictionHits, zones, state]);
}
