"""Writes vectors.json, which keeps the app's router equal to the server's.

Run `python -m tests.routing.write_vectors` after an intended change of the routing rules or the tile format.
"""

import base64
import json
from pathlib import Path

import numpy as np

from cairnbook.routing.errors import RouteError
from cairnbook.routing.graph import join_graph_tiles
from cairnbook.routing.graph_tile import decode_graph_tile
from cairnbook.routing.planner import check_request_limits, plan_route
from cairnbook.routing.schemas import RouteRequest
from tests.routing.networks import create_way, create_waypoints, encode_tiles

VECTORS_PATH = Path(__file__).with_name("vectors.json")

WAYS = [
    # A ring with a parallel edge.
    create_way((0, 0), (500, 0), (800, 0), (1000, 0), grade=1, cost_factor=1.3),
    create_way((500, 0), (650, -60), (800, 0), grade=None),
    create_way((1000, 0), (1000, 400), (1000, 700), (0, 700)),
    create_way((0, 0), (0, 700), grade=3),
    # A steep T4 summit path.
    create_way((1000, 700), (1000, 1000), grade=4),
    # A T6, a T4 and a long T2 way to one node.
    create_way((0, 0), (-600, 0), grade=6),
    create_way((0, 0), (-300, 120), (-600, 0), grade=4),
    create_way((0, 0), (0, -800), (-600, -800), (-600, 0)),
    # A way that leaves the DEM, and a closed way at its end.
    create_way((1000, 400), (1800, 400)),
    create_way((1800, 400), (2000, 400), (2000, 600), (1800, 600), (1800, 400)),
    # Two disconnected ways.
    create_way((400, 600), (500, 600)),
    create_way((-900, 1400), (-800, 1400)),
]
CASES = [
    ("snaps between vertices", [(107, 80), (1040, 333)], {}),
    ("walks edges backward", [(1040, 333), (107, 80)], {}),
    ("stays on one edge", [(420, 710), (810, 690)], {}),
    ("visits a waypoint in between", [(100, 0), (0, 500), (1000, 100)], {}),
    ("joins equal waypoints", [(100, 0), (100, 0)], {}),
    ("returns on another way", [(100, 0), (900, 700)], {"roundTrip": True}),
    ("turns back where no short loop exists", [(100, 0), (400, 0)], {"roundTrip": True}),
    ("completes a closed way on a round trip", [(1850, 400), (2000, 590)], {"roundTrip": True}),
    ("crosses the ends of a closed way", [(1850, 400), (1800, 450)], {}),
    ("leaves the DEM", [(1000, 0), (2000, 500)], {}),
    ("marks steep and alpine segments", [(1000, 400), (1000, 1000)], {"maxGrade": "T4"}),
    ("does not mark a short alpine step", [(1000, 400), (1000, 740)], {"maxGrade": "T4"}),
    ("offers the easiest harder alternative", [(100, 0), (-600, 0)], {}),
    ("takes the hardest way that is allowed", [(100, 0), (-600, 0)], {"maxGrade": "T6"}),
    ("snaps beside a path above the limit", [(1000, 0), (1000, 740)], {}),
    ("skips a disconnected edge", [(1000, 0), (450, 590)], {}),
    ("refuses a summit above the limit", [(0, 0), (1000, 1000)], {}),
    ("refuses a disconnected start", [(-850, 1400), (0, 0)], {}),
    ("refuses a waypoint far from a path", [(0, 0), (1500, -900)], {}),
    ("refuses a long straight line", [(0, 0), (0, 160_000)], {"roundTrip": True}),
]


def calculate_terrain(x, y):
    elevations_m = 1000 + 0.1 * y + 15 * np.sin(x / 120) + 0.8 * np.maximum(y - 800, 0)
    return np.where(x < 1500, elevations_m, np.nan)


def summarize_result(tiles, request_body):
    """Return the error without its message, or the route with its middle point in place of its geometry."""
    graph = join_graph_tiles([decode_graph_tile(base64.b64decode(tile)) for tile in tiles])
    request = RouteRequest.model_validate(request_body)
    try:
        check_request_limits(request)
        route = plan_route(graph, request)
    except RouteError as error:
        return error.body.model_dump(mode="json", by_alias=True, exclude={"message"})
    summary = route.model_dump(mode="json", by_alias=True, exclude={"geometry"})
    return summary | {"middlePoint": route.geometry[len(route.geometry) // 2]}


def encode_network():
    return [base64.b64encode(data).decode() for data in encode_tiles(WAYS, calculate_terrain)]


def round_numbers(value, key=None):
    """Round coordinates to 7 decimals and metres to 1, which hides differences between math libraries."""
    if isinstance(value, dict):
        return {name: round_numbers(item, name) for name, item in value.items()}
    if isinstance(value, list):
        return [round_numbers(item) for item in value]
    return round(value, 7 if key in ("lat", "lon") else 1) if isinstance(value, float) else value


if __name__ == "__main__":
    tiles = encode_network()
    cases = []
    for name, positions, options in CASES:
        request_body = {
            "waypoints": create_waypoints(*positions),
            "roundTrip": False,
            "maxGrade": "T3",
        } | options
        expected = round_numbers(summarize_result(tiles, request_body))
        cases.append({"name": name, "request": request_body, "expected": expected})
    VECTORS_PATH.write_text(json.dumps({"tiles": tiles, "cases": cases}, indent=2) + "\n", encoding="utf-8")
