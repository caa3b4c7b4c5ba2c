import { createPoint } from "@/test/fixtures/geo";

import { createPreviewLine, fitLineToSquare } from "../preview-line";

it("reduces a straight line to its ends", () => {
  const line = Array.from({ length: 100 }, (_, index) => createPoint(index * 10));

  expect(createPreviewLine([line])[0]).toHaveLength(2);
});

it("draws equal distances east and north at equal lengths", () => {
  const [[, end]] = fitLineToSquare(createPreviewLine([[createPoint(0, 0), createPoint(1000, 1000)]]), 100, 10);

  expect(end).toEqual({ x: expect.closeTo(90, 0), y: expect.closeTo(10, 0) });
});

it("centres a line of one point", () => {
  expect(fitLineToSquare([[[9.6, 47.1]]], 100, 10)).toEqual([[{ x: 50, y: 50 }]]);
});
