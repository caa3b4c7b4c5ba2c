import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { DateRow } from "@/components/form/date-row";
import { ListRow } from "@/components/layout/list-row";
import type { IsoDate } from "@/types/records";
import { getToday } from "@/utils/date/local-date";
import { EARLIEST_DATE } from "@/utils/gpx/point-values";

interface Props {
  value: IsoDate | null;
  hasError: boolean;
  onChange(date: IsoDate): void;
}

/** A missing date has no default: the picker appears only once the user chooses to set one. */
export function CandidateDateRow({ value, hasError, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t("gpx.preview.date");
  const today = getToday();
  return value === null ? (
    <ListRow
      icon="calendar-question-outline"
      tone={hasError ? "danger" : "warning"}
      title={title}
      description={t("gpx.preview.dateMissing")}
      trailing={<Button variant="tonal" label={t("gpx.preview.setDate")} onPress={() => onChange(today)} />}
    />
  ) : (
    <DateRow
      title={title}
      value={value}
      minimumDate={EARLIEST_DATE}
      maximumDate={value > today ? value : today}
      onChange={onChange}
    />
  );
}
