"""Response body of GET /weather."""

from datetime import datetime

from cairnbook.schemas import ApiModel, Credit


class WeatherHour(ApiModel):
    """The forecast for one hour. Null means that the value is unknown, not that it is zero."""

    starts_at: datetime
    ends_at: datetime
    has_thunderstorm: bool | None
    wind_gusts_kmh: float | None
    precipitation_mm: float | None


class WeatherResponse(ApiModel):
    """The hours that overlap the next 6 h, in order. `fetchedAt` is when the source was asked."""

    hours: list[WeatherHour]
    fetched_at: datetime
    credit: Credit
