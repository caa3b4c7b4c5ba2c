import pytest


def create_area(area_type, **titles):
    return {
        "area_type": area_type,
        "locales": [{"lang": lang, "title": title} for lang, title in titles.items()],
    }


OUTING = {
    "document_id": 42,
    "locales": [{"lang": "fr", "title": "Tour du lac"}],
    "date_start": "2031-07-01",
    "author": {"name": "test-author"},
    "geometry": {"has_geom_detail": True},
    "areas": [
        create_area("country", fr="Suisse", en="Switzerland"),
        create_area("range", fr="Chablais"),
        create_area("admin_limits", fr="Valais"),
    ],
}


@pytest.fixture
def listing_route(respx_mock):
    return respx_mock.get("http://camptocamp.test/outings").respond(json={"documents": [OUTING], "total": 1})


def search_reports(client, query="lac"):
    return client.get("/reports", params={"q": query})


@pytest.mark.usefixtures("listing_route")
def test_returns_the_matching_reports(upstream_client):
    assert search_reports(upstream_client).json()["reports"] == [
        {
            "id": 42,
            "title": "Tour du lac",
            "region": "Chablais, Switzerland",
            "date": "2031-07-01",
            "url": "https://www.camptocamp.org/outings/42/fr",
            "gpxUrl": "/reports/42/gpx",
            "author": "test-author",
        }
    ]


@pytest.mark.usefixtures("listing_route")
def test_credits_the_source_with_its_licence(upstream_client):
    assert "CC BY-NC-ND" in search_reports(upstream_client).json()["credit"]["text"]


def test_missing_details_are_null(upstream_client, listing_route):
    listing_route.respond(json={"documents": [{"document_id": 42, "locales": OUTING["locales"]}]})

    [report] = search_reports(upstream_client).json()["reports"]

    assert [report[name] for name in ("region", "date", "gpxUrl", "author")] == [None] * 4


def test_the_query_stays_text_in_the_upstream_url(upstream_client, listing_route):
    search_reports(upstream_client, "Säntis&act=skitouring #1")

    params = listing_route.calls.last.request.url.params
    assert (params["q"], params.get_list("act")) == ("Säntis&act=skitouring #1", ["hiking"])


def test_responds_with_502_when_the_upstream_fails(upstream_client, listing_route):
    listing_route.respond(403, html="<h1>Forbidden</h1>")

    response = search_reports(upstream_client)

    assert (response.status_code, response.json()["code"]) == (502, "upstream_unavailable")


@pytest.mark.parametrize("query", ["", "  ", "a" * 101])
def test_refuses_a_blank_or_overlong_query(client, query):
    assert search_reports(client, query).json()["code"] == "invalid_request"
