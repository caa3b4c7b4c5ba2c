"""Writes tagged geometries in local coordinates as an OSM file."""

from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

import osmium
import shapely
from osmium.osm.mutable import Node, Relation, Way

from dev.sample_region.places import BOUNDS, convert_to_lon_lat

Tags = dict[str, str]

# Above every id in OpenStreetMap, so that the sample region can share a database with real regions.
FIRST_ID = 100_000_000_000


class Feature(NamedTuple):
    """A point, line or polygon with its OSM tags."""

    geometry: shapely.Geometry
    tags: Tags


class OsmDocument:
    """Collects OSM objects. Vertices at the same position share a node, which forms the junctions."""

    def __init__(self) -> None:
        self.node_ids: dict[tuple[float, float], int] = {}
        self.node_tags: dict[int, Tags] = {}
        self.ways: list[Way] = []
        self.relations: list[Relation] = []

    def add_feature(self, feature: Feature) -> None:
        """Add a node, a way, or a multipolygon relation for a polygon with holes."""
        geometry, tags = feature
        if isinstance(geometry, shapely.Point):
            self.node_tags[self._add_node(geometry.x, geometry.y)] = tags
        elif isinstance(geometry, shapely.Polygon) and geometry.interiors:
            members = [("w", self._add_way(geometry.exterior, {}), "outer")]
            members += [("w", self._add_way(ring, {}), "inner") for ring in geometry.interiors]
            relation_tags = {"type": "multipolygon", **tags}
            relation_id = FIRST_ID + len(self.relations)
            self.relations.append(Relation(id=relation_id, members=members, tags=relation_tags))
        else:
            self._add_way(geometry, tags)

    def _add_node(self, x: float, y: float) -> int:
        return self.node_ids.setdefault((round(x, 2), round(y, 2)), FIRST_ID + len(self.node_ids))

    def _add_way(self, geometry: shapely.Geometry, tags: Tags) -> int:
        way_id = FIRST_ID + len(self.ways)
        node_ids = [self._add_node(x, y) for x, y in shapely.get_coordinates(geometry).tolist()]
        self.ways.append(Way(id=way_id, nodes=node_ids, tags=tags))
        return way_id


def write_osm_file(path: Path, features: Iterable[Feature]) -> None:
    """Write `features` to `path`, with the region's bounds in the header."""
    document = OsmDocument()
    for feature in features:
        document.add_feature(feature)
    header = osmium.io.Header()
    header.add_box(osmium.osm.Box(*BOUNDS))
    with osmium.SimpleWriter(path, header=header, overwrite=True) as writer:
        for position, node_id in document.node_ids.items():
            tags = document.node_tags.get(node_id, {})
            writer.add_node(Node(id=node_id, location=convert_to_lon_lat(*position), tags=tags))
        for way in document.ways:
            writer.add_way(way)
        for relation in document.relations:
            writer.add_relation(relation)
