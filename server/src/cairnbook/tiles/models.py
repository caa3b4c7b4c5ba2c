"""The tables behind the base tiles. Geometries are in EPSG:3857."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import Computed, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from cairnbook.database import Base
from cairnbook.osm.rows import RegionRowMixin


class MapFeature(RegionRowMixin, Base):
    """An OSM object as one source layer of the base tiles draws it."""

    __tablename__ = "map_feature"

    osm_id: Mapped[str] = mapped_column(Text, primary_key=True)
    source_layer: Mapped[str] = mapped_column(Text, primary_key=True)
    kind: Mapped[str] = mapped_column(Text)
    min_zoom: Mapped[int] = mapped_column(SmallInteger)
    name: Mapped[str | None] = mapped_column(Text)
    ele: Mapped[int | None] = mapped_column(SmallInteger)
    grade: Mapped[int | None] = mapped_column(SmallInteger)
    is_tunnel: Mapped[bool]
    # Features are encoded by ascending rank: large areas before small ones, important labels first.
    rank: Mapped[int]
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=3857, nullable=False))
    # Simplified copies with their own indexes, so that a low zoom reads only the rows that it draws.
    geometry_z11: Mapped[WKBElement | None] = mapped_column(
        Geometry(srid=3857),
        Computed("CASE WHEN min_zoom <= 11 THEN ST_Simplify(geometry, 12) END", persisted=True),
    )
    geometry_z8: Mapped[WKBElement | None] = mapped_column(
        Geometry(srid=3857),
        Computed("CASE WHEN min_zoom <= 8 THEN ST_Simplify(geometry, 150) END", persisted=True),
    )


class Contour(Base):
    """All contour lines of one elevation in one cell of a fixed grid, which overlapping regions share."""

    __tablename__ = "contour"

    cell_x: Mapped[int] = mapped_column(primary_key=True)
    cell_y: Mapped[int] = mapped_column(primary_key=True)
    ele: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    # The region whose import last traced the cell.
    region_id: Mapped[int]
    geometry: Mapped[WKBElement] = mapped_column(Geometry(srid=3857, spatial_index=False, nullable=False))
