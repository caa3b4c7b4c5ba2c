"""Supplements the imported regions with cached Overpass data."""

from collections.abc import Sequence

import shapely
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.osm.coverage import Coverage
from cairnbook.schemas import SourceState
from cairnbook.upstream.cell_cache import CellCache
from cairnbook.upstream.grid import list_cells
from cairnbook.upstream.source_result import RecordT, SourceResult, combine_results

# Imported rows should not wait long for the rest of their cell.
PARTIAL_COVERAGE_TIMEOUT_S = 2


async def load_uncovered_cells(
    cache: CellCache[RecordT],
    coverage: Coverage,
    bounds: BoundingBox,
    timeout_s: float,
    gaps: Sequence[BaseGeometry] = (),
) -> SourceResult[RecordT]:
    """Load the cells in which the regions do not cover `bounds`. The state describes all of `bounds`.

    `gaps` are the parts of the regions in which imported records may be missing.
    """

    def is_covered(box: BoundingBox) -> bool:
        return coverage.covers(box) and not any(gap.intersects(shapely.box(*box)) for gap in gaps)

    results: list[SourceResult[RecordT]] = []
    if import_time := coverage.get_import_time(bounds):
        results.append(SourceResult([], SourceState.CHECKED, import_time))
        timeout_s = min(timeout_s, PARTIAL_COVERAGE_TIMEOUT_S)
    if cells := [cell for cell in list_cells(bounds) if not is_covered(cell.bounds.clip(bounds))]:
        results.append(await cache.load_cells(cells, timeout_s))
    return combine_results(results)
