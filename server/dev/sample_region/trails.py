"""The trail network. Switchbacks result from a least-cost search that penalises steep steps."""

import math
from itertools import product
from typing import NamedTuple

import numpy as np
import shapely
from scipy import sparse
from scipy.sparse.csgraph import dijkstra

from dev.sample_region.grid import CELL_SIZE_M, FloatArray, create_noise, get_cell, round_corners
from dev.sample_region.osm_writer import Feature, Tags
from dev.sample_region.places import Position, get_position
from dev.sample_region.skeleton import Vertex, create_skeleton_line
from dev.sample_region.terrain import create_lake_field
from dev.sample_region.village import EAST_TRAILHEAD, NORTH_TRAILHEAD, WEST_TRAILHEAD

T1 = {"highway": "path", "sac_scale": "hiking"}
T2 = {"highway": "path", "sac_scale": "mountain_hiking"}
T3 = {"highway": "path", "sac_scale": "demanding_mountain_hiking"}
T4 = {"highway": "path", "sac_scale": "alpine_hiking"}
T5 = {"highway": "path", "sac_scale": "demanding_alpine_hiking"}
UNGRADED = {"highway": "path"}
TRACK = {"highway": "track", "tracktype": "grade2"}
VIA_FERRATA = {"highway": "via_ferrata", "via_ferrata_scale": "3"}

LAKE_HEAD = (3980, 6380)
LAKE_WEST_SHORE = (3520, 5620)
HUT_JUNCTION = (3950, 7000)

SEARCH_MARGIN_CELLS = 16
STEP_OFFSETS = np.array([offset for offset in product(range(-3, 4), repeat=2) if math.gcd(*offset) == 1])
HAIRPIN_COST = 40


class SlopeTrail(NamedTuple):
    """A trail that avoids gradients above `max_gradient`."""

    start: str | Position
    end: str | Position
    max_gradient: float
    tags: Tags


SLOPE_TRAILS = [
    SlopeTrail(WEST_TRAILHEAD, "easyPeak", 0.18, T2 | {"name": "Marmot Trail"}),
    SlopeTrail(NORTH_TRAILHEAD, "lakeShore", 0.19, T1 | {"name": "Lake Trail"}),
    SlopeTrail("lakeShore", LAKE_HEAD, 0.15, T1 | {"name": "Lake Trail"}),
    SlopeTrail("lakeShore", LAKE_WEST_SHORE, 0.15, UNGRADED),
    SlopeTrail(LAKE_WEST_SHORE, LAKE_HEAD, 0.15, UNGRADED),
    SlopeTrail(LAKE_HEAD, HUT_JUNCTION, 0.22, T2 | {"name": "Hut Trail"}),
    SlopeTrail(HUT_JUNCTION, "hut", 0.25, T2 | {"name": "Hut Trail"}),
    SlopeTrail("hut", "northSaddle", 0.27, T3),
    SlopeTrail("hut", "highestPeak", 0.42, T4 | {"name": "Glacier Route"}),
    SlopeTrail("hut", "hardPeak", 0.9, VIA_FERRATA | {"name": "Needle Ferrata"}),
    SlopeTrail(HUT_JUNCTION, "spring", 0.25, T2 | {"name": "High Trail"}),
    SlopeTrail("spring", "westSaddle", 0.27, T3 | {"name": "High Trail"}),
    SlopeTrail("easyPeak", "viewpoint", 0.22, T2 | {"name": "Panorama Trail"}),
    SlopeTrail("viewpoint", LAKE_WEST_SHORE, 0.22, T2),
    SlopeTrail("viewpoint", "westSaddle", 0.26, UNGRADED),
    SlopeTrail(EAST_TRAILHEAD, "hamlet", 0.17, TRACK | {"name": "Alp Road"}),
    SlopeTrail("hamlet", "lakeShore", 0.2, UNGRADED),
    SlopeTrail("hamlet", "eastSaddle", 0.23, T2 | {"name": "Shepherd's Way"}),
    SlopeTrail(EAST_TRAILHEAD, "restZone", 0.24, T2 | {"name": "Gentian Trail"}),
    SlopeTrail("restZone", "restZonePeak", 0.28, T2 | {"name": "Gentian Trail"}),
    SlopeTrail("isolatedTrailhead", "isolatedPeak", 0.33, T3),
]
RIDGE_TRAILS: list[tuple[list[Vertex], Tags]] = [
    (["westPeak", "westSaddle"], T3),
    (["westSaddle", "alpinePeak"], T4 | {"name": "Ibex Ridge"}),
    (["hardPeak", "northSaddle"], T5 | {"name": "Needle Ridge"}),
    (["northSaddle", "eastPeak", "eastSaddle"], T3 | {"name": "Süla Traverse"}),
    (["eastSaddle", "restZonePeak"], T2),
]


