import numpy as np
import pytest
import shapely
from geoalchemy2.shape import to_shape
from sqlalchemy import select

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.model import ElevationModel
from cairnbook.mercator import find_tile, unproject_positions
from cairnbook.regions.importer import delete_region
from cairnbook.tiles.contours import CONTOUR_CELL_ZOOM, import_contours, trace_contours
from cairnbook.tiles.models import Contour
from tests.region_files import import_opl, write_dem
from tests.tiles.tile_helpers import create_plane

CELL = find_tile(9, 47, CONTOUR_CELL_ZOOM)


@pytest.fixture
def import_slope(engine, settings, import_steps):
    """Imports a part, from `west` to `east`, of a slope that rises northwards from 1,005 to 1,055 m."""
    import_steps.append(("Contours", import_contours))
    elevations = np.linspace([1055] * 10, [1005] * 10, 10)
    return lambda name, west, east: import_opl(
        engine, settings, f"n1 x{west} y47", name, BoundingBox(west, 47, east, 47.01), elevations
    )


def load_contour(engine, ele):
    with engine.connect() as connection:
        geometries = connection.scalars(select(Contour.geometry).where(Contour.ele == ele))
        return shapely.GeometryCollection([to_shape(geometry) for geometry in geometries])


def test_lines_follow_every_20_m_of_elevation(tmp_path):
    plane = create_plane(tmp_path, 47, 5)

    contours = dict(trace_contours(plane, CELL))

    assert set(np.diff(list(contours))) == {20}
    for ele, lines in contours.items():
        elevations = plane.sample_points(*unproject_positions(*shapely.get_coordinates(lines).T))
        np.testing.assert_allclose(elevations, ele, atol=0.1)


def test_lines_of_neighbouring_cells_join_on_rough_terrain(tmp_path):
    elevations = np.random.default_rng(1).uniform(900, 1100, (60, 60))
    elevation = ElevationModel([write_dem(tmp_path / "dem.tif", elevations, CELL.calculate_bounds(2))])
    edge_x = CELL.calculate_mercator_bounds()[2]

    def list_edge_crossings(cell):
        points = shapely.get_coordinates(dict(trace_contours(elevation, cell))[1000])
        return sorted(points[np.isclose(points[:, 0], edge_x, rtol=0, atol=1e-3), 1])

    assert len(list_edge_crossings(CELL)) > 2
    assert list_edge_crossings(CELL) == pytest.approx(
        list_edge_crossings(CELL._replace(x=CELL.x + 1)), abs=0.01
    )


def test_flat_ground_at_a_contour_elevation_has_no_lines(tmp_path):
    assert list(trace_contours(create_plane(tmp_path, 47, 0), CELL)) == []


def test_overlapping_regions_hold_each_line_once(engine, import_slope):
    import_slope("west", 9.0, 9.04)
    import_slope("east", 9.02, 9.06)

    assert load_contour(engine, 1020).length == pytest.approx(0.06 * 111_320, rel=0.01)


def test_deleting_a_region_keeps_the_lines_of_an_overlapping_one(engine, settings, import_slope):
    import_slope("west", 9.0, 9.04)
    import_slope("east", 9.02, 9.06)

    delete_region(engine, settings.data_directory, "east")

    assert load_contour(engine, 1020).length == pytest.approx(0.04 * 111_320, rel=0.01)


def test_reimport_with_other_bounds_removes_the_old_lines(engine, import_slope):
    import_slope("region", 9.0, 9.04)
    import_slope("region", 10.0, 10.04)

    assert load_contour(engine, 1020).bounds[0] == pytest.approx(10 * 111_320, abs=50)
