"""Which OSM tags the map draws, as what, and from which zoom. In each table the first matching key wins."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import NamedTuple


class SourceLayer(StrEnum):
    """The source layers of the base tiles that hold OSM objects. docs/map.md lists their attributes."""

    LANDCOVER = auto()
    WATER = auto()
    WATERWAY = auto()
    CLIFF = auto()
    BUILDING = auto()
    BOUNDARY = auto()
    ROAD = auto()
    TRAIL = auto()
    LABEL = auto()


class FeatureClass(NamedTuple):
    """How a tag is drawn. A small area or line appears later than `min_zoom`."""

    source_layer: SourceLayer
    kind: str
    min_zoom: int


ClassTable = Mapping[str, Mapping[str, FeatureClass]]


def find_class(table: ClassTable, tags: Mapping[str, str]) -> FeatureClass | None:
    """Return the class of the first tag of `table` that `tags` has."""
    return next((classes[tags[key]] for key, classes in table.items() if tags.get(key) in classes), None)


def _define_class(layer: SourceLayer, kind: str, min_zoom: int, *values: str) -> dict[str, FeatureClass]:
    """Map each tag value in `values`, or else the value `kind`, to one class."""
    return dict.fromkeys(values or [kind], FeatureClass(layer, kind, min_zoom))


BUILDING_CLASS = FeatureClass(SourceLayer.BUILDING, "building", 13)

AREA_CLASSES: ClassTable = {
    "natural": {
        **_define_class(SourceLayer.WATER, "water", 0),
        **_define_class(SourceLayer.LANDCOVER, "glacier", 5),
        **_define_class(SourceLayer.LANDCOVER, "forest", 5, "wood"),
        **_define_class(SourceLayer.LANDCOVER, "rock", 7, "bare_rock"),
        **_define_class(SourceLayer.LANDCOVER, "scree", 9, "scree", "shingle", "blockfield"),
        **_define_class(SourceLayer.LANDCOVER, "scrub", 9),
        **_define_class(SourceLayer.LANDCOVER, "wetland", 10),
        **_define_class(SourceLayer.LANDCOVER, "sand", 10, "sand", "beach"),
        **_define_class(SourceLayer.LANDCOVER, "grass", 11, "grassland", "heath", "fell"),
    },
    "landuse": {
        **_define_class(SourceLayer.WATER, "water", 0, "reservoir"),
        **_define_class(SourceLayer.LANDCOVER, "forest", 5),
        **_define_class(
            SourceLayer.LANDCOVER, "urban", 7, "residential", "commercial", "industrial", "retail"
        ),
        **_define_class(SourceLayer.LANDCOVER, "orchard", 11, "orchard", "vineyard"),
        **_define_class(SourceLayer.LANDCOVER, "grass", 11, "meadow", "grass", "cemetery"),
    },
    "leisure": _define_class(SourceLayer.LANDCOVER, "grass", 12, "park", "pitch", "golf_course"),
}

LINE_CLASSES: ClassTable = {
    "highway": {
        **_define_class(SourceLayer.ROAD, "motorway", 5),
        **_define_class(SourceLayer.ROAD, "primary", 6, "trunk"),
        **_define_class(SourceLayer.ROAD, "primary", 7),
        **_define_class(SourceLayer.ROAD, "secondary", 9),
        **_define_class(SourceLayer.ROAD, "secondary", 12, "motorway_link", "trunk_link", "primary_link"),
        **_define_class(SourceLayer.ROAD, "tertiary", 10),
        **_define_class(SourceLayer.ROAD, "minor", 11, "unclassified", "road", "residential"),
        **_define_class(SourceLayer.ROAD, "minor", 12, "living_street", "pedestrian"),
        **_define_class(SourceLayer.ROAD, "minor", 12, "secondary_link", "tertiary_link"),
        **_define_class(SourceLayer.ROAD, "service", 13),
        **_define_class(SourceLayer.ROAD, "track", 12),
        **_define_class(SourceLayer.ROAD, "footway", 13, "cycleway"),
        **_define_class(SourceLayer.TRAIL, "path", 11, "path", "footway", "steps", "bridleway"),
        **_define_class(SourceLayer.TRAIL, "via_ferrata", 11),
    },
    "waterway": {
        **_define_class(SourceLayer.WATERWAY, "river", 6),
        **_define_class(SourceLayer.WATERWAY, "canal", 10),
        **_define_class(SourceLayer.WATERWAY, "stream", 11),
        **_define_class(SourceLayer.WATERWAY, "ditch", 13, "ditch", "drain"),
    },
    "railway": _define_class(SourceLayer.ROAD, "rail", 9, "rail", "narrow_gauge", "light_rail", "funicular"),
    "aerialway": _define_class(
        SourceLayer.ROAD, "aerialway", 11, "cable_car", "gondola", "mixed_lift", "chair_lift"
    ),
    "natural": _define_class(SourceLayer.CLIFF, "cliff", 13),
}

POINT_CLASSES: ClassTable = {
    "natural": {
        **_define_class(SourceLayer.LABEL, "peak", 7, "peak", "volcano"),
        **_define_class(SourceLayer.LABEL, "saddle", 12),
    },
    "place": {
        **_define_class(SourceLayer.LABEL, "country", 2),
        **_define_class(SourceLayer.LABEL, "city", 4),
        **_define_class(SourceLayer.LABEL, "town", 6),
        **_define_class(SourceLayer.LABEL, "village", 8),
        **_define_class(SourceLayer.LABEL, "hamlet", 11, "hamlet", "suburb"),
        **_define_class(
            SourceLayer.LABEL, "locality", 13, "locality", "isolated_dwelling", "farm", "neighbourhood"
        ),
    },
}
