import pytest

from cairnbook.pois.importer import import_pois
from tests.region_files import import_opl
from tests.upstream_responses import mock_overpass

CELL = "9,47,9.25,47.25"
PEAK_OPL = "n1 Tnatural=peak,name=Horn,ele=1030m x9.05 y47.06"
PEAK_ELEMENT = {
    "type": "node",
    "id": 1,
    "lat": 47.06,
    "lon": 9.05,
    "tags": {"natural": "peak", "name": "Horn", "ele": "1030m"},
}
PEAK = {"osmId": "node/1", "kind": "peak", "name": "Horn", "lat": 47.06, "lon": 9.05, "eleM": 1030}


@pytest.fixture
def import_objects(engine, settings, import_steps):
    """Imports OPL text as a region at 1000 m that covers a part of CELL."""
    import_steps.append(("POIs", import_pois))
    return lambda opl: import_opl(engine, settings, opl)


def get_body(client, bbox=CELL):
    return client.get("/pois", params={"bbox": bbox}).json()


def test_returns_an_imported_peak(client, import_objects):
    import_objects(PEAK_OPL)

    assert get_body(client)["pois"] == [PEAK]


def test_returns_a_peak_from_overpass(upstream_client, respx_mock):
    mock_overpass(respx_mock, [PEAK_ELEMENT])

    assert get_body(upstream_client)["pois"] == [PEAK]


def test_returns_a_peak_of_both_sources_once(upstream_client, respx_mock, import_objects):
    import_objects(PEAK_OPL)
    mock_overpass(respx_mock, [PEAK_ELEMENT])

    assert get_body(upstream_client)["pois"] == [PEAK]


def test_omits_the_pois_outside_the_bbox(upstream_client, respx_mock, import_objects):
    import_objects(PEAK_OPL)
    mock_overpass(respx_mock, [PEAK_ELEMENT])

    assert get_body(upstream_client, "9.07,47,9.25,47.25")["pois"] == []


@pytest.mark.parametrize("tags", ["natural=peak", "natural=peak,ele=3400"])
def test_a_missing_or_implausible_elevation_is_null(client, import_objects, tags):
    import_objects(f"n1 T{tags} x9.05 y47.05")

    assert get_body(client)["pois"][0]["eleM"] is None


def test_an_imported_area_is_a_poi_at_its_centre(client, import_objects):
    import_objects("""
        n1 x9.02 y47.02
        n2 x9.04 y47.02
        n3 x9.04 y47.06
        w1 Ttourism=alpine_hut Nn1,n2,n3,n1
    """)

    [hut] = get_body(client)["pois"]

    assert (hut["osmId"], hut["lon"], hut["lat"]) == ("way/1", 9.03, 47.04)


def test_a_partly_imported_cell_is_unavailable_when_overpass_fails(
    upstream_client, respx_mock, import_objects
):
    import_objects(PEAK_OPL)
    respx_mock.post(host="overpass.test").respond(429)

    assert get_body(upstream_client) == {
        "pois": [PEAK],
        "sourceStatuses": [{"source": "community", "state": "unavailable", "checkedAt": None}],
    }
