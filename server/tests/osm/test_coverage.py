from datetime import UTC, datetime

import shapely

from cairnbook.bounding_box import BoundingBox
from cairnbook.osm.coverage import Coverage, CoveredRegion

JANUARY = datetime(2026, 1, 1, tzinfo=UTC)
JUNE = datetime(2026, 6, 1, tzinfo=UTC)
ADJACENT_REGIONS = Coverage(
    [
        CoveredRegion("west", shapely.box(0, 0, 1, 1), JANUARY),
        CoveredRegion("east", shapely.box(1, 0, 2, 1), JUNE),
    ]
)
TRIANGLE = Coverage([CoveredRegion("triangle", shapely.Polygon([(0, 0), (1, 0), (0, 1)]), JUNE)])
BORDER_BBOX = BoundingBox(0.8, 0.8, 1.2, 0.9)


def test_adjacent_regions_together_cover_a_bbox_on_their_border():
    assert ADJACENT_REGIONS.covers(BORDER_BBOX)


def test_a_bbox_outside_the_boundary_intersects_the_bounds_but_is_not_covered():
    bbox = BoundingBox(0.8, 0.8, 0.9, 0.9)

    assert (TRIANGLE.intersects(bbox), TRIANGLE.covers(bbox)) == (True, False)


def test_contains_only_the_points_within_the_boundary():
    assert (TRIANGLE.contains_point(0.1, 0.1), TRIANGLE.contains_point(0.9, 0.9)) == (True, False)


def test_import_time_is_that_of_the_oldest_intersecting_region():
    assert ADJACENT_REGIONS.get_import_time(BORDER_BBOX) == JANUARY
    assert ADJACENT_REGIONS.get_import_time(BoundingBox(1.5, 0.1, 1.6, 0.2)) == JUNE


def test_no_regions_cover_nothing():
    coverage = Coverage([])

    assert (coverage.covers(BORDER_BBOX), coverage.get_import_time(BORDER_BBOX)) == (False, None)
