from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import numpy as np
import pytest

from cairnbook.bounding_box import BoundingBox
from cairnbook.errors import OperatorError
from cairnbook.osm.snapshot import SnapshotStore
from cairnbook.regions.importer import delete_region, find_regions_without_dem
from tests.region_files import import_opl

PEAK = "n1 Tnatural=peak x9.05 y47.05"
HIGHER_ELEVATIONS = np.full((10, 10), 2000.0)


@pytest.fixture
def store(engine, settings, import_steps):
    with closing(SnapshotStore(engine, settings.data_directory)) as store:
        yield store


def list_data_files(settings):
    return [path for path in settings.data_directory.rglob("*") if path.is_file()]


def raise_step_error(_context):
    raise RuntimeError("step failed")


def test_repeated_import_replaces_the_region(engine, settings, store):
    import_opl(engine, settings, PEAK)

    import_opl(engine, settings, PEAK, elevations=HIGHER_ELEVATIONS)

    snapshot = store.get_snapshot()
    assert [region.name for region in snapshot.coverage.regions] == ["test"]
    assert snapshot.elevation.sample_points(9.05, 47.05) == 2000
    assert len(list_data_files(settings)) == 1


def test_failed_import_leaves_version_and_files_unchanged(engine, settings, store, import_steps):
    import_opl(engine, settings, PEAK)
    expected = (store.get_snapshot().version, list_data_files(settings))
    import_steps.append(("Failing step", raise_step_error))

    with pytest.raises(RuntimeError, match="step failed"):
        import_opl(engine, settings, PEAK, elevations=HIGHER_ELEVATIONS)

    assert (store.get_snapshot().version, list_data_files(settings)) == expected


def test_old_data_is_served_until_the_import_commits(engine, settings, store, import_steps):
    import_opl(engine, settings, PEAK)
    snapshots = []
    import_steps.append(("Request", lambda _context: snapshots.append(store.get_snapshot())))

    import_opl(engine, settings, PEAK, elevations=HIGHER_ELEVATIONS)
    snapshots.append(store.get_snapshot())

    assert [snapshot.elevation.sample_points(9.05, 47.05) for snapshot in snapshots] == [1000, 2000]


def test_each_import_and_deletion_changes_the_version(engine, settings, store):
    import_opl(engine, settings, PEAK)
    first_version = store.get_snapshot().version
    import_opl(engine, settings, PEAK)
    second_version = store.get_snapshot().version
    delete_region(engine, settings.data_directory, "test")

    assert len({first_version, second_version, store.get_snapshot().version}) == 3


def test_deleting_the_latest_region_does_not_restore_the_earlier_version(engine, settings, store):
    import_opl(engine, settings, PEAK, name="first")
    earlier_version = store.get_snapshot().version
    import_opl(engine, settings, PEAK, name="second")

    delete_region(engine, settings.data_directory, "second")

    assert store.get_snapshot().version != earlier_version


def test_snapshot_is_reused_while_the_version_is_unchanged(engine, settings, store):
    import_opl(engine, settings, PEAK)

    assert store.get_snapshot() is store.get_snapshot()


def test_steps_receive_the_elevations_of_all_regions(engine, settings, import_steps):
    import_opl(engine, settings, PEAK, name="west")
    elevations = []
    import_steps.append(
        (
            "Sample",
            lambda context: elevations.extend(context.elevation.sample_points([9.05, 9.15], [47.05, 47.05])),
        )
    )

    import_opl(engine, settings, PEAK, "east", BoundingBox(9.1, 47, 9.2, 47.1), HIGHER_ELEVATIONS)

    assert elevations == [1000, 2000]


def test_concurrent_imports_of_one_region_leave_only_its_current_dem(engine, settings, import_steps):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda opl: import_opl(engine, settings, opl), [PEAK] * 3))

    assert len(list_data_files(settings)) == 1
    assert find_regions_without_dem(engine, settings.data_directory) == []


def test_deletion_removes_the_region_and_its_dem(engine, settings, store):
    import_opl(engine, settings, PEAK)

    delete_region(engine, settings.data_directory, "test")

    assert (store.get_snapshot().coverage.regions, list_data_files(settings)) == ([], [])


def test_lost_dem_files_can_be_restored_one_region_at_a_time(engine, settings, import_steps):
    import_opl(engine, settings, PEAK, name="first")
    import_opl(engine, settings, PEAK, name="second")
    for path in list_data_files(settings):
        path.unlink()

    import_opl(engine, settings, PEAK, name="first")

    assert find_regions_without_dem(engine, settings.data_directory) == ["second"]


@pytest.mark.parametrize("name", ["", " ", "two\nlines", "x" * 101])
def test_rejects_an_invalid_name(engine, settings, name):
    with pytest.raises(OperatorError, match="NAME must"):
        import_opl(engine, settings, PEAK, name=name)


def test_rejects_a_region_that_crosses_the_antimeridian(engine, settings):
    with pytest.raises(OperatorError, match="antimeridian"):
        import_opl(engine, settings, PEAK, bounds=BoundingBox(-180, -50, 180, -30))
