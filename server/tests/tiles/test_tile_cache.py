import asyncio
import os

import pytest

from cairnbook.mercator import Tile, find_tile
from cairnbook.osm.snapshot import load_snapshot
from cairnbook.tiles.cache import TileCache, TileKey
from cairnbook.tiles.maintenance import expire_tile_cache, prerender_tiles
from cairnbook.tiles.schemas import TileLayer


@pytest.fixture
def cache(settings):
    return TileCache(settings.model_copy(update={"tile_cache_size_mb": 1}))


def create_key(y, version="current"):
    return TileKey(version, TileLayer.BASE, Tile(14, 0, y))


def is_cached(cache, key):
    return asyncio.run(cache.read_tile(key)) is not None


def test_empty_content_is_a_cache_hit(cache):
    asyncio.run(cache.write_tile(create_key(0), b""))

    assert asyncio.run(cache.read_tile(create_key(0))) == b""


def test_pruning_deletes_the_least_recently_used_tiles_above_the_limit(cache, settings):
    for y, used_at in enumerate([3, 1, 2]):
        asyncio.run(cache.write_tile(create_key(y), bytes(400_000)))
        os.utime(next(settings.data_directory.rglob(f"14/0/{y}")), (used_at, 0))

    cache.prune_files("current")

    assert [is_cached(cache, create_key(y)) for y in range(3)] == [True, False, True]


def test_pruning_is_due_at_the_first_write_and_after_a_tenth_of_the_limit(cache):
    claims = []
    for y in range(4):
        asyncio.run(cache.write_tile(create_key(y), bytes(60_000)))
        claims.append(cache.claim_pruning())

    assert claims == [True, False, True, False]


def test_expiry_keeps_only_the_current_data_version(cache, engine, settings):
    version = load_snapshot(engine, settings.data_directory).version
    keys = [create_key(0, version), create_key(0, "replaced")]
    for key in keys:
        asyncio.run(cache.write_tile(key, b"tile"))

    expire_tile_cache(engine, settings)

    assert [is_cached(cache, key) for key in keys] == [True, False]


def test_prerendering_caches_the_low_zooms_of_a_region(cache, engine, settings, import_map):
    import_map("n1 x9.05 y47.05")
    version = load_snapshot(engine, settings.data_directory).version

    prerender_tiles(engine, settings)

    keys = [TileKey(version, TileLayer.BASE, find_tile(9.05, 47.05, zoom)) for zoom in (0, 10, 11)]
    assert [is_cached(cache, key) for key in keys] == [True, True, False]
