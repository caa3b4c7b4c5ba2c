"""OSM extracts from Geofabrik's download server. A name is a URL path, such as `europe/switzerland`."""

import difflib
import hashlib
import json
from pathlib import Path
from urllib.parse import urlsplit

import shapely
from pydantic import HttpUrl
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from cairnbook.errors import OperatorError
from cairnbook.regions.download import Downloader

INDEX_PATH = "index-v1.json"
EXTRACT_SUFFIX = "-latest.osm.pbf"


def download_boundary(downloader: Downloader, base_url: HttpUrl, name: str) -> BaseGeometry:
    """Return the polygon that the extract `name` is cut to."""
    index_path = downloader.download_file(base_url, INDEX_PATH)
    try:
        geometries_by_name = {
            _parse_extract_name(feature["properties"]["urls"]["pbf"]): feature["geometry"]
            for feature in json.loads(index_path.read_bytes())["features"]
        }
    except (ValueError, KeyError, TypeError) as error:
        raise OperatorError(f"{INDEX_PATH} is not a Geofabrik index: correct GEOFABRIK_URL.") from error
    if name not in geometries_by_name:
        example = next(iter(difflib.get_close_matches(name, geometries_by_name)), "europe/switzerland")
        raise OperatorError(
            f"Geofabrik has no extract {name!r}: use a name like {example!r}, or --osm and --dem."
        )
    return shapely.make_valid(shape(geometries_by_name[name]))


def download_extract(downloader: Downloader, base_url: HttpUrl, name: str) -> Path:
    """Download the extract `name`, and verify its checksum."""
    checksum_line = downloader.download_file(base_url, f"{name}{EXTRACT_SUFFIX}.md5").read_bytes()
    extract_path = downloader.download_file(base_url, f"{name}{EXTRACT_SUFFIX}")
    with extract_path.open("rb") as extract_file:
        checksum = hashlib.file_digest(extract_file, "md5").hexdigest()
    if not checksum_line.startswith(checksum.encode()):
        raise OperatorError(f"{extract_path.name} does not match its MD5 checksum: run the import again.")
    return extract_path


def _parse_extract_name(url: str) -> str:
    return urlsplit(url).path.removeprefix("/").removesuffix(EXTRACT_SUFFIX)
