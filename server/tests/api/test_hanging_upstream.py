import asyncio

import httpx
import pytest
from anyio.to_thread import current_default_thread_limiter

from cairnbook.main import create_app, create_providers
from cairnbook.pois.importer import import_pois
from tests.region_files import import_opl

pytestmark = pytest.mark.anyio

CELL = "9,47,9.25,47.25"
UPSTREAM_PATHS = [f"/zones?bbox={CELL}", f"/pois?bbox={CELL}", "/weather?lat=47&lon=9", "/reports?q=lake"]
TEST_TIMEOUT_S = 15


@pytest.fixture
def pending_hosts(respx_mock):
    """The hosts of the upstream requests so far, none of which ever gets a response."""
    hosts = set()

    async def wait_forever(request):
        hosts.add(request.url.host)
        await asyncio.Event().wait()

    respx_mock.route(host__regex=r"\.test$").mock(side_effect=wait_forever)
    return hosts


@pytest.fixture
def app(upstream_settings, upstream_timeout_s, pending_hosts):
    upstream_settings.upstream_timeout_s = upstream_timeout_s
    return create_app(upstream_settings, create_providers(upstream_settings))


@pytest.fixture
async def async_client(app):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")
    async with app.router.lifespan_context(app), client:
        yield client


async def wait_until(predicate):
    async with asyncio.timeout(TEST_TIMEOUT_S):
        while not predicate():
            await asyncio.sleep(0.01)


@pytest.mark.parametrize("upstream_timeout_s", [0.05])
async def test_each_request_ends_at_the_upstream_timeout(async_client):
    async with asyncio.timeout(TEST_TIMEOUT_S):
        responses = await asyncio.gather(*map(async_client.get, UPSTREAM_PATHS))

    assert [response.status_code for response in responses] == [200, 200, 502, 502]


@pytest.mark.parametrize("upstream_timeout_s", [60])
async def test_imported_rows_do_not_wait_for_the_full_timeout(
    async_client, engine, settings, import_steps, monkeypatch
):
    monkeypatch.setattr("cairnbook.upstream.uncovered.PARTIAL_COVERAGE_TIMEOUT_S", 0.05)
    import_steps.append(("POIs", import_pois))
    import_opl(engine, settings, "n1 Tnatural=peak x9.05 y47.05")

    response = await asyncio.wait_for(async_client.get(f"/pois?bbox={CELL}"), TEST_TIMEOUT_S)

    assert [poi["osmId"] for poi in response.json()["pois"]] == ["node/1"]


@pytest.mark.parametrize("upstream_timeout_s", [60])
async def test_waiting_requests_hold_no_thread_or_database_connection(app, async_client, pending_hosts):
    requests = [asyncio.create_task(async_client.get(path)) for path in UPSTREAM_PATHS]

    await wait_until(
        lambda: len(pending_hosts) == 4 and current_default_thread_limiter().borrowed_tokens == 0
    )

    assert app.state.engine.pool.checkedout() == 0
    assert not any(request.done() for request in requests)
    for request in requests:
        request.cancel()
