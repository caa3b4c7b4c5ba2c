"""The table of imported POIs."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base
from cairnbook.osm.rows import RegionRowMixin


class OsmPoi(RegionRowMixin, Base):
    """A POI of an imported region. `kind` is a PoiKind value."""

    __tablename__ = "osm_poi"

    osm_id: Mapped[str] = mapped_column(Text, primary_key=True)
    kind: Mapped[str] = mapped_column(Text)
    name: Mapped[str | None] = mapped_column(Text)
    ele_m: Mapped[float | None]
    geometry: Mapped[WKBElement] = mapped_column(Geometry("POINT", srid=4326, nullable=False))
