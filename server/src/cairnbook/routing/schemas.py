"""Request and response bodies of POST /route."""

from enum import StrEnum
from typing import Self

import numpy as np
from pydantic import Field, model_validator
from typing_extensions import TypedDict

from cairnbook.arrays import FloatArray
from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import ErrorBody
from cairnbook.schemas import ApiModel, LatLon


class Grade(StrEnum):
    """SAC hiking scale."""

    T1 = "T1"
    T2 = "T2"
    T3 = "T3"
    T4 = "T4"
    T5 = "T5"
    T6 = "T6"


class ChallengeReason(StrEnum):
    """`steep`: gradient along the path over 30°. `alpine`: grade T4 or higher."""

    STEEP = "steep"
    ALPINE = "alpine"


class RouteRequest(ApiModel):
    """Waypoints in walking order. `bbox` (w, s, e, n) restricts the search."""

    waypoints: list[LatLon] = Field(min_length=2)
    round_trip: bool = False
    bbox: tuple[float, float, float, float] | None = None
    max_grade: Grade = Grade.T3

    @model_validator(mode="after")
    def check_bbox(self) -> Self:
        """Require `bbox` to be valid and to contain every waypoint."""
        if self.bbox is None:
            return self
        bounds = BoundingBox(*self.bbox)
        if not bounds.is_valid():
            raise ValueError("bbox needs -180 <= w < e <= 180 and -90 <= s < n <= 90")
        if not all(bounds.contains_point(item.lon, item.lat) for item in self.waypoints):
            raise ValueError("bbox must contain every waypoint")
        return self

    def list_stops(self) -> list[LatLon]:
        """Return the waypoints, followed by the first one again on a round trip."""
        return [*self.waypoints, self.waypoints[0]] if self.round_trip else self.waypoints

    def get_stop_coordinates(self) -> tuple[FloatArray, FloatArray]:
        """Return the latitudes and the longitudes of `list_stops`."""
        stops = self.list_stops()
        return np.array([stop.lat for stop in stops]), np.array([stop.lon for stop in stops])


# A route has hundreds of points, and a validated model for each would cost more than the search.
class RoutePoint(TypedDict):
    """A vertex of the route; `ele` is in metres above sea level, or null outside the DEM."""

    lat: float
    lon: float
    ele: float | None


class PathGrade(ApiModel):
    """A range of `geometry` with one grade. An untagged path has grade T2 and `isAssumed`."""

    start_idx: int
    end_idx: int
    grade: Grade
    is_assumed: bool
    distance_m: float


class ChallengingSegment(ApiModel):
    """A range of `geometry` of at least 50 m that is steep or alpine."""

    start_idx: int
    end_idx: int
    reason: ChallengeReason


class SnappedWaypoint(ApiModel):
    """The point of the route that stands for a requested waypoint."""

    lat: float
    lon: float
    snap_distance_m: float
    geometry_idx: int


class HarderAlternative(ApiModel):
    """A much shorter route that `maxGrade` excludes."""

    grade: Grade
    distance_m: float


class RouteResponse(ApiModel):
    """A route through all waypoints."""

    geometry: list[RoutePoint]
    distance_m: float
    ascent_m: float | None
    descent_m: float | None
    path_grades: list[PathGrade]
    challenging_segments: list[ChallengingSegment]
    snapped_waypoints: list[SnappedWaypoint]
    harder_alternative: HarderAlternative | None


class RouteErrorBody(ErrorBody):
    """A refused route, with the waypoint that caused it or the grade that would allow it."""

    waypoint_index: int | None = None
    required_grade: Grade | None = None
