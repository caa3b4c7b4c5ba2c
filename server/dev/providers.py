"""The providers of the dev entry and the tests; none of them uses the network."""

from cairnbook.config import Settings
from cairnbook.main import Providers


def create_dev_providers(settings: Settings) -> Providers:
    """Combine the real route finder with stand-ins for the upstream clients."""
    return Providers()
