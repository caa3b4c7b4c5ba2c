import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, type ListRowProps } from "@/components/layout/list-row";
import { useCurrentMinute } from "@/hooks/app/useCurrentMinute";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RouteLine } from "@/types/plan";
import type { IsoDate } from "@/types/records";
import { findTimeZone } from "@/utils/date/local-date";
import { calculateDaylight, type Daylight } from "@/utils/plan/daylight";
import { estimateDuration } from "@/utils/plan/duration";
import { getElevationCoverage } from "@/utils/plan/elevation-coverage";

interface Props {
  route: RouteLine;
  date: IsoDate;
}

const APPEARANCES: Record<Daylight["state"] | "unknownClimb", Pick<ListRowProps, "icon" | "tone">> = {
  sufficient: { icon: "weather-sunset-down", tone: "info" },
  unknownClimb: { icon: "weather-sunset-down", tone: "warning" },
  tooLate: { icon: "weather-sunset-down", tone: "warning" },
  tooLong: { icon: "weather-night", tone: "warning" },
  polarDay: { icon: "weather-sunny", tone: "info" },
  polarNight: { icon: "weather-night", tone: "warning" },
};

/** The latest start that ends before sunset. Each time is in the time zone of its position. */
export function DaylightRow({ route, date }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const start = route.geometry[0];
  const end = route.geometry[route.geometry.length - 1];
  const daylight = calculateDaylight(end, date, estimateDuration(route), now);
  // A duration that is too short would give a latest start that is too late.
  const state =
    daylight.state === "sufficient" && getElevationCoverage(route) !== "complete" ? "unknownClimb" : daylight.state;
  const times = "sunset" in daylight && {
    latestStart: formatter.formatTime(daylight.latestStart, findTimeZone(start)),
    sunrise: formatter.formatTime(daylight.sunrise, findTimeZone(end)),
    sunset: formatter.formatTime(daylight.sunset, findTimeZone(end)),
  };
  return (
    <ListRow
      {...APPEARANCES[state]}
      title={t(`plan.daylight.${state}.title`, { ...times })}
      description={t(`plan.daylight.${state}.description`, { ...times })}
    />
  );
}
