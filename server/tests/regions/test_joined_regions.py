"""A grid of paths gives the same routes whether it is imported whole or as two regions."""

from itertools import product

import numpy as np
import pytest
from sqlalchemy import select

from cairnbook.bounding_box import BoundingBox
from cairnbook.database import Base
from cairnbook.regions.importer import delete_region
from tests.region_files import import_opl

BOUNDS = BoundingBox(9.0, 47.0, 9.03, 47.03)
GRID_SIZE = 6
NODE_IDS = np.arange(1, GRID_SIZE**2 + 1).reshape(GRID_SIZE, GRID_SIZE)
JITTER_DEGREES = np.random.default_rng(1).uniform(0.001, 0.004, (GRID_SIZE, GRID_SIZE, 2))
POSITIONS_BY_NODE_ID = {
    NODE_IDS[row, column]: JITTER_DEGREES[row, column] + (9 + column * 0.005, 47 + row * 0.005)
    for row, column in np.ndindex(NODE_IDS.shape)
}
# Each column is one way across the border, and each half knows only some of its junctions.
WAYS = [*NODE_IDS, *NODE_IDS.T]
OVERLAPPING_HALVES = (BOUNDS._replace(north=47.02), BOUNDS._replace(south=47.01))
ADJACENT_HALVES = (BOUNDS._replace(north=47.015), BOUNDS._replace(south=47.015))


def create_extract_opl(bounds):
    """Keep the whole of each way that has a node within `bounds`, as Geofabrik does."""
    ways_by_id = {
        way_id: node_ids
        for way_id, node_ids in enumerate(WAYS, 1)
        if any(bounds.south <= POSITIONS_BY_NODE_ID[node_id][1] <= bounds.north for node_id in node_ids)
    }
    nodes = [f"n{node_id} x{lon:.7f} y{lat:.7f}" for node_id, (lon, lat) in POSITIONS_BY_NODE_ID.items()]
    ways = [
        f"w{way_id} Thighway=path N{','.join(f'n{node_id}' for node_id in node_ids)}"
        for way_id, node_ids in ways_by_id.items()
    ]
    return "\n".join([*nodes, *ways])


@pytest.fixture
def import_part(engine, settings):
    def run_import(name, bounds):
        lons, lats = np.meshgrid(
            np.arange(9.0005, 9.03, 0.001), np.arange(bounds.north - 0.0005, bounds.south, -0.001)
        )
        hills = np.round(1000 + 80 * np.sin(lons * 300) * np.cos(lats * 400))
        import_opl(engine, settings, create_extract_opl(bounds), name, bounds, hills)

    return run_import


def request_route(client, *node_ids):
    waypoints = [{"lon": lon, "lat": lat} for lon, lat in map(POSITIONS_BY_NODE_ID.get, node_ids)]
    return client.post("/route", json={"waypoints": waypoints})


def request_crossing_routes(client):
    pairs = product(NODE_IDS[0, ::2], NODE_IDS[-1, ::2])
    return [request_route(client, start, end).raise_for_status().json() for start, end in pairs]


@pytest.mark.parametrize(
    ("south_bounds", "north_bounds"), [OVERLAPPING_HALVES, ADJACENT_HALVES], ids=["overlapping", "adjacent"]
)
def test_halves_give_the_same_routes_as_the_whole(
    client, engine, settings, import_part, south_bounds, north_bounds
):
    import_part("whole", BOUNDS)
    expected_routes = request_crossing_routes(client)
    delete_region(engine, settings.data_directory, "whole")

    import_part("south", south_bounds)
    import_part("north", north_bounds)

    assert request_crossing_routes(client) == expected_routes


def test_deleting_a_half_leaves_the_other_as_if_it_was_imported_alone(client, engine, settings, import_part):
    south_bounds, north_bounds = OVERLAPPING_HALVES
    import_part("south", south_bounds)
    expected_route = request_route(client, NODE_IDS[0, 0], NODE_IDS[3, -1]).raise_for_status().json()
    import_part("north", north_bounds)

    delete_region(engine, settings.data_directory, "north")

    assert request_route(client, NODE_IDS[0, 0], NODE_IDS[3, -1]).json() == expected_route


def test_deleting_both_halves_empties_every_table(engine, settings, import_part):
    import_part("south", OVERLAPPING_HALVES[0])
    import_part("north", OVERLAPPING_HALVES[1])

    delete_region(engine, settings.data_directory, "south")
    delete_region(engine, settings.data_directory, "north")

    with engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        assert [table.name for table in tables if connection.execute(select(table).limit(1)).first()] == []
