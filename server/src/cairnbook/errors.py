"""Error types, and their mapping to the API's `{code, message}` responses."""

from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from cairnbook.schemas import ApiModel


class ErrorCode(StrEnum):
    """Machine-readable cause of a failed request."""

    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    BBOX_TOO_LARGE = "bbox_too_large"
    RATE_LIMITED = "rate_limited"
    TOO_MANY_WAYPOINTS = "too_many_waypoints"
    ROUTE_TOO_LONG = "route_too_long"
    OUTSIDE_COVERAGE = "outside_coverage"
    TOO_FAR_FROM_PATH = "too_far_from_path"
    NO_PATH = "no_path"
    GRADE_LIMIT = "grade_limit"
    UPSTREAM_UNAVAILABLE = "upstream_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.BBOX_TOO_LARGE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.TOO_MANY_WAYPOINTS: 422,
    ErrorCode.ROUTE_TOO_LONG: 422,
    ErrorCode.OUTSIDE_COVERAGE: 422,
    ErrorCode.TOO_FAR_FROM_PATH: 422,
    ErrorCode.NO_PATH: 422,
    ErrorCode.GRADE_LIMIT: 422,
    ErrorCode.UPSTREAM_UNAVAILABLE: 502,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


class ErrorBody(ApiModel):
    """Body of every error response."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    """A request that cannot be answered. `body` may be a subclass of ErrorBody with further fields."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message)


class OperatorError(Exception):
    """A start-up or command failure whose one-line message names the fix."""


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` entries for `codes`."""
    return {STATUS_BY_CODE[code]: _describe_error(code) for code in codes}


def _describe_error(code: ErrorCode) -> dict[str, Any]:
    # FastAPI's default description is the reason phrase, which differs between Python versions.
    response: dict[str, Any] = {"model": ErrorBody, "description": code.replace("_", " ").capitalize()}
    if code is ErrorCode.RATE_LIMITED:
        response["headers"] = {"Retry-After": {"description": "Seconds", "schema": {"type": "integer"}}}
    return response


def create_error_response(body: ErrorBody, headers: dict[str, str] | None = None) -> JSONResponse:
    """Serialize `body` with the HTTP status of its code."""
    return JSONResponse(body.model_dump(mode="json", by_alias=True), STATUS_BY_CODE[body.code], headers)


def register_error_handlers(app: FastAPI) -> None:
    """Make every failure of `app` respond with an ErrorBody."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        message = f"{'.'.join(str(part) for part in first_error['loc'])}: {first_error['msg']}"
        return create_error_response(ErrorBody(code=ErrorCode.INVALID_REQUEST, message=message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ErrorBody(code=code, message=error.detail), dict(error.headers or {}))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorBody(code=ErrorCode.DATABASE_UNAVAILABLE, message="The database is unavailable.")
        return create_error_response(body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = ErrorBody(code=ErrorCode.INTERNAL_ERROR, message="Internal server error.")
        # uvicorn closes the connection after an unhandled error, so the client must not reuse it.
        return create_error_response(body, {"Connection": "close"})
