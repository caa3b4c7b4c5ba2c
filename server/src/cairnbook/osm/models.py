"""The table of imported regions."""

import uuid
from datetime import datetime

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base


class Region(Base):
    """An imported OSM extract with its DEM."""

    __tablename__ = "region"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(Text, unique=True)
    # The area for which the extract is complete.
    boundary: Mapped[WKBElement] = mapped_column(Geometry(srid=4326, spatial_index=False, nullable=False))
    # New at each import. It names the DEM file.
    import_id: Mapped[uuid.UUID]
    # Equal in all rows, and new at each import or deletion of any region.
    data_version: Mapped[str] = mapped_column(Text, server_default="initial")
    imported_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # Whether the extract came from Geofabrik, so that the worker can refresh it.
    is_downloaded: Mapped[bool]
