"""The grid by which upstream data is fetched and cached."""

import math
from typing import NamedTuple

from cairnbook.bounding_box import BoundingBox

CELL_SIZE_DEGREES = 0.25


class Cell(NamedTuple):
    """A grid cell, numbered by its south-west corner: longitude and latitude over CELL_SIZE_DEGREES."""

    x: int
    y: int

    @property
    def bounds(self) -> BoundingBox:
        """The cell's rectangle."""
        west, south = self.x * CELL_SIZE_DEGREES, self.y * CELL_SIZE_DEGREES
        return BoundingBox(west, south, west + CELL_SIZE_DEGREES, south + CELL_SIZE_DEGREES)


def list_cells(bounds: BoundingBox) -> list[Cell]:
    """Return the cells that share an area with `bounds`; a common edge does not count."""
    west, south, east, north = (edge / CELL_SIZE_DEGREES for edge in bounds)
    return [
        Cell(x, y)
        for x in range(math.floor(west), math.ceil(east))
        for y in range(math.floor(south), math.ceil(north))
    ]
