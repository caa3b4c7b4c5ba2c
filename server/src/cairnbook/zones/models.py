"""The tables of imported zones."""

from typing import Any

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base
from cairnbook.osm.rows import RegionRowMixin


class ZoneMixin:
    """A RestrictionZone. `attributes` holds its fields other than `id` and `polygon`."""

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTIPOLYGON", srid=4326, nullable=False))
    attributes: Mapped[dict[str, Any]] = mapped_column(JSONB)


class OsmZone(ZoneMixin, RegionRowMixin, Base):
    """A zone of an imported region."""

    __tablename__ = "osm_zone"


class OsmZoneGap(Base):
    """The part of a region that may hold the zone `zone_id`, which its import could not assemble."""

    __tablename__ = "osm_zone_gap"

    region_id: Mapped[int] = mapped_column(primary_key=True)
    zone_id: Mapped[str] = mapped_column(Text, primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, nullable=False))


class OfficialZone(ZoneMixin, Base):
    """A zone that `cairnbook import-zones` loaded from the file `file_name`."""

    __tablename__ = "official_zone"

    zone_key: Mapped[str] = mapped_column(Text)
    file_name: Mapped[str] = mapped_column(Text)
