import pytest
from fastapi.testclient import TestClient

from cairnbook.main import create_app

PATH = "/reports?q=lake"


@pytest.fixture
def app(settings, providers):
    limits = {"requests_per_minute": 1, "tile_requests_per_minute": 2}
    return create_app(settings.model_copy(update=limits), providers)


def send_request(app, path=PATH, host="192.0.2.1"):
    return TestClient(app, client=(host, 50000)).get(path)


def test_refuses_a_request_over_the_limit(app):
    send_request(app)

    response = send_request(app)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_a_refusal_says_when_to_retry(app):
    send_request(app)

    assert 1 <= int(send_request(app).headers["Retry-After"]) <= 60


def test_map_and_graph_tiles_have_a_limit_of_their_own(app):
    send_request(app)

    responses = [send_request(app, path) for path in ("/tiles/unknown", "/graph/unknown", "/tiles/unknown")]

    assert [response.status_code for response in responses] == [404, 404, 429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_a_client_is_an_ipv4_address_or_an_ipv6_network(app, first_host, second_host, expected_status):
    send_request(app, host=first_host)

    assert send_request(app, host=second_host).status_code == expected_status
