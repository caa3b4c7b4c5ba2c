import { toWallClock } from "../wall-clock";

afterEach(() => jest.restoreAllMocks());

it("keeps the date when the hour after midnight is formatted as 24, as on Android", () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => "02/07/2026, 24:30:00");

  expect(toWallClock(Date.UTC(2026, 6, 1, 22, 30), "Europe/Zurich")).toBe(Date.UTC(2026, 6, 2, 0, 30));
});
