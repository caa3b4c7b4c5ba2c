"""GET /reports and GET /reports/{id}/gpx."""

from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from cairnbook.errors import ErrorCode, describe_errors
from cairnbook.reports.schemas import GPX_PATH_TEMPLATE, ReportsResponse
from cairnbook.reports.service import ReportService

GPX_MEDIA_TYPE = "application/gpx+xml"
MAX_QUERY_LENGTH = 100
MAX_REPORT_ID = 2**31 - 1

router = APIRouter(tags=["reports"], responses=describe_errors(ErrorCode.UPSTREAM_UNAVAILABLE))


@router.get("/reports")
async def search_reports(
    request: Request,
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH, pattern=r"\S")],
) -> ReportsResponse:
    """Search the community's hike reports."""
    service: ReportService = request.app.state.report_service
    return await service.search_reports(query.strip())


@router.get(
    GPX_PATH_TEMPLATE,
    response_class=Response,
    responses={
        200: {"content": {GPX_MEDIA_TYPE: {"schema": {"type": "string"}}}},
        **describe_errors(ErrorCode.NOT_FOUND),
    },
)
async def get_report_gpx(
    request: Request, report_id: Annotated[int, Path(alias="id", ge=1, le=MAX_REPORT_ID)]
) -> Response:
    """Return a report's track as GPX 1.1."""
    service: ReportService = request.app.state.report_service
    return Response(await service.get_gpx(report_id), media_type=GPX_MEDIA_TYPE)
