import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_PADDING, SPACING } from "@/constants/dimensions";

import { Chip } from "./chip";

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among chips that scroll to the edges of the screen. */
export function ChipRow<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING.paddingHorizontal },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING.paddingHorizontal },
});
