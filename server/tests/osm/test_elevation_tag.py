import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cairnbook.osm.elevation_tag import parse_elevation_tag


@pytest.mark.parametrize(
    ("tag", "expected_m"),
    [
        ("2571", 2571),
        ("1304.7m", 1304.7),
        ("1304,7", 1304.7),
        ("1490.6400000", 1490.64),
        ("1.899", 1899),
        ("1'899", 1899),
        ("1 899 m", 1899),
        ("123 m.ü.NN", 123),
        ("about 123", 123),
        ("561 ft", 171),
        ("14,505 ft", 4421.1),
        ("432'1\"", 131.7),
        ("18941;1894", 1894),
        ("-28", -28),
        ("0", 0),
    ],
)
def test_reads_the_spellings_that_mappers_use(tag, expected_m):
    assert parse_elevation_tag(tag, expected_m - 30) == pytest.approx(expected_m, abs=0.1)


def test_reads_a_decimal_point_where_the_dem_is_near_sea_level():
    assert parse_elevation_tag("1.899", 5) == 1.899


@pytest.mark.parametrize("tag", [None, "", "high", "nan", "18941", "189"])
def test_returns_none_for_a_missing_unreadable_or_implausible_tag(tag):
    assert parse_elevation_tag(tag, 1880) is None


@pytest.mark.parametrize("dem_elevation_m", [None, math.nan])
def test_accepts_only_terrestrial_elevations_outside_the_dem(dem_elevation_m):
    assert parse_elevation_tag("2571", dem_elevation_m) == 2571
    assert parse_elevation_tag("18941", dem_elevation_m) is None


@given(st.text("0123456789.,;' -ftm"))
def test_any_text_gives_none_or_an_elevation_near_the_dem(tag):
    elevation_m = parse_elevation_tag(tag, 100)

    assert elevation_m is None or abs(elevation_m - 100) <= 300
