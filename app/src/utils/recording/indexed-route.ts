import type { PlannedRoute } from "@/types/records";
import { LineIndex } from "@/utils/geo/line-index";
import { addPoint, createAccumulator } from "@/utils/track/statistics";

export interface RouteTotals {
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** A route with what makes the work per fix independent of its length. */
export interface IndexedRoute {
  route: PlannedRoute;
  lineIndex: LineIndex;
  /** For each point of the geometry, the totals from the start. */
  totals: RouteTotals[];
}

export function indexRoute(route: PlannedRoute): IndexedRoute {
  const accumulator = createAccumulator();
  const totals = route.geometry.map((point) => {
    addPoint(accumulator, point);
    return { distanceM: accumulator.distanceM, ascentM: accumulator.ascentM, descentM: accumulator.descentM };
  });
  return { route, lineIndex: new LineIndex(route.geometry), totals };
}
