"""Streaming readers of an OSM file."""

from collections.abc import Collection, Container, Iterator, Mapping
from contextlib import contextmanager
from itertools import groupby, islice
from pathlib import Path
from typing import cast

import osmium
import shapely
from osmium.osm import Area, Node, Relation, TagList, Way

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import OperatorError
from cairnbook.osm.objects import OsmArea, OsmNode, OsmOutline, OsmRelation, OsmWay

ANY_VALUE = None
AREA_RELATION_TYPES = {"multipolygon", "boundary"}
TagSelector = Mapping[str, Collection[str] | None]
"""Selects the objects that have any of the tags, as in `{"natural": {"peak"}, "highway": ANY_VALUE}`."""


class OsmExtract:
    """An OSM file with its node location index. Each reader makes its own pass over the file."""

    def __init__(self, source: Path | osmium.io.FileBuffer, locations: osmium.index.LocationTable) -> None:
        self._source = source
        self._locations = locations
        self._wkb_factory = osmium.geom.WKBFactory()

    def read_header_bounds(self) -> BoundingBox | None:
        """Return the bounding box that the file's header declares, if any."""
        box = osmium.FileProcessor(self._source).header.box()
        if not box.valid():
            return None
        return BoundingBox(box.bottom_left.lon, box.bottom_left.lat, box.top_right.lon, box.top_right.lat)

    def read_node_positions(self) -> Iterator[tuple[float, float]]:
        """Yield (lon, lat) of every node, tagged or not."""
        for node in cast(Iterator[Node], osmium.FileProcessor(self._source, osmium.osm.NODE)):
            if node.location.valid():
                yield node.lon, node.lat

    def read_nodes(self, selector: TagSelector) -> Iterator[OsmNode]:
        """Yield the nodes that match `selector`."""
        processor = osmium.FileProcessor(self._source, osmium.osm.NODE).with_filter(_create_filter(selector))
        for node in cast(Iterator[Node], processor):
            if (tags := _read_matching_tags(node.tags, selector)) and node.location.valid():
                yield OsmNode(node.id, tags, node.lon, node.lat)

    def read_ways(self, selector: TagSelector, *, with_node_ids: bool = False) -> Iterator[OsmWay]:
        """Yield the ways that match `selector`, except those with a missing node or fewer than two."""
        for way in self._iterate_ways(_create_filter(selector)):
            if not (tags := _read_matching_tags(way.tags, selector)):
                continue
            try:
                wkb = self._wkb_factory.create_linestring(way, osmium.geom.use_nodes.ALL)
            except (osmium.InvalidLocationError, RuntimeError):
                continue
            node_ids = [node.ref for node in way.nodes] if with_node_ids else []
            yield OsmWay(way.id, tags, cast(shapely.LineString, _parse_wkb(wkb)), node_ids)

    def read_areas(self, selector: TagSelector) -> Iterator[OsmArea]:
        """Yield the areas that match `selector`, except invalid ones and those with a missing member."""
        for area in self._assemble_areas(selector):
            if not (tags := _read_matching_tags(area.tags, selector)):
                continue
            try:
                wkb = self._wkb_factory.create_multipolygon(area)
            except (osmium.InvalidLocationError, RuntimeError):
                continue
            osm_id = f"{'way' if area.from_way() else 'relation'}/{area.orig_id()}"
            yield OsmArea(osm_id, tags, cast(shapely.MultiPolygon, _parse_wkb(wkb)))

    def read_relations(self, selector: TagSelector) -> Iterator[OsmRelation]:
        """Yield the relations that match `selector`."""
        processor = osmium.FileProcessor(self._source, osmium.osm.RELATION)
        for relation in cast(Iterator[Relation], processor.with_filter(_create_filter(selector))):
            if tags := _read_matching_tags(relation.tags, selector):
                way_ids = [member.ref for member in relation.members if member.type == "w"]
                yield OsmRelation(relation.id, tags, way_ids)

    def read_outlines(self, selector: TagSelector, excluded_osm_ids: Container[str]) -> Iterator[OsmOutline]:
        """Yield the outlines of the areas that match `selector`, including those that `read_areas` skips."""
        for way in self._iterate_ways(_create_filter(selector)):
            osm_id = f"way/{way.id}"
            is_ring = len(way.nodes) > 3 and way.is_closed()
            if (
                is_ring
                and osm_id not in excluded_osm_ids
                and (tags := _read_matching_tags(way.tags, selector))
            ):
                yield OsmOutline(osm_id, tags, _split_at_missing_nodes(way))
        relations = [
            relation
            for relation in self.read_relations(selector)
            if relation.tags.get("type") in AREA_RELATION_TYPES and relation.osm_id not in excluded_osm_ids
        ]
        member_filter = osmium.filter.IdFilter([way_id for item in relations for way_id in item.way_ids])
        lines_by_way_id = {way.id: _split_at_missing_nodes(way) for way in self._iterate_ways(member_filter)}
        for relation in relations:
            lines = [line for way_id in relation.way_ids for line in lines_by_way_id.get(way_id, [])]
            yield OsmOutline(relation.osm_id, relation.tags, lines)

    def _iterate_ways(self, way_filter: osmium.BaseFilter) -> Iterator[Way]:
        with osmium.io.Reader(self._source, osmium.osm.WAY) as reader:
            ways = osmium.OsmFileIterator(reader, way_filter, self._create_location_handler())
            yield from cast(Iterator[Way], ways)

    def _assemble_areas(self, selector: TagSelector) -> Iterator[Area]:
        # FileProcessor.with_areas would decode and index all nodes again on each call.
        tag_filter = _create_filter(selector)
        manager = osmium.area.AreaManager()
        with osmium.io.Reader(self._source, osmium.osm.RELATION) as reader:
            osmium.apply(reader, tag_filter, manager.first_pass_handler())
        areas = osmium.BufferIterator(tag_filter)
        handlers = [self._create_location_handler(), manager.second_pass_to_buffer(areas), tag_filter]
        with osmium.io.Reader(self._source, osmium.osm.WAY) as reader:
            try:
                for _way in osmium.OsmFileIterator(reader, *handlers):
                    if areas:
                        yield from cast(Iterator[Area], areas)
            except RuntimeError as error:
                raise OperatorError(
                    f"Cannot assemble areas: run `osmium sort` on the OSM file ({error})."
                ) from error
        yield from cast(Iterator[Area], areas)

    def _create_location_handler(self) -> osmium.NodeLocationsForWays:
        handler = osmium.NodeLocationsForWays(self._locations)
        handler.ignore_errors()
        return handler


