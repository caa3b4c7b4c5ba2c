"""Creates elevation models and decodes tiles."""

import io
import math

import mapbox_vector_tile
import numpy as np
from PIL import Image

from cairnbook.bounding_box import BoundingBox
from cairnbook.elevation.model import ElevationModel
from tests.region_files import write_dem

METRES_PER_DEGREE = 111_320


def create_plane(directory, lat, angle_degrees, uphill_azimuth_degrees=45):
    """Create a tilted plane of 0.2° by 0.2°, centred on longitude 9 and `lat`, where it is 1,000 m high."""
    offsets_m = (np.arange(200) - 99.5) * 0.001 * METRES_PER_DEGREE
    east_m, north_m = np.meshgrid(offsets_m * math.cos(math.radians(lat)), offsets_m[::-1])
    azimuth = math.radians(uphill_azimuth_degrees)
    uphill_m = east_m * math.sin(azimuth) + north_m * math.cos(azimuth)
    elevations = 1000 + uphill_m * math.tan(math.radians(angle_degrees))
    bounds = BoundingBox(8.9, lat - 0.1, 9.1, lat + 0.1)
    return ElevationModel([write_dem(directory / "plane.tif", elevations, bounds)])


def decode_png(content):
    return np.asarray(Image.open(io.BytesIO(content)).convert("RGBA"))


def format_tile_path(layer, tile):
    return f"/tiles/{layer}/{tile.zoom}/{tile.x}/{tile.y}"


def fetch_features(client, tile, source_layer):
    """Return the features of one source layer of a base tile, as GeoJSON in tile coordinates."""
    content = client.get(format_tile_path("base", tile)).raise_for_status().content
    return mapbox_vector_tile.decode(content).get(source_layer, {"features": []})["features"]


def fetch_properties(client, tile, source_layer):
    return [feature["properties"] for feature in fetch_features(client, tile, source_layer)]
