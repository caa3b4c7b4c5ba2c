import { calculateGradeShares, rateRoute } from "../grades";

function createPath(grade, distanceM, isAssumed = false) {
  return { startIdx: 0, endIdx: 1, grade, distanceM, isAssumed };
}

test("the hardest path sets the grade, however short it is", () => {
  expect(rateRoute([createPath("T1", 5000), createPath("T4", 10)])).toEqual({ grade: "T4", isAssumed: false });
});

test("a grade that only untagged paths have is assumed", () => {
  expect(rateRoute([createPath("T1", 500), createPath("T2", 500, true)])).toEqual({ grade: "T2", isAssumed: true });
});

test("untagged paths are a share of their own, apart from T2", () => {
  const paths = [createPath("T2", 100), createPath("T2", 250, true), createPath("T1", 500), createPath("T2", 150)];

  expect(calculateGradeShares(paths)).toEqual([
    { grade: "T1", distanceM: 500, fraction: 0.5 },
    { grade: "T2", distanceM: 250, fraction: 0.25 },
    { grade: null, distanceM: 250, fraction: 0.25 },
  ]);
});
