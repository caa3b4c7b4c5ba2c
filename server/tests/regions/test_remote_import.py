import pytest
import shapely
from rich.progress import Progress

from cairnbook.errors import OperatorError
from cairnbook.osm.snapshot import load_snapshot
from cairnbook.regions.copernicus import list_dem_tile_names
from cairnbook.regions.remote_import import import_remote_region, refresh_regions
from tests.download_server import DATED_EXTRACT_PATH, DEM_TILE_PATH, REGION_BOUNDS, REGION_NAME
from tests.region_files import backdate_regions, import_opl


@pytest.fixture(autouse=True)
def imported_peak_names(import_steps, download_server):
    names = []

    def record_peak_names(context):
        names.extend(node.tags["name"] for node in context.extract.read_nodes({"natural": {"peak"}}))

    import_steps.append(("Peaks", record_peak_names))
    return names


@pytest.fixture
def progress():
    return Progress(disable=True)


def test_imports_the_downloaded_extract_and_dem(engine, settings, progress, imported_peak_names):
    import_remote_region(engine, settings, REGION_NAME, progress)

    snapshot = load_snapshot(engine, settings.data_directory)
    assert imported_peak_names == ["Original"]
    assert [region.bounds for region in snapshot.coverage.regions] == [REGION_BOUNDS]
    assert snapshot.elevation.sample_points(9.95, 47.45) == 1000


def test_reports_the_downloaded_bytes(engine, settings, progress, download_server):
    import_remote_region(engine, settings, REGION_NAME, progress)

    [task] = [task for task in progress.tasks if task.description.endswith(".tif")]
    _status, _headers, body = download_server.responses[DEM_TILE_PATH]
    assert task.completed == task.total == len(body)


def test_deletes_the_downloads_afterwards(engine, settings, progress):
    import_remote_region(engine, settings, REGION_NAME, progress)

    assert [path.name for path in settings.data_directory.iterdir()] == ["elevation"]


def test_suggests_the_closest_name_for_an_unknown_extract(engine, settings, progress):
    with pytest.raises(OperatorError, match="like 'europe/testland'"):
        import_remote_region(engine, settings, "testland", progress)


@pytest.mark.parametrize(
    ("path", "response", "expected_message"),
    [
        ("/index-v1.json", {"body": b"<html>"}, "not a Geofabrik index"),
        (DATED_EXTRACT_PATH, {"body": b"altered"}, "MD5 checksum"),
        (DATED_EXTRACT_PATH, {"body": b"cut", "headers": {"Content-Length": 100}}, "Cannot download"),
        (DEM_TILE_PATH, {"status": 503}, "HTTP status 503"),
        (DEM_TILE_PATH, {"status": 404}, "no tile of this region"),
    ],
)
def test_failed_download_names_its_cause(
    engine, settings, progress, download_server, path, response, expected_message
):
    download_server.set_response(path, **response)

    with pytest.raises(OperatorError, match=expected_message):
        import_remote_region(engine, settings, REGION_NAME, progress)


def test_dem_tile_names_use_the_south_west_corner():
    assert list_dem_tile_names(shapely.box(-69.8, -32.8, -69.2, -32.2)) == [
        "Copernicus_DSM_COG_10_S33_00_W070_00_DEM"
    ]


def test_dem_tiles_outside_the_boundary_are_omitted():
    tile_names = list_dem_tile_names(shapely.Polygon([(7.2, 46.2), (8.4, 46.2), (7.2, 47.4)]))

    assert tile_names == [
        "Copernicus_DSM_COG_10_N46_00_E007_00_DEM",
        "Copernicus_DSM_COG_10_N46_00_E008_00_DEM",
        "Copernicus_DSM_COG_10_N47_00_E007_00_DEM",
    ]


class TestRefreshRegions:
    @pytest.fixture(autouse=True)
    def outdated_extract(self, engine, settings, progress, download_server, imported_peak_names):
        import_remote_region(engine, settings, REGION_NAME, progress)
        download_server.publish_extract("Renamed")
        download_server.requested_paths.clear()

    def test_imports_the_new_extract_of_an_old_region(self, engine, settings, imported_peak_names):
        backdate_regions(engine, days=8)

        refresh_regions(engine, settings)

        assert imported_peak_names == ["Original", "Renamed"]

    def test_reuses_the_stored_dem(self, engine, settings, download_server):
        backdate_regions(engine, days=8)

        refresh_regions(engine, settings)

        assert DEM_TILE_PATH not in download_server.requested_paths
        assert load_snapshot(engine, settings.data_directory).elevation.sample_points(9.95, 47.45) == 1000

    def test_skips_a_recent_region(self, engine, settings, download_server):
        backdate_regions(engine, days=6)

        refresh_regions(engine, settings)

        assert download_server.requested_paths == []

    def test_skips_a_region_that_was_imported_from_files(self, engine, settings, download_server):
        import_opl(engine, settings, "n1 x9.05 y47.05", name=REGION_NAME)
        backdate_regions(engine, days=8)

        refresh_regions(engine, settings)

        assert download_server.requested_paths == []

    def test_logs_a_failed_download(self, engine, settings, download_server, caplog):
        download_server.set_response(DATED_EXTRACT_PATH, status=500)
        backdate_regions(engine, days=8)

        refresh_regions(engine, settings)

        assert "europe/testland keeps its previous data" in caplog.text
