"""The API's application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from cairnbook.config import Settings, load_settings
from cairnbook.database import create_database_engine
from cairnbook.errors import ErrorCode, describe_errors, register_error_handlers
from cairnbook.health.router import router as health_router
from cairnbook.middleware.access_log import AccessLogMiddleware
from cairnbook.middleware.rate_limit import RateLimitMiddleware
from cairnbook.middleware.size_limit import SizeLimitMiddleware
from cairnbook.osm.snapshot import SnapshotStore
from cairnbook.pois.router import router as pois_router
from cairnbook.pois.service import PoiService
from cairnbook.regions.router import router as regions_router
from cairnbook.reports.client import CamptocampClient, ReportClient
from cairnbook.reports.router import router as reports_router
from cairnbook.reports.service import ReportService
from cairnbook.routing.finder import GraphRouteFinder, RouteFinder
from cairnbook.routing.router import router as routing_router
from cairnbook.routing.service import RouteService
from cairnbook.tiles.router import router as tiles_router
from cairnbook.tiles.service import TileService
from cairnbook.upstream.overpass import OsmClient, OverpassClient
from cairnbook.weather.client import OpenMeteoClient, WeatherClient
from cairnbook.weather.router import router as weather_router
from cairnbook.weather.service import WeatherService
from cairnbook.zones.router import router as zones_router
from cairnbook.zones.service import ZoneService
from cairnbook.zones.swiss.client import GeoAdminClient, SwissZoneClient

ROUTERS = [
    health_router,
    regions_router,
    routing_router,
    tiles_router,
    zones_router,
    pois_router,
    weather_router,
    reports_router,
]


@dataclass(frozen=True)
class Providers:
    """The parts of the API that have a stand-in: the route finder and the upstream clients."""

    route_finder: RouteFinder
    swiss_zone_client: SwissZoneClient
    osm_client: OsmClient
    weather_client: WeatherClient
    report_client: ReportClient


def create_providers(settings: Settings) -> Providers:
    """Create the production providers."""
    return Providers(
        route_finder=GraphRouteFinder(settings.graph_cache_size_mb),
        swiss_zone_client=GeoAdminClient(settings),
        osm_client=OverpassClient(settings),
        weather_client=OpenMeteoClient(settings),
        report_client=CamptocampClient(settings),
    )


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    """Create the API. No connection is opened before the first request."""
    engine = create_database_engine(settings.database_url)
    snapshot_store = SnapshotStore(engine, settings.data_directory)
    zone_service = ZoneService(settings, engine, providers.swiss_zone_client, providers.osm_client)
    poi_service = PoiService(settings, engine, providers.osm_client)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await zone_service.close()
        await poi_service.close()
        await providers.swiss_zone_client.close()
        await providers.osm_client.close()
        await providers.weather_client.close()
        await providers.report_client.close()
        snapshot_store.close()
        engine.dispose()

    app = FastAPI(
        title="Cairnbook API",
        version=version("cairnbook"),
        lifespan=manage_resources,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        # OpenTelemetry spans and log records would hold request URLs and exception messages.
        telemetry={"tracing": False, "logs": False},
        responses=describe_errors(
            ErrorCode.INVALID_REQUEST,
            ErrorCode.BODY_TOO_LARGE,
            ErrorCode.RATE_LIMITED,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.DATABASE_UNAVAILABLE,
        ),
    )
    app.state.engine = engine
    app.state.snapshot_store = snapshot_store
    app.state.route_service = RouteService(engine, snapshot_store, providers.route_finder)
    app.state.tile_service = TileService(engine, settings)
    app.state.zone_service = zone_service
    app.state.poi_service = poi_service
    app.state.weather_service = WeatherService(settings, providers.weather_client)
    app.state.report_service = ReportService(settings, providers.report_client)
    # The middleware that is added last runs first.
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=1)
    app.add_middleware(SizeLimitMiddleware)
    app.add_middleware(RateLimitMiddleware, settings=settings)
    app.add_middleware(AccessLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """Create the API from the environment; uvicorn calls this once in each worker process."""
    settings = load_settings()
    app = create_app(settings, create_providers(settings))
    # A large response triggers full garbage collections, which would scan all imported modules each time.
    gc.freeze()
    return app
