import pytest
import shapely

from cairnbook.mercator import find_tile
from cairnbook.tiles.sea import MAX_VERTEX_COUNT, build_sea_polygons
from tests.tiles.tile_helpers import fetch_properties

BOUNDARY = shapely.box(0, 0, 10, 10)


def test_sea_lies_on_the_right_of_a_coastline():
    coastlines = [shapely.LineString([(3, -1), (3, 5)]), shapely.LineString([(3, 5), (3, 11)])]

    [sea] = build_sea_polygons(coastlines, BOUNDARY)

    assert sea.equals(shapely.box(3, 0, 10, 10))


def test_sea_around_a_detailed_island_is_split_into_small_pieces():
    island = shapely.orient_polygons(shapely.Point(5, 5).buffer(2, quad_segs=MAX_VERTEX_COUNT))

    pieces = list(build_sea_polygons([shapely.LineString(island.exterior)], BOUNDARY))

    assert shapely.area(pieces).sum() == pytest.approx(BOUNDARY.area - island.area)
    assert shapely.get_num_coordinates(pieces).max() <= MAX_VERTEX_COUNT


@pytest.mark.parametrize("positions", [[(3, -1), (3, 5)], [(20, 0), (20, 10)]])
def test_broken_or_distant_coastline_gives_no_sea(positions):
    assert list(build_sea_polygons([shapely.LineString(positions)], BOUNDARY)) == []


def test_tile_off_the_coast_is_water(client, import_map):
    import_map("n1 x9.05 y46.9\nn2 x9.05 y47.2\nw1 Tnatural=coastline Nn1,n2")

    assert fetch_properties(client, find_tile(9.09, 47.05, 14), "water") == [{"kind": "sea"}]
    assert fetch_properties(client, find_tile(9.01, 47.05, 14), "water") == []
