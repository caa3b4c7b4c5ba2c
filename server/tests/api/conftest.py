import pytest

from cairnbook.mercator import find_tile
from dev.sample_region.places import BOUNDS, PLACES


@pytest.fixture(scope="session")
def sample_requests():
    """The arguments of `client.request` for a valid request in the sample region, by route template."""
    village = PLACES["village"]
    tile = find_tile(village.lon, village.lat, 13)
    bbox = ",".join(map(str, BOUNDS))
    waypoints = [{"lat": place.lat, "lon": place.lon} for place in (village, PLACES["easyPeak"])]
    urls = {
        "/health": "/health",
        "/regions": "/regions",
        "/tiles/{layer}/{z}/{x}/{y}": f"/tiles/base/13/{tile.x}/{tile.y}",
        "/graph/{x}/{y}": f"/graph/{tile.x}/{tile.y}",
        "/zones": f"/zones?bbox={bbox}",
        "/pois": f"/pois?bbox={bbox}",
        "/weather": f"/weather?lat={village.lat}&lon={village.lon}",
        "/reports": f"/reports?q={village.name}",
    }
    requests = {template: {"method": "GET", "url": url} for template, url in urls.items()}
    return requests | {"/route": {"method": "POST", "url": "/route", "json": {"waypoints": waypoints}}}
