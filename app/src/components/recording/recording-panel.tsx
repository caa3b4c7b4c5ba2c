import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { RecordingActions } from "@/hooks/recording/useRecordingActions";
import type { Recording } from "@/utils/recording/recording";

import { RecordingButtons } from "./recording-buttons";
import { RecordingFigures } from "./recording-figures";
import { RecordingHeader } from "./recording-header";
import { RecordingProfile } from "./recording-profile";
import { RecordingProgress } from "./recording-progress";

interface Props {
  recording: Recording;
  actions: RecordingActions;
}

export function RecordingPanel({ recording, actions }: Props): ReactElement {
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
      <RecordingButtons status={recording.status} actions={actions} />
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
});
