from datetime import timedelta
from functools import partial

import httpx
import pytest
import shapely
from sqlalchemy import update

from cairnbook.upstream.models import CachedCell
from cairnbook.zones.importer import import_official_zones, import_osm_zones
from cairnbook.zones.swiss.layers import NATIONAL_PARK, REST_ZONES, SHOOTING_NOTICES, TRAIL_CLOSURES
from tests.region_files import import_opl
from tests.upstream_responses import (
    SQUARE,
    create_bulk_feature,
    create_feature,
    create_overpass_geometry,
    create_overpass_way,
    create_rest_zone_feature,
    mock_overpass,
    mock_swiss_layers,
    remove_geometry,
)

SWISS_CELL = "9,47,9.25,47.25"
RESERVE_TAGS = {"leisure": "nature_reserve", "name": "Ried"}
RESERVE_OPL = """
    n1 x9.02 y47.02
    n2 x9.03 y47.02
    n3 x9.03 y47.03
    n4 x9.02 y47.03
    w1 Tleisure=nature_reserve,name=Ried Nn1,n2,n3,n4,n1
"""
# The region ends at longitude 9.1.
BORDER_NODES_OPL = """
    n1 x9.11 y47.04
    n2 x9.07 y47.04
    n3 x9.07 y47.06
    n4 x9.11 y47.06
"""
RESERVE_RELATION_OPL = "r1 Ttype=boundary,leisure=nature_reserve,name=Ried Mw1@outer,w2@outer"
CUT_RELATION_OPL = f"{BORDER_NODES_OPL}w1 Nn1,n2,n3,n4\n{RESERVE_RELATION_OPL}"
WHOLE_RELATION_OPL = f"{BORDER_NODES_OPL}w1 Nn1,n2,n3,n4\nw2 Nn4,n1\n{RESERVE_RELATION_OPL}"
CUT_WAY_OPL = f"{BORDER_NODES_OPL}w1 Tleisure=nature_reserve Nn1,n2,n3,n4,n99,n1"
CUT_RESERVE_INTERIOR = "9.08,47.045,9.09,47.055"


@pytest.fixture(autouse=True)
def swiss_route(respx_mock):
    return mock_swiss_layers(respx_mock, {})


@pytest.fixture(autouse=True)
def overpass_route(respx_mock):
    return mock_overpass(respx_mock, [])


@pytest.fixture
def import_zones(engine, settings, import_steps):
    """Imports OPL text with only the zone step."""
    import_steps.append(("Zones", import_osm_zones))
    return partial(import_opl, engine, settings)


@pytest.fixture
def imported_reserve(import_zones):
    """A region that covers a part of SWISS_CELL."""
    import_zones(RESERVE_OPL)


def list_zones(client, bbox=SWISS_CELL):
    return client.get("/zones", params={"bbox": bbox}).json()["zones"]


def list_names(client, bbox=SWISS_CELL):
    return sorted(zone["name"] for zone in list_zones(client, bbox))


def get_states(client, bbox=SWISS_CELL):
    statuses = client.get("/zones", params={"bbox": bbox}).json()["sourceStatuses"]
    return {status["source"]: status["state"] for status in statuses}


def test_returns_official_and_community_zones(upstream_client, respx_mock):
    mock_swiss_layers(respx_mock, {REST_ZONES: [create_rest_zone_feature()]})
    mock_overpass(respx_mock, [create_overpass_way(1, RESERVE_TAGS)])

    assert list_names(upstream_client) == ["Gamswald", "Ried"]


def test_an_empty_response_counts_as_checked(upstream_client):
    assert get_states(upstream_client) == {"official_ch": "checked", "community": "checked"}


def test_omits_the_swiss_source_outside_switzerland(upstream_client):
    assert get_states(upstream_client, "20,49,20.25,49.25") == {"community": "checked"}


def test_omits_a_zone_of_the_cell_that_lies_outside_the_bbox(upstream_client, respx_mock):
    mock_swiss_layers(respx_mock, {REST_ZONES: [create_rest_zone_feature()]})

    assert list_zones(upstream_client, "9.1,47.1,9.2,47.2") == []


def test_returns_a_zone_of_several_cells_once(upstream_client, respx_mock):
    mock_overpass(respx_mock, [create_overpass_way(1, RESERVE_TAGS, shapely.box(9.2, 47.1, 9.3, 47.2))])

    assert list_names(upstream_client, "9,47,9.5,47.25") == ["Ried"]


