"""Imports the zones of an OSM extract and of the Swiss bulk file."""

from collections.abc import Iterator
from pathlib import Path

from geoalchemy2.shape import from_shape
from sqlalchemy import Engine, delete, insert, or_, select

from cairnbook.osm.context import ImportContext
from cairnbook.osm.extract import OsmExtract
from cairnbook.osm.objects import OsmArea, OsmWay
from cairnbook.osm.rows import replace_region_rows
from cairnbook.upstream.tag_filters import create_tag_selector
from cairnbook.zones.building import get_zone_geometry, get_zone_key
from cairnbook.zones.gaps import calculate_gap
from cairnbook.zones.models import OfficialZone, OsmZone, OsmZoneGap
from cairnbook.zones.osm_tags import AREA_FILTERS, TRAIL_FILTERS, convert_osm_object, read_zone_attributes
from cairnbook.zones.repository import dump_attributes
from cairnbook.zones.swiss.bulk_file import read_bulk_file


def import_osm_zones(context: ImportContext) -> None:
    """Replace the region's zones, and the gaps of the zones that it holds only in part."""
    rows = (
        {"id": zone.id, "geometry": get_zone_geometry(zone), "attributes": dump_attributes(zone)}
        for osm_object in _read_objects(context.extract)
        if (zone := convert_osm_object(osm_object.osm_id, osm_object.tags, osm_object.geometry))
    )
    replace_region_rows(context, OsmZone, rows)
    _replace_gaps(context)


def _replace_gaps(context: ImportContext) -> None:
    connection, region_id = context.connection, context.region_id
    connection.execute(delete(OsmZoneGap).where(OsmZoneGap.region_id == region_id))
    imported_ids = set(connection.scalars(select(OsmZone.id).where(OsmZone.region_ids.contains([region_id]))))
    for outline in context.extract.read_outlines(create_tag_selector(AREA_FILTERS), imported_ids):
        if read_zone_attributes(outline.tags) is None:
            continue
        gap = calculate_gap(outline.lines, context.boundary)
        if not gap.is_empty:
            row = {"region_id": region_id, "zone_id": outline.osm_id, "geometry": from_shape(gap, srid=4326)}
            connection.execute(insert(OsmZoneGap), row)


def _read_objects(extract: OsmExtract) -> Iterator[OsmArea | OsmWay]:
    yield from extract.read_areas(create_tag_selector(AREA_FILTERS))
    yield from extract.read_ways(create_tag_selector(TRAIL_FILTERS))


def import_official_zones(engine: Engine, path: Path) -> int:
    """Import a bulk file of wildlife rest zones in one transaction, and return the zone count.

    It replaces the zones of an earlier file of the same name, and earlier versions of its own zones.
    """
    zones = read_bulk_file(path)
    rows = [
        {
            "id": zone.id,
            "geometry": from_shape(get_zone_geometry(zone), srid=4326),
            "attributes": dump_attributes(zone),
            "zone_key": get_zone_key(zone),
            "file_name": path.name,
        }
        for zone in zones
    ]
    zone_keys = {get_zone_key(zone) for zone in zones}
    is_replaced = or_(OfficialZone.file_name == path.name, OfficialZone.zone_key.in_(zone_keys))
    with engine.begin() as connection:
        connection.execute(delete(OfficialZone).where(is_replaced))
        connection.execute(insert(OfficialZone), rows)
    return len(zones)
