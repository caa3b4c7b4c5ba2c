"""Land cover, water, restriction zones and named points."""

import numpy as np
import shapely
from scipy import ndimage

from dev.sample_region.grid import (
    CELL_SIZE_M,
    FloatArray,
    create_noise,
    measure_distances,
    round_corners,
    trace_polygons,
)
from dev.sample_region.osm_writer import Feature, Tags
from dev.sample_region.places import PLACES, get_position
from dev.sample_region.skeleton import RIVER_NAME, STREAMS, create_skeleton_line
from dev.sample_region.terrain import create_glacier_field, create_lake_field

TREE_LINE_M = 1900
SCREE_LINE_M = 2330

POINT_TAGS_BY_KIND = {
    "village": {"place": "village", "population": "420"},
    "hamlet": {"place": "hamlet"},
    "peak": {"natural": "peak"},
    "saddle": {"natural": "saddle"},
    "hut": {"tourism": "alpine_hut"},
    "shelter": {"amenity": "shelter", "shelter_type": "weather_shelter"},
    "water": {"amenity": "drinking_water"},
    "viewpoint": {"tourism": "viewpoint"},
    "parking": {"amenity": "parking"},
    "transit_stop": {"highway": "bus_stop"},
}
REST_ZONE_TAGS = {
    "boundary": "protected_area",
    "protect_class": "14",
    "protection_title": "Wildruhezone",
    "access:conditional": "no @ (Dec 15-Apr 15)",
}


def create_land_cover(terrain: FloatArray) -> list[Feature]:
    """Derive forest, meadow, scree and rock from elevation and slope; each field is positive inside."""
    slopes = np.degrees(np.arctan(np.hypot(*np.gradient(ndimage.gaussian_filter(terrain, 1), CELL_SIZE_M))))
    noise = create_noise("land cover", 600)
    glacier = create_glacier_field()
    farm_distances = np.minimum(
        measure_distances((3800, 3000), 560, 1050), measure_distances("hamlet", 380, 300)
    )
    meadow = 1 - farm_distances + 0.17 * noise
    forest = np.minimum.reduce(
        [(TREE_LINE_M - terrain) / 70 + noise, 1.5 + noise, -5 * meadow, -5 * create_lake_field() - 1]
    )
    rock = np.minimum((slopes - 41) / 5 + (terrain - SCREE_LINE_M) / 220 + 0.4 * noise, -5 * glacier)
    scree = np.minimum.reduce(
        [(terrain - SCREE_LINE_M) / 90 + (slopes - 28) / 9 - noise, -rock, -5 * glacier]
    )
    return [
        *_create_areas(meadow, {"landuse": "meadow"}),
        *_create_areas(np.minimum(forest, -rock), {"landuse": "forest"}),
        *_create_areas(scree, {"natural": "scree"}),
        *_create_areas(rock, {"natural": "bare_rock"}),
        *_create_areas(glacier, {"natural": "glacier", "name": PLACES["glacier"].name}),
    ]


def create_water() -> list[Feature]:
    """Create the lake, the river and its tributaries."""
    features = _create_areas(
        create_lake_field(), {"natural": "water", "water": "lake", "name": PLACES["lake"].name}
    )
    lake = features[0].geometry
    for name, vertices in STREAMS.items():
        tags = {"waterway": "river" if name == RIVER_NAME else "stream", "name": name}
        line = round_corners(create_skeleton_line(vertices), 20)
        features += [Feature(part, tags) for part in shapely.get_parts(line.difference(lake))]
    return features


def create_zones() -> list[Feature]:
    """Create the nature reserve and the seasonal wildlife rest zone."""
    noise = 0.12 * ndimage.gaussian_filter(create_noise("zones", 1200), 4)
    reserve_tags = {"leisure": "nature_reserve", "name": PLACES["reserve"].name}
    rest_zone_tags = REST_ZONE_TAGS | {"name": PLACES["restZone"].name}
    return [
        *_create_areas(1 - measure_distances("reserve", 700, 950) + noise, reserve_tags),
        *_create_areas(1 - measure_distances("restZone", 480, 560) + noise, rest_zone_tags),
    ]


def create_points() -> list[Feature]:
    """Create a node for each place that is not an area."""
    features = []
    for key, place in PLACES.items():
        if place.kind in POINT_TAGS_BY_KIND:
            tags = POINT_TAGS_BY_KIND[place.kind] | {"name": place.name}
            if place.ele_m is not None:
                tags["ele"] = f"{place.ele_m:.0f}"
            features.append(Feature(shapely.Point(get_position(key)), tags))
    return features


def _create_areas(field: FloatArray, tags: Tags) -> list[Feature]:
    return [Feature(polygon, tags) for polygon in trace_polygons(field)]
