import pytest
from hypothesis import given
from hypothesis import strategies as st

from cairnbook.bounding_box import BoundingBox
from cairnbook.mercator import Tile, find_tile, list_tiles, project_positions, unproject_positions


def test_projects_to_epsg_3857():
    assert project_positions(180, 45) == pytest.approx((20_037_508.34, 5_621_521.49))


@given(st.floats(-180, 180), st.floats(-85, 85))
def test_unprojection_inverts_projection(lon, lat):
    assert unproject_positions(*project_positions(lon, lat)) == pytest.approx((lon, lat))


def test_tile_rows_count_from_the_north():
    assert Tile(1, 1, 0).calculate_bounds() == pytest.approx((0, 0, 180, 85.05113))


def test_position_beyond_the_grid_gets_the_nearest_tile():
    assert find_tile(180, -90, 3) == Tile(3, 7, 7)


def test_lists_the_tiles_on_both_sides_of_a_tile_edge():
    assert list_tiles(BoundingBox(-1, 10, 1, 11), 2) == [Tile(2, 1, 1), Tile(2, 2, 1)]
