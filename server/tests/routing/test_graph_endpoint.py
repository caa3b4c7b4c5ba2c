import pytest

from cairnbook.mercator import find_tile
from cairnbook.routing.geometry import GRAPH_ZOOM
from cairnbook.routing.graph_tile import decode_graph_tile
from dev.sample_region.places import PLACES

VILLAGE_TILE = find_tile(PLACES["village"].lon, PLACES["village"].lat, GRAPH_ZOOM)
VILLAGE_TILE_PATH = f"/graph/{VILLAGE_TILE.x}/{VILLAGE_TILE.y}"


def test_serves_the_edges_of_a_tile(sample_client):
    assert decode_graph_tile(sample_client.get(VILLAGE_TILE_PATH).content).edge_lengths_m.sum() > 1000


def test_serves_an_empty_tile_where_no_path_exists(client):
    assert decode_graph_tile(client.get("/graph/0/0").content).node_count == 0


def test_revalidates_a_tile_by_its_etag(sample_client):
    etag = sample_client.get(VILLAGE_TILE_PATH).headers["ETag"]

    response = sample_client.get(VILLAGE_TILE_PATH, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("path", ["/graph/8192/0", "/graph/0/-1", "/graph/a/0"])
def test_refuses_coordinates_outside_the_grid(client, path):
    assert client.get(path).json()["code"] == "invalid_request"
