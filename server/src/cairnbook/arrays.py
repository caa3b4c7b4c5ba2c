"""NumPy array types and index helpers."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
FloatArray = NDArray[np.floating[Any]]
IntArray = NDArray[np.integer[Any]]


def concatenate_ranges(starts: IntArray, counts: IntArray) -> IntArray:
    """Concatenate `range(start, start + count)` for each pair of `starts` and `counts`."""
    output_starts = np.cumsum(counts) - counts
    indexes: IntArray = np.repeat(starts - output_starts, counts) + np.arange(counts.sum())
    return indexes


def find_runs(values: NDArray[Any]) -> list[tuple[int, int]]:
    """Return the half-open index range of each run of equal `values`."""
    boundaries = (np.flatnonzero(values[1:] != values[:-1]) + 1).tolist()
    return list(zip([0, *boundaries], [*boundaries, len(values)], strict=True))
