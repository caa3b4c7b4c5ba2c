"""Builds API zones from a source's attributes and Shapely geometry."""

import hashlib
import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import shapely
from shapely.affinity import scale
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from cairnbook.bounding_box import BoundingBox
from cairnbook.geodesy import METRES_PER_DEGREE
from cairnbook.schemas import DataSource
from cairnbook.zones.periods import parse_validity_period
from cairnbook.zones.schemas import RestrictionZone, ZonePolygon, ZoneType

COORDINATE_GRID_DEGREES = 1e-6
SIMPLIFY_TOLERANCE_DEGREES = 1 / METRES_PER_DEGREE


@dataclass(frozen=True)
class ZoneAttributes:
    """What a source says about a zone. `dates` takes precedence over `period_text`."""

    name: str | None
    type: ZoneType
    rule: str | None
    is_binding: bool | None
    source: DataSource
    url: str | None = None
    period_text: str | None = None
    dates: tuple[date, ...] | None = None


@dataclass(frozen=True)
class ZonePart:
    """One feature of a source. `part_key` distinguishes it among the features with its `zone_key`."""

    zone_key: str
    part_key: str
    attributes: ZoneAttributes
    geometry: BaseGeometry


def build_zone(zone_id: str, attributes: ZoneAttributes, geometry: BaseGeometry) -> RestrictionZone | None:
    """Return the zone with its period parsed and its outline simplified, or None if it has no area."""
    simplified = _repair_area(geometry).simplify(SIMPLIFY_TOLERANCE_DEGREES)
    area = shapely.set_precision(_repair_area(simplified), COORDINATE_GRID_DEGREES)
    if area.area == 0:
        return None
    period = parse_validity_period(attributes.period_text if attributes.dates is None else None)
    is_web_url = attributes.url is not None and attributes.url.startswith(("https://", "http://"))
    return RestrictionZone(
        id=zone_id,
        name=attributes.name,
        type=attributes.type,
        rule=attributes.rule,
        is_binding=attributes.is_binding,
        source=attributes.source,
        url=attributes.url if is_web_url else None,
        polygon=ZonePolygon.model_validate(mapping(shapely.MultiPolygon(list(shapely.get_parts(area))))),
        valid_from=period.valid_from,
        valid_to=period.valid_to,
        seasons=list(period.seasons),
        dates=None if attributes.dates is None else list(attributes.dates),
        period_text=attributes.period_text,
    )


def merge_parts(parts: Iterable[ZonePart]) -> list[RestrictionZone]:
    """Build one zone from the parts that share a zone key and all attributes.

    The id ends with a digest of the part keys. Clients merge cells by id, so two cells that see
    different parts of a zone must not give them the same id.
    """
    groups: dict[tuple[str, ZoneAttributes], list[ZonePart]] = defaultdict(list)
    for part in parts:
        groups[part.zone_key, part.attributes].append(part)
    zones = []
    for (zone_key, attributes), group in groups.items():
        part_keys = "\n".join(sorted(part.part_key for part in group))
        zone_id = f"{zone_key}/{hashlib.sha256(part_keys.encode()).hexdigest()[:12]}"
        geometry = shapely.union_all([_repair_area(part.geometry) for part in group])
        if zone := build_zone(zone_id, attributes, geometry):
            zones.append(zone)
    return zones


def get_zone_key(zone: RestrictionZone) -> str:
    """Return the zone key of a zone that `merge_parts` built."""
    return zone.id.rpartition("/")[0]


def get_zone_geometry(zone: RestrictionZone) -> BaseGeometry:
    """Return the zone's polygon as a Shapely geometry."""
    return shape(dict(zone.polygon))


def select_intersecting_zones(zones: Iterable[RestrictionZone], bounds: BoundingBox) -> list[RestrictionZone]:
    """Return the zones that intersect `bounds`."""
    box = shapely.box(*bounds)
    # Building a geometry is slow, and for most zones the first vertex decides.
    return [
        zone
        for zone in zones
        if bounds.contains_point(*zone.polygon.coordinates[0][0][0])
        or box.intersects(get_zone_geometry(zone))
    ]


def buffer_line(line: BaseGeometry, distance_m: float) -> BaseGeometry:
    """Return the area within `distance_m` on both sides of a WGS 84 line."""
    longitude_scale = math.cos(math.radians(line.centroid.y))
    projected = scale(line, xfact=longitude_scale, origin=(0, 0))
    area = projected.buffer(distance_m / METRES_PER_DEGREE, quad_segs=2, cap_style="flat")
    return scale(area, xfact=1 / longitude_scale, origin=(0, 0))


def _repair_area(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.make_valid(shapely.force_2d(geometry), method="structure", keep_collapsed=False)
