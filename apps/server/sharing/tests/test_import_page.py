import re

import pytest

APP_STORE_URL = "https://apps.example.com/pinfold"
PLAY_STORE_URL = "https://play.example.com/details?id=app.pinfold"


@pytest.fixture(autouse=True)
def clear_store_urls(settings):
    settings.APP_STORE_URL = settings.PLAY_STORE_URL = ""


def test_page_is_html_and_needs_no_account(client):
    response = client.get("/import", headers={"Accept": "text/html"})

    assert response.status_code == 200
    assert response["Content-Type"] == "text/html; charset=utf-8"


def test_policy_allows_only_same_origin_sources(client):
    directives = client.get("/import")["Content-Security-Policy"].split("; ")
    sources_by_name = dict(directive.split(" ", 1) for directive in directives)

    assert sources_by_name["default-src"] == "'none'"
    assert set(sources_by_name.values()) == {"'none'", "'self'", "'script'"}


def test_page_sends_no_referrer(client):
    assert client.get("/import")["Referrer-Policy"] == "no-referrer"


def test_page_sets_no_cookie(client):
    assert not client.get("/import").cookies


def test_page_without_store_urls_names_no_other_host(client):
    assert "//" not in client.get("/import").text


def test_page_links_to_both_stores(client, settings):
    settings.APP_STORE_URL = APP_STORE_URL
    settings.PLAY_STORE_URL = PLAY_STORE_URL

    external_urls = re.findall(r'href="(https:[^"]+)"', client.get("/import").text)

    assert external_urls == [APP_STORE_URL, PLAY_STORE_URL]


def test_page_omits_a_store_without_a_url(client, settings):
    settings.APP_STORE_URL = APP_STORE_URL

    assert "Google Play" not in client.get("/import").text


@pytest.mark.parametrize(
    ("path", "expected_location"),
    [
        ("/import/", "/import"),
        ("/import%23eyJ2-_", "/import#eyJ2-_"),
        ("/import/%23eyJ2", "/import#eyJ2"),
        ("/import%23ey%0D%0AJ2", "/import#ey%0D%0AJ2"),
    ],
)
def test_altered_link_redirects_to_the_page(client, path, expected_location):
    assert client.get(path)["Location"] == expected_location
