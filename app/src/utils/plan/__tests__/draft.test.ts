import { createPoint } from "@/test/fixtures/geo";
import { createRoute } from "@/test/fixtures/routes";
import { getToday } from "@/utils/date/local-date";

import { createDraftFromRoute, reverseDraft } from "../draft";
import { addWaypoint } from "../waypoints";

const [A, B, C] = [createPoint(0), createPoint(1000), createPoint(500, 500)];

function listReversedLongitudes(positions, isRoundTrip, route = null) {
  return reverseDraft({ waypoints: positions.reduce(addWaypoint, []), isRoundTrip }, route).map(({ lon }) => lon);
}

test("a reversed one-way route starts at its destination", () => {
  expect(listReversedLongitudes([A, B, C], false)).toEqual([C.lon, B.lon, A.lon]);
});

test("a reversed round trip keeps its start", () => {
  expect(listReversedLongitudes([A, B, C], true)).toEqual([A.lon, C.lon, B.lon]);
});

test("a reversed loop of two waypoints goes out by its former return leg", () => {
  const route = { geometry: [A, B, C, A], snappedWaypoints: [{ geometryIdx: 0 }, { geometryIdx: 1 }] };

  expect(listReversedLongitudes([A, B], true, route)).toEqual([A.lon, C.lon, B.lon]);
});

test("editing a route whose date has passed plans it for today", () => {
  expect(createDraftFromRoute(createRoute({ plannedDate: "2020-07-10" })).plannedDate).toBe(getToday());
});

test("a long imported route gets at most 21 waypoints, from its start to its end", () => {
  const geometry = Array.from({ length: 1001 }, (_, index) => createPoint(index * 100));

  const { waypoints } = createDraftFromRoute(createRoute({ source: "imported", geometry }));

  expect(waypoints).toHaveLength(21);
  expect(waypoints[0]).toMatchObject({ kind: "start", lon: geometry[0].lon });
  expect(waypoints[20]).toMatchObject({ kind: "destination", lon: geometry[1000].lon });
});
