import pytest


@pytest.mark.parametrize("bbox", ["9,47,9.1", "a,b,c,d", "9.1,47,9,47.1", "9,89.9,9.1,90.1", "nan,47,9,48"])
def test_refuses_an_invalid_bbox(client, bbox):
    response = client.get("/zones", params={"bbox": bbox})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("path", ["/zones", "/pois"])
def test_refuses_a_bbox_over_one_degree(client, path):
    response = client.get(path, params={"bbox": "9,47,10.1,47.1"})

    assert (response.status_code, response.json()["code"]) == (422, "bbox_too_large")


def test_accepts_a_bbox_of_exactly_one_degree(client):
    assert client.get("/pois", params={"bbox": "7.3,46.1,8.3,47.1"}).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", (404, "not_found")), ("DELETE", "/zones", (405, "method_not_allowed"))],
)
def test_a_framework_error_has_the_error_shape(client, method, path, expected):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == expected
