import pytest
import shapely
from geoalchemy2 import Geometry
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from cairnbook.osm.rows import RegionRowMixin, replace_region_rows
from cairnbook.regions.importer import delete_region
from tests.region_files import import_opl


class SeparateBase(DeclarativeBase):
    pass


class Peak(RegionRowMixin, SeparateBase):
    __tablename__ = "test_peak"

    id: Mapped[int] = mapped_column(primary_key=True)
    tags = mapped_column(JSONB)
    position = mapped_column(Geometry("POINT", srid=4326, spatial_index=False))


def import_peaks(context):
    nodes = context.extract.read_nodes({"natural": {"peak"}})
    rows = (
        {"id": node.id, "tags": node.tags, "position": shapely.Point(node.lon, node.lat)} for node in nodes
    )
    replace_region_rows(context, Peak, rows)


@pytest.fixture(autouse=True)
def peak_table(engine, import_steps):
    import_steps.append(("Peaks", import_peaks))
    SeparateBase.metadata.create_all(engine)
    yield
    SeparateBase.metadata.drop_all(engine)


def create_peaks_opl(*node_ids):
    return "\n".join(f"n{node_id} Tnatural=peak x9.05 y47.05" for node_id in node_ids)


def read_column(engine, column):
    with engine.connect() as connection:
        return connection.scalars(select(column).order_by(Peak.id)).all()


def test_repeated_import_keeps_exactly_the_rows_of_the_new_extract(engine, settings):
    import_opl(engine, settings, create_peaks_opl(1, 2))

    import_opl(engine, settings, create_peaks_opl(2, 3))

    assert read_column(engine, Peak.id) == [2, 3]


def test_repeated_import_updates_a_moved_row(engine, settings):
    import_opl(engine, settings, "n1 Tnatural=peak x9.05 y47.05")

    import_opl(engine, settings, "n1 Tnatural=peak x9.0500001 y47.05")

    assert read_column(engine, func.ST_X(Peak.position)) == [9.0500001]


def test_shared_row_stays_when_it_leaves_one_of_its_regions(engine, settings):
    import_opl(engine, settings, create_peaks_opl(1, 2), name="west")
    import_opl(engine, settings, create_peaks_opl(2, 3), name="east")

    delete_region(engine, settings.data_directory, "east")

    assert read_column(engine, Peak.id) == [1, 2]


def test_shared_row_is_deleted_when_it_leaves_its_last_region(engine, settings):
    import_opl(engine, settings, create_peaks_opl(1, 2), name="west")
    import_opl(engine, settings, create_peaks_opl(2, 3), name="east")

    import_opl(engine, settings, create_peaks_opl(1), name="west")
    import_opl(engine, settings, create_peaks_opl(3), name="east")

    assert read_column(engine, Peak.id) == [1, 3]


def test_duplicate_keys_in_one_import_give_one_row(engine, settings):
    import_opl(engine, settings, create_peaks_opl(1, 1))

    assert read_column(engine, Peak.id) == [1]


def test_copies_all_batches(engine, settings, monkeypatch):
    monkeypatch.setattr("cairnbook.osm.rows.COPY_BATCH_SIZE", 2)

    import_opl(engine, settings, create_peaks_opl(1, 2, 3, 4, 5))

    assert read_column(engine, Peak.id) == [1, 2, 3, 4, 5]


def test_text_keeps_the_delimiters_of_the_copy_format(engine, settings):
    import_opl(engine, settings, "n1 Tnatural=peak,name=a%9%b%a%\\N' x9.05 y47.05")

    assert read_column(engine, Peak.tags["name"]) == ["a\tb\n\\N'"]


def test_failure_in_a_later_step_restores_the_previous_rows(engine, settings, import_steps):
    import_opl(engine, settings, create_peaks_opl(1))
    import_steps.append(("Failing step", lambda _context: 1 / 0))

    with pytest.raises(ZeroDivisionError):
        import_opl(engine, settings, create_peaks_opl(2))

    assert read_column(engine, Peak.id) == [1]
