import numpy as np
import pytest

from cairnbook.mercator import find_tile
from cairnbook.tiles.terrain import render_terrain_tile
from tests.tiles.tile_helpers import create_plane, decode_png

TILE = find_tile(9, 47, 13)


def render_elevations(elevation, tile):
    return decode_png(render_terrain_tile(elevation, tile))[..., :3] @ (256, 1, 1 / 256) - 32768


def test_decodes_to_the_dem_above_and_below_sea_level(tmp_path):
    plane = create_plane(tmp_path, 47, 30)
    expected = plane.read_mercator_grid(TILE.calculate_mercator_bounds(), 256, 256)

    assert expected.min() < 0 < expected.max()
    np.testing.assert_allclose(render_elevations(plane, TILE), expected, atol=0.1)


def test_gentle_slope_has_no_terraces(tmp_path):
    elevations = render_elevations(create_plane(tmp_path, 47, 1, uphill_azimuth_degrees=90), TILE)

    assert np.diff(elevations, axis=1).min() > 0


def test_slope_continues_across_a_tile_edge(tmp_path):
    plane = create_plane(tmp_path, 47, 30, uphill_azimuth_degrees=90)

    row = np.hstack([render_elevations(plane, tile)[0] for tile in (TILE, TILE._replace(x=TILE.x + 1))])

    assert np.ptp(np.diff(row)) < 0.3


def test_edge_of_the_dem_is_no_cliff(tmp_path):
    elevations = render_elevations(create_plane(tmp_path, 47, 0), find_tile(9.1, 47.1, 12))

    assert (elevations.min(), elevations.max()) == pytest.approx((1000, 1000))
