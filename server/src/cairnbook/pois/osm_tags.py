"""Maps OSM objects to POIs, for the region import and for Overpass alike."""

from collections.abc import Mapping

from cairnbook.osm.elevation_tag import parse_elevation_tag
from cairnbook.pois.schemas import Poi, PoiKind
from cairnbook.upstream.overpass import OsmFeature
from cairnbook.upstream.tag_filters import TagFilter, matches_any_filter

OSM_COORDINATE_DECIMALS = 7

# An object gets the first kind that it matches.
FILTERS_BY_KIND: dict[PoiKind, list[TagFilter]] = {
    PoiKind.PEAK: [{"natural": {"peak", "volcano"}}],
    PoiKind.SADDLE: [{"natural": {"saddle"}}, {"mountain_pass": {"yes"}}],
    PoiKind.HUT: [{"tourism": {"alpine_hut", "wilderness_hut"}}],
    PoiKind.TRANSIT_STOP: [
        {"highway": {"bus_stop"}},
        {"railway": {"station", "halt", "tram_stop"}},
        {"aerialway": {"station"}},
        {"amenity": {"ferry_terminal"}},
    ],
    PoiKind.SHELTER: [{"amenity": {"shelter"}}],
    PoiKind.WATER: [
        {"amenity": {"drinking_water"}},
        {"natural": {"spring"}},
        {"amenity": {"fountain"}, "drinking_water": {"yes"}},
    ],
    PoiKind.VIEWPOINT: [{"tourism": {"viewpoint"}}],
    PoiKind.PARKING: [{"amenity": {"parking"}}],
}
POI_FILTERS = [tag_filter for filters in FILTERS_BY_KIND.values() for tag_filter in filters]

NOT_PUBLIC: TagFilter = {"access": {"private", "no", "customers", "permit"}}
EXCLUSIONS_BY_KIND: dict[PoiKind, list[TagFilter]] = {
    PoiKind.TRANSIT_STOP: [{"access": {"private", "no"}}],
    PoiKind.SHELTER: [NOT_PUBLIC, {"shelter_type": {"public_transport"}}],
    PoiKind.WATER: [NOT_PUBLIC, {"drinking_water": {"no"}}],
    PoiKind.PARKING: [NOT_PUBLIC, {"parking": {"lane", "street_side", "underground", "carports"}}],
}


def classify_poi(tags: Mapping[str, str]) -> PoiKind | None:
    """Return the kind of POI that `tags` describe, or None if it is of no use to a hiker."""
    for kind, filters in FILTERS_BY_KIND.items():
        exclusions = EXCLUSIONS_BY_KIND.get(kind, [])
        if matches_any_filter(tags, filters) and not matches_any_filter(tags, exclusions):
            return kind
    return None


def get_center(feature: OsmFeature) -> tuple[float, float]:
    """Return (lon, lat) of the centre of the feature's envelope, as Overpass defines it."""
    west, south, east, north = feature.geometry.bounds
    lon, lat = (west + east) / 2, (south + north) / 2
    return round(lon, OSM_COORDINATE_DECIMALS), round(lat, OSM_COORDINATE_DECIMALS)


def convert_osm_feature(feature: OsmFeature, dem_elevation_m: float | None = None) -> Poi | None:
    """Return the POI that `feature` stands for, or None if it is none.

    `dem_elevation_m` only validates the `ele` tag: a DEM is too low at peaks to stand in for it.
    """
    kind = classify_poi(feature.tags)
    if kind is None:
        return None
    lon, lat = get_center(feature)
    return Poi(
        osm_id=feature.osm_id,
        kind=kind,
        name=feature.tags.get("name"),
        lat=lat,
        lon=lon,
        ele_m=parse_elevation_tag(feature.tags.get("ele"), dem_elevation_m),
    )
