import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import { Touchable } from "./touchable";

interface Props {
  label: string;
  icon?: IconName;
  /** Makes the chip one choice of a filter; without it the chip is a button. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, isSelected, onPress }: Props): ReactElement {
  const { colors } = useAppTheme();
  const contentColor = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle]}>
        {icon && <Icon name={icon} size="sm" color={contentColor} />}
        <Text variant="secondaryStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, maxWidth: "100%", minHeight: SIZE.touchTarget, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderWidth: SIZE.border,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});
