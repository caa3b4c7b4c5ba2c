"""A local HTTP server with the layout of Geofabrik's and Copernicus's download servers."""

import hashlib
import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import numpy as np
import shapely
from shapely.geometry import mapping

from cairnbook.bounding_box import BoundingBox
from tests.region_files import write_dem, write_osm

REGION_NAME = "europe/testland"
# The region lies on two DEM tiles, of which the eastern one is not published.
REGION_BOUNDS = BoundingBox(9.9, 47.4, 10.0, 47.5)
LATEST_EXTRACT_PATH = f"/{REGION_NAME}-latest.osm.pbf"
DATED_EXTRACT_PATH = f"/{REGION_NAME}-260518.osm.pbf"
DEM_TILE_PATH = "/Copernicus_DSM_COG_10_N47_00_E009_00_DEM/Copernicus_DSM_COG_10_N47_00_E009_00_DEM.tif"


class DownloadRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        status, headers, body = self.server.responses.get(self.path, (404, {}, b""))
        self.send_response_only(status)
        for name, value in {"Content-Length": len(body), **headers}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)


class DownloadServer(ThreadingHTTPServer):
    def __init__(self, work_directory):
        super().__init__(("127.0.0.1", 0), DownloadRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.requested_paths = []
        self._work_directory = work_directory

    def set_response(self, path, body=b"", status=200, headers=None):
        self.responses[path] = (status, headers or {}, body)

    def publish_index(self):
        feature = {
            "properties": {"urls": {"pbf": f"{self.url}{LATEST_EXTRACT_PATH}"}},
            "geometry": mapping(shapely.MultiPolygon([shapely.box(*REGION_BOUNDS)])),
        }
        self.set_response("/index-v1.json", json.dumps({"features": [feature]}).encode())

    def publish_extract(self, peak_name):
        opl = f"n1 Tnatural=peak,name={peak_name} x9.95 y47.45"
        content = write_osm(self._work_directory / "published.osm.pbf", opl, REGION_BOUNDS).read_bytes()
        checksum_line = f"{hashlib.md5(content).hexdigest()}  testland-latest.osm.pbf\n"
        self.set_response(LATEST_EXTRACT_PATH, status=302, headers={"Location": DATED_EXTRACT_PATH})
        self.set_response(f"{LATEST_EXTRACT_PATH}.md5", checksum_line.encode())
        self.set_response(DATED_EXTRACT_PATH, content)

    def publish_dem_tile(self):
        elevations = np.full((100, 100), 1000)
        dem_path = write_dem(self._work_directory / "published.tif", elevations, BoundingBox(9, 47, 10, 48))
        self.set_response(DEM_TILE_PATH, dem_path.read_bytes())


@contextmanager
def run_download_server(work_directory):
    """Yield a running server that offers REGION_NAME, with one peak named Original."""
    with DownloadServer(work_directory) as server:
        server.publish_index()
        server.publish_extract("Original")
        server.publish_dem_tile()
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
