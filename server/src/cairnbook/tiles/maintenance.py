"""The worker's jobs on the tile cache."""

import asyncio
from itertools import product

from sqlalchemy import Engine

from cairnbook.config import Settings
from cairnbook.mercator import list_tiles
from cairnbook.osm.snapshot import Snapshot, load_snapshot
from cairnbook.tiles.cache import TileCache
from cairnbook.tiles.schemas import TileLayer
from cairnbook.tiles.service import TileService

MAX_PRERENDERED_ZOOM = 10


def prerender_tiles(engine: Engine, settings: Settings) -> None:
    """Cache the low-zoom tiles of all regions, which cover the most data and are the slowest to render."""
    snapshot = load_snapshot(engine, settings.data_directory)
    asyncio.run(_load_low_zoom_tiles(TileService(engine, settings), snapshot))


def expire_tile_cache(engine: Engine, settings: Settings) -> None:
    """Delete the cached tiles of replaced data, and those above the cache's size limit."""
    TileCache(settings).prune_files(load_snapshot(engine, settings.data_directory).version)


async def _load_low_zoom_tiles(service: TileService, snapshot: Snapshot) -> None:
    for zoom, region, layer in product(range(MAX_PRERENDERED_ZOOM + 1), snapshot.coverage.regions, TileLayer):
        for tile in list_tiles(region.bounds, zoom):
            await service.load_tile(snapshot, layer, tile)
