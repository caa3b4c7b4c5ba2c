from datetime import date

import pytest
import shapely

from cairnbook.zones.building import get_zone_geometry, merge_parts
from cairnbook.zones.swiss.features import Feature
from cairnbook.zones.swiss.layers import (
    GAME_RESERVES,
    NATIONAL_PARK,
    REST_ZONES,
    SHOOTING_NOTICES,
    TRAIL_CLOSURES,
)
from tests.upstream_responses import SQUARE, create_feature, create_rest_zone_feature

OTHER_SQUARE = shapely.box(9.05, 47.05, 9.06, 47.06)
TRAIL = shapely.LineString([(9, 47), (9, 47.01)])
METRES_PER_DEGREE_LONGITUDE = 75_835


def convert_features(layer, *features):
    parts = [layer.convert_feature(Feature.model_validate(feature)) for feature in features]
    return merge_parts(filter(None, parts))


def create_shooting_feature(**overrides):
    notice_fields = dict.fromkeys(["belegungsdatum", "zeit_von", "zeit_bis", "kein_schiessen"])
    properties = {"belplan_id": "9000.010", "bezeichnung": "Steinalp", **notice_fields}
    return create_feature("9000.010.01", shapely.force_3d(SQUARE), properties | overrides)


def create_closure_feature(**overrides):
    properties = {
        "sperrungen_type": "closed_way",
        "title_de": "Holzschlag",
        "abstract_de": "Der Weg ist gesperrt.",
        "duration_de": "02.05.2031 – 20.06.2031",
    }
    return create_feature(1, TRAIL, properties | overrides)


def test_converts_a_rest_zone():
    [zone] = convert_features(REST_ZONES, create_rest_zone_feature())

    assert zone.model_dump(exclude={"id", "polygon"}, exclude_none=True) == {
        "name": "Gamswald",
        "type": "wildlife_rest",
        "rule": "No entry.",
        "is_binding": True,
        "source": "official_ch",
        "seasons": [{"start": "12-20", "end": "04-30"}],
        "period_text": "20.12. - 30.04.",
    }


def test_a_recommended_rest_zone_is_not_binding():
    [zone] = convert_features(REST_ZONES, create_rest_zone_feature(schutzs_de="empfohlen"))

    assert zone.is_binding is False


@pytest.mark.parametrize(
    ("overrides", "expected_rule"),
    [
        ({"bestimmung": "X1", "best_de": "Kletterverbot"}, "Kletterverbot"),
        ({"best_de": "Zutrittsverbot, Leinenpflicht"}, "No entry. Keep dogs on a lead."),
        ({"zusatzinformation": "Auch für Drohnen"}, "No entry. Official note: Auch für Drohnen"),
        ({"zusatzinformation": " Zutrittsverbot"}, "No entry."),
    ],
)
def test_the_rule_keeps_what_the_code_does_not_say(overrides, expected_rule):
    [zone] = convert_features(REST_ZONES, create_rest_zone_feature(**overrides))

    assert zone.rule == expected_rule


def test_merges_the_parts_of_a_zone():
    second_part = create_rest_zone_feature(2, OTHER_SQUARE, wrz_name="Gamswald (Nr. 7.2)")

    [zone] = convert_features(REST_ZONES, create_rest_zone_feature(), second_part)

    assert get_zone_geometry(zone).equals(SQUARE | OTHER_SQUARE)


def test_parts_with_different_periods_stay_separate_zones():
    second_part = create_rest_zone_feature(2, OTHER_SQUARE, schutzzeit="01.05. - 30.06.")

    zones = convert_features(REST_ZONES, create_rest_zone_feature(), second_part)

    assert len({zone.id for zone in zones}) == 2


def test_different_parts_of_a_zone_never_share_an_id():
    [first_zone] = convert_features(REST_ZONES, create_rest_zone_feature())
    [second_zone] = convert_features(REST_ZONES, create_rest_zone_feature(wrz_name="Gamswald (Nr. 7.2)"))

    assert first_zone.id != second_zone.id


def test_a_permitted_path_is_no_zone():
    assert convert_features(REST_ZONES, create_feature(1, TRAIL, {"weg_id": None})) == []


@pytest.mark.parametrize(
    ("kind", "expected_names"), [("Gebiet mit integralem Schutz", ["Grauhorn"]), ("Wildschadenperimeter", [])]
)
def test_a_game_reserve_excludes_its_damage_perimeter(kind, expected_names):
    feature = create_feature(1, SQUARE, {"objektnummer": "99", "gebietsname": "Grauhorn", "typ_de": kind})

    assert [zone.name for zone in convert_features(GAME_RESERVES, feature)] == expected_names


def test_only_the_national_park_of_the_parks_layer_is_a_zone():
    national_park = create_feature(1, SQUARE, {"name": "Nationalpark", "kategorie": "SNP"})
    regional_park = create_feature(2, SQUARE, {"name": "Naturpark", "kategorie": "RN"})

    zones = convert_features(NATIONAL_PARK, national_park, regional_park)

    assert [zone.name for zone in zones] == ["Nationalpark"]


def test_a_danger_zone_is_valid_on_its_firing_days_only():
    feature = create_shooting_feature(
        belegungsdatum=["03.06.2031", "04.06.2031"],
        zeit_von=["0800", ""],
        zeit_bis=["1730", ""],
        kein_schiessen=[False, True],
    )

    [zone] = convert_features(SHOOTING_NOTICES, feature)

    assert (zone.dates, zone.period_text) == ([date(2031, 6, 3)], "03.06.2031 08:00–17:30")


def test_a_firing_day_counts_without_its_hours():
    [zone] = convert_features(SHOOTING_NOTICES, create_shooting_feature(belegungsdatum=["03.06.2031"]))

    assert zone.dates == [date(2031, 6, 3)]


def test_a_danger_zone_without_a_notice_has_no_dates():
    [zone] = convert_features(SHOOTING_NOTICES, create_shooting_feature())

    assert zone.dates == []


def test_drops_the_third_coordinate():
    [zone] = convert_features(SHOOTING_NOTICES, create_shooting_feature())

    assert not get_zone_geometry(zone).has_z


def test_a_closed_trail_becomes_a_30_m_wide_area():
    [zone] = convert_features(TRAIL_CLOSURES, create_closure_feature())

    west, _south, east, _north = get_zone_geometry(zone).bounds
    assert (east - west) * METRES_PER_DEGREE_LONGITUDE == pytest.approx(30, abs=0.5)


def test_a_closure_is_valid_for_its_duration():
    [zone] = convert_features(TRAIL_CLOSURES, create_closure_feature())

    assert (zone.valid_from, zone.valid_to) == (date(2031, 5, 2), date(2031, 6, 20))


def test_a_detour_is_no_zone():
    assert convert_features(TRAIL_CLOSURES, create_closure_feature(sperrungen_type="detour")) == []
