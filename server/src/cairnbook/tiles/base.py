"""Base tiles: Mapbox vector tiles that PostGIS encodes. docs/map.md lists their source layers."""

import gzip
from collections.abc import Iterable

import shapely
from sqlalchemy import Connection, text

from cairnbook.mercator import Tile, calculate_tile_size, list_tiles
from cairnbook.osm.snapshot import Snapshot
from cairnbook.tiles.contours import CONTOUR_CELL_ZOOM, CONTOUR_INTERVAL_M
from cairnbook.tiles.schemas import MAX_ZOOM

# The map magnifies the tiles of MAX_ZOOM up to 16 times, so they need a finer coordinate grid.
MAX_ZOOM_EXTENT = 8192
EXTENT = 2048
BUFFER_RATIO = 1 / 64
SIMPLIFICATION_TOLERANCE_UNITS = 1.2
MIN_LINE_NAME_ZOOM = 13
# Below MAX_ZOOM, a tile keeps the most important label of each kind in each cell of this grid.
LABEL_GRID_SIZE = 12
CONTOUR_INTERVAL_M_BY_ZOOM = {10: 200, 11: 100, **dict.fromkeys([12, 13, 14], CONTOUR_INTERVAL_M)}

# Areas are collected after ST_AsMVTGeom, which would turn the overlap of two polygons into a hole.
AREAS_SQL = """
WITH area AS (
    SELECT source_layer, kind, rank, {geometry} AS geometry
    FROM map_feature
    WHERE {geometry} && {bounds} AND min_zoom <= :zoom AND source_layer IN ('landcover', 'water', 'building')
), collected AS (
    SELECT source_layer, kind, rank, ST_CollectionExtract(ST_Collect({tile_geometry}), 3) AS geometry
    FROM area
    GROUP BY source_layer, kind, rank
)
SELECT ST_AsMVT(feature, source_layer, :extent ORDER BY rank, collected.kind)
FROM collected, LATERAL (SELECT kind, geometry) AS feature
GROUP BY source_layer
"""
# Lines with equal attributes are merged, so that dashes and names continue across the ends of OSM ways.
# Cliffs are not, because merging may reverse the direction that indicates their lower side.
LINES_SQL = """
WITH collected AS (
    SELECT source_layer, kind, grade, nullif(is_tunnel, false) AS tunnel,
        CASE WHEN :has_line_names OR kind = 'river' THEN name END AS label,
        ST_CollectionExtract(ST_Collect(ST_ClipByBox2D({geometry}, {bounds})), 2) AS lines
    FROM map_feature
    WHERE {geometry} && {bounds} AND min_zoom <= :zoom
        AND source_layer IN ('waterway', 'cliff', 'boundary', 'road', 'trail')
    GROUP BY source_layer, kind, grade, tunnel, label
), merged AS (
    SELECT *, CASE WHEN source_layer = 'cliff' THEN lines ELSE ST_LineMerge(lines) END AS geometry
    FROM collected
)
SELECT ST_AsMVT(feature, source_layer, :extent ORDER BY merged.kind, label)
FROM merged, LATERAL (SELECT kind, grade, tunnel, label AS name, {tile_geometry}) AS feature
GROUP BY source_layer
"""
LABELS_SQL = """
WITH ranked AS (
    SELECT kind, name, ele, rank, geometry,
        row_number() OVER (PARTITION BY kind, ST_SnapToGrid(geometry, :label_cell_size_m) ORDER BY rank, name)
    FROM map_feature
    WHERE {geometry} && {bounds} AND min_zoom <= :zoom AND source_layer = 'label'
)
SELECT ST_AsMVT(feature, 'label', :extent ORDER BY rank, name)
FROM (SELECT kind, name, ele, rank, {tile_geometry} FROM ranked WHERE row_number = 1) AS feature
"""
CONTOURS_SQL = """
WITH joined AS (
    SELECT ele, ST_LineMerge(ST_CollectionExtract(ST_Collect(ST_ClipByBox2D(geometry, {bounds})))) AS geometry
    FROM contour
    WHERE cell_x = ANY(:cell_xs) AND cell_y = ANY(:cell_ys) AND mod(ele, :interval_m) = 0
    GROUP BY ele
)
SELECT ST_AsMVT(feature, 'contour', :extent ORDER BY ele)
FROM (SELECT ele, {tile_geometry} FROM joined) AS feature
"""
COVERAGE_SQL = """
WITH gap AS (
    SELECT kind, ST_Transform(ST_GeomFromWKB(wkb, 4326), 3857) AS geometry
    FROM (VALUES ('terrain_only', :terrain_only_wkb), ('none', :no_data_wkb)) AS area (kind, wkb)
)
SELECT ST_AsMVT(feature, 'coverage', :extent) FROM (SELECT kind, {tile_geometry} FROM gap) AS feature
"""
BOUNDS_SQL = "ST_MakeEnvelope(:min_x, :min_y, :max_x, :max_y, 3857)"
TILE_GEOMETRY_SQL = (
    "ST_AsMVTGeom(ST_Simplify(geometry, :tolerance_m), ST_TileEnvelope(:zoom, :x, :y), :extent, :buffer)"
)


