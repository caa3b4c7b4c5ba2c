"""The tables of the routing graph: its sources, and the tiles that are derived from them."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base
from cairnbook.osm.rows import RegionRowMixin


class WalkableWayRow(RegionRowMixin, Base):
    """A walkable OSM way, or a part of one that locked gates divide."""

    __tablename__ = "walkable_way"

    way_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    first_node_index: Mapped[int] = mapped_column(primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("LINESTRING", srid=4326, nullable=False))
    node_ids: Mapped[list[int]] = mapped_column(ARRAY(BigInteger))
    grade: Mapped[int | None] = mapped_column(SmallInteger)
    cost_factor: Mapped[float]
    is_off_ground: Mapped[bool]


class SpotHeightRow(RegionRowMixin, Base):
    """A peak or saddle with a plausible `ele` tag."""

    __tablename__ = "spot_height"

    node_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("POINT", srid=4326, nullable=False))
    elevation_m: Mapped[float]


class GraphTileRow(Base):
    """An encoded graph tile. A tile without edges has no row."""

    __tablename__ = "graph_tile"

    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    data: Mapped[bytes]
