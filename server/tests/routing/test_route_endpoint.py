from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from cairnbook.main import create_app
from cairnbook.routing.importer import import_routing_graph
from dev.fake_router import FIXED_ELEVATION_M, FakeRouter
from dev.sample_region.places import PLACES
from tests.region_files import import_opl


def get_place(key):
    return PLACES[key].model_dump(include={"lat", "lon"})


VILLAGE = get_place("village")


def request_route(client, *waypoints, **options):
    return client.post("/route", json={"waypoints": waypoints, **options})


def test_routes_to_a_summit_and_ends_at_its_elevation(sample_client):
    route = request_route(sample_client, VILLAGE, get_place("easyPeak")).json()

    start, end = route["geometry"][0], route["geometry"][-1]
    assert end["ele"] == pytest.approx(PLACES["easyPeak"].ele_m, abs=1)
    assert route["ascentM"] - route["descentM"] == pytest.approx(end["ele"] - start["ele"], abs=5)


def test_the_default_limit_refuses_a_t4_summit_and_names_the_grade(sample_client):
    response = request_route(sample_client, VILLAGE, get_place("alpinePeak"))

    body = response.json()
    assert (response.status_code, body["code"], body["requiredGrade"]) == (422, "grade_limit", "T4")


def test_a_higher_limit_reaches_the_t4_summit_and_marks_the_alpine_part(sample_client):
    route = request_route(sample_client, VILLAGE, get_place("alpinePeak"), maxGrade="T4").json()

    assert "alpine" in [segment["reason"] for segment in route["challengingSegments"]]


@pytest.mark.parametrize(
    ("destination", "expected_code"),
    [(get_place("isolatedPeak"), "no_path"), (VILLAGE | {"lat": VILLAGE["lat"] + 0.5}, "outside_coverage")],
)
def test_names_the_waypoint_that_cannot_be_reached(sample_client, destination, expected_code):
    body = request_route(sample_client, VILLAGE, destination).json()

    assert (body["code"], body["waypointIndex"]) == (expected_code, 1)


@pytest.mark.parametrize(
    ("destination", "expected_code"),
    [({"lat": 47.04, "lon": 9.04}, "too_far_from_path"), ({"lat": 47.09, "lon": 9.09}, "outside_coverage")],
)
def test_the_boundary_decides_why_a_waypoint_has_no_path(
    client, engine, settings, import_steps, destination, expected_code
):
    triangular_region = """
        n1 x9 y47
        n2 x9.1 y47
        n3 x9 y47.1
        n4 x9.001 y47.001
        w1 Tboundary=administrative Nn1,n2,n3,n1
        w2 Thighway=path Nn1,n4
    """
    import_steps.append(("Routing graph", import_routing_graph))
    import_opl(engine, settings, triangular_region)

    body = request_route(client, {"lat": 47.001, "lon": 9.001}, destination).json()

    assert (body["code"], body["waypointIndex"]) == (expected_code, 1)


def test_accepts_50_waypoints(sample_client):
    assert request_route(sample_client, *[VILLAGE] * 50).status_code == 200


@pytest.mark.parametrize(
    ("waypoints", "options", "expected_code"),
    [
        ([VILLAGE] * 51, {}, "too_many_waypoints"),
        ([{"lat": 45, "lon": 9}, {"lat": 48, "lon": 9}], {}, "route_too_long"),
        ([{"lat": 45, "lon": 9}, {"lat": 47, "lon": 9}], {"roundTrip": True}, "route_too_long"),
        ([VILLAGE], {}, "invalid_request"),
        ([VILLAGE, {"lat": 91, "lon": 9}], {}, "invalid_request"),
        ([VILLAGE] * 2, {"maxGrade": "T7"}, "invalid_request"),
        ([VILLAGE] * 2, {"bbox": [9, 47, 10, 48]}, "invalid_request"),
        ([VILLAGE] * 2, {"bbox": [-1e300, 0, 1e300, 80]}, "invalid_request"),
    ],
)
def test_refuses_invalid_and_oversized_requests(client, waypoints, options, expected_code):
    response = request_route(client, *waypoints, **options)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_uses_the_route_finder_of_its_providers(settings, providers):
    waypoints = [{"lat": 47, "lon": 9}, {"lat": 47.01, "lon": 9}]

    with TestClient(create_app(settings, replace(providers, route_finder=FakeRouter()))) as client:
        route = request_route(client, *waypoints).json()

    assert route["geometry"] == [waypoint | {"ele": FIXED_ELEVATION_M} for waypoint in waypoints]
    assert route["distanceM"] == pytest.approx(1112, abs=2)
