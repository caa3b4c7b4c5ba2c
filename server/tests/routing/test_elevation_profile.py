import numpy as np
import pytest

from tests.routing.networks import create_graph, create_spot_height, create_way, find_route

STRAIGHT_WAY = create_way((0, 0), (2000, 0))


def get_profile(*ways, **options):
    return [point["ele"] for point in find_route(create_graph(*ways, **options), (0, 0), (2000, 0)).geometry]


def test_keeps_the_full_rise_of_an_even_slope():
    profile = get_profile(STRAIGHT_WAY, terrain=lambda x, y: 1000 + 0.3 * x)

    assert profile == pytest.approx(np.linspace(1000, 1600, len(profile)), abs=0.2)


def test_smooths_noise_that_would_count_as_ascent():
    graph = create_graph(STRAIGHT_WAY, terrain=lambda x, y: 1000 + 8 * np.sin(x * np.pi / 40))

    assert find_route(graph, (0, 0), (2000, 0)).ascent_m == 0


@pytest.mark.parametrize("terrain_elevation_m", [800, 1400], ids=["bridge", "tunnel"])
def test_interpolates_across_consecutive_off_ground_ways(terrain_elevation_m):
    profile = get_profile(
        create_way((0, 0), (500, 0)),
        create_way((500, 0), (1000, 0), is_off_ground=True),
        create_way((1000, 0), (1500, 0), is_off_ground=True),
        create_way((1500, 0), (2000, 0)),
        terrain=lambda x, y: np.where(abs(x - 1000) < 490, terrain_elevation_m, 1000.0),
    )

    assert set(profile) == {1000}


def test_blends_toward_a_peak_that_the_path_reaches():
    profile = get_profile(STRAIGHT_WAY, spot_heights=[create_spot_height((2000, 10), 1035)])

    assert (profile[0], profile[-1]) == (1000, 1035)
    assert all(0 <= rise_m < 10 for rise_m in np.diff(profile))


def test_ignores_a_peak_beside_the_path():
    assert set(get_profile(STRAIGHT_WAY, spot_heights=[create_spot_height((1000, 60), 1080)])) == {1000}


def test_has_no_elevation_beyond_the_dem():
    profile = get_profile(STRAIGHT_WAY, terrain=lambda x, y: np.where(x < 1000, 1000, np.nan))

    assert (profile[0], profile[-1], set(profile)) == (1000, None, {1000, None})


def test_has_no_ascent_without_any_elevation():
    route = find_route(create_graph(STRAIGHT_WAY, terrain=lambda x, y: x * np.nan), (0, 0), (2000, 0))

    assert (route.ascent_m, route.descent_m) == (None, None)
