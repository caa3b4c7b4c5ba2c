"""Serves tiles from the cache, and renders the missing ones."""

import asyncio

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine

from cairnbook.config import Settings
from cairnbook.mercator import Tile
from cairnbook.osm.snapshot import Snapshot
from cairnbook.tiles.base import render_base_tile
from cairnbook.tiles.cache import TileCache, TileKey
from cairnbook.tiles.schemas import TileLayer
from cairnbook.tiles.slope import render_slope_tile
from cairnbook.tiles.terrain import render_terrain_tile

# Leaves threads and database connections for cached tiles and the other endpoints.
MAX_CONCURRENT_RENDERS = 4


class TileService:
    """The tiles of one process."""

    def __init__(self, engine: Engine, settings: Settings) -> None:
        self.cache = TileCache(settings)
        self._engine = engine
        self._render_semaphore = asyncio.Semaphore(MAX_CONCURRENT_RENDERS)

    async def load_tile(self, snapshot: Snapshot, layer: TileLayer, tile: Tile) -> bytes:
        """Return the tile's content. A base tile is gzip-compressed; a terrain tile may be empty."""
        key = TileKey(snapshot.version, layer, tile)
        if (content := await self.cache.read_tile(key)) is not None:
            return content
        async with self._render_semaphore:
            # Another request may have rendered the tile during the wait.
            if (content := await self.cache.read_tile(key)) is None:
                content = await run_in_threadpool(self._render_tile, snapshot, layer, tile)
                await self.cache.write_tile(key, content)
        return content

    def _render_tile(self, snapshot: Snapshot, layer: TileLayer, tile: Tile) -> bytes:
        match layer:
            case TileLayer.BASE:
                with self._engine.connect() as connection:
                    return render_base_tile(connection, snapshot, tile)
            case TileLayer.TERRAIN:
                return render_terrain_tile(snapshot.elevation, tile)
            case TileLayer.SLOPE:
                return render_slope_tile(snapshot.elevation, tile)
