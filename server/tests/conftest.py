import hypothesis
import pytest
from fastapi.testclient import TestClient
from pydantic import HttpUrl
from sqlalchemy import delete

from cairnbook.database import Base, open_checked_engine
from cairnbook.main import create_app, create_providers
from dev.databases import create_temporary_database
from dev.providers import create_dev_providers
from dev.sample_region.importer import import_sample_region
from dev.settings import create_dev_settings, create_temporary_storage
from tests.download_server import run_download_server
from tests.upstream_responses import MOCK_UPSTREAM_URLS

hypothesis.settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def session_engine(database_url):
    with open_checked_engine(database_url) as engine:
        yield engine


@pytest.fixture
def engine(session_engine):
    """An engine on a database whose tables are emptied after the test."""
    yield session_engine
    with session_engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))


@pytest.fixture
def settings(engine, database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path / "data")


@pytest.fixture
def providers(settings):
    return create_dev_providers(settings)


@pytest.fixture
def client(settings, providers):
    with TestClient(create_app(settings, providers)) as client:
        yield client


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def upstream_settings(settings):
    """Settings whose upstream URLs have reserved host names, such as `overpass.test`."""
    return settings.model_copy(update=MOCK_UPSTREAM_URLS)


@pytest.fixture
def upstream_client(upstream_settings, respx_mock):
    """A client of the API with the production upstream clients, whose requests go to `respx_mock`."""
    with TestClient(create_app(upstream_settings, create_providers(upstream_settings))) as client:
        yield client


@pytest.fixture
def download_server(settings, tmp_path):
    """A local server that `settings` names as Geofabrik and as Copernicus."""
    with run_download_server(tmp_path) as server:
        settings.geofabrik_url = settings.copernicus_dem_url = HttpUrl(server.url)
        yield server


@pytest.fixture
def import_steps(monkeypatch):
    """Replaces the feature packages' import steps with a list that starts empty."""
    steps = []
    monkeypatch.setattr("cairnbook.regions.importer.IMPORT_STEPS", steps)
    return steps


@pytest.fixture(scope="session")
def sample_settings():
    """Settings of a second database that holds the sample region. Tests must not change its regions."""
    with create_temporary_storage() as settings:
        with open_checked_engine(settings.database_url) as engine:
            import_sample_region(engine, settings.data_directory)
        yield settings


@pytest.fixture(scope="session")
def sample_client(sample_settings):
    with TestClient(create_app(sample_settings, create_dev_providers(sample_settings))) as client:
        yield client
