import { useMemo } from "react";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { checkConnection } from "@/services/connection/connection-state";
import { ZONES } from "@/services/map-data/datasets";
import type { RestrictionZone } from "@/types/api";
import type { LatLon } from "@/types/geo";
import type { Freshness } from "@/types/map-data";
import type { IsoDate } from "@/types/records";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { findRestrictions } from "@/utils/zones/intersection";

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
  const { items, freshness, reloadCells } = useMapData(ZONES, cells);
  const zones = useMemo(() => findRestrictions(items, lines, date), [items, lines, date]);

  return {
    date,
    zones,
    freshness,
    retry: () => void checkConnection(context).then(reloadCells),
  };
}
