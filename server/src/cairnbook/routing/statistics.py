"""Ascent, descent and challenging segments of a route. The app's equivalents share their test vectors."""

import math

import numpy as np

from cairnbook.arrays import BoolArray, FloatArray, IntArray, concatenate_ranges, find_runs
from cairnbook.routing.grades import MIN_ALPINE_GRADE
from cairnbook.routing.schemas import ChallengeReason, ChallengingSegment

ASCENT_HYSTERESIS_M = 5.0
MIN_CHALLENGE_LENGTH_M = 50
STEEP_GRADIENT = math.tan(math.radians(30))


def calculate_ascent_and_descent(elevations_m: FloatArray) -> tuple[float | None, float | None]:
    """Sum the elevation changes that reach the hysteresis; both sums are None if all elevations are NaN."""
    known_elevations_m = elevations_m[~np.isnan(elevations_m)].tolist()
    if not known_elevations_m:
        return None, None
    ascent_m = descent_m = 0.0
    reference_m = known_elevations_m[0]
    for elevation_m in known_elevations_m:
        change_m = elevation_m - reference_m
        if change_m >= ASCENT_HYSTERESIS_M:
            ascent_m += change_m
            reference_m = elevation_m
        elif change_m <= -ASCENT_HYSTERESIS_M:
            descent_m -= change_m
            reference_m = elevation_m
    return ascent_m, descent_m


def find_challenging_segments(
    distances_m: FloatArray, elevations_m: FloatArray, segment_grades: IntArray
) -> list[ChallengingSegment]:
    """Return the steep and the alpine stretches in route order. `distances_m` is cumulative."""
    masks = {
        ChallengeReason.ALPINE: segment_grades >= MIN_ALPINE_GRADE,
        ChallengeReason.STEEP: _mark_steep_segments(distances_m, elevations_m),
    }
    segments = [
        ChallengingSegment(start_idx=start, end_idx=end, reason=reason)
        for reason, mask in masks.items()
        for start, end in find_runs(mask)
        if mask[start] and distances_m[end] >= distances_m[start] + MIN_CHALLENGE_LENGTH_M
    ]
    return sorted(segments, key=lambda segment: segment.start_idx)


def _mark_steep_segments(distances_m: FloatArray, elevations_m: FloatArray) -> BoolArray:
    """Mark the line segments of each window of MIN_CHALLENGE_LENGTH_M whose mean gradient is steep."""
    ends = np.searchsorted(distances_m, distances_m + MIN_CHALLENGE_LENGTH_M)
    starts = np.flatnonzero(ends < len(distances_m))
    ends = ends[starts]
    rises_m = np.abs(elevations_m[ends] - elevations_m[starts])
    is_steep_window = rises_m > STEEP_GRADIENT * (distances_m[ends] - distances_m[starts])
    is_steep = np.zeros(len(distances_m) - 1, np.bool_)
    is_steep[concatenate_ranges(starts[is_steep_window], (ends - starts)[is_steep_window])] = True
    return is_steep
