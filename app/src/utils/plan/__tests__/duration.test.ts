import { estimateDuration } from "../duration";

test.each([
  { name: "a flat walk takes an hour per 4 km", distanceM: 8000, ascentM: 0, descentM: 0, expectedMin: 120 },
  { name: "a long walk adds half of its climb", distanceM: 12_000, ascentM: 300, descentM: 0, expectedMin: 210 },
  { name: "a steep climb adds half of its distance", distanceM: 4000, ascentM: 900, descentM: 500, expectedMin: 270 },
  { name: "unknown elevations add nothing", distanceM: 4000, ascentM: null, descentM: null, expectedMin: 60 },
])("$name", ({ expectedMin, ...effort }) => {
  expect(estimateDuration(effort)).toBe(expectedMin);
});
