import { createPoint } from "@/test/fixtures/geo";
import { createRoute } from "@/test/fixtures/routes";
import { findChallengingSegments } from "@/utils/routing/challenging-segments";

import { listChallenges } from "../challenges";

/** A flat route with one grade for each line segment between `distancesM`. */
function listChallengesOf(distancesM, grades) {
  const geometry = distancesM.map((distanceM) => createPoint(distanceM, 0, 1000));
  const pathGrades = grades.map((grade, index) => ({ startIdx: index, endIdx: index + 1, grade, isAssumed: false }));
  const challengingSegments = findChallengingSegments(geometry, pathGrades);
  return listChallenges(createRoute({ geometry, pathGrades, challengingSegments }), distancesM);
}

test("an alpine step under 50 m is marked in its middle", () => {
  expect(listChallengesOf([0, 100, 120, 300], ["T2", "T4", "T2"])).toMatchObject([
    { reason: "alpineStep", grade: "T4", startDistanceM: 100, lon: expect.closeTo(createPoint(110).lon, 7) },
  ]);
});

test("adjacent alpine paths are one segment with the harder grade", () => {
  expect(listChallengesOf([0, 100, 130, 160], ["T2", "T4", "T5"])).toMatchObject([
    { reason: "alpine", grade: "T5", startDistanceM: 100, endDistanceM: 160 },
  ]);
});

test("a flat mountain trail has no challenge", () => {
  expect(listChallengesOf([0, 100, 300], ["T2", "T3"])).toEqual([]);
});
