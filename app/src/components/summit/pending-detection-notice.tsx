import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { checkConnection } from "@/services/connection/connection-state";
import { deferredHikeIdsAtom, retryDeferredHikes } from "@/services/summit/pending-detection";

interface Props {
  /** The hikes whose summit detection is pending; at least one. */
  hikeIds: string[];
}

export function PendingDetectionNotice({ hikeIds }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deferredIds = useAtomValue(deferredHikeIdsAtom);
  const retry = useRecordMutation((context) => checkConnection(context).then(() => retryDeferredHikes(context)));
  const count = hikeIds.length;

  if (retry.isPending || hikeIds.some((hikeId) => !deferredIds.has(hikeId))) {
    return <Notice tone="neutral" icon="magnify" message={t("summit.pending.running", { count })} />;
  }
  return (
    <Notice
      tone="info"
      icon="cloud-clock-outline"
      title={t("summit.pending.title", { count })}
      message={t(isOnline ? "summit.pending.unavailable" : "summit.pending.offline")}
      action={{ label: t("common.actions.retry"), onPress: retry.mutate }}
    />
  );
}
