import { getCellBounds, listCellsAlongLines, listCellsInBounds } from "../grid";

it("lists the cells on both sides of the prime meridian", () => {
  expect(listCellsInBounds([-0.1, 51.3, 0.1, 51.4]).map(getCellBounds)).toEqual([
    [-0.25, 51.25, 0, 51.5],
    [0, 51.25, 0.25, 51.5],
  ]);
});

it("lists no cell beyond the antimeridian", () => {
  expect(listCellsInBounds([179.9, 10.1, 185, 10.2]).map(getCellBounds)).toEqual([[179.75, 10, 180, 10.25]]);
});

it("includes a neighbouring cell that lies within the margin", () => {
  expect(listCellsAlongLines([[{ lat: 47.2499, lon: 9.6 }]], 50)).toHaveLength(2);
});

it("leaves out the far corners of a long diagonal line", () => {
  const line = Array.from({ length: 5000 }, (_, index) => ({ lat: 46 + index / 2500, lon: 8 + index / 2500 }));

  expect(listCellsAlongLines([line], 0).map(getCellBounds)).not.toContainEqual([8, 47.75, 8.25, 48]);
});
