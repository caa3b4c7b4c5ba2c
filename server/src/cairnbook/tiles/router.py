"""GET /tiles/{layer}/{z}/{x}/{y}."""

import gzip
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Path, Request, Response

from cairnbook.errors import ApiError, ErrorCode, describe_errors
from cairnbook.http_caching import create_cacheable_response
from cairnbook.mercator import Tile
from cairnbook.osm.snapshot import SnapshotDependency
from cairnbook.tiles.schemas import MAX_ZOOM, MAX_ZOOM_BY_LAYER, MEDIA_TYPE_BY_LAYER, TileLayer
from cairnbook.tiles.service import TileService

router = APIRouter(tags=["tiles"])

TileCoordinate = Annotated[int, Path(ge=0, lt=1 << MAX_ZOOM)]


@router.get(
    "/tiles/{layer}/{z}/{x}/{y}",
    response_class=Response,
    responses={
        200: {"content": {media_type: {} for media_type in MEDIA_TYPE_BY_LAYER.values()}},
        204: {"description": "The terrain tile lies outside the elevation model."},
        304: {"description": "Not Modified"},
        **describe_errors(ErrorCode.NOT_FOUND),
    },
)
async def get_tile(
    layer: TileLayer,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: TileCoordinate,
    y: TileCoordinate,
    snapshot: SnapshotDependency,
    request: Request,
    background_tasks: BackgroundTasks,
) -> Response:
    """Return a map tile. `base` and `slope` end at zoom 14, and `terrain` at zoom 13."""
    if z > MAX_ZOOM_BY_LAYER[layer]:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"z must be at most {MAX_ZOOM_BY_LAYER[layer]} for {layer}."
        )
    if max(x, y) >= 1 << z:
        raise ApiError(ErrorCode.NOT_FOUND, "x and y must be less than 2^z.")

    service: TileService = request.app.state.tile_service
    content = await service.load_tile(snapshot, layer, Tile(z, x, y))
    if service.cache.claim_pruning():
        background_tasks.add_task(service.cache.prune_files, snapshot.version)

    if not content:
        return Response(status_code=204)
    if layer is TileLayer.BASE:
        return _create_vector_response(request, content)
    return create_cacheable_response(request, content, MEDIA_TYPE_BY_LAYER[layer])


def _create_vector_response(request: Request, compressed_content: bytes) -> Response:
    accepts_gzip = "gzip" in request.headers.get("Accept-Encoding", "")
    content = compressed_content if accepts_gzip else gzip.decompress(compressed_content)
    response = create_cacheable_response(request, content, MEDIA_TYPE_BY_LAYER[TileLayer.BASE])
    response.headers["Vary"] = "Accept-Encoding"
    if accepts_gzip and response.body:
        response.headers["Content-Encoding"] = "gzip"
    return response
