"""The import step: stores a region's walkable ways and rebuilds the graph tiles that they affect."""

from collections.abc import Iterable, Iterator
from itertools import pairwise
from typing import Any

import shapely
from sqlalchemy import BigInteger, Select, delete, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from cairnbook.osm.context import ImportContext
from cairnbook.osm.elevation_tag import parse_elevation_tag
from cairnbook.osm.extract import ANY_VALUE, OsmExtract
from cairnbook.osm.objects import OsmWay
from cairnbook.osm.rows import replace_region_rows
from cairnbook.routing import way_rules
from cairnbook.routing.models import SpotHeightRow, WalkableWayRow
from cairnbook.routing.tile_rebuild import list_region_tiles, list_tiles_under_dem, rebuild_graph_tile

HIKING_ROUTE_SELECTOR = {"route": {"hiking", "foot"}}
SPOT_HEIGHT_SELECTOR = {"natural": {"peak", "volcano", "saddle"}, "mountain_pass": {"yes"}}


def import_routing_graph(context: ImportContext) -> None:
    """Replace the region's ways. Tiles are built from the ways of all regions, which joins their graphs."""
    tile_ids = list_region_tiles(context) | list_tiles_under_dem(context)
    locked_gate_ids = _read_locked_gate_ids(context.extract)
    _delete_closed_ways(context, locked_gate_ids)
    replace_region_rows(context, WalkableWayRow, _read_way_rows(context.extract, locked_gate_ids))
    replace_region_rows(context, SpotHeightRow, _read_spot_height_rows(context))
    tile_ids |= list_region_tiles(context)
    for tile_id in context.track_progress(sorted(tile_ids), "graph tiles", total=len(tile_ids)):
        rebuild_graph_tile(context, tile_id)


def read_marked_way_ids(extract: OsmExtract) -> set[int]:
    """Return the ids of the ways that belong to a hiking route relation."""
    relations = extract.read_relations(HIKING_ROUTE_SELECTOR)
    return {way_id for relation in relations for way_id in relation.way_ids}


def _read_locked_gate_ids(extract: OsmExtract) -> set[int]:
    gates = extract.read_nodes({"barrier": way_rules.LOCKABLE_BARRIERS})
    return {gate.id for gate in gates if way_rules.is_closed_to_pedestrians(gate.tags)}


def _delete_closed_ways(context: ImportContext, locked_gate_ids: set[int]) -> None:
    """Delete the stored ways that the extract closes, which an older region may still hold as walkable."""
    highways = context.extract.read_ways({"highway": ANY_VALUE})
    closed_way_ids = [way.id for way in highways if not way_rules.is_walkable(way.tags)]
    row = WalkableWayRow
    context.connection.execute(delete(row).where(row.way_id.in_(_select_ids(closed_way_ids))))
    nodes = (
        select(row.way_id, row.first_node_index, func.unnest(row.node_ids).label("node_id"))
        .where(row.geometry.intersects(func.ST_MakeEnvelope(*context.bounds, 4326)))
        .subquery()
    )
    gated_keys = select(nodes.c.way_id, nodes.c.first_node_index).where(
        nodes.c.node_id.in_(_select_ids(locked_gate_ids))
    )
    context.connection.execute(delete(row).where(tuple_(row.way_id, row.first_node_index).in_(gated_keys)))


def _select_ids(ids: Iterable[int]) -> Select[Any]:
    """Pass `ids` as one array, since a statement can have only 65,535 parameters."""
    return select(func.unnest(literal(list(ids), ARRAY(BigInteger))))


def _read_way_rows(extract: OsmExtract, locked_gate_ids: set[int]) -> Iterator[dict[str, Any]]:
    marked_way_ids = read_marked_way_ids(extract)
    for way in extract.read_ways({"highway": way_rules.HIGHWAY_COST_FACTORS}, with_node_ids=True):
        if not way_rules.is_walkable(way.tags):
            continue
        attributes = {
            "way_id": way.id,
            "grade": way_rules.parse_grade(way.tags),
            "cost_factor": way_rules.calculate_cost_factor(way.tags, is_marked=way.id in marked_way_ids),
            "is_off_ground": way_rules.is_off_ground(way.tags),
        }
        for part in _split_at_gates(way, locked_gate_ids):
            yield attributes | part


def _split_at_gates(way: OsmWay, gate_ids: set[int]) -> Iterator[dict[str, Any]]:
    """Yield the parts of `way` that remain without the nodes of `gate_ids`."""
    if gate_ids.isdisjoint(way.node_ids):
        yield {"first_node_index": 0, "geometry": way.geometry, "node_ids": way.node_ids}
        return
    gate_indexes = [index for index, node_id in enumerate(way.node_ids) if node_id in gate_ids]
    for previous_gate, next_gate in pairwise([-1, *gate_indexes, len(way.node_ids)]):
        nodes = slice(previous_gate + 1, next_gate)
        if len(node_ids := way.node_ids[nodes]) >= 2:
            geometry = shapely.LineString(way.geometry.coords[nodes])
            yield {"first_node_index": nodes.start, "geometry": geometry, "node_ids": node_ids}


def _read_spot_height_rows(context: ImportContext) -> Iterator[dict[str, Any]]:
    for node in context.extract.read_nodes(SPOT_HEIGHT_SELECTOR):
        dem_elevation_m = float(context.elevation.sample_points(node.lon, node.lat))
        elevation_m = parse_elevation_tag(node.tags.get("ele"), dem_elevation_m)
        if elevation_m is not None:
            yield {
                "node_id": node.id,
                "geometry": shapely.Point(node.lon, node.lat),
                "elevation_m": elevation_m,
            }