def test_advances_by_the_page_size_when_two_tables_fill_a_page(upstream_client, swiss_route):
    paths = [create_feature(index, SQUARE.boundary, {}) for index in range(130)]
    pages = {"0": paths, "100": [create_rest_zone_feature(feature_id=1)]}

    def create_page(request):
        is_rest_zones = request.url.params["layers"] == f"all:{REST_ZONES.id}"
        return httpx.Response(
            200, json={"results": pages[request.url.params["offset"]] if is_rest_zones else []}
        )

    swiss_route.mock(side_effect=create_page)

    assert list_names(upstream_client) == ["Gamswald"]


def test_a_layer_whose_pages_never_end_is_unavailable(upstream_client, respx_mock, monkeypatch):
    monkeypatch.setattr("cairnbook.zones.swiss.client.MAX_PAGE_COUNT", 2)
    mock_swiss_layers(respx_mock, {REST_ZONES: [create_rest_zone_feature()] * 100})

    assert get_states(upstream_client)["official_ch"] == "unavailable"


def test_one_unreadable_layer_makes_the_source_unavailable(upstream_client, respx_mock):
    mock_swiss_layers(respx_mock, {TRAIL_CLOSURES: [create_feature(1, SQUARE, {"renamed": "field"})]})

    assert get_states(upstream_client) == {"official_ch": "unavailable", "community": "checked"}


def test_one_unreadable_layer_does_not_hide_the_others(upstream_client, respx_mock):
    layers = {REST_ZONES: [create_rest_zone_feature()], TRAIL_CLOSURES: [create_feature(1, SQUARE, {})]}
    mock_swiss_layers(respx_mock, layers)

    assert list_names(upstream_client) == ["Gamswald"]


def test_a_zone_without_geometry_makes_the_source_unavailable(upstream_client, respx_mock, caplog):
    mock_swiss_layers(respx_mock, {REST_ZONES: [remove_geometry(create_rest_zone_feature())]})

    assert get_states(upstream_client)["official_ch"] == "unavailable"
    assert f"a restriction of {REST_ZONES.id} has no geometry" in caplog.text


def test_a_feature_that_is_no_restriction_needs_no_geometry(upstream_client, respx_mock):
    regional_park = create_feature(1, SQUARE, {"name": "Naturpark", "kategorie": "RN"})
    mock_swiss_layers(respx_mock, {NATIONAL_PARK: [remove_geometry(regional_park)]})

    assert get_states(upstream_client)["official_ch"] == "checked"


def test_skips_a_feature_of_another_layer(upstream_client, respx_mock):
    other_feature = create_feature(2, SQUARE, {}) | {"layerBodId": NATIONAL_PARK.id}
    mock_swiss_layers(respx_mock, {REST_ZONES: [other_feature, create_rest_zone_feature()]})

    assert list_names(upstream_client) == ["Gamswald"]


def test_keeps_two_rest_zones_with_the_same_number(upstream_client, respx_mock):
    features = [create_rest_zone_feature(), create_rest_zone_feature(2, wrz_name="Rehwald (Nr. 7.1)")]
    mock_swiss_layers(respx_mock, {REST_ZONES: features})

    assert list_names(upstream_client) == ["Gamswald", "Rehwald"]


def test_refetches_only_closures_and_shooting_notices_after_a_day(upstream_client, engine, swiss_route):
    list_zones(upstream_client)
    swiss_route.reset()
    with engine.begin() as connection:
        connection.execute(update(CachedCell).values(fetched_at=CachedCell.fetched_at - timedelta(hours=25)))

    list_zones(upstream_client)

    fetched_layers = {call.request.url.params["layers"] for call in swiss_route.calls}
    assert fetched_layers == {f"all:{SHOOTING_NOTICES.id}", f"all:{TRAIL_CLOSURES.id}"}


def test_does_not_cache_the_partial_result_of_an_overpass_timeout(upstream_client, respx_mock):
    mock_overpass(respx_mock, [], remark="runtime error: Query timed out")
    assert get_states(upstream_client)["community"] == "unavailable"

    mock_overpass(respx_mock, [create_overpass_way(1, RESERVE_TAGS)])

    assert list_names(upstream_client) == ["Ried"]


