"""POST /route and GET /graph/{x}/{y}."""

from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from cairnbook.dependencies import EngineDependency
from cairnbook.errors import ErrorCode, describe_errors
from cairnbook.http_caching import create_cacheable_response
from cairnbook.mercator import Tile
from cairnbook.routing.geometry import GRAPH_ZOOM, TILES_PER_AXIS
from cairnbook.routing.schemas import RouteErrorBody, RouteRequest, RouteResponse
from cairnbook.routing.service import RouteService
from cairnbook.routing.tile_store import load_tile_data

GRAPH_TILE_MEDIA_TYPE = "application/octet-stream"

router = APIRouter(tags=["routing"])

TileCoordinate = Annotated[int, Path(ge=0, lt=TILES_PER_AXIS)]


@router.post(
    "/route",
    responses={
        422: {"model": RouteErrorBody, "description": "Invalid request or no route"},
        **describe_errors(ErrorCode.BODY_TOO_LARGE),
    },
)
async def find_route(route_request: RouteRequest, request: Request) -> RouteResponse:
    """Find a hiking route through at most 50 waypoints and of at most 300 km."""
    service: RouteService = request.app.state.route_service
    return await service.find_route(route_request)


@router.get(
    "/graph/{x}/{y}",
    response_class=Response,
    responses={
        200: {"content": {GRAPH_TILE_MEDIA_TYPE: {}}},
        304: {"description": "Not Modified"},
        **describe_errors(ErrorCode.NOT_FOUND),
    },
)
def get_graph_tile(
    x: TileCoordinate,
    y: TileCoordinate,
    engine: EngineDependency,
    request: Request,
) -> Response:
    """Return a zoom 13 tile of the routing graph. Where no path exists, the tile has no edges."""
    with engine.connect() as connection:
        data = load_tile_data(connection, Tile(GRAPH_ZOOM, x, y))
    return create_cacheable_response(request, data, GRAPH_TILE_MEDIA_TYPE)
