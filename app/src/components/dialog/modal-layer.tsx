import { NavigationContext } from "@react-navigation/native";
import { use, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useBackButton } from "@/hooks/app/useBackButton";
import { useEntranceProgress } from "@/hooks/app/useEntranceProgress";
import { useModalRegistration } from "@/hooks/app/useModalRegistration";

interface Props {
  alignment: "center" | "flex-end";
  onDismiss(): void;
  children: ReactNode;
}

/** Shows `children` above all screens, over a backdrop. A tap on the backdrop or Android's Back dismisses it. */
export function ModalLayer({ alignment, onDismiss, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // A portal renders outside the screen, so the screen's navigation has to be passed on.
  const navigation = use(NavigationContext);
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onDismiss);
  useModalRegistration();
  // KeyboardAvoidingView ignores a keyboard that is already open. This runs before a field of `children` takes focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}>
        <Pressable accessible={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: alignment, paddingTop: insets.top + SPACING.xl }]}
      >
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: "box-none" },
});
