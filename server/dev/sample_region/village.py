"""Roads and buildings."""

import numpy as np
import shapely

from dev.sample_region.grid import create_generator, displace_midpoints, round_corners
from dev.sample_region.osm_writer import Feature
from dev.sample_region.places import Position, get_position

WEST_TRAILHEAD = (3340, 3340)
NORTH_TRAILHEAD = (3600, 3720)
EAST_TRAILHEAD = (4200, 3330)

VALLEY_ROAD: list[str | Position] = [
    (3600, 0),
    (3450, 850),
    (3620, 1400),
    (3850, 1950),
    (3780, 2550),
    "parking",
]
STREETS: dict[str, list[str | Position]] = {
    "Main Street": ["parking", (3650, 3100), "village"],
    "Church Lane": ["village", (3560, 3500), NORTH_TRAILHEAD],
    "Marmot Lane": ["village", (3480, 3290), WEST_TRAILHEAD],
    "Bridge Street": ["village", (3800, 3270), (4020, 3260), EAST_TRAILHEAD],
    "Mill Lane": ["parking", (3480, 2980), (3370, 3140), WEST_TRAILHEAD],
}
HOUSE_SPACING_M = 34


def create_village() -> list[Feature]:
    """Create the valley road, the streets with their houses, and the outlying buildings."""
    streets = {name: _create_road(locations) for name, locations in STREETS.items()}
    houses = _create_houses(list(streets.values()))
    built_up_area = shapely.union_all(houses).buffer(90).buffer(-65).simplify(3)
    return [
        Feature(_create_road(VALLEY_ROAD, roughness=0.2), {"highway": "tertiary", "name": "Valley Road"}),
        *(Feature(line, {"highway": "residential", "name": name}) for name, line in streets.items()),
        *(Feature(area, {"landuse": "residential"}) for area in shapely.get_parts(built_up_area)),
        *(Feature(house, {"building": "house"}) for house in houses),
        *(Feature(building, {"building": "yes"}) for building in _create_outlying_buildings()),
    ]


def _create_road(locations: list[str | Position], roughness: float = 0) -> shapely.LineString:
    vertices = np.array([get_position(location) for location in locations])
    return round_corners(displace_midpoints(vertices, "roads", roughness, depth=2), 50)


def _create_houses(streets: list[shapely.LineString]) -> list[shapely.Geometry]:
    """Line both sides of each street with houses that keep clear of the streets and of each other."""
    generator = create_generator("houses")
    houses: list[shapely.Geometry] = []
    for building_line in (street.offset_curve(offset_m) for street in streets for offset_m in (-19, 19, 48)):
        for distance_m in np.arange(10, building_line.length - 20, HOUSE_SPACING_M).tolist():
            start_m = distance_m + generator.uniform(0, 10)
            ends = building_line.interpolate([start_m, start_m + generator.uniform(11, 19)])
            house = shapely.LineString(ends.tolist()).buffer(generator.uniform(4.5, 7), cap_style="flat")
            if generator.random() < 0.75 and house.distance([*streets, *houses]).min() > 7:
                houses.append(house)
    return houses


def _create_outlying_buildings() -> list[shapely.Geometry]:
    offsets = [("hut", -24, 8), ("hamlet", 20, -34), ("hamlet", -48, -14), ("hamlet", 12, 30)]
    corners = [np.add(get_position(key), offset) for key, *offset in offsets]
    return [shapely.box(x, y, x + 18, y + 11) for x, y in corners]
