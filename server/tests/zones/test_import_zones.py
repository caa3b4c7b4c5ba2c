import pytest
import shapely
from shapely.geometry import shape
from typer.testing import CliRunner

from cairnbook.cli import cli
from cairnbook.errors import OperatorError
from cairnbook.zones.importer import import_official_zones
from tests.upstream_responses import create_bulk_feature

# A square in EPSG:2056 around 9.0° E, 47.0° N.
SWISS_GRID_SQUARE = shapely.box(2_718_000, 1_206_000, 2_719_500, 1_207_500)


def list_zones(client):
    return client.get("/zones", params={"bbox": "8.9,46.9,9.1,47.1"}).json()["zones"]


def list_zone_names(client):
    return sorted(zone["name"] for zone in list_zones(client))


def test_the_command_merges_parts_and_prints_the_zone_count(settings, write_bulk_file):
    second_part = create_bulk_feature(shapely.box(9.05, 47.05, 9.06, 47.06), TeilObjNummer="7.2")
    path = write_bulk_file([create_bulk_feature(), second_part])
    environment = {"DATABASE_URL": settings.database_url, "DATA_DIRECTORY": str(settings.data_directory)}

    result = CliRunner().invoke(cli, ["import-zones", str(path)], env=environment)

    assert result.output == "Zones imported from zones.geojson: 1.\n"


def test_an_imported_zone_has_its_season(engine, client, write_bulk_file):
    feature = create_bulk_feature(Schutzzeit="Betretungsverbot vom 10. Dezember bis 20. April")

    import_official_zones(engine, write_bulk_file([feature]))

    assert list_zones(client)[0]["seasons"] == [{"start": "12-10", "end": "04-20"}]


def test_a_file_replaces_the_earlier_file_of_its_name(engine, client, write_bulk_file):
    import_official_zones(engine, write_bulk_file([create_bulk_feature(ObjNummer=8, Name="Abolished")]))

    import_official_zones(engine, write_bulk_file([create_bulk_feature()]))

    assert list_zone_names(client) == ["Gamswald"]


def test_a_second_file_replaces_only_the_zones_that_it_holds(engine, client, write_bulk_file):
    first_features = [create_bulk_feature(), create_bulk_feature(ObjNummer=8, Name="Other")]
    import_official_zones(engine, write_bulk_file(first_features))

    import_official_zones(engine, write_bulk_file([create_bulk_feature(Name="Renamed")], "second.geojson"))

    assert list_zone_names(client) == ["Other", "Renamed"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_reads_a_file_with_a_byte_order_mark(engine, client, write_bulk_file, encoding):
    import_official_zones(engine, write_bulk_file([create_bulk_feature(Name="Höhi")], encoding=encoding))

    assert list_zone_names(client) == ["Höhi"]


def test_reprojects_a_file_that_declares_the_swiss_grid(engine, client, write_bulk_file):
    crs = {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::2056"}}

    import_official_zones(engine, write_bulk_file([create_bulk_feature(SWISS_GRID_SQUARE)], crs=crs))

    assert shape(list_zones(client)[0]["polygon"]).contains(shapely.Point(9, 47))


@pytest.mark.parametrize(
    ("features", "expected_message"),
    [
        ([], "holds no polygon"),
        ([create_bulk_feature(shapely.Point(9, 47))], "holds no polygon"),
        ([create_bulk_feature(SWISS_GRID_SQUARE)], "coordinates are not degrees"),
        ([create_bulk_feature() | {"properties": {}}], "features.0.properties.Kanton: Field required"),
        ([create_bulk_feature() | {"geometry": None}], "features.0.geometry: .*not a GeoJSON geometry"),
    ],
)
def test_names_the_fault_of_an_invalid_file(engine, write_bulk_file, features, expected_message):
    with pytest.raises(OperatorError, match=expected_message):
        import_official_zones(engine, write_bulk_file(features))


def test_a_truncated_file_keeps_the_previous_zones(engine, client, write_bulk_file):
    path = write_bulk_file([create_bulk_feature()])
    import_official_zones(engine, path)
    path.write_bytes(path.read_bytes()[:-20])

    with pytest.raises(OperatorError, match="not a readable JSON file"):
        import_official_zones(engine, path)

    assert list_zone_names(client) == ["Gamswald"]
