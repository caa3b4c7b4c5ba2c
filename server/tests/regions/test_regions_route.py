from datetime import UTC, datetime, timedelta

from tests.region_files import import_opl


def test_lists_no_region_before_the_first_import(client):
    assert client.get("/regions").json() == {"regions": []}


def test_lists_an_imported_region(client, engine, settings, import_steps):
    import_opl(engine, settings, "n1 x9.05 y47.05", name="europe/test")

    [region] = client.get("/regions").json()["regions"]

    assert (region["name"], region["bbox"]) == ("europe/test", [9.0, 47.0, 9.1, 47.1])
    assert abs(datetime.now(UTC) - datetime.fromisoformat(region["importedAt"])) < timedelta(minutes=5)
