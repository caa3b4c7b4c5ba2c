"""The Open-Meteo forecast client."""

from datetime import UTC, datetime, timedelta
from typing import Protocol, Self

from pydantic import BaseModel, FiniteFloat, NaiveDatetime, model_validator

from cairnbook.config import Settings
from cairnbook.schemas import Credit
from cairnbook.upstream.http import UpstreamHttpClient
from cairnbook.weather.schemas import WeatherHour, WeatherResponse

CREDIT = Credit(text="Weather data by Open-Meteo.com (CC BY 4.0)", url="https://open-meteo.com/")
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
    """Parallel arrays. Precipitation and gusts describe the hour that ends at `time`."""

    time: list[NaiveDatetime]
    weather_code: list[int | None]
    wind_gusts_10m: list[FiniteFloat | None]
    precipitation: list[FiniteFloat | None]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        """Reject columns of different lengths."""
        if len({len(column) for _name, column in self}) > 1:
            raise ValueError("The hourly columns differ in length.")
        return self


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
            "hourly": "weather_code,wind_gusts_10m,precipitation",
            "forecast_hours": ROW_COUNT,
            "timezone": "GMT",
        }
        forecast = await self._http.get_json(self._url, params, OpenMeteoForecast)
        return WeatherResponse(hours=_convert_hours(forecast), fetched_at=datetime.now(UTC), credit=CREDIT)

    async def close(self) -> None:
        """Release the client's connections."""
        await self._http.close()


def _convert_hours(forecast: OpenMeteoForecast) -> list[WeatherHour]:
    columns = forecast.hourly
    hours = []
    for index, local_time in enumerate(columns.time):
        ends_at = local_time.replace(tzinfo=UTC) - timedelta(seconds=forecast.utc_offset_seconds)
        weather_code = columns.weather_code[index]
        hours.append(
            WeatherHour(
                starts_at=ends_at - timedelta(hours=1),
                ends_at=ends_at,
                has_thunderstorm=None if weather_code is None else weather_code in THUNDERSTORM_WMO_CODES,
                wind_gusts_kmh=columns.wind_gusts_10m[index],
                precipitation_mm=columns.precipitation[index],
            )
        )
    return hours
