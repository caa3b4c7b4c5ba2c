from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
from rasterio.warp import transform_bounds

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.model import ElevationModel
from tests.region_files import DEFAULT_BOUNDS, FLAT_ELEVATIONS, write_dem

RANDOM_LONS, RANDOM_LATS = np.random.default_rng(1).uniform([9.001, 47.001], [9.099, 47.099], (200, 2)).T


def calculate_plane_elevation(lon, lat):
    return 1000 + (lon - 9) * 1000 + (lat - 47) * 10_000


@pytest.fixture
def plane(tmp_path, store_dem):
    centres = np.linspace(0.0005, 0.0995, 100)
    elevations = calculate_plane_elevation(*np.meshgrid(9 + centres, 47.1 - centres))
    return ElevationModel([store_dem(write_dem(tmp_path / "plane.tif", elevations))])


def test_sample_interpolates_between_pixel_centres_in_all_windows(plane, monkeypatch):
    monkeypatch.setattr("cairnbook.elevation.raster.SAMPLE_WINDOW_SIZE", 16)

    elevations = plane.sample_points(RANDOM_LONS, RANDOM_LATS)

    assert elevations == pytest.approx(calculate_plane_elevation(RANDOM_LONS, RANDOM_LATS))


def test_sample_is_nan_outside_the_dem(plane):
    assert np.isnan(plane.sample_points([8.9999, 9.05, np.nan], [47.05, 47.1001, 47.05])).all()


def test_sample_is_nan_without_any_dem():
    assert np.isnan(ElevationModel([]).sample_points(9.05, 47.05))


def test_concurrent_samples_equal_sequential_ones(plane):
    with ThreadPoolExecutor(8) as executor:
        elevations = list(executor.map(plane.sample_points, RANDOM_LONS, RANDOM_LATS))

    assert np.array_equal(elevations, plane.sample_points(RANDOM_LONS, RANDOM_LATS))


def test_mercator_grid_holds_pixel_centres_north_row_first(plane):
    bounds_m = transform_bounds("EPSG:4326", "EPSG:3857", *DEFAULT_BOUNDS)

    elevations = plane.read_mercator_grid(bounds_m, 2, 2)

    assert elevations == pytest.approx(np.array([[1775, 1825], [1275, 1325]]), abs=0.5)


def test_coarse_grid_averages_the_pixels(tmp_path, store_dem):
    stripes = np.tile([0, 200], (128, 64))
    model = ElevationModel([store_dem(write_dem(tmp_path / "stripes.tif", stripes))])

    elevations = model.sample_grid(np.linspace(9.01, 9.09, 7), np.linspace(47.09, 47.01, 7))

    assert elevations == pytest.approx(100)


def test_grid_joins_adjacent_regions_and_is_nan_beyond_them(tmp_path, store_dem):
    east_bounds = BoundingBox(9.1, 47, 9.2, 47.1)
    west_path = store_dem(write_dem(tmp_path / "west.tif"))
    east_path = store_dem(
        write_dem(tmp_path / "east.tif", FLAT_ELEVATIONS * 2, east_bounds), bounds=east_bounds
    )

    [row] = ElevationModel([west_path, east_path]).sample_grid(
        np.array([9.05, 9.1, 9.15, 9.21]), np.array([47.05])
    )

    assert row == pytest.approx([1000, 1500, 2000, np.nan], nan_ok=True)


def test_finest_resolution_wins_where_regions_overlap(tmp_path, store_dem):
    coarse_path = store_dem(write_dem(tmp_path / "coarse.tif", np.full((10, 10), 1000)))
    fine_path = store_dem(write_dem(tmp_path / "fine.tif", np.full((20, 20), 2000)))

    assert ElevationModel([coarse_path, fine_path]).sample_points(9.05, 47.05) == 2000
