import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Button, useTheme } from "react-native-paper";

import { RADIUS, SIZE } from "@/constants/dimensions";
import { TEXT_VARIANTS } from "@/constants/typography";
import type { DatePickerProps } from "@/platform/date-picker";
import { toLocalDate, toLocalNoon } from "@/utils/date/local-date";

/** iOS has a compact control of its own; Android has only a dialog, which a button opens. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { value, valueText, minimumDate, maximumDate, accessibilityLabel, onChange } = props;
  const theme = useTheme();
  const options = {
    mode: "date" as const,
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDate(date.getTime())),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? "dark" : "light"}
      />
    );
  }
  return (
    <Button
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open(options)}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={TEXT_VARIANTS.bodyStrong}
    >
      {valueText}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  content: { minHeight: SIZE.touchTarget },
});
