import signal

import pytest
from sqlalchemy import func, select

from cairnbook.cli import main
from tests.download_server import REGION_NAME
from tests.region_files import import_opl, write_dem, write_osm

NODE = "n1 x9.05 y47.05"


@pytest.fixture
def run_command(monkeypatch, settings, import_steps):
    """Returns a function that runs `cairnbook` and returns its exit status, or its one-line error."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("DATA_DIRECTORY", str(settings.data_directory))
    monkeypatch.delenv("REDIS_URL", raising=False)

    def run_main(*arguments):
        monkeypatch.setattr("sys.argv", ["cairnbook", *map(str, arguments)])
        with pytest.raises(SystemExit) as exit_info:
            main()
        assert "\n" not in str(exit_info.value.code)
        return exit_info.value.code

    sigterm_handler = signal.getsignal(signal.SIGTERM)
    yield run_main
    signal.signal(signal.SIGTERM, sigterm_handler)


@pytest.fixture
def file_options(tmp_path):
    return ["--osm", write_osm(tmp_path / "region.osm.pbf", NODE), "--dem", write_dem(tmp_path / "dem.tif")]


def test_list_regions_prints_a_region_that_was_imported_from_files(run_command, file_options, capsys):
    assert run_command("import-region", "valley", *file_options) == 0

    run_command("list-regions")

    assert "valley\t9.0000,47.0000,9.1000,47.1000\t" in capsys.readouterr().out


def test_import_region_shows_the_progress_of_each_step(run_command, file_options, import_steps, capsys):
    import_steps.append(("Example step", lambda _context: None))

    run_command("import-region", "valley", *file_options)

    [line] = [line for line in capsys.readouterr().out.splitlines() if "Example step" in line]
    assert "100%" in line


def test_import_region_downloads_without_file_options(run_command, download_server, monkeypatch, client):
    monkeypatch.setenv("GEOFABRIK_URL", download_server.url)
    monkeypatch.setenv("COPERNICUS_DEM_URL", download_server.url)

    assert run_command("import-region", REGION_NAME) == 0
    assert [region["name"] for region in client.get("/regions").json()["regions"]] == [REGION_NAME]


def test_import_region_needs_both_file_options(run_command, file_options):
    assert "both --osm and --dem" in run_command("import-region", "valley", *file_options[:2])


def test_import_region_names_a_missing_file(run_command, file_options):
    assert "missing.tif does not exist" in run_command(
        "import-region", "valley", *file_options, "--dem", "missing.tif"
    )


def test_import_region_names_an_unusable_data_directory(run_command, file_options, settings):
    settings.data_directory.touch()

    assert str(settings.data_directory) in run_command("import-region", "valley", *file_options)


def test_import_region_reports_a_lost_database_connection(run_command, file_options, import_steps):
    disconnect = select(func.pg_terminate_backend(func.pg_backend_pid()))
    import_steps.append(("Disconnect", lambda context: context.connection.execute(disconnect)))

    assert "The database failed" in run_command("import-region", "valley", *file_options)


def test_import_region_deletes_its_files_on_sigterm(run_command, file_options, import_steps, settings):
    import_steps.append(("Terminate", lambda _context: signal.raise_signal(signal.SIGTERM)))

    assert run_command("import-region", "valley", *file_options) != 0
    assert [path for path in settings.data_directory.rglob("*") if path.is_file()] == []


def test_delete_region_removes_it_from_the_api(run_command, engine, settings, client):
    import_opl(engine, settings, NODE, name="valley")

    assert run_command("delete-region", "valley") == 0
    assert client.get("/regions").json() == {"regions": []}


def test_delete_region_rejects_an_unknown_name(run_command):
    assert "No region is named 'valley'" in run_command("delete-region", "valley")


def test_serve_names_a_missing_setting(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "DATABASE_URL: Field required" in run_command("serve")


def test_serve_rejects_a_malformed_database_url(run_command, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost:port/cairnbook")

    assert "DATABASE_URL must look like" in run_command("serve")


def test_serve_reports_an_unreachable_database_without_its_password(run_command, monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://operator:s3cret@/cairnbook?host={tmp_path}")

    message = run_command("serve")

    assert "start PostgreSQL or correct DATABASE_URL" in message
    assert "s3cret" not in message


def test_serve_reports_missing_postgis(run_command, monkeypatch):
    monkeypatch.setattr("cairnbook.database.POSTGIS_EXTENSION_NAME", "unavailable_extension")

    assert "install PostGIS" in run_command("serve")


def test_serve_reports_a_pending_migration(run_command, monkeypatch):
    monkeypatch.setattr("alembic.script.ScriptDirectory.get_current_head", lambda _directory: "9999")

    assert "run `cairnbook migrate`" in run_command("serve")


def test_serve_reports_a_data_directory_without_the_dem(run_command, engine, settings, monkeypatch, tmp_path):
    import_opl(engine, settings, NODE, name="valley")
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path / "other"))

    assert "no DEM for valley" in run_command("serve")


def test_worker_names_the_missing_redis_url(run_command):
    assert "REDIS_URL" in run_command("worker")
