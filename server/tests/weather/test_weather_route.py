from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import httpx
import pytest

NOW = datetime(2031, 7, 1, 10, 20, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(monkeypatch):
    monkeypatch.setattr("cairnbook.weather.service.datetime", Mock(now=Mock(return_value=NOW)))


@pytest.fixture
def forecast_route(respx_mock):
    return respx_mock.get(host="open-meteo.test").respond(json=create_forecast())


def create_forecast(row_count=9, utc_offset_seconds=0, values=None):
    """A forecast from the current hour on, with the same `values` in every row."""
    values = values or {"weather_code": 3, "wind_gusts_10m": 41.5, "precipitation": 0.4}
    first_time = NOW.replace(minute=0) + timedelta(seconds=utc_offset_seconds)
    times = [f"{first_time + timedelta(hours=index):%Y-%m-%dT%H:%M}" for index in range(row_count)]
    columns = {name: [value] * row_count for name, value in values.items()}
    return {"utc_offset_seconds": utc_offset_seconds, "hourly": {"time": times, **columns}}


def get_weather(client, lat=47.06, lon=9.61):
    return client.get("/weather", params={"lat": lat, "lon": lon})


def get_first_values(client):
    hour = get_weather(client).json()["hours"][0]
    return hour["hasThunderstorm"], hour["windGustsKmh"], hour["precipitationMm"]


@pytest.mark.parametrize("utc_offset_seconds", [0, 7200])
def test_returns_the_hours_that_overlap_the_next_six(upstream_client, forecast_route, utc_offset_seconds):
    forecast_route.respond(json=create_forecast(utc_offset_seconds=utc_offset_seconds))

    hours = get_weather(upstream_client).json()["hours"]

    assert (hours[0]["startsAt"], hours[-1]["endsAt"]) == ("2031-07-01T10:00:00Z", "2031-07-01T17:00:00Z")


def test_a_row_describes_the_hour_before_its_time(upstream_client, forecast_route):
    forecast = create_forecast()
    forecast["hourly"]["precipitation"][:2] = [20.0, 8.5]
    forecast_route.respond(json=forecast)

    assert get_first_values(upstream_client) == (False, 41.5, 8.5)


@pytest.mark.parametrize(("weather_code", "expected"), [(82, False), (95, True), (99, True)])
def test_flags_the_thunderstorm_codes(upstream_client, forecast_route, weather_code, expected):
    values = {"weather_code": weather_code, "wind_gusts_10m": 0, "precipitation": 0}
    forecast_route.respond(json=create_forecast(values=values))

    assert get_first_values(upstream_client) == (expected, 0, 0)


def test_an_unknown_value_stays_null(upstream_client, forecast_route):
    values = dict.fromkeys(["weather_code", "wind_gusts_10m", "precipitation"])
    forecast_route.respond(json=create_forecast(values=values))

    assert get_first_values(upstream_client) == (None, None, None)


def test_takes_the_worst_value_of_several_models(upstream_client, forecast_route):
    first_model = {"weather_code_a": 95, "wind_gusts_10m_a": 30, "precipitation_a": None}
    second_model = {"weather_code_b": 3, "wind_gusts_10m_b": 70, "precipitation_b": 2}
    forecast_route.respond(json=create_forecast(values=first_model | second_model))

    assert get_first_values(upstream_client) == (True, 70, 2)


def test_sends_only_a_rounded_position(upstream_client, forecast_route):
    get_weather(upstream_client, 47.060772, 9.607054)

    params = forecast_route.calls.last.request.url.params
    assert (params["latitude"], params["longitude"]) == ("47.06", "9.61")


def test_nearby_requests_share_a_cached_forecast(upstream_client, forecast_route):
    get_weather(upstream_client, 47.061, 9.611)
    get_weather(upstream_client, 47.062, 9.612)

    assert forecast_route.call_count == 1


@pytest.mark.parametrize(
    "result",
    [
        httpx.ConnectError("refused"),
        httpx.Response(429, json={"error": True, "reason": "Quota exceeded"}),
        httpx.Response(200, json=create_forecast(values={"weather_code": 3})),
        httpx.Response(200, json=create_forecast(row_count=4)),
    ],
    ids=["unreachable", "rate limited", "missing variable", "missing hours"],
)
def test_responds_with_502_instead_of_an_incomplete_forecast(upstream_client, forecast_route, result):
    forecast_route.mock(side_effect=[result])

    response = get_weather(upstream_client)

    assert (response.status_code, response.json()["code"]) == (502, "upstream_unavailable")


@pytest.mark.parametrize("row_index", [1, 4], ids=["current hour", "later hour"])
def test_responds_with_502_if_the_forecast_skips_an_hour(upstream_client, forecast_route, row_index):
    forecast = create_forecast()
    for column in forecast["hourly"].values():
        del column[row_index]
    forecast_route.respond(json=forecast)

    assert get_weather(upstream_client).status_code == 502


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_refuses_an_invalid_position(client, lat):
    assert get_weather(client, lat=lat).json()["code"] == "invalid_request"
