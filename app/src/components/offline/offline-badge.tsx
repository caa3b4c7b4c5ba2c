import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/display/badge";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import type { PreviewLine } from "@/types/geo";
import { findCoveringArea, isDownloaded } from "@/utils/offline/area-bounds";

import { STATUS_APPEARANCES } from "./area-appearance";

interface Props {
  line: PreviewLine;
}

/** Renders nothing unless a downloaded area covers `line`. */
export function OfflineBadge({ line }: Props): ReactElement | null {
  const { t } = useTranslation();
  const area = findCoveringArea(useOfflineAreas().data ?? [], line);
  return area && isDownloaded(area) ? <Badge {...STATUS_APPEARANCES.ready} label={t("offline.route.badge")} /> : null;
}
