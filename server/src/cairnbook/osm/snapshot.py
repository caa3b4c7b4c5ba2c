"""The committed state of all imports, as an API process or the worker sees it."""

import hashlib
import threading
import uuid
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from geoalchemy2.shape import to_shape
from sqlalchemy import Connection, Engine, func, select

from cairnbook.database import AdvisoryLock
from cairnbook.elevation.model import ElevationModel
from cairnbook.elevation.storage import get_dem_path
from cairnbook.osm.coverage import Coverage, CoveredRegion
from cairnbook.osm.models import Region

IMPORT_IDS_QUERY = select(Region.import_id)


@dataclass(frozen=True)
class Snapshot:
    """`version` changes with every import and deletion, so it belongs in each cache key of derived data."""

    version: str
    coverage: Coverage
    elevation: ElevationModel


class SnapshotStore:
    """Holds a process's snapshot, and reloads it when the data version changes. Thread-safe."""

    def __init__(self, engine: Engine, data_directory: Path) -> None:
        self._engine = engine
        self._data_directory = data_directory
        self._lock = threading.Lock()
        self._snapshot: Snapshot | None = None

    def get_snapshot(self) -> Snapshot:
        """Return the current snapshot. Each call queries the version, so no commit goes unnoticed."""
        with self._engine.connect() as connection:
            version = _calculate_version(connection.scalars(IMPORT_IDS_QUERY))
            with self._lock:
                if self._snapshot is None or self._snapshot.version != version:
                    self._snapshot = _load_snapshot(connection, self._data_directory)
                return self._snapshot


def get_snapshot(request: Request) -> Snapshot:
    """Return the app's current snapshot."""
    store: SnapshotStore = request.app.state.snapshot_store
    return store.get_snapshot()


SnapshotDependency = Annotated[Snapshot, Depends(get_snapshot)]


def _load_snapshot(connection: Connection, data_directory: Path) -> Snapshot:
    connection.execute(select(func.pg_advisory_xact_lock_shared(AdvisoryLock.DEM_FILES.value)))
    rows = connection.execute(select(Region).order_by(Region.name)).all()
    return Snapshot(
        version=_calculate_version(row.import_id for row in rows),
        coverage=Coverage([CoveredRegion(row.name, to_shape(row.boundary), row.imported_at) for row in rows]),
        elevation=ElevationModel([get_dem_path(data_directory, row.import_id) for row in rows]),
    )


def _calculate_version(import_ids: Iterable[uuid.UUID]) -> str:
    # Unlike a counter, a digest cannot repeat for other data after a database is recreated or restored.
    return hashlib.sha256(b"".join(sorted(import_id.bytes for import_id in import_ids))).hexdigest()[:16]
