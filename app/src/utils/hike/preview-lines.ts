import type { LatLon } from "@/types/geo";
import type { Hike } from "@/types/records";
import { toLatLon } from "@/utils/geo/coordinates";

/** The simplified segments of all `hikes`, for a map that shows them together. */
export function listPreviewLines(hikes: Pick<Hike, "previewLine">[]): LatLon[][] {
  return hikes.flatMap((hike) => hike.previewLine.map((line) => line.map(toLatLon)));
}
