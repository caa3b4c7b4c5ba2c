import pytest

from cairnbook.middleware.size_limit import MAX_BODY_BYTES, MAX_QUERY_STRING_BYTES


def post_route(client, content):
    return client.post("/route", content=content, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("is_chunked", [False, True])
def test_refuses_an_oversized_body(client, is_chunked):
    body = b"{}".ljust(MAX_BODY_BYTES + 1)

    response = post_route(client, iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_parses_a_body_of_the_maximum_size(client):
    response = post_route(client, b"{}".ljust(MAX_BODY_BYTES))

    assert response.json()["message"] == "body.waypoints: Field required"


def test_refuses_an_overlong_query_string(client):
    response = client.get("/health", params={"padding": "a" * MAX_QUERY_STRING_BYTES})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
