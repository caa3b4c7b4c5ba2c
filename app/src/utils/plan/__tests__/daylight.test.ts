import { calculateDaylight } from "../daylight";

const VADUZ = { lat: 47.14, lon: 9.52 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const NOW = Date.parse("2026-01-01T00:00:00Z");

test("the latest start is the duration before sunset", () => {
  const { state, sunset, latestStart } = calculateDaylight(VADUZ, "2026-06-21", 300, NOW);

  expect(state).toBe("sufficient");
  expect(new Date(sunset).toISOString()).toMatch(/^2026-06-21T19:2/);
  expect(sunset - latestStart).toBe(300 * 60_000);
});

test("a route that takes longer than the day has no start in daylight", () => {
  expect(calculateDaylight(VADUZ, "2026-12-21", 600, NOW).state).toBe("tooLong");
});

test("a latest start that has passed is too late", () => {
  expect(calculateDaylight(VADUZ, "2026-06-21", 300, Date.parse("2026-06-21T15:00:00Z")).state).toBe("tooLate");
});

test.each([
  ["2026-06-21", "polarDay"],
  ["2026-12-21", "polarNight"],
])("north of the polar circle, %s is a %s", (date, state) => {
  expect(calculateDaylight(TROMSO, date, 300, NOW)).toEqual({ state });
});

test.each([
  ["Pacific/Auckland", { lat: -39.13, lon: 175.64 }],
  ["Pacific/Honolulu", { lat: 19.82, lon: -155.47 }],
])("the sunset falls on the planned date in %s", (timeZone, position) => {
  const { sunset } = calculateDaylight(position, "2026-03-10", 60, NOW);

  expect(new Date(sunset).toLocaleDateString("en-CA", { timeZone })).toBe("2026-03-10");
});
