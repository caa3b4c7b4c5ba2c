import type { IsoDate } from "@/types/records";

/** A compact control that shows a date and opens the system's calendar. */
export interface DatePickerProps {
  value: IsoDate;
  /** `value` in the user's locale, for systems whose control does not format it. */
  valueText: string;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  accessibilityLabel: string;
  onChange(date: IsoDate): void;
}
