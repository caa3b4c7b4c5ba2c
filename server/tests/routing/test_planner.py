from itertools import pairwise

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.routing.networks import (
    convert_to_lon_lat,
    create_graph,
    create_way,
    find_route,
    get_route_error,
    list_positions,
)

START, END = (0, 0), (1000, 0)
RING = create_graph(create_way(START, END, (1000, 1000), (0, 1000), START))
GRID_STEPS = range(0, 1001, 200)
GRID = create_graph(
    *(create_way(*((x, y) for x in GRID_STEPS)) for y in GRID_STEPS),
    *(create_way(*((x, y) for y in GRID_STEPS)) for x in GRID_STEPS),
)


def create_detour(length_m, **attributes):
    y = (length_m - 1000) / 2
    return create_way(START, (0, y), (1000, y), END, **attributes)


def assert_distance(route, expected_distance_m):
    assert route.distance_m == pytest.approx(expected_distance_m, abs=1)


def test_takes_a_longer_way_that_costs_less():
    graph = create_graph(create_way(START, END, cost_factor=2), create_detour(1400))

    assert_distance(find_route(graph, START, END), 1400)


def test_goes_around_a_hill():
    graph = create_graph(
        create_way(START, END),
        create_detour(1600),
        terrain=lambda x, y: np.maximum(0, 300 - np.hypot(x - 500, y)),
    )

    assert_distance(find_route(graph, START, END), 1600)


@pytest.mark.parametrize("order", [1, -1])
def test_takes_the_cheaper_of_two_parallel_edges(order):
    parallel_ways = [create_way((500, 0), (900, 0)), create_way((500, 0), (700, 150), (900, 0))]
    graph = create_graph(create_way(START, (500, 0)), *parallel_ways[::order], create_way((900, 0), END))

    assert_distance(find_route(graph, START, END), 1000)


def test_does_not_join_ways_that_cross_without_a_common_node():
    graph = create_graph(create_way((0, 0), (2000, 0)), create_way((1010, -1000), (1010, 1007)))

    assert get_route_error(graph, (0, 0), (1010, 1000)).code == "no_path"


def test_crosses_the_ends_of_a_closed_way_where_that_is_shorter():
    graph = create_graph(create_way((500, 500), (900, 500), (900, 900), (500, 900), (500, 500)))

    assert_distance(find_route(graph, (600, 500), (500, 600)), 200)


@given(st.lists(st.tuples(st.sampled_from(GRID_STEPS), st.sampled_from(GRID_STEPS)), min_size=2, max_size=5))
def test_visits_grid_nodes_in_order_at_their_manhattan_distance(waypoints):
    route = find_route(GRID, *waypoints)

    positions = list_positions(route)
    assert [positions[item.geometry_idx] for item in route.snapped_waypoints] == waypoints
    assert_distance(route, np.abs(np.diff(waypoints, axis=0)).sum())


def test_equal_waypoints_give_a_line_of_zero_length():
    assert list_positions(find_route(RING, (400, 0), (400, 0))) == [(400, 0), (400, 0)]


def test_round_trip_returns_on_another_way():
    assert_distance(find_route(RING, (100, 0), (1000, 500), round_trip=True), 4000)


def test_round_trip_turns_back_if_the_other_way_is_more_than_twice_as_long():
    assert_distance(find_route(RING, (100, 0), (1000, 400), round_trip=True), 2600)


def test_round_trip_ends_at_its_start():
    positions = list_positions(find_route(RING, (100, 0), (1000, 500), round_trip=True))

    assert positions[0] == positions[-1]


@pytest.mark.parametrize(("max_grade", "expected_distance_m"), [("T3", 1600), ("T4", 1000)])
def test_keeps_to_the_grade_limit(max_grade, expected_distance_m):
    graph = create_graph(create_way(START, END, grade=4), create_detour(1600))

    route = find_route(graph, START, END, max_grade=max_grade)

    assert_distance(route, expected_distance_m)
    assert route.harder_alternative is None


def test_offers_the_easiest_grade_that_avoids_a_long_detour():
    graph = create_graph(
        create_way(START, END, grade=6), create_way(START, (500, -375), END, grade=4), create_detour(4000)
    )

    alternative = find_route(graph, START, END).harder_alternative

    assert alternative.grade == "T4"
    assert_distance(alternative, 1250)


def test_bbox_excludes_the_edges_outside_it():
    detour = [create_way(*pair) for pair in pairwise([START, (0, 200), (1000, 200), END])]
    graph = create_graph(create_way(START, END, cost_factor=3), *detour)
    bbox = (*convert_to_lon_lat(-50, -50), *convert_to_lon_lat(1050, 50))

    assert_distance(find_route(graph, START, END, bbox=bbox), 1000)


def test_path_grades_cover_the_route_and_mark_assumed_ranges():
    graph = create_graph(
        create_way(START, (300, 0), grade=2),
        create_way((300, 0), (900, 0), grade=None),
        create_way(END, (900, 0), grade=3),
    )

    route = find_route(graph, START, END)

    positions = list_positions(route)
    assert [
        (positions[item.start_idx][0], positions[item.end_idx][0], item.grade, item.is_assumed)
        for item in route.path_grades
    ] == [(0, 300, "T2", False), (300, 900, "T2", True), (900, 1000, "T3", False)]


def test_refuses_a_route_over_300_km_whose_straight_legs_are_within_the_limit():
    graph = create_graph(create_detour(7000))

    assert get_route_error(graph, *[START, END] * 25).code == "route_too_long"
