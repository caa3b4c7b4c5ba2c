"""An access log that holds no client address, path parameter or query."""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("cairnbook.access")


class AccessLogMiddleware:
    """Logs method, route template, status and duration. A request without a route is logged as `-`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            template = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.1f ms", scope["method"], template, status, duration_ms)
