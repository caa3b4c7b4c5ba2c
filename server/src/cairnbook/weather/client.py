"""The Open-Meteo forecast client."""

from datetime import UTC, datetime, timedelta
from typing import Protocol, Self

from pydantic import BaseModel, ConfigDict, Field, FiniteFloat, NaiveDatetime, model_validator

from cairnbook.config import Settings
from cairnbook.schemas import Credit
from cairnbook.upstream.http import UpstreamHttpClient
from cairnbook.weather.schemas import WeatherHour, WeatherResponse

CREDIT = Credit(text="Weather data by Open-Meteo.com (CC BY 4.0)", url="https://open-meteo.com/")
VARIABLES = ("weather_code", "wind_gusts_10m", "precipitation")
THUNDERSTORM_WMO_CODES = {95, 96, 97, 99}
# The first row is past, seven overlap the next 6 h, and one more lets a cached copy cross a full hour.
ROW_COUNT = 9


class WeatherClient(Protocol):
    """A source of hourly forecasts."""

    async def fetch_forecast(self, lat: float, lon: float) -> WeatherResponse:
        """Return at least the next 7 h, or raise UpstreamError."""

    async def close(self) -> None:
        """Release the client's connections."""


class HourlyColumns(BaseModel):
    """Parallel arrays. Precipitation and gusts describe the hour that ends at `time`.

    If OPEN_METEO_URL selects several `models`, each variable has one column per model, named with a suffix.
    """

    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[str, list[FiniteFloat | None]] = Field(init=False)

    time: list[NaiveDatetime]

    @model_validator(mode="after")
    def check_columns(self) -> Self:
        """Reject a missing variable and a column of another length than `time`."""
        for variable in VARIABLES:
            if {len(column) for column in self._get_columns(variable)} != {len(self.time)}:
                raise ValueError(f"{variable} needs one value for each time.")
        return self

    def get_known_values(self, variable: str, index: int) -> list[float]:
        """Return each model's value of `variable` in row `index`, except nulls."""
        return [value for column in self._get_columns(variable) if (value := column[index]) is not None]

    def _get_columns(self, variable: str) -> list[list[float | None]]:
        # `precipitation_probability` is a variable of its own, not a model's column.
        return [column for name, column in self if name.startswith(variable) and "probability" not in name]


class OpenMeteoForecast(BaseModel):
    """Response of /v1/forecast."""

    utc_offset_seconds: int
    hourly: HourlyColumns


class OpenMeteoClient:
    """Fetches forecasts from OPEN_METEO_URL."""

    def __init__(self, settings: Settings) -> None:
        self._url = str(settings.open_meteo_url)
        self._http = UpstreamHttpClient(
            "Open-Meteo", settings, timeout_s=settings.upstream_timeout_s, max_connections=4
        )

    async def fetch_forecast(self, lat: float, lon: float) -> WeatherResponse:
        """Return the forecast from the past hour on."""
        params: dict[str, str | float] = {
            "latitude": lat,
            "longitude": lon,
            "hourly": ",".join(VARIABLES),
            "forecast_hours": ROW_COUNT,
            "timezone": "GMT",
        }
        forecast = await self._http.get_json(self._url, params, OpenMeteoForecast)
        return WeatherResponse(hours=_convert_hours(forecast), fetched_at=datetime.now(UTC), credit=CREDIT)

    async def close(self) -> None:
        """Release the client's connections."""
        await self._http.close()


def _convert_hours(forecast: OpenMeteoForecast) -> list[WeatherHour]:
    """Convert each row, with the worst value where several models differ."""
    columns = forecast.hourly
    hours = []
    for index, local_time in enumerate(columns.time):
        ends_at = local_time.replace(tzinfo=UTC) - timedelta(seconds=forecast.utc_offset_seconds)
        codes = columns.get_known_values("weather_code", index)
        hours.append(
            WeatherHour(
                starts_at=ends_at - timedelta(hours=1),
                ends_at=ends_at,
                has_thunderstorm=any(code in THUNDERSTORM_WMO_CODES for code in codes) if codes else None,
                wind_gusts_kmh=max(columns.get_known_values("wind_gusts_10m", index), default=None),
                precipitation_mm=max(columns.get_known_values("precipitation", index), default=None),
            )
        )
    return hours
