"""GET /regions."""

from fastapi import APIRouter

from cairnbook.osm.snapshot import SnapshotDependency
from cairnbook.regions.schemas import RegionsResponse, RegionSummary

router = APIRouter(tags=["regions"])


@router.get("/regions")
async def get_regions(snapshot: SnapshotDependency) -> RegionsResponse:
    """List the server's coverage."""
    return RegionsResponse(
        regions=[
            RegionSummary(name=region.name, bbox=region.bounds, imported_at=region.imported_at)
            for region in snapshot.coverage.regions
        ]
    )
