import { parseElevation, parseTime } from "../point-values";

const TIME = Date.UTC(2026, 6, 10, 7, 30);

it.each([
  "2026-07-10T07:30:00Z",
  "2026-07-10T07:30:00.0000000Z",
  "2026-07-10T07:30:00",
  "2026-07-10T07:30Z",
  "2026-07-10t07:30:00z",
  "2026-07-10 07:30:00 UTC",
  "2026-07-10T09:30:00+02:00",
  "2026-07-10T09:30:00+0200",
  "2026-07-10T09:30:00+02",
  "2026-07-10T04:00:00-03:30",
  "20260710T073000Z",
  " 2026-07-10T07:30:00Z\n",
])("reads %j as the same instant", (text) => {
  expect(parseTime(text)).toBe(TIME);
});

it("keeps milliseconds", () => {
  expect(parseTime("2026-07-10T07:30:00.25Z")).toBe(TIME + 250);
});

it.each(["1989-12-31T23:59:59Z", "0095-07-10T07:30:00Z", "2026-13-10T07:30:00Z", "01/02/2024 10:00", "noon"])(
  "treats the time %j as missing",
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);

it("treats an elevation of 0 as a value", () => {
  expect(parseElevation("0")).toBe(0);
});
