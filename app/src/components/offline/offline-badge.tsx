import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/display/badge";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import type { PreviewLine } from "@/types/geo";
import { findCoveringArea, isDownloaded } from "@/utils/offline/area-bounds";

import { getDisplayedStatus, STATUS_APPEARANCES } from "./area-appearance";

interface Props {
  line: PreviewLine;
}

/** Renders nothing unless a downloaded area covers `line`. */
export function OfflineBadge({ line }: Props): ReactElement | null {
  const { t } = useTranslation();
  const area = findCoveringArea(useOfflineAreas().data ?? [], line);
  if (!area || !isDownloaded(area)) return null;
  return <Badge {...STATUS_APPEARANCES[getDisplayedStatus(area)]} label={t("offline.route.badge")} />;
}
