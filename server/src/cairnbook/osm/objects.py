"""The objects that the readers of an OSM file yield. Geometries are Shapely objects in WGS 84."""

from dataclasses import dataclass

import shapely


@dataclass(frozen=True, slots=True)
class OsmNode:
    """A tagged node."""

    id: int
    tags: dict[str, str]
    lon: float
    lat: float

    @property
    def osm_id(self) -> str:
        """The id that is unique among all OSM object types."""
        return f"node/{self.id}"


@dataclass(frozen=True, slots=True)
class OsmWay:
    """A way as a line, even if it is closed. `node_ids` is empty unless it was requested."""

    id: int
    tags: dict[str, str]
    geometry: shapely.LineString
    node_ids: list[int]

    @property
    def osm_id(self) -> str:
        """The id that is unique among all OSM object types."""
        return f"way/{self.id}"


@dataclass(frozen=True, slots=True)
class OsmArea:
    """A closed way (`way/1`), or a multipolygon or boundary relation (`relation/1`)."""

    osm_id: str
    tags: dict[str, str]
    geometry: shapely.MultiPolygon


@dataclass(frozen=True, slots=True)
class OsmRelation:
    """A relation with the ids of its member ways, some of which may lie outside the extract."""

    id: int
    tags: dict[str, str]
    way_ids: list[int]

    @property
    def osm_id(self) -> str:
        """The id that is unique among all OSM object types."""
        return f"relation/{self.id}"


@dataclass(frozen=True, slots=True)
class OsmOutline:
    """The lines that an extract holds of the outline of a closed way or an area relation."""

    osm_id: str
    tags: dict[str, str]
    lines: list[shapely.LineString]
