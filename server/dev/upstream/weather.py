"""The weather stand-in, and the dev entry's route that selects its scenario."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum
from http import HTTPStatus

from fastapi import FastAPI

from cairnbook.config import Settings
from cairnbook.schemas import Credit
from cairnbook.upstream.http import UpstreamError
from cairnbook.weather.schemas import WeatherHour, WeatherResponse
from cairnbook.weather.service import WeatherService

CREDIT = Credit(text="Simulated weather", url="https://example.org/weather")
HOUR_COUNT = 8
BAD_WEATHER_HOURS = range(2, 5)


class WeatherScenario(StrEnum):
    """`storm` combines the three alert conditions, which last for BAD_WEATHER_HOURS."""

    CALM = "calm"
    THUNDERSTORM = "thunderstorm"
    WIND = "wind"
    RAIN = "rain"
    STORM = "storm"
    UNAVAILABLE = "unavailable"


class FakeWeatherClient:
    """Forecasts one scenario for every position."""

    def __init__(self, scenario: WeatherScenario = WeatherScenario.CALM) -> None:
        self._scenario = scenario

    async def fetch_forecast(self, lat: float, lon: float) -> WeatherResponse:
        """Return HOUR_COUNT hours, starting with the current one."""
        if self._scenario is WeatherScenario.UNAVAILABLE:
            raise UpstreamError("The weather stand-in", "its scenario is `unavailable`")
        now = datetime.now(UTC)
        first_start = now.replace(minute=0, second=0, microsecond=0)
        hours = [
            _create_hour(
                first_start + timedelta(hours=index),
                self._scenario if index in BAD_WEATHER_HOURS else WeatherScenario.CALM,
            )
            for index in range(HOUR_COUNT)
        ]
        return WeatherResponse(hours=hours, fetched_at=now, credit=CREDIT)

    async def close(self) -> None:
        """Do nothing; there is no connection."""


def _create_hour(starts_at: datetime, scenario: WeatherScenario) -> WeatherHour:
    return WeatherHour(
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=1),
        has_thunderstorm=scenario in (WeatherScenario.THUNDERSTORM, WeatherScenario.STORM),
        wind_gusts_kmh=85 if scenario in (WeatherScenario.WIND, WeatherScenario.STORM) else 14,
        precipitation_mm=12 if scenario in (WeatherScenario.RAIN, WeatherScenario.STORM) else 0,
    )


def add_weather_scenario_route(app: FastAPI, settings: Settings) -> None:
    """Add POST /dev/weather/{scenario}, which replaces the weather service and its cached forecasts."""

    @app.post("/dev/weather/{scenario}", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
    async def select_weather_scenario(scenario: WeatherScenario) -> None:
        app.state.weather_service = WeatherService(settings, FakeWeatherClient(scenario))
