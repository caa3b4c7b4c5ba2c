"""What an import step receives."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import TypeVar

from rich.progress import Progress
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Connection

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.model import ElevationModel
from cairnbook.osm.extract import OsmExtract

Item = TypeVar("Item")


@dataclass(frozen=True)
class ImportContext:
    """The inputs of one region's import.

    `connection` is inside the import's only transaction, which a step must not commit. `elevation` is
    the mosaic of all regions as it will be after the commit. Ways and areas that cross the region's
    border are whole in `extract`, so they may extend beyond `boundary`.
    """

    connection: Connection
    region_id: int
    boundary: BaseGeometry
    extract: OsmExtract
    elevation: ElevationModel
    progress: Progress

    @property
    def bounds(self) -> BoundingBox:
        """The envelope of `boundary`."""
        return BoundingBox(*self.boundary.bounds)

    def track_progress(
        self, items: Iterable[Item], description: str, total: int | None = None
    ) -> Iterator[Item]:
        """Yield `items`, and show a progress bar until they are exhausted."""
        task_id = self.progress.add_task(f"  {description}", total=total)
        yield from self.progress.track(items, total=total, task_id=task_id)
        self.progress.remove_task(task_id)
