import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { MAX_OFFLINE_SQUARE_SIDE_M, STORAGE_RESERVE_BYTES } from "@/constants/limits";
import type { DownloadRefusal } from "@/hooks/offline/useDownloadEstimate";
import { useFormatter } from "@/hooks/settings/useFormatter";

interface Props {
  refusal: DownloadRefusal;
  onRetry(): void;
}

/** Says why a download cannot start. */
export function DownloadRefusalNotice({ refusal, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = {
    side: formatter.formatDistance(MAX_OFFLINE_SQUARE_SIDE_M).text,
    reserve: formatter.formatFileSize(STORAGE_RESERVE_BYTES).text,
  };
  const canRetry = refusal === "connection" || refusal === "server";
  return (
    <Notice
      tone="warning"
      icon={canRetry ? "cloud-off-outline" : undefined}
      title={t(`offline.refusal.${refusal}.title`)}
      message={t(`offline.refusal.${refusal}.message`, values)}
      action={canRetry ? { label: t("common.actions.retry"), onPress: onRetry } : undefined}
    />
  );
}
