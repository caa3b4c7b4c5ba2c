import { useMemo } from "react";

import { useMapData } from "@/hooks/map-data/useMapData";
import { useZoneCheck, type ZoneCheck } from "@/hooks/map-data/useZoneCheck";
import { POIS } from "@/services/map-data/datasets";
import type { LatLonEle } from "@/types/geo";
import type { Freshness } from "@/types/map-data";
import type { Challenge, RouteLine, RoutePoi } from "@/types/plan";
import type { IsoDate } from "@/types/records";
import { calculateCumulativeDistances } from "@/utils/geo/distance";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { listChallenges } from "@/utils/plan/challenges";
import { findRoutePois, listRouteSummits, MAX_POI_OFFSET_M } from "@/utils/plan/route-pois";

export interface RouteAnalysis {
  /** `[geometry]`, memoized. */
  lines: LatLonEle[][];
  /** For each point of the geometry, its distance from the start. */
  distancesM: number[];
  challenges: Challenge[];
  pois: RoutePoi[];
  summits: RoutePoi[];
  /** Null while the POIs load. */
  poiFreshness: Freshness | null;
  zoneCheck: ZoneCheck;
}

/** What lies on and beside `route` on `date`. Every list is empty without a route. */
export function useRouteAnalysis(route: RouteLine | null, date: IsoDate): RouteAnalysis {
  const geometry = route?.geometry;
  const lines = useMemo(() => (geometry ? [geometry] : []), [geometry]);
  const distancesM = useMemo(() => calculateCumulativeDistances(geometry ?? []), [geometry]);
  const challenges = useMemo(() => (route ? listChallenges(route, distancesM) : []), [route, distancesM]);
  const zoneCheck = useZoneCheck(lines, date);

  const cells = useMemo(() => listCellsAlongLines(lines, MAX_POI_OFFSET_M), [lines]);
  const { items: cellPois, freshness: poiFreshness } = useMapData(POIS, cells);
  const pois = useMemo(
    () => (geometry ? findRoutePois(cellPois, geometry, distancesM) : []),
    [geometry, cellPois, distancesM],
  );
  const summits = useMemo(() => listRouteSummits(pois), [pois]);

  return { lines, distancesM, challenges, pois, summits, poiFreshness, zoneCheck };
}
