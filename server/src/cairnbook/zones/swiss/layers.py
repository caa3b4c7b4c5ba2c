"""The geo.admin.ch layers that hold restrictions, and the conversion of their features."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import zip_longest

from cairnbook.schemas import DataSource
from cairnbook.zones.building import ZoneAttributes, ZonePart, buffer_line
from cairnbook.zones.schemas import ZoneType
from cairnbook.zones.swiss.features import (
    ClosureProperties,
    Feature,
    GameReserveProperties,
    ParkProperties,
    RestZoneProperties,
    ShootingProperties,
)
from cairnbook.zones.swiss.rest_zones import RestZoneRecord, create_rest_zone_part

NUMBERED_NAME = re.compile(r"(?P<name>.*?) ?\(Nr\. (?P<object>[^.)]+)\.?(?P<part>[^)]*)\)")
IS_BINDING_BY_STATUS = {"rechtsverbindlich": True, "empfohlen": False}
# Covers the offset between a closed trail in the official data and the same trail in OSM.
CLOSURE_BUFFER_M = 15

# These three layers have no rule text; the sentences summarize the regulations.
GAME_RESERVE_RULE = (
    "Federal game reserve. Do not disturb wildlife, keep dogs on a lead and do not camp. "
    "Snow sports only on marked routes."
)
NATIONAL_PARK_RULE = "Keep to the marked trails, in daylight only. No dogs or camping. Closed in winter."
SHOOTING_RULE = "Army danger zone. Do not enter during firing, and check the shooting notice before you go."


def convert_rest_zone(feature: Feature) -> ZonePart | None:
    """Convert a rest zone. The layer's lines are permitted paths, not restrictions."""
    if feature.require_geometry().area == 0:
        return None
    properties = RestZoneProperties.model_validate(feature.properties)
    match = NUMBERED_NAME.fullmatch(properties.wrz_name or "")
    record = RestZoneRecord(
        canton=properties.kanton,
        object_number=match["object"] if match else f"feature-{feature.id}",
        part_number=match["part"] if match else "",
        name=(match["name"] or None) if match else properties.wrz_name,
        rule_code=properties.bestimmung,
        is_binding=IS_BINDING_BY_STATUS.get(properties.schutzs_de or ""),
        period_text=properties.schutzzeit,
        note=properties.zusatzinformation,
        german_rule=properties.best_de,
        url=properties.url_kanton,
    )
    return create_rest_zone_part(record, feature.require_geometry())


def convert_game_reserve(feature: Feature) -> ZonePart | None:
    """Convert a game reserve. Its damage compensation perimeter lies outside the reserve."""
    properties = GameReserveProperties.model_validate(feature.properties)
    if properties.typ_de == "Wildschadenperimeter":
        return None
    attributes = ZoneAttributes(
        name=properties.gebietsname,
        type=ZoneType.NATURE_RESERVE,
        rule=GAME_RESERVE_RULE,
        is_binding=True,
        source=DataSource.OFFICIAL_CH,
        url=properties.refobjblatt,
    )
    return ZonePart(
        f"game-reserve/{properties.objektnummer}", str(feature.id), attributes, feature.require_geometry()
    )


def convert_national_park(feature: Feature) -> ZonePart | None:
    """Convert the National Park, and skip the other parks of the layer."""
    properties = ParkProperties.model_validate(feature.properties)
    if properties.kategorie != "SNP":
        return None
    attributes = ZoneAttributes(
        name=properties.name,
        type=ZoneType.NATURE_RESERVE,
        rule=NATIONAL_PARK_RULE,
        is_binding=True,
        source=DataSource.OFFICIAL_CH,
        url="https://nationalpark.ch/",
    )
    return ZonePart("national-park", str(feature.id), attributes, feature.require_geometry())


def convert_shooting_zone(feature: Feature) -> ZonePart:
    """Convert a danger zone, valid on its announced firing days."""
    properties = ShootingProperties.model_validate(feature.properties)
    notices = zip_longest(
        properties.belegungsdatum or [],
        properties.zeit_von or [],
        properties.zeit_bis or [],
        properties.kein_schiessen or [],
    )
    firings = [(day, start, end) for day, start, end, is_cancelled in notices if day and not is_cancelled]
    attributes = ZoneAttributes(
        name=properties.bezeichnung,
        type=ZoneType.MILITARY,
        rule=SHOOTING_RULE,
        is_binding=True,
        source=DataSource.OFFICIAL_CH,
        url=properties.url_en,
        period_text=", ".join(_format_firing(*firing) for firing in firings) or None,
        dates=tuple(sorted({_parse_day(day) for day, _start, _end in firings})),
    )
    return ZonePart(
        f"shooting/{properties.belplan_id}", str(feature.id), attributes, feature.require_geometry()
    )


def convert_trail_closure(feature: Feature) -> ZonePart | None:
    """Convert a closed trail to a narrow area. A detour is open."""
    properties = ClosureProperties.model_validate(feature.properties)
    if properties.sperrungen_type == "detour":
        return None
    attributes = ZoneAttributes(
        name=properties.title_en or properties.title_de,
        type=ZoneType.CLOSURE,
        rule=properties.abstract_en or properties.abstract_de,
        is_binding=True,
        source=DataSource.OFFICIAL_CH,
        url=properties.url1_link_en or properties.url1_link_de,
        period_text=properties.duration_en or properties.duration_de,
    )
    area = buffer_line(feature.require_geometry(), CLOSURE_BUFFER_M)
    return ZonePart("trail-closure", str(feature.id), attributes, area)


def _parse_day(text: str) -> date:
    day, month, year = (int(part) for part in text.split("."))
    return date(year, month, day)


def _format_firing(day: str, start: str | None, end: str | None) -> str:
    return f"{day} {start[:-2]}:{start[-2:]}–{end[:-2]}:{end[-2:]}" if start and end else day


@dataclass(frozen=True)
class SwissLayer:
    """A layer, how long a fetched cell of it is current, and the converter of its features."""

    id: str
    max_age: timedelta
    convert_feature: Callable[[Feature], ZonePart | None]


REST_ZONES = SwissLayer("ch.bafu.wrz-wildruhezonen_portal", timedelta(days=30), convert_rest_zone)
GAME_RESERVES = SwissLayer(
    "ch.bafu.bundesinventare-jagdbanngebiete", timedelta(days=30), convert_game_reserve
)
NATIONAL_PARK = SwissLayer(
    "ch.bafu.schutzgebiete-paerke_nationaler_bedeutung", timedelta(days=30), convert_national_park
)
SHOOTING_NOTICES = SwissLayer("ch.vbs.schiessanzeigen", timedelta(days=1), convert_shooting_zone)
TRAIL_CLOSURES = SwissLayer(
    "ch.astra.wanderland-sperrungen_umleitungen", timedelta(days=1), convert_trail_closure
)
SWISS_LAYERS = [REST_ZONES, GAME_RESERVES, NATIONAL_PARK, SHOOTING_NOTICES, TRAIL_CLOSURES]
