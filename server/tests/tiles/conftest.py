from functools import partial

import pytest

from cairnbook.tiles.features import import_map_features
from tests.region_files import import_opl


@pytest.fixture
def import_map(engine, settings, import_steps):
    """Imports OPL text with only the map feature step."""
    import_steps.append(("Map features", import_map_features))
    return partial(import_opl, engine, settings)
