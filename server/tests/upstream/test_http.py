import asyncio
from unittest.mock import Mock

import httpx
import pytest
from limits import RateLimitItemPerDay
from pydantic import BaseModel

from cairnbook.upstream.http import Backoff, UpstreamError, UpstreamHttpClient

pytestmark = pytest.mark.anyio

URL = "http://upstream.test/items"


class Listing(BaseModel):
    items: list[int]


@pytest.fixture
def clock(monkeypatch):
    """The backoff's monotonic clock; set `return_value` to advance it."""
    monotonic = Mock(return_value=0)
    monkeypatch.setattr("cairnbook.upstream.http.time", Mock(monotonic=monotonic))
    return monotonic


@pytest.fixture
def route(respx_mock):
    return respx_mock.get(URL).respond(json={"items": [1]})


@pytest.fixture
def http_client(settings):
    return UpstreamHttpClient("Upstream", settings, timeout_s=5, max_connections=1)


async def fetch_listing(http_client):
    return await http_client.get_json(URL, {}, Listing)


async def test_identifies_the_operator_in_the_user_agent(settings, route):
    settings.operator_contact = "ops@example.org"

    await fetch_listing(UpstreamHttpClient("Upstream", settings, timeout_s=5, max_connections=1))

    assert route.calls.last.request.headers["User-Agent"].endswith(" (ops@example.org)")


async def test_keeps_the_query_of_a_configured_url(http_client, route):
    await http_client.get_json(f"{URL}?apikey=key", {"page": 2}, Listing)

    assert dict(route.calls.last.request.url.params) == {"apikey": "key", "page": "2"}


@pytest.mark.parametrize("content", ["<html>Maintenance</html>", '{"status": "error"}', '{"items": [1'])
async def test_an_error_inside_a_200_response_is_a_failure(http_client, route, content):
    route.respond(text=content)

    with pytest.raises(UpstreamError, match="not a valid Listing"):
        await fetch_listing(http_client)


async def test_the_timeout_limits_a_response_that_never_ends(settings, route):
    async def stream_forever():
        while True:
            await asyncio.sleep(0.001)
            yield b" "

    route.mock(side_effect=lambda _request: httpx.Response(200, content=stream_forever()))

    with pytest.raises(UpstreamError, match="TimeoutError"):
        await fetch_listing(UpstreamHttpClient("Upstream", settings, timeout_s=0.02, max_connections=1))


@pytest.mark.usefixtures("route")
async def test_refuses_an_oversized_response(http_client, monkeypatch):
    monkeypatch.setattr("cairnbook.upstream.http.MAX_RESPONSE_BYTES", 5)

    with pytest.raises(UpstreamError, match="exceeds 5 bytes"):
        await fetch_listing(http_client)


@pytest.mark.parametrize(
    ("status", "headers", "expected_delay_s"),
    [(503, {}, 2), (429, {}, 30), (429, {"Retry-After": "90"}, 90), (403, {}, 120)],
)
async def test_backs_off_after_a_failure(http_client, route, clock, status, headers, expected_delay_s):
    route.mock(
        side_effect=[httpx.Response(status, headers=headers), httpx.Response(200, json={"items": [1]})]
    )
    with pytest.raises(UpstreamError, match=f"status {status}"):
        await fetch_listing(http_client)

    clock.return_value = expected_delay_s - 1
    with pytest.raises(UpstreamError, match="backing off"):
        await fetch_listing(http_client)
    clock.return_value = expected_delay_s
    assert await fetch_listing(http_client) == Listing(items=[1])


async def test_a_404_does_not_suspend_other_requests(http_client, route):
    route.mock(side_effect=[httpx.Response(404), httpx.Response(200, json={"items": [1]})])
    with pytest.raises(UpstreamError):
        await fetch_listing(http_client)

    assert await fetch_listing(http_client) == Listing(items=[1])


@pytest.mark.usefixtures("route")
async def test_stops_at_the_request_quota(settings):
    quota = RateLimitItemPerDay(1)
    http_client = UpstreamHttpClient("Upstream", settings, timeout_s=5, max_connections=1, quota=quota)
    await fetch_listing(http_client)

    with pytest.raises(UpstreamError, match="quota"):
        await fetch_listing(http_client)


def test_consecutive_failures_double_the_backoff(clock):
    backoff = Backoff()
    backoff.record_failure(10)
    clock.return_value = 10

    backoff.record_failure(10)

    clock.return_value = 29
    assert backoff.is_active()


def test_concurrent_failures_do_not_double_the_backoff(clock):
    backoff = Backoff()

    backoff.record_failure(10)
    backoff.record_failure(10)

    clock.return_value = 10
    assert not backoff.is_active()
