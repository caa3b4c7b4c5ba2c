"""The properties of the sample region on which the end-to-end tests rely."""

import pytest
import shapely

from dev.sample_region.places import BOUNDS, PLACES


def request_route(client, destination_key, max_grade):
    waypoints = [{"lat": PLACES[key].lat, "lon": PLACES[key].lon} for key in ("village", destination_key)]
    return client.post("/route", json={"waypoints": waypoints, "roundTrip": False, "maxGrade": max_grade})


def test_easy_peak_is_a_short_t2_hike(sample_client):
    assert 2000 < request_route(sample_client, "easyPeak", "T2").json()["distanceM"] < 3000


def test_hard_peak_needs_t5(sample_client):
    assert request_route(sample_client, "hardPeak", "T4").json()["code"] == "grade_limit"
    assert request_route(sample_client, "hardPeak", "T5").is_success


def test_isolated_peak_cannot_be_reached(sample_client):
    assert request_route(sample_client, "isolatedPeak", "T6").json()["code"] == "no_path"


@pytest.mark.parametrize(
    ("destination_key", "zone_keys"), [("easyPeak", []), ("hut", ["reserve"]), ("restZonePeak", ["restZone"])]
)
def test_route_crosses_its_zones(sample_client, destination_key, zone_keys):
    points = request_route(sample_client, destination_key, "T3").json()["geometry"]
    line = shapely.LineString([(point["lon"], point["lat"]) for point in points])
    zones = sample_client.get("/zones", params={"bbox": ",".join(map(str, BOUNDS))}).json()["zones"]

    names = [zone["name"] for zone in zones if line.intersects(shapely.geometry.shape(zone["polygon"]))]

    assert names == [PLACES[key].name for key in zone_keys]
