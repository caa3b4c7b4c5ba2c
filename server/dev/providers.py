"""The providers of the dev entry and the tests; none of them uses the network."""

from cairnbook.config import Settings
from cairnbook.main import Providers
from cairnbook.routing.finder import GraphRouteFinder
from dev.upstream.map_data import FakeOsmClient, FakeSwissZoneClient
from dev.upstream.reports import FakeReportClient
from dev.upstream.weather import FakeWeatherClient


def create_dev_providers(settings: Settings) -> Providers:
    """Combine the real route finder with stand-ins for the upstream clients."""
    return Providers(
        route_finder=GraphRouteFinder(settings.graph_cache_size_mb),
        swiss_zone_client=FakeSwissZoneClient(),
        osm_client=FakeOsmClient(),
        weather_client=FakeWeatherClient(),
        report_client=FakeReportClient(),
    )
