import pLimit from "p-limit";

import { findRoute, refreshRestrictionHits } from "@/db/route-repository";
import type { ServiceContext } from "@/services/context";
import { loadMapData } from "@/services/map-data/cell-cache";
import { ZONES } from "@/services/map-data/datasets";
import type { Freshness } from "@/types/map-data";
import type { IsoDate } from "@/types/records";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { findRestrictions } from "@/utils/zones/intersection";

interface RouteRestrictions {
  zoneIds: string[];
  freshness: Freshness;
}

// The routes of a list share their cells, so each check finds those of the previous one in the cache.
const runExclusively = pLimit(1);

/** Checks a saved route for `date` and stores its `restrictionHits`. An incomplete check only adds zones. */
export function checkRouteRestrictions(
  context: ServiceContext,
  routeId: string,
  date: IsoDate,
): Promise<RouteRestrictions> {
  return runExclusively(async () => {
    const route = findRoute(context.db, routeId);
    if (!route) throw new Error(`No route has routeId ${routeId}.`);
    const lines = [route.geometry];
    const { items, freshness } = await loadMapData(context, ZONES, listCellsAlongLines(lines, 0));
    const foundIds = findRestrictions(items, lines, date).map((zone) => zone.id);
    const zoneIds = freshness.state === "unchecked" ? [...new Set([...route.restrictionHits, ...foundIds])] : foundIds;
    if (zoneIds.join() !== route.restrictionHits.join()) refreshRestrictionHits(context.db, routeId, zoneIds);
    return { zoneIds, freshness };
  });
}
