from itertools import combinations

import pytest

from dev.sample_region.generator import generate_sample_region, get_terrain_and_trails
from dev.sample_region.grid import get_cell, measure_distances
from dev.sample_region.places import PLACES

PEAK_KEYS = [key for key, place in PLACES.items() if place.kind == "peak"]


def test_two_runs_write_identical_files(tmp_path):
    first_contents = [path.read_bytes() for path in generate_sample_region(tmp_path)]
    get_terrain_and_trails.cache_clear()
    second_contents = [path.read_bytes() for path in generate_sample_region(tmp_path)]

    assert first_contents == second_contents


@pytest.mark.parametrize("key", PEAK_KEYS)
def test_peak_is_the_highest_ground_nearby_at_its_stated_elevation(key):
    terrain, _trails = get_terrain_and_trails()
    highest_m = terrain[measure_distances(key) < 200].max()

    assert terrain[get_cell(key)] == pytest.approx(PLACES[key].ele_m, abs=3)
    assert highest_m <= PLACES[key].ele_m


def test_trails_meet_only_at_their_end_points():
    _terrain, trails = get_terrain_and_trails()
    crossings = [
        (first.tags, second.tags)
        for first, second in combinations(trails, 2)
        if first.geometry.crosses(second.geometry)
    ]

    assert crossings == []
