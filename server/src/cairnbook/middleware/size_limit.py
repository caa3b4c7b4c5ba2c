"""Limits on the size of a request."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cairnbook.errors import ErrorBody, ErrorCode, create_error_response

MAX_BODY_BYTES = 64 * 1024
MAX_QUERY_STRING_BYTES = 2048
BODY_TOO_LARGE = ErrorBody(
    code=ErrorCode.BODY_TOO_LARGE, message=f"The request body may have at most {MAX_BODY_BYTES} bytes."
)
QUERY_STRING_TOO_LONG = ErrorBody(
    code=ErrorCode.INVALID_REQUEST,
    message=f"The query string may have at most {MAX_QUERY_STRING_BYTES} bytes.",
)


class SizeLimitMiddleware:
    """Refuses an oversized request with an ErrorBody; Starlette's own limit responds with plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif len(scope["query_string"]) > MAX_QUERY_STRING_BYTES:
            await create_error_response(QUERY_STRING_TOO_LONG)(scope, receive, send)
        elif int(Headers(scope=scope).get("content-length", 0)) > MAX_BODY_BYTES:
            await create_error_response(BODY_TOO_LARGE)(scope, receive, send)
        else:
            await self._app(scope, _limit_body(receive), send)


def _limit_body(receive: Receive) -> Receive:
    """Count the received bytes, since a chunked body declares no length."""
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > MAX_BODY_BYTES:
            # FastAPI turns any other exception from reading the body into a 400.
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, BODY_TOO_LARGE.message)
        return message

    return receive_within_limit
