import numpy as np
import pytest
from sqlalchemy import select

from cairnbook.bounding_box import BoundingBox
from cairnbook.regions.importer import delete_region
from cairnbook.routing.importer import import_routing_graph
from cairnbook.routing.models import GraphTileRow
from tests.region_files import import_opl
from tests.routing.networks import convert_to_lon_lat, create_waypoints

POSITIONS = {1: (0, 0), 2: (600, 0), 3: (1200, 0), 4: (600, 250), 5: (600, -800), 6: (600, 19_000)}
DIRECT_PATH = "w1 Thighway=path Nn1,n2,n3"  # 1,200 m
DETOUR_PATH = "w2 Thighway=path Nn1,n4,n3"  # 1,300 m
BRANCH_PATH = "w3 Thighway=path Nn2,n5"


@pytest.fixture
def import_ways(engine, settings, import_steps):
    import_steps.append(("Routing graph", import_routing_graph))

    def import_lines(*lines, node_tags=None, positions=POSITIONS, **options):
        nodes = [
            "n{} T{} x{} y{}".format(
                node_id, (node_tags or {}).get(node_id, ""), *convert_to_lon_lat(*position)
            )
            for node_id, position in positions.items()
        ]
        import_opl(engine, settings, "\n".join([*nodes, *lines]), **options)

    return import_lines


def request_route(client, *node_ids):
    waypoints = create_waypoints(*(POSITIONS[node_id] for node_id in node_ids))
    return client.post("/route", json={"waypoints": waypoints}).json()


def get_distance_m(client, *node_ids):
    return round(request_route(client, *node_ids)["distanceM"], -2)


def load_tiles(engine):
    with engine.connect() as connection:
        return set(connection.execute(select(GraphTileRow)))


def test_prefers_a_marked_trail(client, import_ways):
    import_ways(DIRECT_PATH, DETOUR_PATH, "r1 Ttype=route,route=hiking Mw2@")

    assert get_distance_m(client, 1, 3) == 1300


def test_avoids_a_via_ferrata(client, import_ways):
    import_ways("w1 Thighway=path,via_ferrata_scale=2 Nn1,n2,n3", DETOUR_PATH)

    assert get_distance_m(client, 1, 3) == 1300


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"), [("barrier=gate", 1200), ("barrier=gate,access=private", 1300)]
)
def test_passes_only_open_gates(client, import_ways, tags, expected_distance_m):
    import_ways(DIRECT_PATH, DETOUR_PATH, node_tags={2: tags})

    assert get_distance_m(client, 1, 3) == expected_distance_m


def test_keeps_the_part_of_a_way_before_a_locked_gate(client, import_ways):
    import_ways(DIRECT_PATH, node_tags={3: "barrier=gate,foot=no"})

    assert get_distance_m(client, 1, 2) == 600


def test_overlapping_ways_have_the_harder_grade(client, import_ways):
    import_ways(DIRECT_PATH, "w2 Thighway=path,sac_scale=alpine_hiking Nn3,n2,n1")

    assert request_route(client, 1, 3)["requiredGrade"] == "T4"


@pytest.mark.parametrize(("ele", "expected_elevation_m"), [("1040", 1040), ("3400", 1000)])
def test_uses_only_a_plausible_peak_elevation(client, import_ways, ele, expected_elevation_m):
    import_ways(DIRECT_PATH, node_tags={3: f"natural=peak,ele={ele}"})

    assert request_route(client, 1, 3)["geometry"][-1]["ele"] == expected_elevation_m


def test_finds_a_connection_far_from_the_straight_line(client, import_ways):
    import_ways("w1 Thighway=path Nn1,n6,n3")

    assert get_distance_m(client, 1, 3) == 38_000


def test_refuses_a_route_in_a_region_without_ways(client, import_ways):
    import_ways()

    assert request_route(client, 1, 3)["code"] == "too_far_from_path"


def test_two_overlapping_regions_give_the_tiles_of_the_whole(engine, settings, import_ways):
    import_ways(DIRECT_PATH, DETOUR_PATH, BRANCH_PATH, name="whole")
    expected_tiles = load_tiles(engine)
    delete_region(engine, settings.data_directory, "whole")

    import_ways(DIRECT_PATH, DETOUR_PATH, name="north")
    import_ways(DETOUR_PATH, BRANCH_PATH, name="south")

    assert load_tiles(engine) == expected_tiles


def test_regions_join_although_they_disagree_on_the_position_of_a_node(client, import_ways):
    import_ways(DIRECT_PATH, name="north")
    import_ways(BRANCH_PATH, name="south", positions=POSITIONS | {2: (603, -2)})

    assert get_distance_m(client, 1, 5) == 1400


@pytest.mark.parametrize(
    ("way", "node_tags"),
    [
        ("w1 Thighway=path,access=private Nn1,n2,n3", {}),
        ("w1 Thighway=via_ferrata Nn1,n2,n3", {}),
        (DIRECT_PATH, {2: "barrier=gate,access=private"}),
    ],
)
def test_a_way_that_the_latest_import_closes_is_closed_in_all_regions(client, import_ways, way, node_tags):
    import_ways(DIRECT_PATH, DETOUR_PATH, name="older")

    import_ways(way, DETOUR_PATH, node_tags=node_tags, name="newer")

    assert get_distance_m(client, 1, 3) == 1300


def test_deleting_a_region_restores_the_tiles_of_the_other(engine, settings, import_ways):
    import_ways(DIRECT_PATH, DETOUR_PATH, name="north")
    expected_tiles = load_tiles(engine)
    import_ways(DETOUR_PATH, BRANCH_PATH, name="south")

    delete_region(engine, settings.data_directory, "south")

    assert load_tiles(engine) == expected_tiles


def test_deleting_the_last_region_leaves_no_tile(engine, settings, import_ways):
    import_ways("w1 Thighway=path Nn1,n6,n3", name="only")

    delete_region(engine, settings.data_directory, "only")

    assert load_tiles(engine) == set()


def test_the_dem_of_a_new_region_completes_the_profile_of_an_existing_way(client, import_ways):
    west_bounds = BoundingBox(*convert_to_lon_lat(-1000, -1000), *convert_to_lon_lat(600, 1000))
    import_ways(DIRECT_PATH, name="west", bounds=west_bounds)

    import_ways(name="east", elevations=np.full((10, 10), 1010))

    assert request_route(client, 1, 3)["geometry"][-1]["ele"] == 1010


def test_a_repeated_import_replaces_the_cached_graph(client, import_ways):
    import_ways(DIRECT_PATH, DETOUR_PATH)
    distance_before_m = get_distance_m(client, 1, 3)

    import_ways(DETOUR_PATH)

    assert (distance_before_m, get_distance_m(client, 1, 3)) == (1200, 1300)
