"""GET /pois."""

from fastapi import APIRouter, Request

from cairnbook.bounding_box import BoundingBoxDependency
from cairnbook.osm.snapshot import SnapshotDependency
from cairnbook.pois.schemas import PoisResponse
from cairnbook.pois.service import PoiService

router = APIRouter(tags=["pois"])


@router.get("/pois")
async def list_pois(
    request: Request, bounds: BoundingBoxDependency, snapshot: SnapshotDependency
) -> PoisResponse:
    """List peaks and other POIs. An upstream's failure shows in `sourceStatuses`, not in the HTTP status."""
    service: PoiService = request.app.state.poi_service
    return await service.list_pois(bounds, snapshot.coverage)
