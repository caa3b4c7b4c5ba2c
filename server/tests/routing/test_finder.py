import pytest

from cairnbook.routing.finder import GraphRouteFinder
from cairnbook.routing.schemas import RouteRequest
from dev.sample_region.places import PLACES

REQUEST = RouteRequest(waypoints=[PLACES["westPeak"], PLACES["village"], PLACES["eastPeak"]])


@pytest.fixture
def get_graph(sample_client):
    state = sample_client.app.state
    snapshot = state.snapshot_store.get_snapshot()
    return lambda finder, is_wide=False: finder.get_graph(REQUEST, state.engine, snapshot, is_wide=is_wide)


def test_areas_with_the_same_tiles_share_one_cached_graph(get_graph):
    finder = GraphRouteFinder(cache_size_mb=10)

    assert get_graph(finder) is get_graph(finder, is_wide=True)


def test_does_not_keep_a_graph_that_exceeds_the_cache_size(get_graph):
    finder = GraphRouteFinder(cache_size_mb=0)

    assert get_graph(finder) is not get_graph(finder)
