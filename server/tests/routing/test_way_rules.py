import numpy as np
import pytest

from cairnbook.routing.way_rules import (
    calculate_cost_factor,
    calculate_segment_costs,
    is_walkable,
    parse_grade,
)


def parse_tags(text):
    return dict(tag.split("=") for tag in text.split(", "))


@pytest.mark.parametrize(
    "tags",
    [
        "highway=path",
        "highway=track, access=forestry",
        "highway=service, access=private, foot=yes",
        "highway=primary",
    ],
)
def test_allows_ways_that_are_open_to_pedestrians(tags):
    assert is_walkable(parse_tags(tags))


@pytest.mark.parametrize(
    "tags",
    [
        "highway=via_ferrata",
        "highway=path, via_ferrata_scale=1",
        "highway=motorway, foot=yes",
        "highway=trunk, motorroad=yes",
        "highway=construction",
        "highway=path, foot=no",
        "highway=path, access=yes, foot=private",
        "highway=track, access=no",
    ],
)
def test_excludes_via_ferratas_motorways_and_closed_ways(tags):
    assert not is_walkable(parse_tags(tags))


@pytest.mark.parametrize(
    ("sac_scale", "expected_grade"),
    [
        ("hiking", 1),
        ("demanding_mountain_hiking", 3),
        ("difficult_alpine_hiking", 6),
        ("Alpine hiking", 4),
        ("T4+", 4),
        ("T3-T4", 4),
        ("hiking; alpine_hiking", 4),
    ],
)
def test_reads_the_hardest_grade_of_a_sac_scale_tag(sac_scale, expected_grade):
    assert parse_grade({"highway": "path", "sac_scale": sac_scale}) == expected_grade


@pytest.mark.parametrize(
    "tags",
    [
        "highway=residential",
        "highway=track",
        "highway=footway, footway=sidewalk",
        "highway=path, surface=asphalt",
    ],
)
def test_grades_ways_that_cannot_be_mountain_paths_as_t1(tags):
    assert parse_grade(parse_tags(tags)) == 1


@pytest.mark.parametrize(
    "tags",
    [
        "highway=path",
        "highway=footway",
        "highway=steps",
        "highway=path, surface=gravel",
        "highway=track, sac_scale=yes",
        "highway=path, sac_scale=hiking;alpin_hiking",
    ],
)
def test_leaves_the_grade_of_a_possible_mountain_path_unknown(tags):
    assert parse_grade(parse_tags(tags)) is None


@pytest.mark.parametrize(
    ("preferred_tags", "avoided_tags"),
    [
        ("highway=path", "highway=residential"),
        ("highway=residential", "highway=primary"),
        ("highway=primary, sidewalk=both", "highway=primary"),
        ("highway=path", "highway=path, trail_visibility=bad"),
        ("highway=path", "highway=path, sac_scale=alpine_hiking"),
    ],
)
def test_ranks_ways_by_cost(preferred_tags, avoided_tags):
    lower, higher = (
        calculate_cost_factor(parse_tags(tags), is_marked=False) for tags in (preferred_tags, avoided_tags)
    )

    assert lower < higher


def test_ascent_costs_more_than_descent_and_unknown_elevation_counts_as_flat():
    rises_m = np.array([10, -10, 0, np.nan])

    ascent, descent, flat, unknown = calculate_segment_costs(np.full(4, 100), rises_m, np.ones(4))

    assert ascent > descent > flat == unknown == 100
