"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, HttpUrl, ValidationError
from pydantic_settings import BaseSettings

from cairnbook.errors import OperatorError


class Settings(BaseSettings):
    """Everything that an operator configures."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    data_directory: Path
    tile_cache_size_mb: int = Field(default=2048, ge=1)
    graph_cache_size_mb: int = Field(default=256, ge=0)

    geofabrik_url: HttpUrl = HttpUrl("https://download.geofabrik.de")
    copernicus_dem_url: HttpUrl = HttpUrl("https://copernicus-dem-30m.s3.amazonaws.com")
    region_max_age_days: int = Field(default=7, ge=1)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://")
    redis_key_prefix: str = "cairnbook:"

    # Per client and API process; 0 disables the limit.
    requests_per_minute: int = Field(default=600, ge=0)
    tile_requests_per_minute: int = Field(default=20_000, ge=0)

    # An email address or URL, which upstreams require in the User-Agent header.
    operator_contact: str = Field(default="", pattern=r"^[ -~]*$")
    # How long a request waits for an upstream. The app's own timeout is 10 s.
    upstream_timeout_s: float = Field(default=5, gt=0)
    geoadmin_url: HttpUrl = HttpUrl("https://api3.geo.admin.ch/rest/services/all/MapServer/identify")
    overpass_url: HttpUrl = HttpUrl("https://overpass-api.de/api/interpreter")
    # Per API process; 0 disables Overpass.
    overpass_requests_per_day: int = Field(default=1000, ge=0)
    open_meteo_url: HttpUrl = HttpUrl("https://api.open-meteo.com/v1/forecast")
    camptocamp_url: HttpUrl = HttpUrl("https://api.camptocamp.org")


def load_settings() -> Settings:
    """Read the settings from the environment, or raise an error that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise OperatorError(f"Invalid environment: {'; '.join(problems)}.") from error
