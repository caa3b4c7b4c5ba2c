from xml.etree import ElementTree

import pytest

from dev.sample_region.places import BOUNDS, PLACES
from dev.upstream.weather import add_weather_scenario_route


def get_states(client, bounds):
    body = client.get("/zones", params={"bbox": ",".join(map(str, bounds))}).json()
    return {status["state"] for status in body["sourceStatuses"]}


def has_thunderstorm(client):
    return any(hour["hasThunderstorm"] for hour in client.get("/weather?lat=46.6&lon=-30.4").json()["hours"])


def test_the_sea_around_the_sample_region_is_checked(client):
    assert get_states(client, BOUNDS.expand(0.1)) == {"checked"}


def test_real_land_is_never_reported_as_checked(client):
    assert get_states(client, (9, 47, 9.25, 47.25)) == {"unavailable"}


def test_selecting_a_storm_replaces_the_calm_forecast(client, settings):
    add_weather_scenario_route(client.app, settings)
    assert not has_thunderstorm(client)

    client.post("/dev/weather/storm")

    assert has_thunderstorm(client)


def test_the_track_of_a_sample_report_ends_on_its_peak(client):
    [report] = client.get("/reports", params={"q": PLACES["easyPeak"].name}).json()["reports"]

    last_point = ElementTree.fromstring(client.get(report["gpxUrl"]).content).findall(".//{*}trkpt")[-1]

    position = (float(last_point.get("lat")), float(last_point.get("lon")))
    assert position == pytest.approx((PLACES["easyPeak"].lat, PLACES["easyPeak"].lon))
