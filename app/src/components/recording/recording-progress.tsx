import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { routeProgressAtom } from "@/atoms/recording-atoms";
import { Text } from "@/components/display/text";
import { ProgressBar } from "@/components/status/progress-bar";
import { SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";

/** Renders nothing in a free recording. */
export function RecordingProgress(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const progress = useAtomValue(routeProgressAtom);
  if (!progress) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={progress.fraction} label={t("recording.progress.label")} />
      <View style={styles.texts}>
        <Text variant="secondaryStrong" color="primary">
          {t("recording.progress.completed", { percent: formatter.formatPercent(progress.fraction) })}
        </Text>
        <Text variant="secondary">
          {t("recording.progress.remaining", {
            distance: formatter.formatDistance(progress.remainingM).text,
            duration: formatter.formatDuration(progress.remainingTimeS).text,
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  texts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
});
