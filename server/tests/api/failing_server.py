"""Serves the API on a free loopback port, with upstreams whose failures quote the request."""

import httpx
import respx

from cairnbook.config import load_settings
from cairnbook.main import create_app, create_providers
from cairnbook.serving import run_server


def raise_unexpected_error(request):
    raise ValueError(f"Cannot handle {request.url}") from KeyError(request.content)


if __name__ == "__main__":
    settings = load_settings()
    with respx.mock(assert_all_called=False) as upstreams:
        upstreams.route(host="open-meteo.test").mock(
            side_effect=lambda request: httpx.Response(400, text=str(request.url))
        )
        upstreams.route().mock(side_effect=raise_unexpected_error)
        run_server(create_app(settings, create_providers(settings)), "127.0.0.1", 0)
