from fastapi.testclient import TestClient

from cairnbook.main import create_app


def test_reports_ok_when_the_database_is_reachable(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_responds_with_503_when_the_database_is_unreachable(settings, providers, tmp_path):
    unreachable = settings.model_copy(update={"database_url": f"postgresql:///cairnbook?host={tmp_path}"})

    response = TestClient(create_app(unreachable, providers)).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
