import type { ReactElement } from "react";

import { ListRow } from "@/components/layout/list-row";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { DatePickerProps } from "@/platform/date-picker";

interface Props extends Omit<DatePickerProps, "valueText" | "accessibilityLabel"> {
  title: string;
  description?: string;
}

export function DateRow({ title, description, ...pickerProps }: Props): ReactElement {
  const { DatePicker } = useServiceContext().platform;
  const valueText = useFormatter().formatDate(pickerProps.value);
  return (
    <ListRow
      icon="calendar-outline"
      title={title}
      description={description}
      trailing={<DatePicker {...pickerProps} valueText={valueText} accessibilityLabel={title} />}
    />
  );
}
