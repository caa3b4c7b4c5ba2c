from contextlib import ExitStack

import pytest

from cairnbook.errors import OperatorError
from cairnbook.osm.extract import ANY_VALUE, open_extract
from tests.region_files import write_osm

CORNERS = ["n1 x0 y0", "n2 x4 y0", "n3 x4 y4", "n4 x0 y4"]
HIGHWAYS = {"highway": ANY_VALUE}
FORESTS = {"landuse": {"forest"}}


@pytest.fixture
def create_extract(tmp_path):
    with ExitStack() as stack:
        yield lambda *lines: stack.enter_context(
            open_extract(write_osm(tmp_path / "region.osm.pbf", "\n".join(lines)), tmp_path)
        )


def test_selector_combines_listed_values_with_any_value(create_extract):
    extract = create_extract("n1 Tnatural=peak x1 y2", "n2 Tnatural=tree x1 y2", "n3 Tbarrier=gate x1 y2")

    nodes = extract.read_nodes({"natural": {"peak"}, "barrier": ANY_VALUE})

    assert [node.osm_id for node in nodes] == ["node/1", "node/3"]


def test_node_has_its_position_and_all_its_tags(create_extract):
    [node] = create_extract("n1 Tnatural=peak,name=Schönberg x1 y2").read_nodes({"natural": {"peak"}})

    assert (node.lon, node.lat, node.tags) == (1, 2, {"natural": "peak", "name": "Schönberg"})


def test_way_has_one_vertex_per_node_id_even_where_nodes_coincide(create_extract):
    extract = create_extract("n1 x0 y0", "n2 x0 y0", "n3 x1 y1", "w1 Thighway=path Nn1,n2,n3")

    [way] = extract.read_ways(HIGHWAYS, with_node_ids=True)

    assert (way.node_ids, list(way.geometry.coords)) == ([1, 2, 3], [(0, 0), (0, 0), (1, 1)])


@pytest.mark.parametrize("node_references", ["n1,n99", "n1", ""])
def test_skips_a_way_without_a_complete_line(create_extract, node_references):
    extract = create_extract(*CORNERS, f"w1 Thighway=path N{node_references}", "w2 Thighway=path Nn1,n2")

    assert [(way.id, way.geometry.length) for way in extract.read_ways(HIGHWAYS)] == [(2, 4)]


def test_reads_ways_that_precede_their_unsorted_nodes(create_extract):
    extract = create_extract("w1 Thighway=path Nn1,n2,n3,n4", *reversed(CORNERS))

    assert [way.geometry.length for way in extract.read_ways(HIGHWAYS)] == [12]


def test_reads_a_closed_way_as_an_area(create_extract):
    [area] = create_extract(*CORNERS, "w7 Tlanduse=forest Nn1,n2,n3,n4,n1").read_areas(FORESTS)

    assert (area.osm_id, area.geometry.area) == ("way/7", 16)


def test_assembles_a_multipolygon_with_a_hole(create_extract):
    extract = create_extract(
        *CORNERS,
        "n5 x1 y1",
        "n6 x3 y1",
        "n7 x1 y3",
        "w1 Nn1,n2,n3",
        "w2 Nn3,n4,n1",
        "w3 Nn5,n6,n7,n5",
        "r7 Ttype=multipolygon,landuse=forest Mw1@outer,w2@outer,w3@inner",
    )

    [area] = extract.read_areas(FORESTS)

    assert (area.osm_id, area.geometry.area) == ("relation/7", 14)


def test_skips_a_relation_that_the_border_cuts(create_extract):
    extract = create_extract(
        *CORNERS, "w1 Nn1,n2,n3", "r1 Ttype=multipolygon,landuse=forest Mw1@outer,w2@outer"
    )

    assert list(extract.read_areas(FORESTS)) == []


def test_skips_a_self_intersecting_area(create_extract):
    assert list(create_extract(*CORNERS, "w1 Tlanduse=forest Nn1,n3,n2,n4,n1").read_areas(FORESTS)) == []


def test_relation_lists_its_member_ways(create_extract):
    [relation] = create_extract(*CORNERS, "r1 Troute=hiking Mw5@,n1@,w6@").read_relations(
        {"route": {"hiking"}}
    )

    assert relation.way_ids == [5, 6]


def test_rejects_unsorted_ways(create_extract):
    extract = create_extract(*CORNERS, "w2 Nn1,n2", "w1 Nn2,n3")

    with pytest.raises(OperatorError, match="osmium sort"):
        list(extract.read_areas(FORESTS))


def test_rejects_negative_ids(create_extract):
    with pytest.raises(OperatorError, match="negative ids"):
        create_extract("n-1 x0 y0")


def test_rejects_a_file_without_nodes(create_extract):
    with pytest.raises(OperatorError, match="no OSM nodes"):
        create_extract()


def test_rejects_a_truncated_file(tmp_path):
    path = write_osm(tmp_path / "region.osm.pbf", "\n".join(CORNERS))
    path.write_bytes(path.read_bytes()[:-10])

    with pytest.raises(OperatorError, match="not a readable OSM file"), open_extract(path, tmp_path):
        pass
