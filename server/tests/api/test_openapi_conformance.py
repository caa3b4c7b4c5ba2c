"""Schemathesis generates valid and invalid requests, and checks each response against openapi.json."""

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cairnbook.main import create_app
from cairnbook.mercator import find_tile
from dev.processes import SERVER_DIRECTORY
from dev.providers import create_dev_providers
from dev.sample_region.places import BOUNDS, PLACES

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 25

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))

# Random coordinates almost never fall into the sample region.
sample_positions = st.sampled_from(
    [{"lat": place.lat, "lon": place.lon} for place in PLACES.values()]
) | st.fixed_dictionaries(
    {"lat": st.floats(BOUNDS.south, BOUNDS.north), "lon": st.floats(BOUNDS.west, BOUNDS.east)}
)


@st.composite
def create_sample_cases(draw, path):
    """Generate a valid request to `path` that concerns the sample region."""
    position = draw(sample_positions)
    if path == "/route":
        body = {
            "waypoints": [position, *draw(st.lists(sample_positions, min_size=1, max_size=2))],
            "roundTrip": draw(st.booleans()),
            "maxGrade": f"T{draw(st.integers(1, 6))}",
        }
        return schema[path]["POST"].Case(body=body, media_type="application/json")
    if path in ("/zones", "/pois"):
        size = draw(st.floats(0.001, 0.5))
        edges = (position["lon"], position["lat"], position["lon"] + size, position["lat"] + size)
        return schema[path]["GET"].Case(query={"bbox": ",".join(map(str, edges))})
    if path == "/graph/{x}/{y}":
        tile = find_tile(position["lon"], position["lat"], 13)
        return schema[path]["GET"].Case(path_parameters={"x": tile.x, "y": tile.y})
    tile = find_tile(position["lon"], position["lat"], draw(st.integers(0, 13)))
    layer = draw(st.sampled_from(["base", "terrain", "slope"]))
    return schema[path]["GET"].Case(
        path_parameters={"layer": layer, "z": tile.zoom, "x": tile.x, "y": tile.y}
    )


@pytest.fixture(scope="module")
def app(sample_settings):
    return create_app(sample_settings, create_dev_providers(sample_settings))


@schema.parametrize()
@hypothesis.settings(max_examples=EXAMPLE_COUNT)
def test_a_generated_request_gets_a_documented_response(case, app):
    case.call_and_validate(app=app, checks=CHECKS)


@pytest.mark.parametrize(
    "path", ["/route", "/zones", "/pois", "/graph/{x}/{y}", "/tiles/{layer}/{z}/{x}/{y}"]
)
@hypothesis.given(data=st.data())
@hypothesis.settings(max_examples=EXAMPLE_COUNT)
def test_a_request_in_the_sample_region_gets_a_documented_response(app, path, data):
    data.draw(create_sample_cases(path)).call_and_validate(app=app, checks=CHECKS)
