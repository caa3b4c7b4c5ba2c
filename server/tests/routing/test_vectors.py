import json

import pytest

from tests.routing.write_vectors import VECTORS_PATH, encode_network, round_numbers, summarize_result

VECTORS = json.loads(VECTORS_PATH.read_bytes())


def test_the_vectors_hold_the_tiles_that_the_importer_writes():
    assert encode_network() == VECTORS["tiles"]


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_gives_the_result_that_the_app_also_expects(case):
    assert round_numbers(summarize_result(VECTORS["tiles"], case["request"])) == case["expected"]
