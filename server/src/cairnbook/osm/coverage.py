"""Which parts of the world the imported regions cover."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import shapely
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox


@dataclass(frozen=True)
class CoveredRegion:
    """An imported region. Its OSM data is complete inside `boundary`, whose envelope is `bounds`."""

    name: str
    boundary: BaseGeometry
    imported_at: datetime

    @property
    def bounds(self) -> BoundingBox:
        """The envelope of `boundary`."""
        return BoundingBox(*self.boundary.bounds)


class Coverage:
    """In-memory queries on the imported regions."""

    def __init__(self, regions: Sequence[CoveredRegion]) -> None:
        self.regions = regions
        self._envelopes = shapely.STRtree([region.boundary for region in regions])
        self._boundary = shapely.union_all([region.boundary for region in regions])

    def contains_point(self, lon: float, lat: float) -> bool:
        """Return whether the position lies within the boundary of a region."""
        return self._boundary.covers(shapely.Point(lon, lat))

    def intersects(self, bbox: BoundingBox) -> bool:
        """Return whether `bbox` intersects the bounds of a region."""
        return self._envelopes.query(shapely.box(*bbox)).size > 0

    def covers(self, bbox: BoundingBox) -> bool:
        """Return whether the imported data is complete for all of `bbox`."""
        return self._boundary.covers(shapely.box(*bbox))

    def get_import_time(self, bbox: BoundingBox) -> datetime | None:
        """Return the oldest import time among the regions whose bounds intersect `bbox`."""
        indexes = self._envelopes.query(shapely.box(*bbox))
        return min((self.regions[index].imported_at for index in indexes), default=None)
