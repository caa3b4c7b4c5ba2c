import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineStrip } from "@/components/status/offline-strip";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";

interface Props extends ScreenHeaderProps {
  /** Pinned below the content, for the screen's main actions. */
  footer?: ReactNode;
  /** A ScrollContent, a list, or a state that fills the screen. */
  children: ReactNode;
}

/** The frame of every screen that is not a full-screen map. */
export function Screen({ footer, children, ...headerProps }: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <ScreenHeader {...headerProps} />
      <OfflineStrip />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderTopWidth: SIZE.border },
});
