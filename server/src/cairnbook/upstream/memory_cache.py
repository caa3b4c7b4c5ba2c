"""A short-lived, bounded cache in front of an upstream that a request waits for."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar

from cachetools import TTLCache

from cairnbook.upstream.http import UpstreamError

logger = logging.getLogger(__name__)

ValueT = TypeVar("ValueT")


class MemoryCache(Generic[ValueT]):
    """Keeps up to `max_entries` successful results for `ttl_s`."""

    def __init__(self, source_name: str, *, max_entries: int, ttl_s: float, timeout_s: float) -> None:
        self._source_name = source_name
        self._timeout_s = timeout_s
        self._values: TTLCache[Hashable, ValueT] = TTLCache(max_entries, ttl_s)

    async def get_or_fetch(self, key: Hashable, fetch: Callable[[], Awaitable[ValueT]]) -> ValueT:
        """Return the value of `key`. The timeout includes the wait for a free upstream connection."""
        value = self._values.get(key)
        if value is None:
            try:
                value = await asyncio.wait_for(fetch(), self._timeout_s)
            except TimeoutError as timeout_error:
                error = UpstreamError(self._source_name, f"no response in {self._timeout_s} s")
                logger.warning("%s", error)
                raise error from timeout_error
            self._values[key] = value
        return value
