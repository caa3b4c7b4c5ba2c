"""The API's application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from importlib.metadata import version

from fastapi import FastAPI

from cairnbook.config import Settings
from cairnbook.database import create_database_engine
from cairnbook.errors import ErrorCode, describe_errors, register_error_handlers
from cairnbook.health.router import router as health_router
from cairnbook.osm.snapshot import SnapshotStore
from cairnbook.regions.router import router as regions_router
from cairnbook.routing.router import router as routing_router
from cairnbook.routing.service import GraphRouteFinder, RouteFinder

ROUTERS = [
    health_router,
    regions_router,
    routing_router,
]


@dataclass(frozen=True)
class Providers:
    """The parts of the API that have a stand-in: the route finder and the upstream clients."""

    route_finder: RouteFinder


def create_providers(settings: Settings) -> Providers:
    """Create the production providers."""
    return Providers(
        route_finder=GraphRouteFinder(settings.graph_cache_size_mb),
    )


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    """Create the API. No connection is opened before the first request."""
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        yield
        engine.dispose()

    app = FastAPI(
        title="Cairnbook API",
        version=version("cairnbook"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(
            ErrorCode.INVALID_REQUEST,
            ErrorCode.RATE_LIMITED,
            ErrorCode.INTERNAL_ERROR,
            ErrorCode.DATABASE_UNAVAILABLE,
        ),
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.snapshot_store = SnapshotStore(engine, settings.data_directory)
    app.state.route_finder = providers.route_finder
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
