"""The import step that turns OSM objects into rows of `map_feature`."""

import math
from collections.abc import Iterator, Mapping
from itertools import chain
from typing import Any, TypeVar

import numpy as np
import shapely

from cairnbook.mercator import calculate_tile_size, project_positions
from cairnbook.osm.context import ImportContext
from cairnbook.osm.elevation_tag import parse_elevation_tag
from cairnbook.osm.extract import ANY_VALUE, OsmExtract
from cairnbook.osm.objects import OsmWay
from cairnbook.osm.rows import replace_region_rows
from cairnbook.routing.importer import read_marked_way_ids
from cairnbook.routing.way_rules import is_closed_to_pedestrians, is_walkable, parse_grade
from cairnbook.tiles.feature_classes import (
    AREA_CLASSES,
    BUILDING_CLASS,
    LINE_CLASSES,
    POINT_CLASSES,
    FeatureClass,
    SourceLayer,
    find_class,
)
from cairnbook.tiles.models import MapFeature
from cairnbook.tiles.schemas import MAX_ZOOM
from cairnbook.tiles.sea import build_sea_polygons

Row = dict[str, Any]
GeometryT = TypeVar("GeometryT", bound=shapely.Geometry)

TILE_SIZE_PX = 512
# An area, and its label, appear at the zoom at which a square of equal area has this side length.
MIN_AREA_SIZE_PX = 2.2
MIN_BUILDING_SIZE_PX = 1.1
MIN_LABELLED_AREA_SIZE_PX = 18
LABELLED_AREA_KINDS = {"water", "glacier"}
MAX_POPULATION = 10**9


def import_map_features(context: ImportContext) -> None:
    """Replace the region's map features."""
    extract = context.extract
    rows = chain(
        _read_points(context),
        _read_lines(extract),
        _read_borders(extract),
        _read_areas(extract),
        _read_sea(context),
    )
    replace_region_rows(context, MapFeature, rows)


def _read_points(context: ImportContext) -> Iterator[Row]:
    for node in context.extract.read_nodes(POINT_CLASSES):
        feature_class = find_class(POINT_CLASSES, node.tags)
        elevation_m = None
        if node.tags.get("natural") in POINT_CLASSES["natural"]:
            dem_elevation_m = float(context.elevation.sample_points(node.lon, node.lat))
            elevation_m = parse_elevation_tag(node.tags.get("ele"), dem_elevation_m)
        name = node.tags.get("name")
        if feature_class is None or (name is None and elevation_m is None):
            continue
        row = _create_row(node.osm_id, feature_class, _project_geometry(shapely.Point(node.lon, node.lat)))
        yield row | {
            "name": name,
            "ele": None if elevation_m is None else round(elevation_m),
            "rank": -round(elevation_m or _parse_population(node.tags)),
            "min_zoom": feature_class.min_zoom if name else MAX_ZOOM - 1,
        }


def _read_lines(extract: OsmExtract) -> Iterator[Row]:
    marked_way_ids = read_marked_way_ids(extract)
    for way in extract.read_ways(LINE_CLASSES):
        feature_class = find_class(LINE_CLASSES, way.tags)
        if feature_class is None or way.tags.get("area") == "yes":
            continue
        row = _create_row(way.osm_id, feature_class, _project_geometry(way.geometry))
        row |= {"name": way.tags.get("name"), "is_tunnel": way.tags.get("tunnel", "no") != "no"}
        is_marked = way.id in marked_way_ids
        match feature_class.source_layer:
            case SourceLayer.TRAIL:
                yield row | _describe_trail(way, is_marked=is_marked)
            case SourceLayer.ROAD:
                # `service` marks driveways, parking aisles and railway sidings.
                yield row | {"min_zoom": MAX_ZOOM} if "service" in way.tags else row
                if is_marked and is_walkable(way.tags):
                    marked_road = FeatureClass(SourceLayer.TRAIL, "marked_road", 11)
                    yield row | marked_road._asdict() | {"name": None, "grade": parse_grade(way.tags)}
            case SourceLayer.WATERWAY if way.tags.get("intermittent") == "yes":
                yield row | {"kind": "intermittent", "min_zoom": max(feature_class.min_zoom, 12)}
            case _:
                yield row


