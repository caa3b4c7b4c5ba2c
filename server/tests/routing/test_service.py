import asyncio
import threading
from unittest.mock import Mock

import pytest
from anyio import wait_all_tasks_blocked
from anyio.to_thread import current_default_thread_limiter

from cairnbook.routing.schemas import RouteRequest
from cairnbook.routing.service import MAX_CONCURRENT_SEARCHES, RouteService

REQUEST = RouteRequest(waypoints=[{"lat": 47, "lon": 9}] * 2)


@pytest.mark.anyio
async def test_searches_over_the_limit_wait_without_a_thread():
    release = threading.Event()
    service = RouteService(Mock(), Mock(), Mock(find_route=lambda *_arguments: release.wait()))

    searches = asyncio.gather(*(service.find_route(REQUEST) for _ in range(3 * MAX_CONCURRENT_SEARCHES)))
    await wait_all_tasks_blocked()
    thread_count = current_default_thread_limiter().borrowed_tokens
    release.set()
    await searches

    assert thread_count == MAX_CONCURRENT_SEARCHES
