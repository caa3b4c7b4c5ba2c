"""An HTTP client that keeps to an upstream's usage policy and reports every failure as UpstreamError."""

import asyncio
import logging
import ssl
import time
from collections.abc import Mapping
from functools import cache
from http import HTTPStatus
from importlib.metadata import version
from typing import TypeVar

import httpx
from limits import RateLimitItem
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from pydantic import BaseModel, ValidationError

from cairnbook.config import Settings
from cairnbook.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ModelT = TypeVar("ModelT", bound=BaseModel)

MAX_RESPONSE_BYTES = 64 * 1024 * 1024
MAX_BACKOFF_S = 3600
MAX_BACKOFF_DOUBLINGS = 5
FAILURE_BACKOFF_S = 2
# The first backoff after a status by which the upstream refuses this client rather than one request.
BACKOFF_S_BY_STATUS: dict[int, int] = {
    HTTPStatus.TOO_MANY_REQUESTS: 30,
    HTTPStatus.FORBIDDEN: 120,
    HTTPStatus.NOT_ACCEPTABLE: 120,
}


class UpstreamError(ApiError):
    """An upstream gave no usable response. `reason` is logged, so it must not quote the request."""

    def __init__(self, upstream_name: str, reason: str, status_code: int | None = None) -> None:
        super().__init__(ErrorCode.UPSTREAM_UNAVAILABLE, f"{upstream_name} is unavailable: {reason}.")
        self.status_code = status_code


class Backoff:
    """Exponential backoff, shared by all requests to one upstream."""

    def __init__(self) -> None:
        self._failure_count = 0
        self._ends_at = 0.0

    def is_active(self) -> bool:
        """Return whether requests are suspended."""
        return time.monotonic() < self._ends_at

    def record_failure(self, initial_delay_s: int, retry_after_s: int = 0) -> None:
        """Suspend requests. Concurrent requests that fail together count as one failure."""
        if not self.is_active():
            self._failure_count += 1
        delay_s = initial_delay_s * 2 ** min(self._failure_count - 1, MAX_BACKOFF_DOUBLINGS)
        ends_at = time.monotonic() + min(max(delay_s, retry_after_s), MAX_BACKOFF_S)
        self._ends_at = max(self._ends_at, ends_at)

    def record_success(self) -> None:
        """Start the next backoff at its initial delay."""
        if not self.is_active():
            self._failure_count = 0


def create_user_agent(settings: Settings) -> str:
    """Name the software and, if OPERATOR_CONTACT is set, the operator."""
    contact = f" ({settings.operator_contact})" if settings.operator_contact else ""
    return f"Cairnbook/{version('cairnbook')}{contact}"


@cache
def _create_ssl_context() -> ssl.SSLContext:
    """Load the CA certificates once for all upstreams."""
    return httpx.create_ssl_context()


class UpstreamHttpClient:
    """Sends the requests to one upstream. Waiting occupies no thread."""

    def __init__(
        self,
        name: str,
        settings: Settings,
        *,
        timeout_s: float,
        max_connections: int,
        quota: RateLimitItem | None = None,
    ) -> None:
        self._name = name
        self._timeout_s = timeout_s
        self._quota = quota
        self._quota_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._backoff = Backoff()
        self._semaphore = asyncio.Semaphore(max_connections)
        # httpx's timeouts apply per socket operation; `_fetch_content` limits the whole request instead.
        self._client = httpx.AsyncClient(
            headers={"User-Agent": create_user_agent(settings)},
            timeout=None,
            verify=_create_ssl_context(),
        )

    async def get_json(self, url: str, params: Mapping[str, str | float], model: type[ModelT]) -> ModelT:
        """GET `url` with `params` added to its query, and validate the response as `model`."""
        request = self._client.build_request("GET", httpx.URL(url).copy_merge_params(params))
        return await self._fetch_model(request, model)

    async def post_form(self, url: str, form: Mapping[str, str], model: type[ModelT]) -> ModelT:
        """POST `form` to `url`, and validate the response as `model`."""
        return await self._fetch_model(self._client.build_request("POST", url, data=form), model)

    async def close(self) -> None:
        """Close the pooled connections."""
        await self._client.aclose()

    def report_failure(self, reason: str, status_code: int | None = None) -> UpstreamError:
        """Log a failure of this upstream, and return the error to raise."""
        error = UpstreamError(self._name, reason, status_code)
        logger.warning("%s", error)
        return error

    async def _fetch_model(self, request: httpx.Request, model: type[ModelT]) -> ModelT:
        async with self._semaphore:
            if self._backoff.is_active():
                raise UpstreamError(self._name, "backing off after a failure")
            if self._quota is not None and not self._quota_limiter.hit(self._quota):
                raise self.report_failure(f"the request quota of {self._quota} is exhausted")
            content = await self._fetch_content(request)
        self._backoff.record_success()
        try:
            return model.model_validate_json(content)
        except ValidationError as error:
            raise self.report_failure(f"the response is not a valid {model.__name__}") from error

    async def _fetch_content(self, request: httpx.Request) -> bytearray:
        try:
            async with asyncio.timeout(self._timeout_s):
                response = await self._client.send(request, stream=True)
                try:
                    self._check_status(response)
                    return await self._read_content(response)
                finally:
                    await response.aclose()
        except (httpx.HTTPError, TimeoutError) as error:
            self._backoff.record_failure(FAILURE_BACKOFF_S)
            raise self.report_failure(type(error).__name__) from error

    def _check_status(self, response: httpx.Response) -> None:
        if response.status_code == HTTPStatus.OK:
            return
        if response.is_server_error or response.status_code in BACKOFF_S_BY_STATUS:
            retry_after = response.headers.get("Retry-After", "")
            self._backoff.record_failure(
                BACKOFF_S_BY_STATUS.get(response.status_code, FAILURE_BACKOFF_S),
                int(retry_after) if retry_after.isdecimal() else 0,
            )
        raise self.report_failure(f"status {response.status_code}", response.status_code)

    async def _read_content(self, response: httpx.Response) -> bytearray:
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_RESPONSE_BYTES:
                raise self.report_failure(f"the response exceeds {MAX_RESPONSE_BYTES} bytes")
        return content
