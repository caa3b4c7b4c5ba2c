import { createPoint } from "@/test/fixtures/geo";
import { createFix } from "@/test/fixtures/recording";
import { LineIndex } from "@/utils/geo/line-index";

import { checkOffRoute, ON_ROUTE } from "../off-route";

// The samples lie 1 km from both vertices.
const LINE_INDEX = new LineIndex([createPoint(-1000), createPoint(1000)]);

/** Returns the alert after each sample, at a threshold of 100 m. */
function listAlertStates(offsetsM) {
  let state = ON_ROUTE;
  return offsetsM.map((offsetM, index) => {
    state = checkOffRoute(state, createFix(5 * index, 0, offsetM), LINE_INDEX, 100);
    return state.alert;
  });
}

it.each([
  ["no alert for samples on a long line segment", [0, 0, 0], 0],
  ["no alert just inside the threshold", [99, 99, 99, 99], 0],
  ["no alert after two samples beyond the threshold", [101, 101], 0],
  ["an alert at the third sample beyond the threshold", [101, 101, 101], 1],
  ["no alert when the three samples are not consecutive", [150, 150, 90, 150, 150], 0],
  ["one alert while the hiker stays off the route", [150, 150, 150, 150, 150, 150, 150], 1],
  ["no second alert after a return to 51 m", [150, 150, 150, 51, 150, 150, 150], 1],
  ["a second alert after a return to 49 m", [150, 150, 150, 49, 150, 150, 150], 2],
])("raises %s", (_name, offsetsM, expectedCount) => {
  const raisedTimes = new Set(listAlertStates(offsetsM).flatMap((alert) => alert?.raisedAt ?? []));

  expect(raisedTimes.size).toBe(expectedCount);
});

it("keeps the distance and direction back to the route current", () => {
  const alert = listAlertStates([150, 150, 150, 80]).at(-1);

  expect(alert).toMatchObject({ distanceM: expect.closeTo(80, 0), direction: "S" });
});
