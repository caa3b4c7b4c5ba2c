import os
import subprocess
import sys

from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.__main__ import create_dev_app
from dev.processes import SERVER_DIRECTORY


def test_allows_requests_from_the_preview_origin(sample_settings):
    with TestClient(create_dev_app(sample_settings)) as client:
        response = client.get("/health", headers={"Origin": "http://localhost:8082"})

    assert response.headers["access-control-allow-origin"] == "*"


def test_keeps_an_existing_region(sample_settings, sample_client):
    expected_regions = sample_client.get("/regions").json()

    with TestClient(create_dev_app(sample_settings)) as client:
        assert client.get("/regions").json() == expected_regions


def test_removes_temporary_storage_on_sigterm(engine, tmp_path):
    application_name = f"dev-entry-test-{os.getpid()}"
    command = [sys.executable, "-m", "dev", "--temporary", "--port", "0"]
    environment = os.environ | {"TMPDIR": str(tmp_path), "PGAPPNAME": application_name}
    with (
        engine.connect() as connection,
        subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, stdout=subprocess.PIPE) as process,
    ):
        process.stdout.readline()
        activity_query = text("SELECT datname FROM pg_stat_activity WHERE application_name = :name")
        database_name = connection.scalar(activity_query, {"name": application_name})

        process.terminate()
        process.wait()

        assert database_name.startswith("cairnbook_test_")
        assert database_name not in connection.scalars(text("SELECT datname FROM pg_database")).all()
        assert list(tmp_path.iterdir()) == []
