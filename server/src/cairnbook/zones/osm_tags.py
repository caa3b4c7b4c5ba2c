"""Maps OSM areas and seasonally closed trails to zones, for the region import and for Overpass alike."""

import re
from collections.abc import Mapping

from shapely import LineString
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring

from cairnbook.geodesy import METRES_PER_DEGREE
from cairnbook.osm.extract import ANY_VALUE
from cairnbook.schemas import DataSource
from cairnbook.upstream.tag_filters import TagFilter, matches_any_filter
from cairnbook.zones.building import ZoneAttributes, buffer_line, build_zone
from cairnbook.zones.osm_access import read_access_rules
from cairnbook.zones.schemas import RestrictionZone, ZoneType

MILITARY_FILTERS: list[TagFilter] = [
    {"landuse": {"military"}},
    {"military": {"danger_area", "range", "training_area"}},
]
PROTECTED_FILTERS: list[TagFilter] = [
    {"boundary": {"protected_area", "national_park"}},
    {"leisure": {"nature_reserve"}},
]
# Open land only: private buildings, pools and car parks are no concern of a hiking route.
PRIVATE_FILTERS: list[TagFilter] = [
    {
        "access": {"private", "no"},
        "landuse": {"forest", "meadow", "farmland", "orchard", "vineyard", "quarry"},
    },
    {"access": {"private", "no"}, "natural": {"wood", "grassland", "heath", "scrub", "wetland", "beach"}},
    {"access": {"private", "no"}, "leisure": {"park", "golf_course"}},
]
AREA_FILTERS = [*MILITARY_FILTERS, *PROTECTED_FILTERS, *PRIVATE_FILTERS]
TRAIL_FILTERS: list[TagFilter] = [
    {key: ANY_VALUE, "highway": {"path", "footway", "track", "steps", "bridleway"}}
    for key in ("access:conditional", "foot:conditional")
]
ZONE_FILTERS = [*AREA_FILTERS, *TRAIL_FILTERS]

TRAIL_BUFFER_M = 4
# Keeps a closed trail's zone clear of a route that only passes the junction at its end.
TRAIL_END_GAP_DEGREES = 10 / METRES_PER_DEGREE

NATURE_PROTECT_CLASSES = {"1", "1a", "1b", "2", "3", "4", "5", "6", "7", "97"}
WILDLIFE_PROTECT_CLASS = "14"
WILDLIFE_TITLE = re.compile(
    r"wild(tier)?-?(ruhe|schutz|schon)|winterruhe|tranquillit[eéà]|wildlife rest", re.IGNORECASE
)

# A zone of any other type keeps its status outside the season of its access rule.
SEASONAL_TYPES = {ZoneType.WILDLIFE_REST, ZoneType.CLOSURE}
DEFAULT_RULE_BY_TYPE = {
    ZoneType.NATURE_RESERVE: "Protected area. Follow the rules posted on site.",
    ZoneType.WILDLIFE_REST: "Wildlife protection area. Follow the rules posted on site.",
    ZoneType.MILITARY: "Military area. Entry may be forbidden or dangerous.",
}


def convert_osm_object(
    osm_id: str, tags: Mapping[str, str], geometry: BaseGeometry
) -> RestrictionZone | None:
    """Return the zone that an OSM area or highway stands for, or None if it is none."""
    attributes = read_zone_attributes(tags)
    if attributes is None:
        return None
    if attributes.type is ZoneType.CLOSURE and isinstance(geometry, LineString):
        end_gap = min(TRAIL_END_GAP_DEGREES, geometry.length / 4)
        geometry = buffer_line(substring(geometry, end_gap, geometry.length - end_gap), TRAIL_BUFFER_M)
    return build_zone(osm_id, attributes, geometry)


def read_zone_attributes(tags: Mapping[str, str]) -> ZoneAttributes | None:
    """Return what `tags` say about a zone, or None if they describe no zone."""
    zone_type = _classify_area(tags)
    rules = read_access_rules(tags)
    if zone_type is None or (zone_type in (ZoneType.PRIVATE, ZoneType.CLOSURE) and not rules):
        return None
    is_seasonal = zone_type in SEASONAL_TYPES and all(rule.condition for rule in rules)
    conditions = dict.fromkeys(rule.condition for rule in rules if rule.condition and is_seasonal)
    return ZoneAttributes(
        name=tags.get("name") or tags.get("protection_title"),
        type=zone_type,
        rule=" ".join(rule.format_sentence() for rule in rules) or DEFAULT_RULE_BY_TYPE[zone_type],
        is_binding=any(rule.is_binding for rule in rules) if rules else None,
        source=DataSource.COMMUNITY,
        url=tags.get("website") or tags.get("contact:website") or tags.get("url"),
        period_text="; ".join(conditions) or None,
    )


def _classify_area(tags: Mapping[str, str]) -> ZoneType | None:
    if matches_any_filter(tags, TRAIL_FILTERS):
        return ZoneType.CLOSURE
    if matches_any_filter(tags, MILITARY_FILTERS):
        return ZoneType.MILITARY
    if matches_any_filter(tags, PROTECTED_FILTERS):
        protect_class = tags.get("protect_class")
        titles = f"{tags.get('protection_title', '')} {tags.get('name', '')}"
        if protect_class == WILDLIFE_PROTECT_CLASS or WILDLIFE_TITLE.search(titles):
            return ZoneType.WILDLIFE_REST
        # The other classes protect water, monuments or communities, and matter only if they limit access.
        is_nature = (
            protect_class in (None, *NATURE_PROTECT_CLASSES) or tags.get("leisure") == "nature_reserve"
        )
        if is_nature or read_access_rules(tags):
            return ZoneType.NATURE_RESERVE
    return ZoneType.PRIVATE if matches_any_filter(tags, PRIVATE_FILTERS) else None
