import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Notice } from "@/components/status/notice";
import { ProgressBar } from "@/components/status/progress-bar";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { SyncActivity, SyncErrorCode } from "@/services/sync/sync-state";

import { SyncErrorNotice } from "./sync-error-notice";

const SETUP_ERROR_CODES: SyncErrorCode[] = ["wrongPassword", "wrongUrl", "redirected", "missingAccount"];

interface Props {
  activity: SyncActivity;
  onOpenSetup(): void;
}

/** The progress of a running sync, the cause of a failed one, or what a finished one left out. */
export function SyncDetails({ activity, onOpenSetup }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();

  if (activity.status === "error") {
    const action = { label: t("sync.signIn"), onPress: onOpenSetup };
    return (
      <SyncErrorNotice code={activity.error} action={SETUP_ERROR_CODES.includes(activity.error) ? action : undefined} />
    );
  }

  if (activity.status === "syncing") {
    if (!activity.progress) return null;
    const { direction, doneCount, totalCount } = activity.progress;
    const label = t(`sync.progress.${direction}`, {
      position: formatter.formatNumber(doneCount + 1),
      total: formatter.formatNumber(totalCount),
    });
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={doneCount / totalCount} label={label} />
        <Text variant="secondary" aria-hidden>
          {label}
        </Text>
      </View>
    );
  }

  if (!activity.result) return null;
  const { waitingRecordCount, damagedFileCount } = activity.result;
  return (
    <>
      {waitingRecordCount > 0 && (
        <Notice tone="warning" message={t("sync.waitingRecords", { count: waitingRecordCount })} />
      )}
      {damagedFileCount > 0 && <Notice tone="warning" message={t("sync.damagedFiles", { count: damagedFileCount })} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
