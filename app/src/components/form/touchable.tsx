import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/constants/dimensions";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable element: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, role = "button", disabled, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
