"""Tests of the API under uvicorn, in a child process."""

import re
import subprocess
import sys

import httpx
import pytest

from cairnbook.mercator import find_tile
from dev.processes import SERVER_DIRECTORY, create_environment, wait_until
from dev.sample_region.places import PLACES
from tests.upstream_responses import MOCK_UPSTREAM_URLS


def wait_for_match(log_path, pattern):
    return wait_until(lambda: re.search(pattern, log_path.read_text()))


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("server") / "server.log"


@pytest.fixture(scope="module")
def server_client(sample_settings, log_path):
    settings = sample_settings.model_copy(update={**MOCK_UPSTREAM_URLS, "tile_requests_per_minute": 2})
    environment = create_environment(settings)
    command = [sys.executable, "-m", "tests.api.failing_server"]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            base_url = wait_for_match(log_path, r"http://127\.0\.0\.1:\d+")[0]
            with httpx.Client(base_url=base_url, trust_env=False, timeout=30) as client:
                yield client
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def request_log(server_client, log_path, sample_requests):
    """What the server logs for one request to each route, and for some invalid requests."""
    start_index = len(log_path.read_text())
    for request in sample_requests.values():
        server_client.request(**request)
    server_client.get("/zones?bbox=9.5,46.6,9.75,46.7")
    server_client.get("/zones?bbox=-30.4,46.6")
    server_client.get("/unknown/-30.4/46.6")
    wait_for_match(log_path, r"/zones 422.*\n.*GET - 404")
    return log_path.read_text()[start_index:]


def test_logs_the_route_template_of_a_request(request_log):
    assert "GET /tiles/{layer}/{z}/{x}/{y} 200" in request_log


def test_logs_the_cause_of_an_upstream_failure(request_log):
    assert "Open-Meteo is unavailable: status 400." in request_log


def test_logs_the_type_and_the_frames_of_an_unexpected_error(request_log):
    assert "builtins.ValueError" in request_log
    assert "in raise_unexpected_error" in request_log


def test_logs_no_coordinate_tile_number_search_text_or_client_address(request_log):
    village = PLACES["village"]
    tile = find_tile(village.lon, village.lat, 13)
    text_without_line_numbers = re.sub(r"line \d+|[\d.]+ ms", "", request_log)

    pattern = rf"46\.\d|-30\.\d|{tile.x}|{tile.y}|{village.name}|127\.0\.0\.1"
    assert re.findall(pattern, text_without_line_numbers) == []


def test_an_unexpected_error_has_the_error_shape(server_client):
    response = server_client.get("/reports?q=lake")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_limits_each_client_of_a_reverse_proxy_separately(server_client):
    # A proxy appends its client's address, so that only the last one is trustworthy.
    forwarded_values = ["192.0.2.1", "192.0.2.1", "198.51.100.7, 192.0.2.1", "192.0.2.2"]

    responses = [
        server_client.get("/graph/0/0", headers={"X-Forwarded-For": value}) for value in forwarded_values
    ]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]
