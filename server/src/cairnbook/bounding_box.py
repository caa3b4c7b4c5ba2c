"""The bounding box type and the `bbox` query parameter."""

from typing import Annotated, NamedTuple

from fastapi import Depends, Query

from cairnbook.errors import ApiError, ErrorCode

MAX_BBOX_SPAN_DEGREES = 1.0


class BoundingBox(NamedTuple):
    """A WGS 84 rectangle in degrees that does not cross the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    def is_valid(self) -> bool:
        """Return whether the edges are in range and enclose an area."""
        return -180 <= self.west < self.east <= 180 and -90 <= self.south < self.north <= 90

    def contains_point(self, lon: float, lat: float) -> bool:
        """Return whether the position lies inside or on an edge."""
        return self.west <= lon <= self.east and self.south <= lat <= self.north

    def overlaps(self, other: "BoundingBox") -> bool:
        """Return whether the boxes share an area; a common edge does not count."""
        return self.clip(other).is_valid()

    def clip(self, other: "BoundingBox") -> "BoundingBox":
        """Return the intersection with `other`, which is invalid unless the boxes overlap."""
        return BoundingBox(
            max(self.west, other.west),
            max(self.south, other.south),
            min(self.east, other.east),
            min(self.north, other.north),
        )

    def expand(self, degrees: float) -> "BoundingBox":
        """Return the box with a margin of `degrees` on each side."""
        return BoundingBox(
            self.west - degrees, self.south - degrees, self.east + degrees, self.north + degrees
        )


async def parse_bbox(
    bbox: Annotated[
        str, Query(description="w,s,e,n in degrees", max_length=120, examples=["9.5,47,9.75,47.25"])
    ],
) -> BoundingBox:
    """Parse and limit the `bbox` query parameter."""
    try:
        west, south, east, north = (float(part) for part in bbox.split(","))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "bbox must be four numbers: w,s,e,n.") from error
    bounds = BoundingBox(west, south, east, north)
    if not bounds.is_valid():
        raise ApiError(ErrorCode.INVALID_REQUEST, "bbox needs -180 <= w < e <= 180 and -90 <= s < n <= 90.")
    # Rounding removes the floating-point error of a span such as 8.3 - 7.3.
    if round(max(east - west, north - south), 9) > MAX_BBOX_SPAN_DEGREES:
        raise ApiError(ErrorCode.BBOX_TOO_LARGE, f"bbox may span at most {MAX_BBOX_SPAN_DEGREES}° per side.")
    return bounds


BoundingBoxDependency = Annotated[BoundingBox, Depends(parse_bbox)]
