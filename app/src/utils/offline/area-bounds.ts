import { MAX_OFFLINE_SQUARE_SIDE_M } from "@/constants/limits";
import type { BoundingBox, LatLon, PreviewLine } from "@/types/geo";
import type { OfflineArea } from "@/types/offline";
import { calculateBounds, containsPosition, expandBounds, getCenter, listCorners } from "@/utils/geo/bounds";
import { toLatLon } from "@/utils/geo/coordinates";
import { getLongitudeScale, METERS_PER_DEGREE } from "@/utils/geo/distance";

const ROUTE_MARGIN_M = 2000;
/** An area that was downloaded for something else covers a route if it leaves this margin around it. */
const MIN_COVERING_MARGIN_M = 500;

export function calculateRouteAreaBounds(geometry: LatLon[]): BoundingBox {
  return expandBounds(calculateBounds(geometry), ROUTE_MARGIN_M);
}

export function calculateExtent(bbox: BoundingBox): { widthM: number; heightM: number } {
  const [west, south, east, north] = bbox;
  return {
    widthM: (east - west) * METERS_PER_DEGREE * getLongitudeScale(getCenter(bbox).lat),
    heightM: (north - south) * METERS_PER_DEGREE,
  };
}

export function exceedsAreaLimit(bbox: BoundingBox): boolean {
  const { widthM, heightM } = calculateExtent(bbox);
  return widthM * heightM > MAX_OFFLINE_SQUARE_SIDE_M ** 2;
}

/** Whether the area works without a connection. */
export function isDownloaded(area: Pick<OfflineArea, "downloadedAt">): boolean {
  return area.downloadedAt !== null;
}

export function isInQueue({ status }: OfflineArea): boolean {
  return status === "queued" || status === "downloading";
}

/** An area that covers `line`, preferably a downloaded one. */
export function findCoveringArea(areas: OfflineArea[], line: PreviewLine): OfflineArea | undefined {
  const corners = listCorners(expandBounds(calculateBounds(line.flat().map(toLatLon)), MIN_COVERING_MARGIN_M));
  const coveringAreas = areas.filter(({ bbox }) => corners.every((corner) => containsPosition(bbox, corner)));
  const currentArea = coveringAreas.find(({ status }) => status === "ready");
  return currentArea ?? coveringAreas.find(isDownloaded) ?? coveringAreas.at(0);
}
