import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useRecordingAlert } from "@/hooks/recording/useRecordingAlert";
import { useRecordingFigures } from "@/hooks/recording/useRecordingFigures";
import type { Recording } from "@/utils/recording/recording";

import { ALERT_APPEARANCE } from "./alert-appearance";

interface Props {
  recording: Recording;
  onPress(): void;
}

const VARIANTS = {
  recording: { icon: "record-circle-outline", background: "tertiaryContainer", content: "tertiary" },
  paused: { icon: "pause", background: "surfaceVariant", content: "onSurfaceVariant" },
  alert: { icon: "alert", background: "error", content: "onError" },
} as const;

/** Shows the recording, or its urgent alert, above the tab bar while the map is not visible. */
export function RecordingBar({ recording, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { time, distance } = useRecordingFigures(recording);
  const visibleAlert = useRecordingAlert(recording);
  const isUrgent = visibleAlert !== null && ALERT_APPEARANCE[visibleAlert.alert.kind].tone === "danger";
  const { icon, background, content } = VARIANTS[isUrgent ? "alert" : recording.status];
  return (
    <Touchable
      accessibilityHint={t("recording.actions.openMap")}
      onPress={() => onPress()}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="md" color={content} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={content}>
          {isUrgent ? visibleAlert.title : t(`recording.status.${recording.status}`)}
        </Text>
        <Text variant="section" color={content} style={styles.figures}>
          {`${time.text} · ${distance.text}`}
        </Text>
      </View>
      <Icon name="chevron-right" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  figures: { fontVariant: ["tabular-nums"] },
});
