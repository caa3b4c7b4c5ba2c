import type { ReactElement } from "react";

import { SIZE } from "@/constants/dimensions";
import { TEXT_VARIANTS } from "@/constants/typography";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { DatePickerProps } from "@/platform/date-picker";

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.bodyStrong;
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        height: SIZE.touchTarget,
        border: "none",
        outline: "none",
        background: "none",
        color: colors.primary,
        colorScheme: dark ? "dark" : "light",
      }}
    />
  );
}
