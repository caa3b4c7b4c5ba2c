from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text

from dev.databases import connect_to_server

DATABASE_ROUTES = [
    "/health",
    "/regions",
    "/route",
    "/graph/{x}/{y}",
    "/tiles/{layer}/{z}/{x}/{y}",
    "/zones",
    "/pois",
]
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
    "WHERE datname = :name AND usename = current_user"
)


@contextmanager
def simulate_outage(database_url):
    """Drop and refuse the connections to one database, as a restart of its server does."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(TERMINATE_CONNECTIONS, {"name": name})
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@pytest.mark.parametrize("template", DATABASE_ROUTES)
def test_responds_with_503_during_an_outage(sample_client, sample_settings, sample_requests, template):
    with simulate_outage(sample_settings.database_url):
        response = sample_client.request(**sample_requests[template])

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize("template", DATABASE_ROUTES)
def test_the_first_request_after_an_outage_succeeds(
    sample_client, sample_settings, sample_requests, template
):
    sample_client.request(**sample_requests[template])
    with simulate_outage(sample_settings.database_url):
        pass

    assert sample_client.request(**sample_requests[template]).status_code == 200