def create_trails(terrain: FloatArray) -> list[Feature]:
    """Lay out all trails on `terrain`."""
    cell_costs = np.exp(0.3 * create_noise("trails", 250)) + 1000 * (create_lake_field() > -0.16)
    trails = [Feature(round_corners(create_skeleton_line(line), 15), tags) for line, tags in RIDGE_TRAILS]
    for ridge_trail in trails:
        _penalise_cells(cell_costs, ridge_trail.geometry)
    for trail in SLOPE_TRAILS:
        line = round_corners(_find_path(terrain, cell_costs, trail), 9)
        _penalise_cells(cell_costs, line)
        trails.append(Feature(line, trail.tags))
    return trails


def _penalise_cells(cell_costs: FloatArray, line: shapely.Geometry) -> None:
    """Raise the cost beside `line`, so that later trails meet it only at its end points."""
    for x, y in shapely.get_coordinates(shapely.segmentize(line, CELL_SIZE_M)):
        row, column = get_cell((x, y))
        window = cell_costs[row - 2 : row + 3, column - 2 : column + 3]
        np.maximum(window, 8, out=window)


def _find_path(terrain: FloatArray, cell_costs: FloatArray, trail: SlopeTrail) -> FloatArray:
    end_cells = np.array([get_cell(trail.start), get_cell(trail.end)])
    first_cell = np.maximum(end_cells.min(axis=0) - SEARCH_MARGIN_CELLS, 0)
    last_cell = end_cells.max(axis=0) + SEARCH_MARGIN_CELLS
    window = np.s_[first_cell[0] : last_cell[0], first_cell[1] : last_cell[1]]
    window_shape = terrain[window].shape
    start_index, end_index = np.ravel_multi_index(tuple((end_cells - first_cell).T), window_shape).tolist()

    graph = _build_step_graph(terrain[window], cell_costs[window], trail.max_gradient)
    cell_count = terrain[window].size
    costs, predecessors, _ = dijkstra(
        graph, indices=[end_index, end_index + cell_count], return_predecessors=True, min_only=True
    )
    nodes = [min(start_index, start_index + cell_count, key=lambda node: costs[node])]
    while nodes[-1] % cell_count != end_index:
        nodes.append(predecessors[nodes[-1]])

    cells = np.column_stack(np.unravel_index(np.mod(nodes[1:-1], cell_count), window_shape)) + first_cell
    return np.vstack([get_position(trail.start), cells[:, ::-1] * CELL_SIZE_M, get_position(trail.end)])


def _build_step_graph(
    elevations: FloatArray, cell_costs: FloatArray, max_gradient: float
) -> sparse.csr_array:
    """Build a graph with two nodes per cell, for the hill on the left and on the right.

    A change of side is a hairpin bend; its cost keeps the legs of a switchback long.
    """
    cell_count = elevations.size
    sources = np.arange(cell_count).reshape(elevations.shape)[3:-3, 3:-3].reshape(-1, 1)
    targets = sources + STEP_OFFSETS @ (elevations.shape[1], 1)
    lengths = np.hypot(*STEP_OFFSETS.T) * CELL_SIZE_M
    gradients = np.abs(elevations.flat[targets] - elevations.flat[sources]) / lengths
    ground_costs = cell_costs.flat[sources] + cell_costs.flat[targets]
    costs = lengths * ground_costs * (1 + np.square(np.square(gradients / max_gradient)) / 3)

    north_rises, east_rises = (rises.flat[sources] for rises in np.gradient(elevations))
    side_offsets = cell_count * (STEP_OFFSETS[:, 0] * east_rises > STEP_OFFSETS[:, 1] * north_rises)
    edges = ((sources + side_offsets).ravel(), (targets + side_offsets).ravel())
    hairpins = sparse.kron([[0, HAIRPIN_COST], [HAIRPIN_COST, 0]], sparse.eye_array(cell_count))
    return sparse.csr_array((costs.ravel(), edges), hairpins.shape) + hairpins
