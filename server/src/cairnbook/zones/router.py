"""GET /zones."""

from fastapi import APIRouter, Request

from cairnbook.bounding_box import BoundingBoxDependency
from cairnbook.osm.snapshot import SnapshotDependency
from cairnbook.zones.schemas import ZonesResponse
from cairnbook.zones.service import ZoneService

router = APIRouter(tags=["zones"])


@router.get("/zones")
async def list_zones(
    request: Request, bounds: BoundingBoxDependency, snapshot: SnapshotDependency
) -> ZonesResponse:
    """List restriction zones. An upstream's failure shows in `sourceStatuses`, not in the HTTP status."""
    service: ZoneService = request.app.state.zone_service
    return await service.list_zones(bounds, snapshot.coverage)
