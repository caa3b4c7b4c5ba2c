import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

import type { ChoiceProps } from "./picker-field";
import { Touchable } from "./touchable";

/** A few options side by side. `label` names the group for screen readers. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="bodyStrong" color={isSelected ? "onPrimary" : "onSurfaceVariant"} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row", borderRadius: RADIUS },
  option: { flex: 1, minHeight: SIZE.touchTarget, padding: SPACING.xs },
  indicator: { flexGrow: 1, justifyContent: "center", paddingHorizontal: SPACING.xs, borderRadius: RADIUS },
  label: { textAlign: "center" },
});
