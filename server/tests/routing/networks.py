"""Small networks in metres east and north of an origin, built into graph tiles without a database."""

import math

import numpy as np
import pytest
import shapely

from cairnbook.bounding_box import BoundingBox
from cairnbook.geodesy import METRES_PER_DEGREE
from cairnbook.mercator import find_tile, list_tiles
from cairnbook.routing.elevation_profile import SpotHeight
from cairnbook.routing.errors import RouteError
from cairnbook.routing.geometry import GRAPH_ZOOM
from cairnbook.routing.graph import join_graph_tiles
from cairnbook.routing.graph_tile import decode_graph_tile, encode_graph_tile
from cairnbook.routing.planner import check_request_limits, plan_route
from cairnbook.routing.schemas import RouteRequest
from cairnbook.routing.tile_builder import build_graph_tile
from cairnbook.routing.way_network import Way

# Four tiles meet at (250, 250), so that most networks cross a tile border.
CORNER_OFFSET_M = 250
CORNER = find_tile(9.07, 47.05, GRAPH_ZOOM).calculate_bounds()
METRES_PER_DEGREE_LON = METRES_PER_DEGREE * math.cos(math.radians(CORNER.south))


def convert_to_lon_lat(x, y):
    lon = CORNER.west + (x - CORNER_OFFSET_M) / METRES_PER_DEGREE_LON
    lat = CORNER.south + (y - CORNER_OFFSET_M) / METRES_PER_DEGREE
    return round(lon, 7), round(lat, 7)


def convert_to_metres(lon, lat):
    x = (lon - CORNER.west) * METRES_PER_DEGREE_LON + CORNER_OFFSET_M
    return x, (lat - CORNER.south) * METRES_PER_DEGREE + CORNER_OFFSET_M


def create_waypoints(*positions):
    return [dict(zip(("lon", "lat"), convert_to_lon_lat(*position), strict=True)) for position in positions]


def create_way(*positions, grade=2, cost_factor=1, is_off_ground=False):
    """Ways that have a position in common share a node there."""
    geometry = shapely.LineString([convert_to_lon_lat(*position) for position in positions])
    return Way(geometry, [hash(position) for position in positions], grade, cost_factor, is_off_ground)


def create_spot_height(position, elevation_m):
    lon, lat = convert_to_lon_lat(*position)
    return SpotHeight(lat, lon, elevation_m)


def encode_tiles(ways, terrain=lambda x, y: np.full_like(x, 1000), spot_heights=()):
    """`terrain` maps arrays of x and y to elevations."""
    bounds = BoundingBox(*shapely.total_bounds([way.geometry for way in ways]))
    tiles = (
        build_graph_tile(
            tile_id, ways, spot_heights, lambda lons, lats: terrain(*convert_to_metres(lons, lats))
        )
        for tile_id in list_tiles(bounds, GRAPH_ZOOM)
    )
    return [encode_graph_tile(tile) for tile in tiles if tile]


def create_graph(*ways, **options):
    return join_graph_tiles([decode_graph_tile(data) for data in encode_tiles(ways, **options)])


def find_route(graph, *positions, **options):
    request = RouteRequest(waypoints=create_waypoints(*positions), **options)
    check_request_limits(request)
    return plan_route(graph, request)


def get_route_error(graph, *positions, **options):
    with pytest.raises(RouteError) as error:
        find_route(graph, *positions, **options)
    return error.value.body


def list_positions(route):
    return [tuple(map(round, convert_to_metres(point["lon"], point["lat"]))) for point in route.geometry]