def _describe_trail(way: OsmWay, *, is_marked: bool) -> Row:
    """Classify a path by the router's rules, so that the map and a planned route show the same grade."""
    if way.tags["highway"] == "via_ferrata" or "via_ferrata_scale" in way.tags:
        return {"kind": "via_ferrata"}
    if is_closed_to_pedestrians(way.tags):
        return {"kind": "closed", "min_zoom": MAX_ZOOM - 1}
    grade = parse_grade(way.tags)
    is_pavement = grade == 1 and "sac_scale" not in way.tags
    if is_pavement and not is_marked:
        return FeatureClass(SourceLayer.ROAD, "footway", MAX_ZOOM)._asdict()
    return {"grade": grade, "min_zoom": 10 if is_marked or grade else 11}


def _read_borders(extract: OsmExtract) -> Iterator[Row]:
    for area in extract.read_areas({"admin_level": {"2"}}):
        if area.tags.get("boundary") == "administrative":
            feature_class = FeatureClass(SourceLayer.BOUNDARY, "country", 0)
            yield _create_row(area.osm_id, feature_class, _project_geometry(area.geometry.boundary))


def _read_areas(extract: OsmExtract) -> Iterator[Row]:
    for area in extract.read_areas({**AREA_CLASSES, "building": ANY_VALUE}):
        geometry = _project_geometry(area.geometry)
        size_m = max(math.sqrt(shapely.area(geometry)), 1)
        if area.tags.get("building", "no") != "no":
            min_zoom = _calculate_min_zoom(BUILDING_CLASS, size_m, MIN_BUILDING_SIZE_PX)
            yield _create_row(area.osm_id, BUILDING_CLASS, geometry) | {"min_zoom": min_zoom}
        elif feature_class := find_class(AREA_CLASSES, area.tags):
            yield _create_row(area.osm_id, feature_class, geometry) | {
                "min_zoom": _calculate_min_zoom(feature_class, size_m, MIN_AREA_SIZE_PX),
                "rank": -round(size_m),
            }
            is_labelled = feature_class.kind in LABELLED_AREA_KINDS and "name" in area.tags
            # A river's name follows its centre line.
            if is_labelled and area.tags.get("water") not in LINE_CLASSES["waterway"]:
                min_zoom = _calculate_min_zoom(feature_class, size_m, MIN_LABELLED_AREA_SIZE_PX)
                label_class = FeatureClass(SourceLayer.LABEL, feature_class.kind, min_zoom)
                anchor = shapely.Point(shapely.maximum_inscribed_circle(geometry, size_m / 20).coords[0])
                row = _create_row(area.osm_id, label_class, anchor)
                yield row | {"name": area.tags["name"], "rank": -round(size_m)}


def _read_sea(context: ImportContext) -> Iterator[Row]:
    coastlines = [way.geometry for way in context.extract.read_ways({"natural": {"coastline"}})]
    if not coastlines:
        return
    feature_class = FeatureClass(SourceLayer.WATER, "sea", 0)
    for index, polygon in enumerate(build_sea_polygons(coastlines, context.boundary)):
        yield _create_row(f"sea/{context.region_id}/{index}", feature_class, _project_geometry(polygon))


def _create_row(osm_id: str, feature_class: FeatureClass, geometry: shapely.Geometry) -> Row:
    defaults = {"name": None, "ele": None, "grade": None, "is_tunnel": False, "rank": 0}
    return {"osm_id": osm_id, "geometry": geometry, **feature_class._asdict(), **defaults}


def _project_geometry(geometry: GeometryT) -> GeometryT:
    return shapely.transform(geometry, lambda positions: np.array(project_positions(*positions.T)).T)


def _calculate_min_zoom(feature_class: FeatureClass, size_m: float, min_size_px: float) -> int:
    zoom = math.ceil(math.log2(min_size_px * calculate_tile_size(0) / TILE_SIZE_PX / size_m))
    return min(max(zoom, feature_class.min_zoom), MAX_ZOOM)


def _parse_population(tags: Mapping[str, str]) -> int:
    population = tags.get("population", "")
    return min(int(population), MAX_POPULATION) if population.isdecimal() else 0
