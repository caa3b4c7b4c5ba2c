"""Combines imported POIs with those of Overpass."""

from datetime import timedelta
from functools import partial

from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter
from sqlalchemy import Engine, func, select

from cairnbook.bounding_box import BoundingBox
from cairnbook.config import Settings
from cairnbook.osm.coverage import Coverage
from cairnbook.pois.models import OsmPoi
from cairnbook.pois.osm_tags import POI_FILTERS, convert_osm_feature
from cairnbook.pois.schemas import Poi, PoisResponse
from cairnbook.schemas import DataSource
from cairnbook.upstream.cell_cache import CellCache, Dataset
from cairnbook.upstream.overpass import OsmClient, OsmFeature
from cairnbook.upstream.uncovered import load_uncovered_cells

POI_LIST = TypeAdapter(list[Poi])


class PoiService:
    """Answers GET /pois."""

    def __init__(self, settings: Settings, engine: Engine, osm_client: OsmClient) -> None:
        self._timeout_s = settings.upstream_timeout_s
        self._engine = engine
        self._cache = CellCache(
            engine, Dataset("osm-pois", timedelta(days=30), POI_LIST, partial(_fetch_pois, osm_client))
        )

    async def list_pois(self, bounds: BoundingBox, coverage: Coverage) -> PoisResponse:
        """Return the known POIs in `bounds`, and whether they are complete."""
        result = await load_uncovered_cells(self._cache, coverage, bounds, self._timeout_s)
        pois = await run_in_threadpool(self._merge_with_imported_pois, bounds, result.records)
        return PoisResponse(pois=pois, source_statuses=[result.create_status(DataSource.COMMUNITY)])

    async def close(self) -> None:
        """Cancel the pending upstream requests."""
        await self._cache.close()

    def _merge_with_imported_pois(self, bounds: BoundingBox, overpass_pois: list[Poi]) -> list[Poi]:
        query = select(
            OsmPoi.osm_id,
            OsmPoi.kind,
            OsmPoi.name,
            OsmPoi.geometry.ST_Y(),
            OsmPoi.geometry.ST_X(),
            OsmPoi.ele_m,
        ).where(func.ST_Intersects(OsmPoi.geometry, func.ST_MakeEnvelope(*bounds, 4326)))
        with self._engine.connect() as connection:
            rows = connection.execute(query).all()
        pois = {poi.osm_id: poi for poi in overpass_pois if bounds.contains_point(poi.lon, poi.lat)}
        # An imported POI takes precedence, since its elevation was validated against the DEM.
        for osm_id, kind, name, lat, lon, ele_m in rows:
            pois[osm_id] = Poi(osm_id=osm_id, kind=kind, name=name, lat=lat, lon=lon, ele_m=ele_m)
        return sorted(pois.values(), key=lambda poi: poi.osm_id)


async def _fetch_pois(client: OsmClient, bounds: BoundingBox) -> list[Poi]:
    return await run_in_threadpool(_convert_features, await client.fetch_points(bounds, POI_FILTERS))


def _convert_features(features: list[OsmFeature]) -> list[Poi]:
    return [poi for feature in features if (poi := convert_osm_feature(feature))]
