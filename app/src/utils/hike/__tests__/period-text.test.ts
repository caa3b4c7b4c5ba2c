import { HOUR_MS } from "@/constants/time";
import { START_TIME } from "@/test/fixtures/geo";
import { getFormatter } from "@/utils/format/formatter";

import { formatHikePeriod } from "../period-text";

const FORMATTER = getFormatter("metric", "en-GB");
const TIMING = {
  localDate: "2026-07-10",
  startedAt: START_TIME + HOUR_MS,
  endedAt: START_TIME + 2 * HOUR_MS,
  timeZone: "Europe/Vaduz",
};
const DATE_TEXT = FORMATTER.formatDate(TIMING.localDate, "full");

it("gives the start and the end in the hike's time zone", () => {
  expect(formatHikePeriod({ ...TIMING, totalTimeS: 3600 }, FORMATTER)).toBe(`${DATE_TEXT} · 10:00–11:00`);
});

it("gives only the date if too few points have a time for a duration", () => {
  expect(formatHikePeriod({ ...TIMING, totalTimeS: null }, FORMATTER)).toBe(DATE_TEXT);
});
