import pytest
import shapely

from cairnbook.zones.building import get_zone_geometry
from cairnbook.zones.osm_tags import convert_osm_object
from cairnbook.zones.schemas import Season
from tests.upstream_responses import SQUARE

RESERVE = {"leisure": "nature_reserve"}
REST_ZONE = {"boundary": "protected_area", "protect_class": "14"}
CLOSED_TRAIL = {"highway": "path", "access:conditional": "no @ (Mar 15 - Sep 15)"}
TRAIL_LINE = shapely.LineString([(9, 47), (9, 47.01)])


def convert_tags(tags):
    return convert_osm_object("way/1", tags, SQUARE)


@pytest.mark.parametrize(
    ("tags", "expected_type"),
    [
        (RESERVE, "nature_reserve"),
        ({"boundary": "national_park"}, "nature_reserve"),
        ({"boundary": "protected_area", "protect_class": "1a"}, "nature_reserve"),
        ({"boundary": "protected_area", "protect_class": "12", "access": "no"}, "nature_reserve"),
        (REST_ZONE, "wildlife_rest"),
        ({"boundary": "protected_area", "protection_title": "Wald-Wild-Schongebiet"}, "wildlife_rest"),
        ({"landuse": "military"}, "military"),
        ({"military": "danger_area", **RESERVE}, "military"),
        ({"landuse": "forest", "access": "private"}, "private"),
    ],
)
def test_classifies_an_area(tags, expected_type):
    assert convert_tags(tags).type == expected_type


@pytest.mark.parametrize(
    "tags",
    [
        {"landuse": "forest"},
        {"leisure": "swimming_pool", "access": "private"},
        {"landuse": "forest", "access": "private", "foot": "yes"},
        {"boundary": "protected_area", "protect_class": "22"},
    ],
)
def test_ignores_an_area_that_does_not_restrict_hikers(tags):
    assert convert_tags(tags) is None


@pytest.mark.parametrize("key", ["access:conditional", "foot:conditional", "access:offroad:conditional"])
def test_a_conditional_restriction_is_the_season_of_a_rest_zone(key):
    zone = convert_tags(REST_ZONE | {key: "no @ (Dec 15 - Apr 30)"})

    assert zone.seasons == [Season(start="12-15", end="04-30")]


def test_reads_only_the_restrictive_values_of_a_conditional_list():
    zone = convert_tags(REST_ZONE | {"access:conditional": "no @ (Jan; Mar); yes @ Jul; discouraged @ Sep"})

    assert [season.start for season in zone.seasons] == ["01-01", "03-01", "09-01"]


def test_an_unreadable_condition_is_always_valid_and_keeps_its_text():
    zone = convert_tags(REST_ZONE | {"access:conditional": "no @ (Dec-Apr); no @ snow"})

    assert (zone.seasons, zone.period_text) == ([], "Dec-Apr; snow")


def test_an_unconditional_restriction_overrides_the_season():
    zone = convert_tags(REST_ZONE | {"access:offroad": "no", "access:conditional": "no @ (Dec-Apr)"})

    assert zone.seasons == []


def test_a_reserve_is_valid_all_year_and_names_its_seasonal_ban():
    zone = convert_tags(RESERVE | {"access:conditional": "no @ (Mar 15 - Sep 15)"})

    assert (zone.seasons, zone.rule) == ([], "No entry (Mar 15 - Sep 15).")


@pytest.mark.parametrize(("access", "expected"), [("no", True), ("discouraged", False), ("yes", None)])
def test_the_access_value_decides_whether_the_rule_is_binding(access, expected):
    assert convert_tags(RESERVE | {"access": access}).is_binding is expected


def test_drops_a_website_that_is_no_web_url():
    assert convert_tags(RESERVE | {"website": "tel:112"}).url is None


def test_repairs_a_self_intersecting_outline():
    outline = shapely.Polygon([(9, 47), (9.1, 47.1), (9.1, 47), (9, 47.1)])

    assert len(convert_osm_object("way/1", RESERVE, outline).polygon.coordinates) == 2


def test_a_conditionally_closed_trail_is_a_seasonal_closure():
    zone = convert_osm_object("way/1", CLOSED_TRAIL, TRAIL_LINE)

    assert (zone.type, zone.seasons) == ("closure", [Season(start="03-15", end="09-15")])


@pytest.mark.parametrize(("lat", "expected"), [(47.005, True), (47, False), (47.01, False)])
def test_a_closure_covers_its_trail_except_the_junctions(lat, expected):
    zone = convert_osm_object("way/1", CLOSED_TRAIL, TRAIL_LINE)

    assert get_zone_geometry(zone).intersects(shapely.Point(9, lat)) is expected


def test_a_trail_whose_condition_does_not_restrict_hikers_is_no_closure():
    tags = {"highway": "track", "access:conditional": "destination @ (06:00-09:00)"}

    assert convert_osm_object("way/1", tags, TRAIL_LINE) is None
