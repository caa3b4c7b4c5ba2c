"""The committed state of all imports, as an API process or the worker sees it."""

import threading
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from geoalchemy2.shape import to_shape
from sqlalchemy import Engine, func, select
from sqlalchemy.exc import DBAPIError

from cairnbook.database import AdvisoryLock, create_autocommit_engine
from cairnbook.elevation.model import ElevationModel
from cairnbook.elevation.storage import get_dem_path
from cairnbook.osm.coverage import Coverage, CoveredRegion
from cairnbook.osm.models import Region

VERSION_QUERY = select(func.max(Region.data_version))
VERSION_WITHOUT_REGIONS = "empty"


@dataclass(frozen=True)
class Snapshot:
    """`version` changes with every import and deletion, so it belongs in each cache key of derived data."""

    version: str
    coverage: Coverage
    elevation: ElevationModel


def load_snapshot(engine: Engine, data_directory: Path) -> Snapshot:
    """Read the regions and open their DEM files."""
    with engine.connect() as connection:
        connection.execute(select(func.pg_advisory_xact_lock_shared(AdvisoryLock.DEM_FILES.value)))
        rows = connection.execute(select(Region).order_by(Region.name)).all()
        elevation = ElevationModel([get_dem_path(data_directory, row.import_id) for row in rows])
    return Snapshot(
        version=rows[0].data_version if rows else VERSION_WITHOUT_REGIONS,
        coverage=Coverage([CoveredRegion(row.name, to_shape(row.boundary), row.imported_at) for row in rows]),
        elevation=elevation,
    )


class SnapshotStore:
    """Holds a process's snapshot, and reloads it when the data version changes. Thread-safe."""

    def __init__(self, engine: Engine, data_directory: Path) -> None:
        self._engine = engine
        self._version_engine = create_autocommit_engine(engine.url)
        self._data_directory = data_directory
        self._lock = threading.Lock()
        self._snapshot: Snapshot | None = None

    def get_snapshot(self) -> Snapshot:
        """Return the current snapshot. Each call queries the version, so no commit goes unnoticed."""
        try:
            version = self._query_version()
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
            # The pool has discarded all its connections, so this attempt opens a new one.
            version = self._query_version()
        with self._lock:
            if self._snapshot is None or self._snapshot.version != version:
                self._snapshot = load_snapshot(self._engine, self._data_directory)
            return self._snapshot

    def close(self) -> None:
        """Close the connections of the version query."""
        self._version_engine.dispose()

    def _query_version(self) -> str:
        with self._version_engine.connect() as connection:
            return connection.scalar(VERSION_QUERY) or VERSION_WITHOUT_REGIONS


def get_snapshot(request: Request) -> Snapshot:
    """Return the app's current snapshot."""
    store: SnapshotStore = request.app.state.snapshot_store
    return store.get_snapshot()


SnapshotDependency = Annotated[Snapshot, Depends(get_snapshot)]