@contextmanager
def open_extract(osm_path: Path, index_directory: Path) -> Iterator[OsmExtract]:
    """Validate `osm_path` and index its node locations in a file under `index_directory`."""
    if "," in str(index_directory):
        raise OperatorError("osmium cannot store its index under a path with a comma: change DATA_DIRECTORY.")
    locations = osmium.index.create_map(f"sparse_file_array,{index_directory / 'node-locations'}")
    try:
        _index_locations(osm_path, locations)
        yield OsmExtract(osm_path, locations)
    finally:
        locations.clear()


def create_empty_extract() -> OsmExtract:
    """Create an extract without any object."""
    return OsmExtract(osmium.io.FileBuffer(b"\n", "opl"), osmium.index.create_map("flex_mem"))


def _index_locations(osm_path: Path, locations: osmium.index.LocationTable) -> None:
    handler = osmium.NodeLocationsForWays(locations)
    handler.ignore_errors()
    try:
        osmium.apply(osm_path, handler)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise OperatorError(f"{osm_path} is not a readable OSM file ({error}).") from error
    # The handler sorts the index when it meets a way, and Overpass writes nodes after their ways.
    osmium.apply(osmium.io.FileBuffer(b"w1\n", "opl"), handler)
    first_node_id = next((node.id for node in osmium.FileProcessor(osm_path, osmium.osm.NODE)), None)
    if first_node_id is None:
        raise OperatorError(f"{osm_path} holds no OSM nodes.")
    if first_node_id < 0:
        raise OperatorError(f"{osm_path} holds negative ids: upload the edits to OSM and export it again.")


def _create_filter(selector: TagSelector) -> osmium.BaseFilter:
    """Create the narrowest C++ filter that passes all matches; osmium cannot combine filters with OR."""
    if any(values is ANY_VALUE for values in selector.values()):
        return osmium.filter.KeyFilter(*selector)
    return osmium.filter.TagFilter(*((key, value) for key in selector for value in selector[key] or ()))


def _read_matching_tags(tags: TagList, selector: TagSelector) -> dict[str, str] | None:
    for key, values in selector.items():
        value = tags.get(key)
        if value is not None and (values is None or value in values):
            # Exhausting the iterator throws a C++ exception, which costs more than reading the tags.
            return dict(islice(tags, len(tags)))
    return None


def _split_at_missing_nodes(way: Way) -> list[shapely.LineString]:
    runs = groupby(way.nodes, key=lambda node: node.location.valid())
    position_lists = [[(node.lon, node.lat) for node in nodes] for is_present, nodes in runs if is_present]
    return [shapely.LineString(positions) for positions in position_lists if len(positions) > 1]


def _parse_wkb(hex_wkb: str) -> shapely.Geometry:
    # GEOS decodes hexadecimal text much more slowly than bytes.fromhex does.
    return shapely.from_wkb(bytes.fromhex(hex_wkb))
