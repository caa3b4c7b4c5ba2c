"""Selects the next hours from a briefly cached forecast."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise

from cairnbook.config import Settings
from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.memory_cache import MemoryCache
from cairnbook.weather.client import WeatherClient
from cairnbook.weather.schemas import WeatherResponse

SOURCE_NAME = "The weather source"
FORECAST_WINDOW = timedelta(hours=6)
COORDINATE_DECIMALS = 2


class WeatherService:
    """Answers GET /weather."""

    def __init__(self, settings: Settings, client: WeatherClient) -> None:
        self._client = client
        self._cache = MemoryCache[WeatherResponse](
            SOURCE_NAME, max_entries=2000, ttl_s=600, timeout_s=settings.upstream_timeout_s
        )

    async def get_forecast(self, lat: float, lon: float) -> WeatherResponse:
        """Return the hours that overlap FORECAST_WINDOW. The upstream sees only a rounded position."""
        position = (round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS))
        forecast = await self._cache.get_or_fetch(position, lambda: self._client.fetch_forecast(*position))
        now = datetime.now(UTC)
        window_end = now + FORECAST_WINDOW
        hours = [hour for hour in forecast.hours if hour.ends_at > now and hour.starts_at < window_end]
        # A client would read missing hours as calm weather.
        is_contiguous = all(hour.ends_at == next_hour.starts_at for hour, next_hour in pairwise(hours))
        if not (hours and is_contiguous and hours[0].starts_at <= now and hours[-1].ends_at >= window_end):
            raise UpstreamError(SOURCE_NAME, "the forecast does not cover the next 6 h")
        return forecast.model_copy(update={"hours": hours})
