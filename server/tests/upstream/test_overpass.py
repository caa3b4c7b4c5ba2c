from urllib.parse import parse_qs

import pytest
import shapely

from cairnbook.bounding_box import BoundingBox
from cairnbook.upstream.http import UpstreamError
from cairnbook.upstream.overpass import OverpassClient
from tests.upstream_responses import create_overpass_geometry, mock_overpass

pytestmark = pytest.mark.anyio

BOUNDS = BoundingBox(9, 47, 9.25, 47.25)
FILTERS = [{"access": {"private", "no"}, "landuse": {"forest"}}]


@pytest.fixture
def overpass_client(upstream_settings):
    return OverpassClient(upstream_settings)


def get_sent_query(route):
    return parse_qs(route.calls.last.request.content.decode())["data"][0]


def create_member(role, positions):
    return {"type": "way", "ref": 1, "role": role, "geometry": create_overpass_geometry(positions)}


async def test_queries_the_filters_in_a_south_west_north_east_box(overpass_client, respx_mock):
    route = mock_overpass(respx_mock, [])

    await overpass_client.fetch_points(BOUNDS, FILTERS)

    assert 'nwr["access"~"^(no|private)$"]["landuse"~"^(forest)$"](47,9,47.25,9.25);' in get_sent_query(route)


async def test_also_queries_the_areas_that_enclose_the_box(overpass_client, respx_mock):
    route = mock_overpass(respx_mock, [])

    await overpass_client.fetch_geometries(BOUNDS, FILTERS)

    assert "is_in(47.125,9.125)" in get_sent_query(route)


async def test_a_way_becomes_a_point_at_its_centre(overpass_client, respx_mock):
    mock_overpass(respx_mock, [{"type": "way", "id": 5, "center": {"lat": 47.1, "lon": 9.2}}])

    [feature] = await overpass_client.fetch_points(BOUNDS, FILTERS)

    assert (feature.osm_id, feature.geometry) == ("way/5", shapely.Point(9.2, 47.1))


async def test_joins_the_ways_of_a_relation_into_a_polygon_with_a_hole(overpass_client, respx_mock):
    hole = shapely.box(1, 1, 2, 2)
    members = [
        create_member("outer", [(0, 0), (4, 0), (4, 4)]),
        create_member("inner", hole.exterior.coords),
        create_member("outer", [(0, 0), (0, 4), (4, 4)]),
        {"type": "node", "ref": 2, "role": "label", "lat": 3, "lon": 3},
    ]
    mock_overpass(respx_mock, [{"type": "relation", "id": 5, "members": members}])

    [feature] = await overpass_client.fetch_geometries(BOUNDS, FILTERS)

    assert feature.geometry.equals(shapely.box(0, 0, 4, 4) - hole)


async def test_an_open_way_is_no_area(overpass_client, respx_mock):
    geometry = create_overpass_geometry([(0, 0), (4, 0), (4, 4)])
    mock_overpass(respx_mock, [{"type": "way", "id": 5, "geometry": geometry}])

    assert await overpass_client.fetch_geometries(BOUNDS, FILTERS) == []


async def test_a_quota_of_zero_disables_overpass(upstream_settings, respx_mock):
    route = mock_overpass(respx_mock, [])
    upstream_settings.overpass_requests_per_day = 0

    with pytest.raises(UpstreamError):
        await OverpassClient(upstream_settings).fetch_points(BOUNDS, FILTERS)

    assert not route.called
