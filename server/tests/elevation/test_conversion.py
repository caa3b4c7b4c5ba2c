import zipfile

import numpy as np
import pytest
from rasterio.warp import transform_bounds

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.model import ElevationModel
from cairnbook.errors import OperatorError
from tests.region_files import DEFAULT_BOUNDS, FLAT_ELEVATIONS, write_dem

VOID = -32768


def test_keeps_the_source_values_across_chunks(tmp_path, store_dem, monkeypatch):
    monkeypatch.setattr("cairnbook.elevation.conversion.CHUNK_SIZE", 6)
    elevations = np.random.default_rng(1).uniform(500, 3000, (10, 10))
    centres = np.linspace(0.005, 0.095, 10)

    model = ElevationModel([store_dem(write_dem(tmp_path / "dem.tif", elevations))])

    assert model.sample_grid(9 + centres, 47.1 - centres) == pytest.approx(elevations, abs=0.01)


@pytest.mark.parametrize("declared_nodata", [VOID, None])
def test_fills_an_enclosed_void(tmp_path, store_dem, declared_nodata):
    elevations = FLAT_ELEVATIONS.copy()
    elevations[3:7, 3:7] = VOID

    model = ElevationModel([store_dem(write_dem(tmp_path / "dem.tif", elevations, nodata=declared_nodata))])

    assert model.sample_points(9.05, 47.05) == pytest.approx(1000)


def test_the_centre_of_a_void_beyond_the_search_distance_stays_unknown(tmp_path, store_dem, monkeypatch):
    monkeypatch.setattr("cairnbook.elevation.conversion.CHUNK_PADDING", 2)
    elevations = FLAT_ELEVATIONS.copy()
    elevations[1:9, 1:9] = VOID

    model = ElevationModel([store_dem(write_dem(tmp_path / "dem.tif", elevations, nodata=VOID))])

    assert model.sample_points([9.015, 9.05], [47.05, 47.05]) == pytest.approx([1000, np.nan], nan_ok=True)


def test_does_not_extrapolate_beyond_the_outline_of_the_data(tmp_path, store_dem):
    elevations = FLAT_ELEVATIONS.copy()
    elevations[:, 5:] = VOID

    model = ElevationModel([store_dem(write_dem(tmp_path / "dem.tif", elevations, nodata=VOID))])

    assert np.isnan(model.sample_points(9.08, 47.05))


def test_reads_a_zipped_hgt_file_with_a_void(tmp_path, store_dem):
    elevations = np.full((1201, 1201), 1500, ">i2")
    elevations[1135:1145, 55:65] = VOID
    with zipfile.ZipFile(tmp_path / "N47E009.hgt.zip", "w") as archive:
        archive.writestr("N47E009.hgt", elevations.tobytes())

    model = ElevationModel([store_dem(tmp_path / "N47E009.hgt.zip")])

    assert model.sample_points(9.05, 47.05) == pytest.approx(1500)


def test_reprojects_a_dem_in_a_national_grid(tmp_path, store_dem):
    swiss_bounds = transform_bounds("EPSG:4326", "EPSG:2056", *DEFAULT_BOUNDS)
    elevations = np.tile(np.linspace(1000, 2000, 100), (100, 1))

    model = ElevationModel(
        [store_dem(write_dem(tmp_path / "dem.tif", elevations, swiss_bounds, "EPSG:2056"))]
    )

    assert model.sample_points(9.05, 47.05) == pytest.approx(1500, abs=5)


def test_interpolates_across_the_seam_of_two_source_tiles(tmp_path, store_dem):
    west_path = write_dem(tmp_path / "west.tif", FLAT_ELEVATIONS, BoundingBox(9, 47, 9.05, 47.1))
    east_path = write_dem(tmp_path / "east.tif", FLAT_ELEVATIONS + 100, BoundingBox(9.05, 47, 9.1, 47.1))

    model = ElevationModel([store_dem(west_path, east_path)])

    assert model.sample_points([9.01, 9.05, 9.09], [47.05] * 3) == pytest.approx([1000, 1050, 1100])


def test_clips_the_dem_to_the_region_plus_a_margin(tmp_path, store_dem):
    source_path = write_dem(tmp_path / "dem.tif", np.full((100, 100), 1000), BoundingBox(9, 47, 10, 48))

    model = ElevationModel([store_dem(source_path)])

    assert model.sample_points([9.14, 9.2], [47.05, 47.05]) == pytest.approx([1000, np.nan], nan_ok=True)


def test_rejects_a_dem_of_another_area(tmp_path, store_dem):
    with pytest.raises(OperatorError, match="does not overlap"):
        store_dem(write_dem(tmp_path / "dem.tif", bounds=BoundingBox(20, 47, 21, 48)))


def test_rejects_a_raster_without_a_coordinate_reference_system(tmp_path, store_dem):
    with pytest.raises(OperatorError, match="coordinate reference system"):
        store_dem(write_dem(tmp_path / "dem.tif", crs=None))


def test_rejects_a_file_that_is_no_raster(tmp_path, store_dem):
    (tmp_path / "dem.tif").write_text("<html>Not found</html>")

    with pytest.raises(OperatorError, match="not a readable DEM"):
        store_dem(tmp_path / "dem.tif")


def test_rejects_a_truncated_file(tmp_path, store_dem):
    path = write_dem(tmp_path / "dem.tif", np.full((200, 200), 1000))
    path.write_bytes(path.read_bytes()[:50_000])

    with pytest.raises(OperatorError, match="truncated"):
        store_dem(path)
