import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import type { ColorRole } from "@/constants/colors";
import { SIZE } from "@/constants/dimensions";

import { Touchable } from "./touchable";

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "onSurface",
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE.touchTarget, height: SIZE.touchTarget, alignItems: "center", justifyContent: "center" },
});
