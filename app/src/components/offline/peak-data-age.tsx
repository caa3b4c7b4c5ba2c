import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useMapData } from "@/hooks/map-data/useMapData";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { POIS } from "@/services/map-data/datasets";
import type { Hike } from "@/types/records";
import { toLocalDate } from "@/utils/date/local-date";
import { listCellsAlongLines } from "@/utils/geo/grid";
import { listPreviewLines } from "@/utils/hike/preview-lines";

interface Props {
  hike: Pick<Hike, "previewLine">;
}

/** Offline, gives the date of the stored peaks along a hike. */
export function PeakDataAge({ hike }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const cells = useIsOnline() ? [] : listCellsAlongLines(listPreviewLines([hike]), 0);
  const { freshness } = useMapData(POIS, cells);
  if (freshness?.state !== "cached") return null;
  const date = formatter.formatDate(toLocalDate(freshness.checkedAt));
  return <Notice tone="neutral" icon="history" message={t("offline.peakDataAge", { date })} />;
}
