import pytest

from cairnbook.pois.osm_tags import classify_poi


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"natural": "peak", "tourism": "viewpoint"}, "peak"),
        ({"natural": "volcano"}, "peak"),
        ({"mountain_pass": "yes"}, "saddle"),
        ({"tourism": "wilderness_hut", "amenity": "shelter"}, "hut"),
        ({"amenity": "shelter"}, "shelter"),
        ({"natural": "spring"}, "water"),
        ({"amenity": "fountain", "drinking_water": "yes"}, "water"),
        ({"tourism": "viewpoint"}, "viewpoint"),
        ({"amenity": "parking"}, "parking"),
        ({"aerialway": "station"}, "transit_stop"),
    ],
)
def test_classifies_a_poi(tags, expected_kind):
    assert classify_poi(tags) == expected_kind


@pytest.mark.parametrize(
    "tags",
    [
        {"amenity": "fountain"},
        {"natural": "spring", "drinking_water": "no"},
        {"amenity": "shelter", "shelter_type": "public_transport"},
        {"amenity": "parking", "access": "private"},
        {"amenity": "parking", "parking": "lane"},
    ],
)
def test_ignores_an_object_that_hikers_cannot_use(tags):
    assert classify_poi(tags) is None
