import json

import pytest


@pytest.fixture
def write_bulk_file(tmp_path):
    def write_file(features, name="zones.geojson", encoding="utf-8", **members):
        document = {"type": "FeatureCollection", "features": features, **members}
        path = tmp_path / name
        path.write_text(json.dumps(document, ensure_ascii=False), encoding)
        return path

    return write_file
