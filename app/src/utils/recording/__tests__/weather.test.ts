import { HOUR_MS } from "@/constants/time";
import { START_TIME } from "@/test/fixtures/geo";
import { createForecast } from "@/test/fixtures/recording";

import { applyForecast, NO_WEATHER } from "../weather";

it.each([
  [{}, []],
  [{ hasThunderstorm: true }, ["thunderstorm"]],
  [{ windGustsKmh: 60 }, []],
  [{ windGustsKmh: 60.1 }, ["wind"]],
  [{ precipitationMm: 7.5 }, []],
  [{ precipitationMm: 7.6 }, ["precipitation"]],
])("finds in a forecast with %j the conditions %j", (changes, expectedConditions) => {
  const { warnings } = applyForecast(NO_WEATHER, createForecast(changes, 5), START_TIME);

  expect(warnings.map((warning) => warning.condition)).toEqual(expectedConditions);
});

it("starts a warning at the first hour with the condition", () => {
  const { warnings } = applyForecast(NO_WEATHER, createForecast({ hasThunderstorm: true }, 2), START_TIME);

  expect(warnings[0].startsAt).toBe(START_TIME + 2 * HOUR_MS);
});

it("does not take missing values for an all-clear", () => {
  const stormy = applyForecast(NO_WEATHER, createForecast({ hasThunderstorm: true }), START_TIME);

  const state = applyForecast(stormy, createForecast({ hasThunderstorm: null }), START_TIME + HOUR_MS);

  expect(state).toEqual({ ...stormy, hasFailed: true });
});

it.each([
  ["a value missing in its later hours", createForecast({ hasThunderstorm: null }, 1)],
  ["no hours", { ...createForecast(), hours: [] }],
])("counts a calm forecast with %s as a failed update", (_name, forecast) => {
  expect(applyForecast(NO_WEATHER, forecast, START_TIME)).toMatchObject({ hasFailed: true, updatedAt: null });
});
