import pytest
import shapely

from cairnbook.bounding_box import BoundingBox
from cairnbook.mercator import find_tile
from dev.sample_region.places import PLACES
from tests.tiles.tile_helpers import fetch_features, fetch_properties

# A square of about 150 by 220 m, and a node east of it.
NODES = "n1 x9.04 y47.05\nn2 x9.042 y47.05\nn3 x9.042 y47.052\nn4 x9.04 y47.052\nn5 x9.044 y47.05\n"
RING = "Nn1,n2,n3,n4,n1"
TILE = find_tile(9.041, 47.051, 14)


@pytest.mark.parametrize(
    ("tags", "source_layer", "expected"),
    [
        ("highway=path,sac_scale=alpine_hiking", "trail", {"kind": "path", "grade": 4}),
        ("highway=path,name=Fürstensteig", "trail", {"kind": "path", "name": "Fürstensteig"}),
        ("highway=path,sac_scale=hiking,via_ferrata_scale=2", "trail", {"kind": "via_ferrata"}),
        ("highway=path,access=private", "trail", {"kind": "closed"}),
        ("highway=footway,footway=sidewalk", "road", {"kind": "footway"}),
        ("highway=trunk,tunnel=yes", "road", {"kind": "primary", "tunnel": True}),
        ("waterway=stream,intermittent=yes", "waterway", {"kind": "intermittent"}),
        ("natural=cliff", "cliff", {"kind": "cliff"}),
        ("natural=wood", "landcover", {"kind": "forest"}),
        ("natural=water,name=Lake", "label", {"kind": "water", "name": "Lake", "rank": -270}),
        ("building=barn", "building", {"kind": "building"}),
        ("boundary=administrative,admin_level=2", "boundary", {"kind": "country"}),
    ],
)
def test_way_appears_in_its_source_layer(client, import_map, tags, source_layer, expected):
    import_map(f"{NODES}w1 T{tags} {RING}")

    assert fetch_properties(client, TILE, source_layer) == [expected]


def test_hiking_route_along_a_road_is_also_a_trail(client, import_map):
    import_map(f"{NODES}w1 Thighway=track Nn1,n2\nr1 Ttype=route,route=hiking Mw1@")

    assert fetch_properties(client, TILE, "road") == [{"kind": "track"}]
    assert fetch_properties(client, TILE, "trail") == [{"kind": "marked_road", "grade": 1}]


def test_consecutive_ways_with_equal_attributes_become_one_line(client, import_map):
    import_map(f"{NODES}w1 Thighway=path Nn1,n2\nw2 Thighway=path Nn2,n5")

    assert [feature["geometry"]["type"] for feature in fetch_features(client, TILE, "trail")] == [
        "LineString"
    ]


def test_small_area_is_left_out_at_low_zoom(client, import_map):
    import_map(f"{NODES}w1 Tnatural=wood {RING}")

    assert fetch_properties(client, find_tile(9.041, 47.051, 10), "landcover") == [{"kind": "forest"}]
    assert fetch_properties(client, find_tile(9.041, 47.051, 8), "landcover") == []


def test_low_zoom_keeps_the_highest_of_neighbouring_peaks(client, import_map):
    import_map(
        """n1 Tnatural=peak,name=Low,ele=1010 x9.04 y47.05
        n2 Tnatural=peak,name=High,ele=1090 x9.041 y47.05"""
    )

    assert [label["ele"] for label in fetch_properties(client, TILE, "label")] == [1090, 1010]
    assert [label["ele"] for label in fetch_properties(client, find_tile(9.04, 47.05, 8), "label")] == [1090]


def test_implausible_peak_elevation_is_left_out(client, import_map):
    import_map("n1 Tnatural=peak,name=Typo,ele=10900 x9.04 y47.05")

    assert fetch_properties(client, TILE, "label") == [{"kind": "peak", "name": "Typo", "rank": 0}]


def test_tile_inside_a_region_has_no_coverage_gap(client, import_map):
    import_map(NODES)

    assert fetch_features(client, TILE, "coverage") == []


def test_part_of_a_tile_outside_all_regions_is_a_coverage_gap(client, import_map):
    west, _, east, _ = TILE.calculate_bounds()
    import_map(NODES, bounds=BoundingBox(9, 47, (west + east) / 2, 47.1))

    [gap] = fetch_features(client, TILE, "coverage")

    assert gap["properties"] == {"kind": "none"}
    assert shapely.geometry.shape(gap["geometry"]).bounds[0] == 4096


@pytest.mark.parametrize(("zoom", "expected_interval_m"), [(11, 100), (13, 20)])
def test_contour_interval_depends_on_the_zoom(sample_client, zoom, expected_interval_m):
    tile = find_tile(PLACES["hut"].lon, PLACES["hut"].lat, zoom)

    lowest, second_lowest, *_ = fetch_properties(sample_client, tile, "contour")

    assert second_lowest["ele"] - lowest["ele"] == expected_interval_m


def test_overlapping_areas_of_one_kind_leave_no_hole(client, import_map):
    import_map(f"{NODES}w1 Tnatural=wood {RING}\nw2 Tlanduse=forest {RING}")

    areas = [shapely.geometry.shape(item["geometry"]) for item in fetch_features(client, TILE, "landcover")]

    assert shapely.union_all(shapely.get_parts(areas)).area > 500_000
