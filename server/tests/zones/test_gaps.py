import pytest
from shapely import LineString, Point, box

from cairnbook.zones.gaps import calculate_gap

REGION = box(0, 0, 10, 10)
CUT_OUTLINES = {
    "ends outside the region": [LineString([(11, 4), (8, 4), (8, 6)]), LineString([(8, 6), (11, 6)])],
    "ends before the border": [LineString([(9.5, 4), (8, 4), (8, 6), (9.5, 6)])],
    "one ring of several": [LineString(box(8, 4, 9.5, 6).exterior)],
}


@pytest.mark.parametrize("name", CUT_OUTLINES)
def test_the_gap_is_the_small_side_of_the_outline(name):
    gap = calculate_gap(CUT_OUTLINES[name], REGION)

    assert (gap.contains(Point(9, 5)), gap.contains(Point(7, 5))) == (True, False)


def test_both_sides_are_a_gap_if_both_are_large():
    assert calculate_gap([LineString([(3, -1), (3, 11)])], REGION).equals(REGION)


@pytest.mark.parametrize("lines", [[], [LineString([(11, 1), (11, 9)])]])
def test_a_zone_outside_the_region_leaves_no_gap(lines):
    assert calculate_gap(lines, REGION).is_empty
