import json
from xml.etree import ElementTree

import pytest

# 9° E, 47° N in EPSG:3857.
POSITION = [1001875.417, 5942074.072]


@pytest.fixture
def outing_route(respx_mock):
    return respx_mock.get("http://camptocamp.test/outings/42")


@pytest.fixture
def fetch_gpx(upstream_client, outing_route):
    def fetch_document(coordinates, geometry_type="LineString", title="Tour du lac"):
        geom_detail = json.dumps({"type": geometry_type, "coordinates": coordinates})
        outing_route.respond(json=create_outing(geom_detail, title))
        return ElementTree.fromstring(upstream_client.get("/reports/42/gpx").content)

    return fetch_document


def create_outing(geom_detail, title="Tour du lac"):
    return {
        "document_id": 42,
        "locales": [{"lang": "fr", "title": title}],
        "author": {"name": "test-author"},
        "geometry": {"geom_detail": geom_detail},
    }


def test_converts_a_position_to_degrees(fetch_gpx):
    assert fetch_gpx([POSITION]).find(".//{*}trkpt").attrib == {"lat": "47.000000", "lon": "9.000000"}


@pytest.mark.parametrize(("values", "expected"), [([], None), ([None], None), ([1850.25, 0], "1850.2")])
def test_writes_only_a_known_elevation(fetch_gpx, values, expected):
    assert fetch_gpx([POSITION + values]).findtext(".//{*}ele") == expected


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [(1_700_000_000, "2023-11-14T22:13:20Z"), (1_700_000_000_000, "2023-11-14T22:13:20Z"), (0, None)],
)
def test_reads_a_timestamp_in_seconds_or_milliseconds(fetch_gpx, timestamp, expected):
    assert fetch_gpx([[*POSITION, 1850, timestamp]]).findtext(".//{*}time") == expected


def test_each_line_becomes_a_track_segment(fetch_gpx):
    document = fetch_gpx([[POSITION] * 2, [], [POSITION] * 3], "MultiLineString")

    assert [len(segment) for segment in document.findall(".//{*}trkseg")] == [2, 3]


def test_the_title_stays_text(fetch_gpx):
    document = fetch_gpx([POSITION], title="Arête </name> & \x0bcol")

    assert document.findtext("{*}trk/{*}name") == "Arête </name> & col"


def test_names_the_author_and_the_licence(fetch_gpx):
    element = fetch_gpx([POSITION]).find("{*}metadata/{*}copyright")

    assert element.get("author") == "test-author"
    assert element.findtext("{*}license") == "https://creativecommons.org/licenses/by-nc-nd/3.0/"


def test_responds_with_404_for_a_report_without_a_track(upstream_client, outing_route):
    outing_route.respond(json=create_outing(geom_detail=None))

    assert upstream_client.get("/reports/42/gpx").status_code == 404


@pytest.mark.parametrize(("upstream_status", "expected_status"), [(404, 404), (410, 404), (500, 502)])
def test_distinguishes_a_missing_report_from_a_failure(
    upstream_client, outing_route, upstream_status, expected_status
):
    outing_route.respond(upstream_status)

    assert upstream_client.get("/reports/42/gpx").status_code == expected_status


def test_refuses_an_id_that_is_not_a_number(client):
    assert client.get("/reports/latest/gpx").json()["code"] == "invalid_request"
