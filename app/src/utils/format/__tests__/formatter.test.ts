import { getFormatter } from "../formatter";
import { calculateScaleBar } from "../scale-bar";

const metric = getFormatter("metric", "en-GB");
const imperial = getFormatter("imperial", "en-US");

it.each([
  [850, "850", "m"],
  [999.7, "1.0", "km"],
  [12_340, "12.3", "km"],
  [1_234_000, "1,234", "km"],
])("formats a distance of %d m as %s %s", (distanceM, value, unit) => {
  expect(metric.formatDistance(distanceM)).toMatchObject({ value, unit });
});

it("formats long imperial distances in miles", () => {
  expect(imperial.formatDistance(16_093)).toMatchObject({ value: "10.0", unit: "mi" });
});

it("formats imperial elevations in feet", () => {
  expect(imperial.formatElevation(2571)).toMatchObject({ value: "8,435", unit: "ft" });
});

it("uses the locale's decimal separator", () => {
  expect(getFormatter("metric", "de-DE").formatDistance(12_340).value).toBe("12,3");
});

it("shows a dash for a missing value", () => {
  expect(metric.formatElevation(null).text).toBe("–");
});

it("shows no sign for a value that rounds to zero", () => {
  expect(metric.formatElevation(-0.2).value).toBe("0");
});

it.each([
  [2700, "45", "min"],
  [3590, "1:00", "h"],
  [14_700, "4:05", "h"],
])("formats a duration of %d s as %s %s", (durationS, value, unit) => {
  expect(metric.formatDuration(durationS)).toMatchObject({ value, unit });
});

it("formats a time of day in the given time zone", () => {
  expect(metric.formatTime(Date.UTC(2026, 6, 10, 7), "Asia/Kathmandu")).toBe("12:45");
});

it("sizes the scale bar to a round distance", () => {
  // At zoom 14 and 60° N, one dp is 2.39 m.
  const scaleBar = calculateScaleBar({ center: { lat: 60, lon: 0 }, zoom: 14, bearing: 0 }, 100, metric);

  expect(scaleBar).toEqual({ label: "200\u00A0m", width: expect.closeTo(83.8, 1) });
});
