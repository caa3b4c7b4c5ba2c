import asyncio
from unittest.mock import AsyncMock

import pytest

from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.memory_cache import MemoryCache

pytestmark = pytest.mark.anyio


def create_cache(timeout_s=5):
    return MemoryCache("Upstream", max_entries=1, ttl_s=60, timeout_s=timeout_s)


async def test_evicts_an_entry_beyond_the_limit():
    cache, fetch = create_cache(), AsyncMock()

    for key in ("first", "first", "second", "first"):
        await cache.get_or_fetch(key, fetch)

    assert fetch.await_count == 3


async def test_does_not_cache_a_failure():
    cache, fetch = create_cache(), AsyncMock(side_effect=[UpstreamError("Upstream", "status 500"), "value"])
    with pytest.raises(UpstreamError):
        await cache.get_or_fetch("key", fetch)

    assert await cache.get_or_fetch("key", fetch) == "value"


async def test_a_timeout_is_an_upstream_error():
    with pytest.raises(UpstreamError, match="no response"):
        await create_cache(timeout_s=0.01).get_or_fetch("key", asyncio.Event().wait)
