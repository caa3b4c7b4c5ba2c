import math

import numpy as np
import pytest

from cairnbook.routing.statistics import calculate_ascent_and_descent, find_challenging_segments


def list_challenges(angles_degrees, grades=None):
    """Each item of `angles_degrees` and `grades` describes a line segment of 10 m."""
    elevations_m = np.cumsum([0, *(10 * math.tan(math.radians(angle)) for angle in angles_degrees)])
    distances_m = 10.0 * np.arange(len(elevations_m))
    segments = find_challenging_segments(
        distances_m, elevations_m, np.array(grades or [2] * len(angles_degrees))
    )
    return [(segment.start_idx, segment.end_idx, segment.reason) for segment in segments]


@pytest.mark.parametrize(
    ("elevations_m", "expected_sums_m"),
    [
        ([100, 104, 100, 104], (0, 0)),
        ([100, 103, 106, 109, 112], (12, 0)),
        ([100, 120, 110], (20, 10)),
        ([100, math.nan, 110], (10, 0)),
    ],
)
def test_sums_elevation_changes_of_at_least_5_m(elevations_m, expected_sums_m):
    assert calculate_ascent_and_descent(np.array(elevations_m, float)) == expected_sums_m


@pytest.mark.parametrize("angle", [31, -31])
def test_50_m_at_more_than_30_degrees_are_steep(angle):
    assert list_challenges([0] * 5 + [angle] * 5 + [0] * 5) == [(5, 10, "steep")]


@pytest.mark.parametrize("angles_degrees", [[31] * 4, [29] * 10])
def test_a_shorter_or_flatter_stretch_is_not_steep(angles_degrees):
    assert list_challenges([0] * 5 + angles_degrees + [0] * 5) == []


def test_only_alpine_stretches_of_at_least_50_m_are_challenging():
    assert list_challenges([0] * 10, grades=[4, 4, 4, 4, 3, 4, 4, 5, 5, 6]) == [(5, 10, "alpine")]
