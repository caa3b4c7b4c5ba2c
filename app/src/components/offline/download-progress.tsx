import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { SPACING } from "@/constants/dimensions";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useAreaMutation } from "@/hooks/offline/useAreaMutation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { downloadProgressAtom } from "@/services/offline/download-queue";
import { cancelDownload } from "@/services/offline/offline-areas";
import type { OfflineArea } from "@/types/offline";
import { isDownloaded } from "@/utils/offline/area-bounds";

import { DownloadProgressBar } from "./download-progress-bar";

interface Props {
  /** A queued or downloading area. */
  area: OfflineArea;
}

export function DownloadProgress({ area }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const fraction = useAtomValue(downloadProgressAtom);
  const cancellation = useAreaMutation(cancelDownload);
  const isActive = area.status === "downloading";

  function selectLabel(): string {
    if (!isOnline) return t("offline.progress.waitingForConnection");
    if (!isActive) return t("offline.progress.waitingInQueue");
    return t(isDownloaded(area) ? "offline.progress.updating" : "offline.progress.downloading");
  }

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.texts}>
          <Text variant="secondary" style={styles.label}>
            {selectLabel()}
          </Text>
          {isActive && (
            <Text variant="secondaryStrong" aria-hidden style={styles.percentage}>
              {formatter.formatPercent(fraction)}
            </Text>
          )}
        </View>
        {isActive && <DownloadProgressBar fraction={fraction} label={area.name} />}
      </View>
      <Button
        variant="text"
        label={t("common.actions.cancel")}
        style={styles.cancel}
        onPress={() => cancellation.mutate(area.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  progress: { flex: 1, gap: SPACING.xs },
  texts: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  percentage: { fontVariant: ["tabular-nums"] },
  cancel: { paddingRight: SPACING.xs },
});
