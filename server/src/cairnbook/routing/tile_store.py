"""Reads and writes graph tiles."""

from collections.abc import Sequence

from sqlalchemy import Connection, Integer, delete, func, insert, literal, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from cairnbook.mercator import Tile
from cairnbook.routing.graph_tile import EMPTY_TILE_DATA, GraphTile, decode_graph_tile, encode_graph_tile
from cairnbook.routing.models import GraphTileRow


def replace_graph_tile(connection: Connection, tile_id: Tile, tile: GraphTile | None) -> None:
    """Store `tile` as `tile_id`; None deletes the stored tile."""
    connection.execute(delete(GraphTileRow).filter_by(x=tile_id.x, y=tile_id.y))
    if tile is not None:
        connection.execute(
            insert(GraphTileRow).values(x=tile_id.x, y=tile_id.y, data=encode_graph_tile(tile))
        )


def load_tile_data(connection: Connection, tile_id: Tile) -> bytes:
    """Return the encoded tile, which has no edges where nothing is stored."""
    return connection.scalar(select(GraphTileRow.data).filter_by(x=tile_id.x, y=tile_id.y)) or EMPTY_TILE_DATA


def load_graph_tiles(connection: Connection, tile_ids: Sequence[Tile]) -> list[GraphTile]:
    """Return the stored tiles among `tile_ids`. One statement reads them, so they are of one data version."""
    xs = literal([tile_id.x for tile_id in tile_ids], ARRAY(Integer))
    ys = literal([tile_id.y for tile_id in tile_ids], ARRAY(Integer))
    query = (
        select(GraphTileRow.data)
        .where(tuple_(GraphTileRow.x, GraphTileRow.y).in_(select(func.unnest(xs), func.unnest(ys))))
        .order_by(GraphTileRow.x, GraphTileRow.y)
    )
    return [decode_graph_tile(data) for data in connection.scalars(query)]


def list_stored_blocks(connection: Connection, tiles_per_side: int) -> list[tuple[int, int]]:
    """Return the x and y of each square block of tiles that holds a stored tile."""
    query = select(GraphTileRow.x // tiles_per_side, GraphTileRow.y // tiles_per_side).distinct()
    return [(x, y) for x, y in connection.execute(query)]
