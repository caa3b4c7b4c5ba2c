"""Converts between zones and the rows of their tables."""

from typing import Any

from geoalchemy2.shape import to_shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy import Connection, exists, func, select

from cairnbook.bounding_box import BoundingBox
from cairnbook.zones.models import OsmZone, OsmZoneGap, ZoneMixin
from cairnbook.zones.schemas import RestrictionZone, ZonePolygon


def dump_attributes(zone: RestrictionZone) -> dict[str, Any]:
    """Return the value of the `attributes` column."""
    return zone.model_dump(mode="json", exclude={"id", "polygon"})


def find_zones(connection: Connection, model: type[ZoneMixin], bounds: BoundingBox) -> list[RestrictionZone]:
    """Return the zones in the table of `model` that intersect `bounds`."""
    query = select(model.id, model.attributes, func.ST_AsGeoJSON(model.geometry)).where(
        func.ST_Intersects(model.geometry, func.ST_MakeEnvelope(*bounds, 4326))
    )
    return [
        RestrictionZone(id=zone_id, polygon=ZonePolygon.model_validate_json(geojson), **attributes)
        for zone_id, attributes, geojson in connection.execute(query)
    ]


def find_gaps(connection: Connection, bounds: BoundingBox) -> list[BaseGeometry]:
    """Return the gaps that intersect `bounds`, except those whose zone another region holds in full."""
    query = select(OsmZoneGap.geometry).where(
        func.ST_Intersects(OsmZoneGap.geometry, func.ST_MakeEnvelope(*bounds, 4326)),
        ~exists().where(OsmZone.id == OsmZoneGap.zone_id),
    )
    return [to_shape(geometry) for geometry in connection.scalars(query)]
