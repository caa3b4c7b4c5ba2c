"""A route finder that needs no imported region."""

from sqlalchemy import Engine

from cairnbook.geodesy import accumulate_distances_m
from cairnbook.osm.snapshot import Snapshot
from cairnbook.routing.schemas import (
    Grade,
    PathGrade,
    RoutePoint,
    RouteRequest,
    RouteResponse,
    SnappedWaypoint,
)

FIXED_ELEVATION_M = 1000


class FakeRouter:
    """Joins the waypoints by straight lines at FIXED_ELEVATION_M."""

    def find_route(self, request: RouteRequest, engine: Engine, snapshot: Snapshot) -> RouteResponse:
        """Return the straight route, with an assumed grade."""
        stops = request.list_stops()
        distance_m = accumulate_distances_m(*request.get_stop_coordinates())[-1]
        return RouteResponse(
            geometry=[RoutePoint(lat=stop.lat, lon=stop.lon, ele=FIXED_ELEVATION_M) for stop in stops],
            distance_m=distance_m,
            ascent_m=0,
            descent_m=0,
            path_grades=[
                PathGrade(
                    start_idx=0,
                    end_idx=len(stops) - 1,
                    grade=Grade.T2,
                    is_assumed=True,
                    distance_m=distance_m,
                )
            ],
            challenging_segments=[],
            snapped_waypoints=[
                SnappedWaypoint(lat=waypoint.lat, lon=waypoint.lon, snap_distance_m=0, geometry_idx=index)
                for index, waypoint in enumerate(request.waypoints)
            ],
            harder_alternative=None,
        )
