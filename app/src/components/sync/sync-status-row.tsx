import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/layout/list-row";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { SyncActivity } from "@/services/sync/sync-state";

const APPEARANCES = {
  idle: { icon: "check", tone: "success" },
  incomplete: { icon: "timer-sand", tone: "warning" },
  syncing: { icon: "sync", tone: "info" },
  error: { icon: "sync-alert", tone: "danger" },
} as const;

interface Props {
  activity: SyncActivity;
  lastSyncAt: number | null;
}

export function SyncStatusRow({ activity, lastSyncAt }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const result = activity.status === "idle" ? activity.result : null;
  const status = result && result.damagedFileCount + result.waitingRecordCount > 0 ? "incomplete" : activity.status;
  return (
    <ListRow
      {...APPEARANCES[status]}
      title={t(`sync.status.${status}`)}
      description={
        lastSyncAt === null
          ? t("sync.neverSynced")
          : t("sync.lastSynced", { time: formatter.formatDateTime(lastSyncAt) })
      }
    />
  );
}
