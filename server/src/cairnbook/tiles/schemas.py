"""The layers of GET /tiles."""

from enum import StrEnum


class TileLayer(StrEnum):
    """`base`: vector tiles. `terrain`: terrarium-encoded elevations. `slope`: coloured slope bands."""

    BASE = "base"
    TERRAIN = "terrain"
    SLOPE = "slope"


MAX_ZOOM = 14
MAX_ZOOM_BY_LAYER = {TileLayer.BASE: MAX_ZOOM, TileLayer.TERRAIN: 13, TileLayer.SLOPE: MAX_ZOOM}
MEDIA_TYPE_BY_LAYER = {
    TileLayer.BASE: "application/vnd.mapbox-vector-tile",
    TileLayer.TERRAIN: "image/png",
    TileLayer.SLOPE: "image/png",
}
