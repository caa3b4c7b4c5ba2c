import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from pydantic import TypeAdapter
from sqlalchemy import insert, select

from cairnbook.upstream.cell_cache import MAX_PENDING_REFRESHES, CellCache, Dataset, expire_cached_cells
from cairnbook.upstream.grid import Cell
from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.models import CachedCell
from cairnbook.upstream.source_result import SourceResult

pytestmark = pytest.mark.anyio

CELL = Cell(0, 0)
TIMEOUT_S = 10
FAILURE = UpstreamError("Upstream", "status 500")


@pytest.fixture
def fetch():
    return AsyncMock(return_value=["new"])


@pytest.fixture
def response_event(fetch):
    """Delays the result of `fetch` until the event is set."""
    event = asyncio.Event()

    async def wait_for_event(_bounds):
        await event.wait()
        return ["new"]

    fetch.side_effect = wait_for_event
    return event


@pytest.fixture
async def cache(engine, fetch):
    cache = CellCache(engine, Dataset("words", timedelta(days=1), TypeAdapter(list[str]), fetch))
    yield cache
    await cache.close()


def store_cell(engine, age_days, x=0):
    fetched_at = datetime.now(UTC) - timedelta(days=age_days)
    with engine.begin() as connection:
        connection.execute(
            insert(CachedCell).values(dataset="words", x=x, y=0, fetched_at=fetched_at, content='["old"]')
        )
    return fetched_at


def list_stored_x_values(engine):
    with engine.connect() as connection:
        return sorted(connection.scalars(select(CachedCell.x)))


async def test_fetches_a_cell_once(cache, fetch):
    first_result = await cache.load_cells([CELL], TIMEOUT_S)

    assert await cache.load_cells([CELL], TIMEOUT_S) == first_result
    fetch.assert_awaited_once_with(CELL.bounds)


async def test_refreshes_an_expired_cell(cache, engine):
    store_cell(engine, age_days=2)

    result = await cache.load_cells([CELL], TIMEOUT_S)

    assert (result.records, result.state) == (["new"], "checked")


async def test_serves_an_expired_cell_as_stale_when_the_refresh_fails(cache, engine, fetch):
    fetched_at = store_cell(engine, age_days=2)
    fetch.side_effect = FAILURE

    assert await cache.load_cells([CELL], TIMEOUT_S) == SourceResult(["old"], "stale", fetched_at)


@pytest.mark.parametrize("error", [FAILURE, KeyError("unexpected")])
async def test_a_failure_is_unavailable_and_not_cached(cache, engine, fetch, error):
    fetch.side_effect = error

    assert await cache.load_cells([CELL], TIMEOUT_S) == SourceResult([], "unavailable", None)
    assert list_stored_x_values(engine) == []


async def test_one_failed_cell_makes_the_whole_result_unavailable(cache, engine, fetch):
    store_cell(engine, age_days=0)
    fetch.side_effect = FAILURE

    assert await cache.load_cells([CELL, Cell(1, 0)], TIMEOUT_S) == SourceResult(["old"], "unavailable", None)


async def test_a_fetch_continues_after_the_timeout_and_serves_a_later_request(cache, fetch, response_event):
    assert (await cache.load_cells([CELL], timeout_s=0.01)).state == "unavailable"

    response_event.set()

    assert (await cache.load_cells([CELL], TIMEOUT_S)).records == ["new"]
    assert fetch.await_count == 1


@pytest.mark.usefixtures("response_event")
async def test_concurrent_requests_share_one_fetch(cache, fetch):
    await asyncio.gather(*(cache.load_cells([CELL], timeout_s=0.01) for _ in range(3)))

    assert fetch.await_count == 1


@pytest.mark.usefixtures("response_event")
async def test_limits_the_number_of_pending_fetches(cache, fetch):
    await cache.load_cells([Cell(x, 0) for x in range(MAX_PENDING_REFRESHES + 5)], timeout_s=0.01)

    assert fetch.await_count == MAX_PENDING_REFRESHES


def test_expiry_deletes_the_cells_past_the_retention_period(engine):
    store_cell(engine, age_days=89, x=1)
    store_cell(engine, age_days=91, x=2)

    expire_cached_cells(engine)

    assert list_stored_x_values(engine) == [1]


def test_expiry_deletes_the_oldest_cells_beyond_the_limit(engine):
    for age_days in (1, 2, 3):
        store_cell(engine, age_days, x=age_days)

    expire_cached_cells(engine, max_cell_count=2)

    assert list_stored_x_values(engine) == [1, 2]
