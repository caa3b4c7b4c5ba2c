"""A PostgreSQL cache of upstream records by grid cell, filled on demand."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Generic

from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter
from sqlalchemy import Engine, delete, or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from cairnbook.bounding_box import BoundingBox
from cairnbook.schemas import SourceState
from cairnbook.upstream.grid import Cell
from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.models import CachedCell
from cairnbook.upstream.source_result import RecordT, SourceResult, combine_results

logger = logging.getLogger(__name__)

MAX_PENDING_REFRESHES = 32
# An expired cell is kept this long after its fetch, to be served as stale while its upstream is down.
RETENTION_PERIOD = timedelta(days=90)
MAX_CACHED_CELLS = 50_000

# The result is None if the refresh failed.
RefreshTask = asyncio.Task[SourceResult[RecordT] | None]


@dataclass(frozen=True)
class Dataset(Generic[RecordT]):
    """One kind of upstream record. `fetch` returns all records in a box or raises UpstreamError."""

    name: str
    max_age: timedelta
    adapter: TypeAdapter[list[RecordT]]
    fetch: Callable[[BoundingBox], Awaitable[list[RecordT]]]


class CellCache(Generic[RecordT]):
    """Serves one dataset. No thread or database connection is held while the upstream is awaited."""

    def __init__(self, engine: Engine, dataset: Dataset[RecordT]) -> None:
        self._engine = engine
        self._dataset = dataset
        self._refreshes: dict[Cell, RefreshTask[RecordT]] = {}

    async def load_cells(self, cells: list[Cell], timeout_s: float) -> SourceResult[RecordT]:
        """Return the records of `cells`, refreshing those that are missing or expired.

        A refresh that exceeds `timeout_s` continues in the background for a later request.
        """
        # A pending refresh may commit just after the read, and must not be repeated then.
        refreshes = self._get_pending_refreshes(cells)
        results = await run_in_threadpool(self._read_cells, cells)
        for cell, result in results.items():
            if result.state is not SourceState.CHECKED and cell not in refreshes:
                self._start_refresh(cell)
        refreshes |= self._get_pending_refreshes(cells)
        if refreshes:
            await asyncio.wait(refreshes.values(), timeout=timeout_s)
        for cell, refresh in refreshes.items():
            if refresh.done() and (refreshed_result := refresh.result()):
                results[cell] = refreshed_result
        return combine_results(list(results.values()))

    async def close(self) -> None:
        """Cancel the pending refreshes."""
        for refresh in self._refreshes.values():
            refresh.cancel()
        await asyncio.gather(*self._refreshes.values(), return_exceptions=True)

    def _get_pending_refreshes(self, cells: list[Cell]) -> dict[Cell, RefreshTask[RecordT]]:
        return {cell: self._refreshes[cell] for cell in cells if cell in self._refreshes}

    def _start_refresh(self, cell: Cell) -> None:
        if cell not in self._refreshes and len(self._refreshes) < MAX_PENDING_REFRESHES:
            self._refreshes[cell] = asyncio.create_task(self._refresh_cell(cell))

    async def _refresh_cell(self, cell: Cell) -> SourceResult[RecordT] | None:
        try:
            records = await self._dataset.fetch(cell.bounds)
            result = SourceResult(records, SourceState.CHECKED, datetime.now(UTC))
            await run_in_threadpool(self._write_cell, cell, result)
            return result
        except UpstreamError:
            return None
        except Exception:
            # The requests that started this task may have ended, so nothing else would report it.
            logger.exception("Refreshing a cell of %s failed.", self._dataset.name)
            return None
        finally:
            del self._refreshes[cell]

    def _read_cells(self, cells: list[Cell]) -> dict[Cell, SourceResult[RecordT]]:
        query = select(CachedCell.x, CachedCell.y, CachedCell.fetched_at, CachedCell.content).where(
            CachedCell.dataset == self._dataset.name, tuple_(CachedCell.x, CachedCell.y).in_(cells)
        )
        with self._engine.connect() as connection:
            rows = connection.execute(query).all()
        results = {cell: SourceResult[RecordT]([], SourceState.UNAVAILABLE, None) for cell in cells}
        for x, y, fetched_at, content in rows:
            is_expired = datetime.now(UTC) - fetched_at > self._dataset.max_age
            state = SourceState.STALE if is_expired else SourceState.CHECKED
            results[Cell(x, y)] = SourceResult(
                self._dataset.adapter.validate_json(content), state, fetched_at
            )
        return results

    def _write_cell(self, cell: Cell, result: SourceResult[RecordT]) -> None:
        content = self._dataset.adapter.dump_json(result.records).decode()
        key = {"dataset": self._dataset.name, "x": cell.x, "y": cell.y}
        values = {"fetched_at": result.checked_at, "content": content}
        statement = (
            insert(CachedCell).values(key | values).on_conflict_do_update(index_elements=key, set_=values)
        )
        with self._engine.begin() as connection:
            connection.execute(statement)


def expire_cached_cells(engine: Engine, max_cell_count: int = MAX_CACHED_CELLS) -> int:
    """Delete the cells past RETENTION_PERIOD and the oldest beyond `max_cell_count`; return their count."""
    newest_excess_time = (
        select(CachedCell.fetched_at).order_by(CachedCell.fetched_at.desc()).offset(max_cell_count).limit(1)
    )
    statement = delete(CachedCell).where(
        or_(
            CachedCell.fetched_at < datetime.now(UTC) - RETENTION_PERIOD,
            CachedCell.fetched_at <= newest_excess_time.scalar_subquery(),
        )
    )
    with engine.begin() as connection:
        return connection.execute(statement).rowcount
