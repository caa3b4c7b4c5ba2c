"""The tile cache under DATA_DIRECTORY, which the API processes and the worker share."""

import logging
import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import suppress
from importlib import metadata
from pathlib import Path
from typing import NamedTuple

import aiofiles
import aiofiles.os

from cairnbook.config import Settings
from cairnbook.mercator import Tile
from cairnbook.tiles.schemas import TileLayer

logger = logging.getLogger(__name__)

RELEASE_VERSION = metadata.version("cairnbook")
# Pruning leaves this share of the limit free, and is due again when a process has written that much.
HEADROOM_RATIO = 0.1
# Even an empty tile occupies an inode and a directory entry.
MIN_FILE_SIZE_BYTES = 4096

# One switch to a worker thread, where `aiofiles.open`, `read` and `close` take three.
_read_file = aiofiles.os.wrap(Path.read_bytes)


class TileKey(NamedTuple):
    """Identifies a cached tile. `version` is the snapshot's data version."""

    version: str
    layer: TileLayer
    tile: Tile


class _CachedFile(NamedTuple):
    last_used_at: float
    size_bytes: int
    path: Path


class TileCache:
    """One file per tile, with a limit on the total size."""

    def __init__(self, settings: Settings) -> None:
        self._directory = settings.data_directory / "tiles"
        self._max_size_bytes = settings.tile_cache_size_mb * 2**20
        # Earlier processes may have filled the cache, so the first write makes pruning due.
        self._headroom_bytes = 0.0

    def claim_pruning(self) -> bool:
        """Return true once each time that writes have used up the headroom; the caller then prunes."""
        is_due = self._headroom_bytes < 0
        if is_due:
            self._headroom_bytes = self._max_size_bytes * HEADROOM_RATIO
        return is_due

    async def read_tile(self, key: TileKey) -> bytes | None:
        """Return the cached content, or None."""
        try:
            content: bytes = await _read_file(self._get_path(key))
        except OSError:
            return None
        return content

    async def write_tile(self, key: TileKey, content: bytes) -> None:
        """Store `content` atomically. A failure, such as a full disk, is only logged."""
        path = self._get_path(key)
        temporary_path = path.with_suffix(f".{uuid.uuid4().hex}")
        self._headroom_bytes -= max(len(content), MIN_FILE_SIZE_BYTES)
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
            await aiofiles.os.replace(temporary_path, path)
        except OSError as error:
            # The exception's own text holds the path, and with it the tile number.
            logger.warning("Cannot write to the tile cache: %s.", error.strerror)
            with suppress(OSError):
                await aiofiles.os.remove(temporary_path)

    def prune_files(self, version: str) -> None:
        """Delete the tiles of other versions, then the least recently used ones above the size limit."""
        version_directory = self._get_version_directory(version)
        for directory in self._directory.glob("*"):
            if directory != version_directory:
                shutil.rmtree(directory, ignore_errors=True)
        remaining_bytes = self._max_size_bytes * (1 - HEADROOM_RATIO)
        for file in sorted(_list_files(version_directory), reverse=True):
            remaining_bytes -= file.size_bytes
            if remaining_bytes < 0:
                file.path.unlink(missing_ok=True)

    def _get_path(self, key: TileKey) -> Path:
        return self._get_version_directory(key.version).joinpath(key.layer, *map(str, key.tile))

    def _get_version_directory(self, version: str) -> Path:
        # A new release may render the same data differently.
        return self._directory / f"{RELEASE_VERSION}-{version}"


def _list_files(directory: Path) -> Iterator[_CachedFile]:
    for parent_directory, _, file_names in os.walk(directory):
        for path in (Path(parent_directory, file_name) for file_name in file_names):
            # Another process may prune at the same time.
            with suppress(FileNotFoundError):
                status = path.stat()
                size_bytes = max(status.st_size, MIN_FILE_SIZE_BYTES)
                yield _CachedFile(max(status.st_atime, status.st_mtime), size_bytes, path)
