"""Builds responses in the formats of geo.admin.ch and Overpass."""

import httpx
import shapely
from pydantic import HttpUrl
from shapely.geometry import mapping

from dev.settings import UPSTREAM_URL_FIELDS

MOCK_UPSTREAM_URLS = {
    field: HttpUrl(f"http://{field.removesuffix('_url').replace('_', '-')}.test")
    for field in UPSTREAM_URL_FIELDS
}
SQUARE = shapely.box(9.02, 47.02, 9.03, 47.03)


def create_feature(feature_id, geometry, properties):
    return {"type": "Feature", "id": feature_id, "geometry": mapping(geometry), "properties": properties}


def remove_geometry(feature):
    """Convert `feature` to the form that the identify service uses for a result without geometry."""
    return {"id": feature["id"], "attributes": feature["properties"]}


def create_rest_zone_feature(feature_id=1, geometry=SQUARE, **overrides):
    properties = {
        "wrz_name": "Gamswald (Nr. 7.1)",
        "kanton": "GR",
        "bestimmung": "R10",
        "best_de": "Zutrittsverbot",
        "schutzs_de": "rechtsverbindlich",
        "schutzzeit": "20.12. - 30.04.",
        "zusatzinformation": " ",
        "url_kanton": None,
    }
    return create_feature(feature_id, geometry, properties | overrides)


def create_bulk_feature(geometry=SQUARE, **overrides):
    """The zone of `create_rest_zone_feature`, in the field names of the bulk download."""
    properties = {
        "ObjNummer": 7,
        "TeilObjNummer": "7.1",
        "Kanton": "GR",
        "Name": "Gamswald",
        "Schutzstatus": "S10",
        "Bestimmungen": "R10",
        "Bestimmungen_Kt": "<Null>",
        "Zusatzinformation": "<Null>",
        "RefKanton": "<Null>",
        "Schutzzeit": "20.12. - 30.04.",
    }
    return create_feature(1, geometry, properties | overrides)


def mock_swiss_layers(respx_mock, features_by_layer):
    """Respond with one page of features for each layer in `features_by_layer`, and none for the others."""
    features_by_param = {f"all:{layer.id}": features for layer, features in features_by_layer.items()}

    def create_response(request):
        return httpx.Response(200, json={"results": features_by_param.get(request.url.params["layers"], [])})

    return respx_mock.get(host="geoadmin.test").mock(side_effect=create_response)


def create_overpass_geometry(positions):
    return [{"lon": lon, "lat": lat} for lon, lat in positions]


def create_overpass_way(way_id, tags, polygon=SQUARE):
    geometry = create_overpass_geometry(polygon.exterior.coords)
    return {"type": "way", "id": way_id, "tags": tags, "geometry": geometry}


def mock_overpass(respx_mock, elements, **fields):
    return respx_mock.post(host="overpass.test").respond(json={"elements": elements, **fields})
