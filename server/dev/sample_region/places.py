"""The named places of places.json, and the local coordinate system of the generator."""

import math
from pathlib import Path

from cairnbook.bounding_box import BoundingBox
from cairnbook.schemas import ApiModel, LatLon

# Metres east and north of the region's south-west corner.
Position = tuple[float, float]


class Place(LatLon):
    """A named place. The terrain is adjusted to `ele_m` where that is set."""

    name: str
    kind: str
    ele_m: float | None


class SampleRegion(ApiModel):
    """Content of places.json."""

    name: str
    bbox: BoundingBox
    places: dict[str, Place]


SAMPLE_REGION = SampleRegion.model_validate_json(Path(__file__).with_name("places.json").read_bytes())
PLACES = SAMPLE_REGION.places
BOUNDS = SAMPLE_REGION.bbox

METRES_PER_DEGREE_LAT = 111_195
METRES_PER_DEGREE_LON = METRES_PER_DEGREE_LAT * math.cos(math.radians((BOUNDS.south + BOUNDS.north) / 2))
WIDTH_M = (BOUNDS.east - BOUNDS.west) * METRES_PER_DEGREE_LON
HEIGHT_M = (BOUNDS.north - BOUNDS.south) * METRES_PER_DEGREE_LAT


def get_position(location: str | Position) -> Position:
    """Return the local position of a key of PLACES; a Position is returned as it is."""
    if not isinstance(location, str):
        return location
    place = PLACES[location]
    x = (place.lon - BOUNDS.west) * METRES_PER_DEGREE_LON
    return x, (place.lat - BOUNDS.south) * METRES_PER_DEGREE_LAT


def convert_to_lon_lat(x: float, y: float) -> tuple[float, float]:
    """Convert a local position to WGS 84 degrees."""
    return BOUNDS.west + x / METRES_PER_DEGREE_LON, BOUNDS.south + y / METRES_PER_DEGREE_LAT
