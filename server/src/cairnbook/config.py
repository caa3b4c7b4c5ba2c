"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings

from cairnbook.errors import OperatorError


class Settings(BaseSettings):
    """Everything that an operator configures."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    data_directory: Path
    graph_cache_size_mb: int = Field(default=512, ge=0)

    geofabrik_url: str = "https://download.geofabrik.de"
    copernicus_dem_url: str = "https://copernicus-dem-30m.s3.amazonaws.com"
    region_max_age_days: int = Field(default=7, ge=1)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://")
    redis_key_prefix: str = "cairnbook:"


def load_settings() -> Settings:
    """Read the settings from the environment, or raise an error that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise OperatorError(f"Invalid environment: {'; '.join(problems)}.") from error
