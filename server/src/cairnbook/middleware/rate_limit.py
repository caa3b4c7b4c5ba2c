"""Limits on the request rate per client."""

import ipaddress
import math
import time

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from cairnbook.config import Settings
from cairnbook.errors import ErrorBody, ErrorCode, create_error_response

TILE_PATH_PREFIXES = ("/tiles/", "/graph/")
# One subscriber has a whole /64, and could otherwise send each request from a new address.
IPV6_CLIENT_PREFIX_LENGTH = 64


class RateLimitMiddleware:
    """Counts tile requests and other requests separately, in this process. A limit of 0 is disabled."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._limiter = FixedWindowRateLimiter(MemoryStorage())
        self._tile_limit = RateLimitItemPerMinute(settings.tile_requests_per_minute, namespace="tiles")
        self._default_limit = RateLimitItemPerMinute(settings.requests_per_minute, namespace="default")

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            limit = self._tile_limit if scope["path"].startswith(TILE_PATH_PREFIXES) else self._default_limit
            client_key = _get_client_key(scope)
            if limit.amount > 0 and not self._limiter.hit(limit, client_key):
                await self._create_refusal(limit, client_key)(scope, receive, send)
                return
        await self._app(scope, receive, send)

    def _create_refusal(self, limit: RateLimitItem, client_key: str) -> Response:
        reset_time = self._limiter.get_window_stats(limit, client_key).reset_time
        retry_after_s = max(1, math.ceil(reset_time - time.time()))
        body = ErrorBody(
            code=ErrorCode.RATE_LIMITED, message=f"The limit is {limit.amount} requests per minute."
        )
        return create_error_response(body, {"Retry-After": str(retry_after_s)})


def _get_client_key(scope: Scope) -> str:
    # uvicorn has replaced a trusted proxy's address (FORWARDED_ALLOW_IPS) with that of its client.
    host: str = scope["client"][0] if scope.get("client") else ""
    if ":" not in host:
        return host
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(
        address.ipv4_mapped or ipaddress.IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    )
