"""The settings of the dev entry, the tests and the benchmarks."""

from pathlib import Path

from cairnbook.config import Settings


def create_dev_settings(database_url: str, data_directory: Path) -> Settings:
    """Create settings without rate limits, since all local clients share one address."""
    return Settings(
        database_url=database_url,
        data_directory=data_directory,
        requests_per_minute=0,
        tile_requests_per_minute=0,
    )
