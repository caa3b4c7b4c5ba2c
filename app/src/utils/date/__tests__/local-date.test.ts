import { findTimeZone, toLocalDate, toLocalNoon } from "../local-date";

it("gives the date in the position's time zone, not in UTC", () => {
  const timeZone = findTimeZone({ lat: -43.6, lon: 170.1 });

  expect(toLocalDate(Date.UTC(2026, 11, 31, 20), timeZone)).toBe("2027-01-01");
});

it("converts a date to local noon and back", () => {
  expect(toLocalDate(toLocalNoon("2027-03-28").getTime())).toBe("2027-03-28");
});
