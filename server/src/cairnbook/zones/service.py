"""Combines imported zones with those of the Swiss layers and of Overpass."""

import asyncio
from datetime import timedelta
from functools import partial

from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Engine

from cairnbook.bounding_box import BoundingBox
from cairnbook.config import Settings
from cairnbook.osm.coverage import Coverage
from cairnbook.schemas import DataSource
from cairnbook.upstream.cell_cache import CellCache, Dataset
from cairnbook.upstream.grid import list_cells
from cairnbook.upstream.overpass import OsmClient, OsmFeature
from cairnbook.upstream.source_result import SourceResult, combine_results
from cairnbook.upstream.uncovered import load_uncovered_cells
from cairnbook.zones.building import get_zone_key, select_intersecting_zones
from cairnbook.zones.models import OfficialZone, OsmZone
from cairnbook.zones.osm_tags import ZONE_FILTERS, convert_osm_object
from cairnbook.zones.repository import find_gaps, find_zones
from cairnbook.zones.schemas import RestrictionZone, ZonesResponse
from cairnbook.zones.swiss.client import SWISS_BOUNDS, SwissZoneClient
from cairnbook.zones.swiss.layers import SWISS_LAYERS

ZONE_LIST = TypeAdapter(list[RestrictionZone])


class ZoneService:
    """Answers GET /zones."""

    def __init__(
        self, settings: Settings, engine: Engine, swiss_client: SwissZoneClient, osm_client: OsmClient
    ) -> None:
        self._timeout_s = settings.upstream_timeout_s
        self._engine = engine
        self._osm_cache = CellCache(
            engine, Dataset("osm-zones", timedelta(days=30), ZONE_LIST, partial(_fetch_osm_zones, osm_client))
        )
        self._swiss_caches = [
            CellCache(
                engine, Dataset(layer.id, layer.max_age, ZONE_LIST, partial(swiss_client.fetch_zones, layer))
            )
            for layer in SWISS_LAYERS
        ]

    async def list_zones(self, bounds: BoundingBox, coverage: Coverage) -> ZonesResponse:
        """Return the known zones in `bounds`, and the status of each source that applies there."""
        osm_result, swiss_result = await asyncio.gather(
            self._load_overpass_zones(bounds, coverage),
            self._load_swiss_zones(bounds),
        )
        statuses = [osm_result.create_status(DataSource.COMMUNITY)]
        if swiss_result:
            statuses.insert(0, swiss_result.create_status(DataSource.OFFICIAL_CH))
        swiss_zones = swiss_result.records if swiss_result else []
        zones = await run_in_threadpool(
            self._merge_with_imported_zones, bounds, swiss_zones, osm_result.records
        )
        return ZonesResponse(zones=zones, source_statuses=statuses)

    async def close(self) -> None:
        """Cancel the pending upstream requests."""
        for cache in (self._osm_cache, *self._swiss_caches):
            await cache.close()

    async def _load_overpass_zones(
        self, bounds: BoundingBox, coverage: Coverage
    ) -> SourceResult[RestrictionZone]:
        gaps = await run_in_threadpool(self._find_gaps, bounds)
        return await load_uncovered_cells(self._osm_cache, coverage, bounds, self._timeout_s, gaps)

    def _find_gaps(self, bounds: BoundingBox) -> list[BaseGeometry]:
        with self._engine.connect() as connection:
            return find_gaps(connection, bounds)

    async def _load_swiss_zones(self, bounds: BoundingBox) -> SourceResult[RestrictionZone] | None:
        if not bounds.overlaps(SWISS_BOUNDS):
            return None
        cells = list_cells(bounds.clip(SWISS_BOUNDS))
        return combine_results(
            await asyncio.gather(*(cache.load_cells(cells, self._timeout_s) for cache in self._swiss_caches))
        )

    def _merge_with_imported_zones(
        self, bounds: BoundingBox, swiss_zones: list[RestrictionZone], overpass_zones: list[RestrictionZone]
    ) -> list[RestrictionZone]:
        with self._engine.connect() as connection:
            bulk_zones = find_zones(connection, OfficialZone, bounds)
            region_zones = find_zones(connection, OsmZone, bounds)
        live_zones = select_intersecting_zones(swiss_zones, bounds)
        # The live layer supersedes the bulk file's version of a zone, whose parts or period may differ.
        live_keys = {get_zone_key(zone) for zone in live_zones}
        zones = [
            *live_zones,
            *(zone for zone in bulk_zones if get_zone_key(zone) not in live_keys),
            *select_intersecting_zones(overpass_zones, bounds),
            *region_zones,
        ]
        return sorted({zone.id: zone for zone in zones}.values(), key=lambda zone: zone.id)


async def _fetch_osm_zones(client: OsmClient, bounds: BoundingBox) -> list[RestrictionZone]:
    return await run_in_threadpool(_convert_osm_features, await client.fetch_geometries(bounds, ZONE_FILTERS))


def _convert_osm_features(features: list[OsmFeature]) -> list[RestrictionZone]:
    return [zone for feature in features if (zone := convert_osm_object(*feature))]
