import { useAtom } from "jotai";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { toastAtom } from "@/atoms/toast-atom";
import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { SECOND_MS } from "@/constants/time";
import { useAppTheme } from "@/hooks/app/useAppTheme";

const VISIBLE_DURATION_MS = 4 * SECOND_MS;

/** Shows the message of `useToast` below the header, where neither the keyboard nor a screen's actions are. */
export function Toast(): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  return (
    <View
      testID="toast"
      role="status"
      style={[styles.toast, { backgroundColor: colors.inverseSurface, top: insets.top + SIZE.header }]}
    >
      <Text color="inverseOnSurface">{toast.message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS,
    pointerEvents: "none",
  },
});
