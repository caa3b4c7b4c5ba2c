import pytest
import shapely

from cairnbook.osm.extract import open_extract
from cairnbook.regions.boundary import find_boundary
from tests.region_files import DEFAULT_BOUNDS, write_osm

PATH_AND_LONG_RIVER = """
    n1 x9.02 y47.02
    n2 x9.08 y47.08
    n3 x12 y49
    w1 Thighway=path Nn1,n2
    w2 Twaterway=river Nn1,n3
"""


@pytest.fixture
def find_opl_boundary(tmp_path):
    def read_boundary(opl, header_bounds):
        with open_extract(write_osm(tmp_path / "region.osm.pbf", opl, header_bounds), tmp_path) as extract:
            return find_boundary(extract)

    return read_boundary


def create_administrative_triangle(size_degrees):
    return f"""
        n1 x9 y47
        n2 x{9 + size_degrees} y47
        n3 x9 y{47 + size_degrees}
        w1 Nn1,n2,n3,n1
        r1 Ttype=boundary,boundary=administrative Mw1@outer
    """


def test_prefers_the_header_box_to_the_extent_of_the_nodes(find_opl_boundary):
    assert find_opl_boundary(PATH_AND_LONG_RIVER, DEFAULT_BOUNDS).bounds == DEFAULT_BOUNDS


def test_uses_the_extent_of_the_highways_without_a_header_box(find_opl_boundary):
    boundary = find_opl_boundary(PATH_AND_LONG_RIVER, None)

    assert boundary.bounds == pytest.approx((9.02, 47.02, 9.08, 47.08), abs=0.002)


def test_uses_the_extent_of_the_nodes_without_highways(find_opl_boundary):
    assert find_opl_boundary("n1 x9.05 y47.05", None).contains(shapely.Point(9.05, 47.05))


def test_follows_the_country_border_that_fills_the_header_box(find_opl_boundary):
    boundary = find_opl_boundary(create_administrative_triangle(0.1), DEFAULT_BOUNDS)

    assert boundary.equals(shapely.Polygon([(9, 47), (9.1, 47), (9, 47.1)]))


def test_ignores_a_municipality_inside_the_header_box(find_opl_boundary):
    boundary = find_opl_boundary(create_administrative_triangle(0.05), DEFAULT_BOUNDS)

    assert boundary.equals(shapely.box(*DEFAULT_BOUNDS))
