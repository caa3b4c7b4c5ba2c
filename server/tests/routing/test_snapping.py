import pytest

from tests.routing.networks import create_graph, create_way, find_route, get_route_error, list_positions

VALLEY_PATH = create_way((0, 0), (1000, 0), (2000, 0))


def test_snaps_to_the_nearest_point_between_vertices():
    route = find_route(create_graph(VALLEY_PATH), (107, 80), (1513, -499))

    positions = list_positions(route)
    assert (positions[0], positions[-1]) == ((107, 0), (1513, 0))
    assert [item.snap_distance_m for item in route.snapped_waypoints] == pytest.approx([80, 499], abs=0.1)


def test_refuses_a_waypoint_more_than_500_m_from_a_path():
    error = get_route_error(create_graph(VALLEY_PATH), (0, 0), (1000, 501), (2000, 0))

    assert (error.code, error.waypoint_index) == ("too_far_from_path", 1)


def test_skips_a_nearer_edge_that_is_not_connected():
    graph = create_graph(VALLEY_PATH, create_way((1450, 100), (1550, 100)))

    assert list_positions(find_route(graph, (0, 0), (1500, 110)))[-1] == (1500, 0)


def test_routes_within_a_separate_network():
    graph = create_graph(VALLEY_PATH, create_way((1000, 200), (1500, 200)))

    assert list_positions(find_route(graph, (1000, 200), (1500, 200)))[-1] == (1500, 200)


@pytest.mark.parametrize(("positions", "expected_index"), [([(0, 0), (0, 900)], 1), ([(0, 900), (0, 0)], 0)])
def test_names_the_waypoint_on_the_smaller_of_two_separate_networks(positions, expected_index):
    error = get_route_error(create_graph(VALLEY_PATH, create_way((0, 900), (100, 900))), *positions)

    assert (error.code, error.waypoint_index) == ("no_path", expected_index)


def test_does_not_replace_an_alpine_summit_by_an_easy_path_below_it():
    graph = create_graph(VALLEY_PATH, create_way((1000, 0), (1000, 200), grade=4))

    error = get_route_error(graph, (0, 0), (1000, 200))

    assert (error.code, error.required_grade, error.waypoint_index) == ("grade_limit", "T4", 1)


def test_snaps_to_an_allowed_path_right_beside_a_harder_one():
    graph = create_graph(VALLEY_PATH, create_way((1000, 0), (1500, 40), grade=5))

    assert list_positions(find_route(graph, (0, 0), (1500, 40)))[-1] == (1500, 0)


def test_reports_the_easiest_grade_that_connects_the_waypoints():
    graph = create_graph(
        VALLEY_PATH,
        create_way((2000, 0), (3000, 0), grade=6),
        create_way((2000, 0), (2500, 900), (3000, 0), grade=5),
        create_way((3000, 0), (4000, 0)),
    )

    assert get_route_error(graph, (0, 0), (4000, 0), max_grade="T2").required_grade == "T5"


def test_a_t1_limit_excludes_ungraded_paths():
    graph = create_graph(create_way((0, 0), (1000, 0), grade=None))

    assert get_route_error(graph, (0, 0), (1000, 0), max_grade="T1").required_grade == "T2"
