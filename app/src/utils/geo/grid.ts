import type { BoundingBox, LatLon } from "@/types/geo";
import type { GridCell } from "@/types/map-data";

import { calculateBounds, expandBounds } from "./bounds";

/** Coarse enough (about 28 by 19 km in the Alps) that a request reveals no track. */
const CELL_SIZE_DEGREES = 0.25;

/** Lines are covered in chunks, so that a long diagonal trail does not need every cell of its bounding box. */
const CHUNK_POINT_COUNT = 100;

export function getCellId({ column, row }: GridCell): string {
  return `${column}/${row}`;
}

export function getCellBounds({ column, row }: GridCell): BoundingBox {
  const [west, south] = [column * CELL_SIZE_DEGREES, row * CELL_SIZE_DEGREES];
  return [west, south, west + CELL_SIZE_DEGREES, south + CELL_SIZE_DEGREES];
}

export function listCellsInBounds([west, south, east, north]: BoundingBox): GridCell[] {
  const cells: GridCell[] = [];
  for (let column = getCellIndex(west, 180); column <= getCellIndex(east, 180); column++) {
    for (let row = getCellIndex(south, 90); row <= getCellIndex(north, 90); row++) {
      cells.push({ column, row });
    }
  }
  return cells;
}

/** The cells that hold everything within `marginM` of `lines`. */
export function listCellsAlongLines(lines: LatLon[][], marginM: number): GridCell[] {
  const cellsById = new Map<string, GridCell>();
  for (const line of lines) {
    for (let start = 0; start < line.length; start += CHUNK_POINT_COUNT) {
      const bounds = calculateBounds(line.slice(start, start + CHUNK_POINT_COUNT + 1));
      for (const cell of listCellsInBounds(expandBounds(bounds, marginM))) cellsById.set(getCellId(cell), cell);
    }
  }
  return [...cellsById.values()];
}

function getCellIndex(degrees: number, limitDegrees: number): number {
  const clamped = Math.max(-limitDegrees, Math.min(limitDegrees - CELL_SIZE_DEGREES, degrees));
  return Math.floor(clamped / CELL_SIZE_DEGREES);
}
