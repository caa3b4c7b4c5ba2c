"""The OSM `ele` tag."""

import math
import re

METRES_PER_FOOT = 0.3048
MIN_ELEVATION_M = -450
MAX_ELEVATION_M = 8850
# A DEM flattens sharp peaks, so a correct tag may lie much further above it than below it.
MAX_HEIGHT_ABOVE_DEM_M = 300
MAX_DEPTH_BELOW_DEM_M = 150

GROUPED_NUMBER_PATTERN = re.compile(r"(?<![\d.,])(\d{1,2})[.,'’\s](\d{3}(?:\.\d+)?)(?!\d)")
DECIMAL_NUMBER_PATTERN = re.compile(r"-?\d+(?:[.,]\d+)?")
FEET_UNIT_PATTERN = re.compile(r"\s*(ft|feet|'(?!\d{3}))", re.IGNORECASE)


def parse_elevation_tag(tag: str | None, dem_elevation_m: float | None) -> float | None:
    """Return the tag's elevation in metres, or None if it is missing, unreadable or implausible.

    `dem_elevation_m` is the DEM's value at the tagged position, and None or NaN outside the DEM. It
    selects among the values of a semicolon list, and between the readings of a number such as `1.899`.
    """
    readings = (reading for value in (tag or "").split(";") for reading in _list_readings(value))
    return next((reading for reading in readings if _is_plausible(reading, dem_elevation_m)), None)


def _list_readings(value: str) -> list[float]:
    """Read the first number of `value` with a thousands separator, then with a decimal separator."""
    readings = []
    if match := GROUPED_NUMBER_PATTERN.search(value):
        readings.append(float(match[1] + match[2]) * _get_metres_per_unit(value[match.end() :]))
    if match := DECIMAL_NUMBER_PATTERN.search(value):
        readings.append(float(match[0].replace(",", ".")) * _get_metres_per_unit(value[match.end() :]))
    return readings


def _get_metres_per_unit(suffix: str) -> float:
    return METRES_PER_FOOT if FEET_UNIT_PATTERN.match(suffix) else 1


def _is_plausible(elevation_m: float, dem_elevation_m: float | None) -> bool:
    if dem_elevation_m is None or math.isnan(dem_elevation_m):
        return MIN_ELEVATION_M <= elevation_m <= MAX_ELEVATION_M
    return -MAX_DEPTH_BELOW_DEM_M <= elevation_m - dem_elevation_m <= MAX_HEIGHT_ABOVE_DEM_M
