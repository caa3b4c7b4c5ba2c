import { useMemo } from "react";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { checkConnection } from "@/services/connection/connection-state";
import { ZONES } from "@/services/map-data/datasets";
import type { RestrictionZone } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { Freshness } from "@/types/map-data";
import type { IsoDate } from "@/types/records";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { findIntersectingZones } from "@/utils/zones/intersection";
import { isZoneValidOn } from "@/utils/zones/validity";

import { useMapData } from "./useMapData";

export interface ZoneCheck {
  date: IsoDate;
  /** The zones that the lines enter and that are valid on `date`. */
  zones: RestrictionZone[];
  /** Null while the check runs. */
  freshness: Freshness | null;
  retry(): void;
}

/** Checks a route or track against the restriction zones. `lines` must be memoized. */
export function useZoneCheck(lines: LatLon[][], date: IsoDate): ZoneCheck {
  const context = useServiceContext();
  const cells = useMemo(() => listCellsAlongLines(lines, 0), [lines]);
  const query = useMapData(ZONES, cells);
  const result = query.isPlaceholderData ? undefined : query.data;
  const zones = useMemo(() => {
    const validZones = result?.items.filter((zone) => isZoneValidOn(zone, date)) ?? [];
    return findIntersectingZones(validZones, lines);
  }, [result, lines, date]);

  return {
    date,
    zones,
    freshness: query.isError ? { state: "unchecked" } : (result?.freshness ?? null),
    retry: () => void checkConnection(context).then(() => query.refetch()),
  };
}
