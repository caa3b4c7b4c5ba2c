import { mergeTextDraft } from "../text-draft";

it.each([
  ["keeps the typed text while the stored one is unchanged", "Fog\nWind", "Fog", "Fog\nWind", "Fog"],
  ["puts a line from another device above the typed text", "Fog", "Fog\nIbex", "Fog\nWind", "Wind\nFog\nIbex"],
  ["keeps both versions of a line that both have changed", "Fog", "Fog, ibex", "Fog, wind", "Fog, wind\nFog, ibex"],
  ["keeps the typed text when sync empties the stored one", "Ibex", "Ibex", "", "Ibex"],
  ["accepts a stored text that holds every typed line", "Ibex", "Ibex", "Ibex\nWind", "Ibex\nWind"],
])("%s", (_, baseText, text, storedText, expectedText) => {
  expect(mergeTextDraft({ baseText, text }, storedText)).toBe(expectedText);
});