def render_base_tile(connection: Connection, snapshot: Snapshot, tile: Tile) -> bytes:
    """Return the gzip-compressed vector tile."""
    size_m = calculate_tile_size(tile.zoom)
    label_cell_size_m = size_m / (MAX_ZOOM_EXTENT if tile.zoom == MAX_ZOOM else LABEL_GRID_SIZE)
    # A vector tile is the concatenation of its encoded layers.
    content = (
        _encode_layers(connection, tile, AREAS_SQL)
        + _encode_layers(connection, tile, LINES_SQL, has_line_names=tile.zoom >= MIN_LINE_NAME_ZOOM)
        + _encode_layers(connection, tile, LABELS_SQL, label_cell_size_m=label_cell_size_m)
        + _encode_contours(connection, tile)
        + _encode_coverage(connection, snapshot, tile)
    )
    return gzip.compress(content, compresslevel=6, mtime=0)


def _encode_contours(connection: Connection, tile: Tile) -> bytes:
    if tile.zoom not in CONTOUR_INTERVAL_M_BY_ZOOM:
        return b""
    cells = list_tiles(tile.calculate_bounds(BUFFER_RATIO), CONTOUR_CELL_ZOOM)
    return _encode_layers(
        connection,
        tile,
        CONTOURS_SQL,
        cell_xs=list({cell.x for cell in cells}),
        cell_ys=list({cell.y for cell in cells}),
        interval_m=CONTOUR_INTERVAL_M_BY_ZOOM[tile.zoom],
    )


def _encode_coverage(connection: Connection, snapshot: Snapshot, tile: Tile) -> bytes:
    """Encode the parts of `tile` without OSM data, so that the map does not show them as empty land."""
    bounds = tile.calculate_bounds(BUFFER_RATIO)

    def merge_within_tile(areas: Iterable[shapely.Geometry]) -> shapely.Geometry:
        return shapely.union_all([shapely.intersection(area, shapely.box(*bounds)) for area in areas])

    tile_area = merge_within_tile([shapely.box(-180, -90, 180, 90)])
    region_area = merge_within_tile(region.boundary for region in snapshot.coverage.regions)
    dem_area = merge_within_tile(shapely.box(*footprint) for footprint in snapshot.elevation.footprints)
    gap = shapely.difference(tile_area, region_area)
    return _encode_layers(
        connection,
        tile,
        COVERAGE_SQL,
        terrain_only_wkb=shapely.intersection(gap, dem_area).wkb,
        no_data_wkb=shapely.difference(gap, dem_area).wkb,
    )


def _encode_layers(connection: Connection, tile: Tile, sql_template: str, **parameters: object) -> bytes:
    geometry_column = "geometry_z8" if tile.zoom <= 8 else "geometry_z11" if tile.zoom <= 11 else "geometry"
    sql = sql_template.format(geometry=geometry_column, bounds=BOUNDS_SQL, tile_geometry=TILE_GEOMETRY_SQL)
    extent = MAX_ZOOM_EXTENT if tile.zoom == MAX_ZOOM else EXTENT
    min_x, min_y, max_x, max_y = tile.calculate_mercator_bounds(BUFFER_RATIO)
    tile_parameters = {
        **tile._asdict(),
        **{"min_x": min_x, "min_y": min_y, "max_x": max_x, "max_y": max_y},
        "extent": extent,
        "buffer": round(extent * BUFFER_RATIO),
        "tolerance_m": SIMPLIFICATION_TOLERANCE_UNITS * calculate_tile_size(tile.zoom) / extent,
    }
    return b"".join(connection.scalars(text(sql), {**tile_parameters, **parameters}))
