import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import type { ColorRole } from "@/constants/colors";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "primary", content: "onPrimary" },
  tonal: { background: "primaryContainer", content: "onPrimaryContainer" },
  record: { background: "tertiary", content: "onTertiary" },
  danger: { background: "error", content: "onError" },
  dangerTonal: { background: "errorContainer", content: "error" },
  text: { background: null, content: "primary" },
} satisfies Record<string, { background: ColorRole | null; content: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLarge?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, it wraps a long or enlarged label instead of cutting it off. */
export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLarge,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.large, background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={isLarge ? "lg" : "md"} color={content} />
      )}
      <Text variant={isLarge ? "section" : "bodyStrong"} color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS,
  },
  large: { minHeight: SIZE.largeButton, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: "center" },
});
