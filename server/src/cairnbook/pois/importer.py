"""Imports the POIs of an OSM extract."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

import numpy as np
import shapely

from cairnbook.osm.context import ImportContext
from cairnbook.osm.extract import OsmExtract
from cairnbook.osm.rows import replace_region_rows
from cairnbook.pois.models import OsmPoi
from cairnbook.pois.osm_tags import POI_FILTERS, convert_osm_feature, get_center
from cairnbook.upstream.overpass import OsmFeature
from cairnbook.upstream.tag_filters import create_tag_selector

SAMPLE_BATCH_SIZE = 10_000


def import_pois(context: ImportContext) -> None:
    """Replace the region's POIs."""
    replace_region_rows(context, OsmPoi, _create_rows(context))


def _create_rows(context: ImportContext) -> Iterator[dict[str, Any]]:
    features = _read_features(context.extract)
    while batch := list(islice(features, SAMPLE_BATCH_SIZE)):
        lons, lats = np.array([get_center(feature) for feature in batch]).T
        for feature, dem_elevation_m in zip(batch, context.elevation.sample_points(lons, lats), strict=True):
            if poi := convert_osm_feature(feature, dem_elevation_m):
                yield poi.model_dump(mode="json") | {"geometry": shapely.Point(poi.lon, poi.lat)}


def _read_features(extract: OsmExtract) -> Iterator[OsmFeature]:
    selector = create_tag_selector(POI_FILTERS)
    for node in extract.read_nodes(selector):
        yield OsmFeature(node.osm_id, node.tags, shapely.Point(node.lon, node.lat))
    for area in extract.read_areas(selector):
        yield OsmFeature(area.osm_id, area.tags, area.geometry)
