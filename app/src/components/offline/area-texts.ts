import type { BoundingBox } from "@/types/geo";
import type { OfflineArea } from "@/types/offline";
import { toLocalDate } from "@/utils/date/local-date";
import { createMeasure, type Formatter, type Measure } from "@/utils/format/formatter";
import { calculateExtent } from "@/utils/offline/area-bounds";

/** Width by height: "7 × 10 km". */
export function formatExtent(bbox: BoundingBox, formatter: Formatter): Measure {
  const { widthM, heightM } = calculateExtent(bbox);
  const [width, height] = [formatter.convertDistance(widthM), formatter.convertDistance(heightM)];
  const decimals = Math.min(width.value, height.value) < 2 ? 1 : 0;
  const values = [width, height].map(({ value }) => formatter.formatNumber(value, decimals));
  return createMeasure(values.join(" × "), width.unit);
}

/** The size and date of a downloaded area, else its extent. */
export function formatAreaSummary({ bbox, sizeBytes, downloadedAt }: OfflineArea, formatter: Formatter): string {
  if (downloadedAt === null) return formatExtent(bbox, formatter).text;
  return `${formatter.formatFileSize(sizeBytes).text} · ${formatter.formatDate(toLocalDate(downloadedAt))}`;
}
