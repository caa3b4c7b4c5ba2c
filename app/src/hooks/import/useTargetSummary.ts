import { useTranslation } from "react-i18next";

import { useFormatter } from "@/hooks/settings/useFormatter";
import type { ImportTarget } from "@/services/import/import-types";

/** Returns a function that counts items in words, such as "12 hikes and 1 route". */
export function useTargetSummary(): (items: { target: ImportTarget }[]) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (items) => {
    const routeCount = items.filter((item) => item.target === "route").length;
    const hikeCount = items.length - routeCount;
    const hikes = t("gpx.count.hikes", { count: hikeCount, number: formatter.formatNumber(hikeCount) });
    const routes = t("gpx.count.routes", { count: routeCount, number: formatter.formatNumber(routeCount) });
    if (routeCount === 0) return hikes;
    return hikeCount === 0 ? routes : t("gpx.count.both", { hikes, routes });
  };
}
