import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { findHighestPeakName } from "@/services/offline/area-cells";
import type { BoundingBox } from "@/types/geo";
import { exceedsAreaLimit } from "@/utils/offline/area-bounds";

/** Names an area after its highest peak. */
export function useDefaultAreaName(bbox: BoundingBox): string {
  const { t } = useTranslation();
  const context = useServiceContext();
  const peakName = useMemo(() => (exceedsAreaLimit(bbox) ? null : findHighestPeakName(context, bbox)), [context, bbox]);
  return peakName === null ? t("offline.unnamedArea") : t("offline.areaAround", { name: peakName });
}
