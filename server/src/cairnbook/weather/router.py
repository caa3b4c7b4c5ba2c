"""GET /weather."""

from typing import Annotated

from fastapi import APIRouter, Query, Request

from cairnbook.errors import ErrorCode, describe_errors
from cairnbook.weather.schemas import WeatherResponse
from cairnbook.weather.service import WeatherService

router = APIRouter(tags=["weather"])


@router.get("/weather", responses=describe_errors(ErrorCode.UPSTREAM_UNAVAILABLE))
async def get_weather(
    request: Request,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lon: Annotated[float, Query(ge=-180, le=180)],
) -> WeatherResponse:
    """Return the hourly forecast for the next 6 h."""
    service: WeatherService = request.app.state.weather_service
    return await service.get_forecast(lat, lon)
