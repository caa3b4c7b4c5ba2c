"""The geo.admin.ch client."""

from typing import Protocol

from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel

from cairnbook.bounding_box import BoundingBox
from cairnbook.config import Settings
from cairnbook.upstream.http import UpstreamHttpClient
from cairnbook.zones.building import merge_parts, select_intersecting_zones
from cairnbook.zones.schemas import RestrictionZone
from cairnbook.zones.swiss.features import Feature, MissingGeometryError
from cairnbook.zones.swiss.layers import SwissLayer

# Switzerland and Liechtenstein.
SWISS_BOUNDS = BoundingBox(5.95, 45.81, 10.5, 47.81)
PAGE_SIZE = 100
MAX_PAGE_COUNT = 50
# Each part of a zone is a separate feature. The margin finds the parts beyond the edge of a box.
PART_MARGIN_DEGREES = 0.05


class SwissZoneClient(Protocol):
    """A source of official Swiss zones."""

    async def fetch_zones(self, layer: SwissLayer, bounds: BoundingBox) -> list[RestrictionZone]:
        """Return the zones of `layer` that intersect `bounds`, or raise UpstreamError."""

    async def close(self) -> None:
        """Release the client's connections."""


class IdentifyResponse(BaseModel):
    """One page of the identify service."""

    results: list[Feature]


class GeoAdminClient:
    """Fetches zones from the identify service at GEOADMIN_URL."""

    def __init__(self, settings: Settings) -> None:
        self._url = str(settings.geoadmin_url)
        self._http = UpstreamHttpClient("geo.admin.ch", settings, timeout_s=20, max_connections=5)

    async def fetch_zones(self, layer: SwissLayer, bounds: BoundingBox) -> list[RestrictionZone]:
        """Return the zones of `layer` that intersect `bounds`, with their parts in the margin."""
        features = await self._fetch_features(layer, bounds.expand(PART_MARGIN_DEGREES))
        try:
            return await run_in_threadpool(_convert_features, layer, features, bounds)
        except MissingGeometryError as error:
            raise self._http.report_failure(f"a restriction of {layer.id} has no geometry") from error
        except ValueError as error:
            raise self._http.report_failure(f"a feature of {layer.id} has invalid properties") from error

    async def close(self) -> None:
        """Release the client's connections."""
        await self._http.close()

    async def _fetch_features(self, layer: SwissLayer, bounds: BoundingBox) -> list[Feature]:
        # A layer can consist of several tables with overlapping ids. `limit` and `offset` apply to each
        # table, so a page can be longer than PAGE_SIZE while the offset advances by PAGE_SIZE only.
        features: dict[tuple[type, int | str], Feature] = {}
        for page_index in range(MAX_PAGE_COUNT):
            page = await self._fetch_page(layer, bounds, page_index * PAGE_SIZE)
            for feature in page:
                if feature.layer_id in (layer.id, None):
                    features[type(feature.geometry), feature.id] = feature
            if len(page) < PAGE_SIZE:
                return list(features.values())
        raise self._http.report_failure(f"{layer.id} has more than {MAX_PAGE_COUNT} pages")

    async def _fetch_page(self, layer: SwissLayer, bounds: BoundingBox, offset: int) -> list[Feature]:
        params: dict[str, str | float] = {
            "layers": f"all:{layer.id}",
            "geometryType": "esriGeometryEnvelope",
            "geometry": ",".join(f"{edge:.4f}" for edge in bounds),
            "sr": 4326,
            "tolerance": 0,
            "returnGeometry": "true",
            "geometryFormat": "geojson",
            "limit": PAGE_SIZE,
            "offset": offset,
        }
        return (await self._http.get_json(self._url, params, IdentifyResponse)).results


def _convert_features(
    layer: SwissLayer, features: list[Feature], bounds: BoundingBox
) -> list[RestrictionZone]:
    zones = merge_parts(part for feature in features if (part := layer.convert_feature(feature)))
    return select_intersecting_zones(zones, bounds)
