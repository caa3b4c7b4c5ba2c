"""Stand-ins for Overpass and geo.admin.ch.

They fail wherever real data exists. An empty result there would be cached and shown as "no restrictions".
"""

from cairnbook.bounding_box import BoundingBox
from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.overpass import OsmFeature
from cairnbook.upstream.tag_filters import TagFilter
from cairnbook.zones.schemas import RestrictionZone
from cairnbook.zones.swiss.layers import SwissLayer
from dev.sample_region.places import BOUNDS

OPEN_SEA_BOUNDS = BOUNDS.expand(5)


class FakeOsmClient:
    """Finds nothing in the open sea around the sample region, and is unavailable elsewhere."""

    async def fetch_geometries(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return no geometries."""
        return await self.fetch_points(bounds, filters)

    async def fetch_points(self, bounds: BoundingBox, filters: list[TagFilter]) -> list[OsmFeature]:
        """Return no points."""
        if not bounds.overlaps(OPEN_SEA_BOUNDS):
            raise UpstreamError("Overpass", "the stand-in has no data outside the sample region")
        return []

    async def close(self) -> None:
        """Do nothing; there is no connection."""


class FakeSwissZoneClient:
    """Is always unavailable. The sample region lies outside Switzerland, so it never asks."""

    async def fetch_zones(self, layer: SwissLayer, bounds: BoundingBox) -> list[RestrictionZone]:
        """Raise UpstreamError."""
        raise UpstreamError("geo.admin.ch", "the stand-in has no data")

    async def close(self) -> None:
        """Do nothing; there is no connection."""
