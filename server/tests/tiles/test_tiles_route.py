import pytest

from cairnbook.mercator import find_tile
from dev.sample_region.places import PLACES
from tests.tiles.tile_helpers import fetch_properties, format_tile_path

VILLAGE_TILE = find_tile(PLACES["village"].lon, PLACES["village"].lat, 13)


@pytest.mark.parametrize(
    ("layer", "media_type"),
    [("base", "application/vnd.mapbox-vector-tile"), ("terrain", "image/png"), ("slope", "image/png")],
)
def test_serves_a_cacheable_tile(sample_client, layer, media_type):
    response = sample_client.get(format_tile_path(layer, VILLAGE_TILE))

    assert response.status_code == 200
    assert response.headers["content-type"] == media_type
    assert response.headers["cache-control"] == "public, no-cache"


@pytest.mark.parametrize("path", ["base/0/0/0", "slope/0/0/0", "base/14/16383/16383", "slope/14/0/0"])
def test_serves_the_edges_of_the_tile_grid(sample_client, path):
    assert sample_client.get(f"/tiles/{path}").status_code == 200


def test_matching_etag_gives_304(sample_client):
    path = format_tile_path("base", VILLAGE_TILE)
    etag = sample_client.get(path).headers["etag"]

    assert sample_client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_base_tile_is_compressed_only_for_clients_that_accept_gzip(sample_client):
    path = format_tile_path("base", VILLAGE_TILE)

    compressed = sample_client.get(path, headers={"Accept-Encoding": "gzip"})
    plain = sample_client.get(path, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["content-encoding"] == "gzip"
    assert "content-encoding" not in plain.headers
    assert plain.content == compressed.content


def test_terrain_outside_the_dem_has_no_content(sample_client):
    assert sample_client.get("/tiles/terrain/13/0/0").status_code == 204


@pytest.mark.parametrize(
    ("path", "code"),
    [
        ("base/15/0/0", "invalid_request"),
        ("terrain/14/0/0", "invalid_request"),
        ("satellite/1/0/0", "invalid_request"),
        ("base/1/-1/0", "invalid_request"),
        ("base/1/0/2", "not_found"),
    ],
)
def test_refuses_a_tile_that_does_not_exist(client, path, code):
    assert client.get(f"/tiles/{path}").json()["code"] == code


def test_cached_tile_is_replaced_after_an_import(client, import_map):
    tile = find_tile(9.05, 47.05, 14)
    import_map("n1 Tplace=village,name=Old x9.05 y47.05")
    fetch_properties(client, tile, "label")

    import_map("n1 Tplace=village,name=New x9.05 y47.05")

    assert [label["name"] for label in fetch_properties(client, tile, "label")] == ["New"]


def test_unwritable_cache_still_serves_the_tile_and_logs_no_tile_number(client, settings, caplog):
    settings.data_directory.write_text("a file instead of a directory")

    response = client.get("/tiles/base/14/8623/5751")

    assert response.status_code == 200
    assert "Cannot write to the tile cache" in caplog.text
    assert "8623" not in caplog.text
