import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import type { SummitLog } from "@/services/summit/summit-log";

import { PendingDetectionNotice } from "./pending-detection-notice";

interface Props {
  log: SummitLog;
}

/** Says why the summit log may be incomplete. */
export function SummitLogNotices({ log: { uncheckedHikeIds, suggestionHikeIds } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {uncheckedHikeIds.length > 0 && <PendingDetectionNotice hikeIds={uncheckedHikeIds} />}
      {suggestionHikeIds.length > 0 && (
        <Notice
          tone="highlight"
          icon="help-circle-outline"
          title={t("summit.suggestion.waiting", { count: suggestionHikeIds.length })}
          action={{
            label: t("summit.suggestion.review"),
            onPress: () => navigation.navigate("HikeDetail", { hikeId: suggestionHikeIds[0] }),
          }}
        />
      )}
    </>
  );
}
