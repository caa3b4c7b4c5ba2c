import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import { ButtonRow } from "@/components/form/button-row";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useEntranceProgress } from "@/hooks/app/useEntranceProgress";

import { ModalLayer } from "./modal-layer";

interface Props {
  title: string;
  buttons: ButtonProps[];
  onDismiss(): void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, buttons, onDismiss, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
  }));
  return (
    <ModalLayer alignment="center" onDismiss={onDismiss}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, entranceStyle]}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ButtonRow buttons={buttons} />
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    flexShrink: 1,
    width: "90%",
    maxWidth: SIZE.dialog,
    gap: SPACING.md,
    marginBottom: SPACING.xl,
    padding: SPACING.xl,
    borderWidth: SIZE.border,
    borderRadius: RADIUS,
  },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