@pytest.mark.usefixtures("imported_reserve")
def test_does_not_query_overpass_inside_an_imported_region(upstream_client, overpass_route):
    assert get_states(upstream_client, "9.01,47.01,9.09,47.09")["community"] == "checked"
    assert not overpass_route.called


@pytest.mark.usefixtures("imported_reserve")
def test_a_partly_imported_cell_returns_its_rows_as_incomplete_when_overpass_fails(
    upstream_client, overpass_route
):
    overpass_route.respond(504)

    assert list_names(upstream_client) == ["Ried"]
    assert get_states(upstream_client)["community"] == "unavailable"


@pytest.mark.usefixtures("imported_reserve")
def test_returns_a_zone_of_the_region_and_of_overpass_once(upstream_client, respx_mock):
    mock_overpass(respx_mock, [create_overpass_way(1, RESERVE_TAGS)])

    assert list_names(upstream_client) == ["Ried"]


@pytest.mark.parametrize("opl", [CUT_RELATION_OPL, CUT_WAY_OPL], ids=["relation", "way"])
def test_the_import_alone_does_not_check_a_zone_that_the_border_cuts(client, import_zones, opl):
    import_zones(opl)

    assert get_states(client, CUT_RESERVE_INTERIOR)["community"] == "unavailable"


def test_a_cut_zone_leaves_the_rest_of_the_region_checked(client, import_zones):
    import_zones(CUT_RELATION_OPL)

    assert get_states(client, "9.01,47.01,9.06,47.09")["community"] == "checked"


def test_overpass_supplies_a_cut_zone(upstream_client, import_zones, respx_mock):
    import_zones(CUT_WAY_OPL)
    mock_overpass(respx_mock, [create_overpass_way(1, RESERVE_TAGS, shapely.box(9.07, 47.04, 9.2, 47.06))])

    assert list_names(upstream_client, CUT_RESERVE_INTERIOR) == ["Ried"]


def test_a_cut_zone_is_checked_if_another_region_holds_it_in_full(client, import_zones):
    import_zones(WHOLE_RELATION_OPL, name="other")
    import_zones(CUT_RELATION_OPL)

    assert get_states(client, CUT_RESERVE_INTERIOR)["community"] == "checked"


def test_a_cut_zone_that_left_the_extract_leaves_no_gap(client, import_zones):
    import_zones(CUT_RELATION_OPL)
    import_zones(BORDER_NODES_OPL)

    assert get_states(client, CUT_RESERVE_INTERIOR)["community"] == "checked"


def test_returns_a_closed_trail_of_an_imported_region(client, import_zones):
    opl = """
        n1 x9.02 y47.02
        n2 x9.03 y47.02
        w1 Thighway=path,name=Riedweg,foot:conditional=no%40%May Nn1,n2
    """
    import_zones(opl)

    assert list_names(client) == ["Riedweg"]


def test_returns_a_closed_trail_from_overpass(upstream_client, respx_mock):
    tags = {"highway": "path", "name": "Riedweg", "foot:conditional": "no @ May"}
    geometry = create_overpass_geometry([(9.02, 47.02), (9.03, 47.02)])
    mock_overpass(respx_mock, [{"type": "way", "id": 1, "tags": tags, "geometry": geometry}])

    assert list_names(upstream_client) == ["Riedweg"]


def test_the_live_layer_supersedes_the_bulk_file(upstream_client, respx_mock, engine, write_bulk_file):
    import_official_zones(engine, write_bulk_file([create_bulk_feature(Schutzzeit="01.01. - 31.03.")]))
    mock_swiss_layers(respx_mock, {REST_ZONES: [create_rest_zone_feature(schutzzeit="01.12. - 30.04.")]})

    assert [zone["periodText"] for zone in list_zones(upstream_client)] == ["01.12. - 30.04."]


def test_a_zone_is_equal_in_the_bulk_file_and_the_live_layer(
    client, upstream_client, respx_mock, engine, write_bulk_file
):
    import_official_zones(engine, write_bulk_file([create_bulk_feature()]))
    mock_swiss_layers(respx_mock, {REST_ZONES: [create_rest_zone_feature()]})

    [bulk_zone] = list_zones(client)

    assert list_zones(upstream_client) == [bulk_zone]
