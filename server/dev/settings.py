"""The settings of the dev entry, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from cairnbook.config import Settings
from dev.databases import create_temporary_database

UPSTREAM_URL_FIELDS = ["geoadmin_url", "overpass_url", "open_meteo_url", "camptocamp_url"]


def create_dev_settings(database_url: str, data_directory: Path) -> Settings:
    """Create settings without rate limits, since all local clients share one address."""
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        requests_per_minute=0,
        tile_requests_per_minute=0,
    )


@contextmanager
def create_temporary_storage() -> Iterator[Settings]:
    """Yield the settings of a new database and a new data directory, and remove both afterwards."""
    with create_temporary_database() as database_url, TemporaryDirectory(prefix="cairnbook-") as directory:
        yield create_dev_settings(database_url, Path(directory))
