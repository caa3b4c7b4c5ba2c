import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { INPUT_TEXT } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The system's picker: a drop-down on Android and a wheel on iOS. */
export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = { color: colors.onSurface, backgroundColor: colors.surface };
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.frame, { borderColor: colors.outline }]}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.onSurfaceVariant}
          style={[styles.picker, colorStyle]}
          itemStyle={[styles.wheel, colorStyle]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { paddingHorizontal: SPACING.sm, borderWidth: SIZE.border, borderRadius: RADIUS, overflow: "hidden" },
  picker: { ...INPUT_TEXT, minHeight: SIZE.touchTarget, borderWidth: 0 },
  wheel: { ...INPUT_TEXT, height: SIZE.textArea },
});
