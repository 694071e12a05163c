import re

import pytest


def test_every_asset_in_the_page_is_served(client):
    paths = re.findall(r'"(/import/assets/[^"]+)"', client.get("/import").text)

    assert {client.get(path).status_code for path in paths} == {200}


@pytest.mark.parametrize(
    ("file_name", "expected_type"),
    [
        ("page.js", "text/javascript; charset=utf-8"),
        ("page.css", "text/css; charset=utf-8"),
        ("Inter-Regular.woff2", "font/woff2"),
    ],
)
def test_asset_has_its_content_type(client, file_name, expected_type):
    assert client.get(f"/import/assets/{file_name}")["Content-Type"] == expected_type


def test_unchanged_asset_returns_304(client):
    etag = client.get("/import/assets/page.js")["ETag"]

    response = client.get("/import/assets/page.js", headers={"If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.parametrize("file_name", ["missing.js", "..", "..%2F..%2Fviews.py"])
def test_unknown_asset_returns_404(client, file_name):
    assert client.get(f"/import/assets/{file_name}").status_code == 404
