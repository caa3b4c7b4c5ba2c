import numpy as np
import pytest
from PIL import ImageColor

from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import find_tile
from cairnbook.tiles.slope import BAND_COLORS, UNKNOWN_COLOR, render_slope_tile
from tests.tiles.tile_helpers import create_plane, decode_png


@pytest.mark.parametrize("lat", [0, 60, -60])
@pytest.mark.parametrize("uphill_azimuth", [0, 90])
def test_plane_of_37_degrees_gets_the_35_to_40_band_at_any_latitude(tmp_path, lat, uphill_azimuth):
    plane = create_plane(tmp_path, lat, 37, uphill_azimuth)

    pixels = decode_png(render_slope_tile(plane, find_tile(9, lat, 14)))

    assert (pixels == ImageColor.getcolor(BAND_COLORS[35], "RGBA")).all()


@pytest.mark.parametrize(("angle", "band"), [(30.3, 30), (34.7, 30), (40.3, 40), (45.3, 45), (70, 45)])
def test_angle_selects_its_band(tmp_path, angle, band):
    pixels = decode_png(render_slope_tile(create_plane(tmp_path, 47, angle), find_tile(9, 47, 13)))

    assert (pixels == ImageColor.getcolor(BAND_COLORS[band], "RGBA")).all()


def test_slope_below_30_degrees_is_transparent(tmp_path):
    pixels = decode_png(render_slope_tile(create_plane(tmp_path, 47, 29.7), find_tile(9, 47, 14)))

    assert not pixels[..., 3].any()


def test_missing_dem_is_hatched():
    pixels = decode_png(render_slope_tile(ElevationModel([]), find_tile(9, 47, 14)))

    is_hatch = (pixels == ImageColor.getcolor(UNKNOWN_COLOR, "RGBA")).all(axis=-1)
    assert 0.1 < is_hatch.mean() < 0.5


def test_edge_of_a_flat_dem_is_not_steep(tmp_path):
    pixels = decode_png(render_slope_tile(create_plane(tmp_path, 47, 0), find_tile(9.1, 47, 13)))

    visible_colors = np.unique(pixels[pixels[..., 3] > 0], axis=0)
    assert visible_colors.tolist() == [list(ImageColor.getcolor(UNKNOWN_COLOR, "RGBA"))]
