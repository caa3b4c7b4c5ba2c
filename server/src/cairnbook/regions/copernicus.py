"""The one-degree tiles of the Copernicus GLO-30 DEM."""

import math
from contextlib import suppress
from pathlib import Path

import shapely
from pydantic import HttpUrl
from shapely.geometry.base import BaseGeometry

from cairnbook.elevation.conversion import CLIP_MARGIN_DEGREES
from cairnbook.errors import OperatorError
from cairnbook.regions.download import Downloader, DownloadNotFoundError


def list_dem_tile_names(boundary: BaseGeometry) -> list[str]:
    """Return the names of the tiles that intersect `boundary` or the margin that an import keeps."""
    area = boundary.buffer(CLIP_MARGIN_DEGREES)
    west, south, east, north = area.bounds
    return [
        _format_tile_name(lon, lat)
        for lat in range(math.floor(south), math.ceil(north))
        for lon in range(math.floor(west), math.ceil(east))
        if area.intersects(shapely.box(lon, lat, lon + 1, lat + 1))
    ]


def download_dem_tiles(downloader: Downloader, base_url: HttpUrl, boundary: BaseGeometry) -> list[Path]:
    """Download the tiles that cover `boundary`. Oceans and a few countries have none."""
    tile_paths = []
    for tile_name in list_dem_tile_names(boundary):
        with suppress(DownloadNotFoundError):
            tile_paths.append(downloader.download_file(base_url, f"{tile_name}/{tile_name}.tif"))
    if not tile_paths:
        raise OperatorError(
            "COPERNICUS_DEM_URL has no tile of this region: correct it, or use --osm and --dem."
        )
    return tile_paths


def _format_tile_name(west: int, south: int) -> str:
    latitude = f"{'N' if south >= 0 else 'S'}{abs(south):02}"
    longitude = f"{'E' if west >= 0 else 'W'}{abs(west):03}"
    return f"Copernicus_DSM_COG_10_{latitude}_00_{longitude}_00_DEM"
