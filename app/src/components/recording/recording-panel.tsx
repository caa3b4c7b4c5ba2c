import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/form/button";
import { IconButton } from "@/components/form/icon-button";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { RecordingActions } from "@/hooks/recording/useRecordingActions";
import type { Recording } from "@/utils/recording/recording";

import { RecordingFigures } from "./recording-figures";
import { RecordingHeader } from "./recording-header";
import { RecordingProfile } from "./recording-profile";
import { RecordingProgress } from "./recording-progress";

interface Props {
  recording: Recording;
  actions: RecordingActions;
}

export function RecordingPanel({ recording, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View>
        <RecordingHeader
          recording={recording}
          isProfileOpen={isProfileOpen}
          onToggleProfile={() => setIsProfileOpen(!isProfileOpen)}
        />
        <RecordingFigures recording={recording} variant="largeFigure" />
      </View>
      <RecordingProgress />
      {isProfileOpen && <RecordingProfile recording={recording} />}
      {recording.status === "recording" ? (
        <Button isLarge variant="record" icon="pause" label={t("recording.actions.pause")} onPress={actions.pause} />
      ) : (
        <View style={styles.buttons}>
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t("recording.actions.discard")}
            onPress={actions.discard}
          />
          <Button
            isLarge
            variant="record"
            icon="play"
            label={t("recording.actions.resume")}
            onPress={actions.resume}
            style={styles.button}
          />
          <Button
            isLarge
            icon="flag-checkered"
            label={t("recording.actions.finish")}
            onPress={actions.finish}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  buttons: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginLeft: -SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
