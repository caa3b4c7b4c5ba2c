import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useAreaMutation } from "@/hooks/offline/useAreaMutation";
import { retryUncheckedCells } from "@/services/offline/area-cells";
import { STALE_AGE_DAYS, updateOfflineArea } from "@/services/offline/offline-areas";
import type { OfflineArea } from "@/types/offline";
import { isDownloaded, isInQueue } from "@/utils/offline/area-bounds";

import { DownloadProgress } from "./download-progress";

interface Props {
  area: OfflineArea;
}

/** What keeps an area from being complete and current, each with its remedy. */
export function AreaNotices({ area }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useAreaMutation(updateOfflineArea);
  const cellRetry = useAreaMutation(retryUncheckedCells);
  const startUpdate = (): void => update.mutate(area.id);
  const lacksCells = isDownloaded(area) && !(area.hasAllZones && area.hasAllPois);
  const canRetryCells = isOnline && !cellRetry.isPending;

  return (
    <>
      {area.failure && (
        <Notice
          tone="danger"
          title={t(`offline.failure.${area.failure}.title`)}
          message={t(isDownloaded(area) ? "offline.failure.oldDataKept" : `offline.failure.${area.failure}.message`)}
          action={{ label: t("common.actions.retry"), onPress: startUpdate }}
        />
      )}
      {area.status === "stale" && (
        <Notice
          tone="warning"
          icon="history"
          message={t("offline.staleMessage", { days: STALE_AGE_DAYS })}
          action={{ label: t("offline.update"), onPress: startUpdate }}
        />
      )}
      {lacksCells && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t(area.hasAllZones ? "map.status.poisUnchecked" : "zones.check.unchecked")}
          message={t(cellRetry.isPending ? "offline.checkingMessage" : "offline.uncheckedMessage")}
          action={canRetryCells ? { label: t("common.actions.retry"), onPress: () => cellRetry.mutate() } : undefined}
        />
      )}
      {isInQueue(area) && <DownloadProgress area={area} />}
    </>
  );
}
