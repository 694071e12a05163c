import pytest

from tests.support.api import get_error
from tests.support.fake_photon import build_feature

SEARCH_PATH = "/geocode?q=willis"
REVERSE_PATH = "/geocode/reverse?latitude=41.88&longitude=-87.63"
UNAVAILABLE = (503, "geocoder_unavailable")


@pytest.fixture(params=[SEARCH_PATH, REVERSE_PATH])
def path(request):
    return request.param


def test_results_need_no_token(anonymous_device, photon, path):
    photon.set_features(build_feature(-87.6, 41.8, name="Willis Tower", city="Chicago"))

    assert anonymous_device.get(path).json() == {
        "results": [
            {"title": "Willis Tower", "subtitle": "Chicago", "latitude": 41.8, "longitude": -87.6}
        ]
    }


def test_revoked_token_is_ignored(anonymous_device, photon, path):
    response = anonymous_device.get(path, headers={"Authorization": "Bearer revoked"})

    assert response.status_code == 200


def test_search_text_reaches_photon_as_one_parameter(anonymous_device, photon):
    anonymous_device.get("/geocode", params={"q": " Café & Bar #1&limit=9 "})

    assert photon.requests == [("/api", {"q": "Café & Bar #1&limit=9", "limit": "10"})]


def test_reverse_sends_the_position_to_photon(anonymous_device, photon):
    anonymous_device.get(REVERSE_PATH)

    assert photon.requests == [("/reverse", {"lat": "41.88", "lon": "-87.63", "limit": "5"})]


def test_geocoder_url_can_have_a_path_and_a_trailing_slash(anonymous_device, photon, settings):
    settings.GEOCODER_URL = f"{photon.url}/photon/"

    anonymous_device.get(SEARCH_PATH)

    assert [path for path, _ in photon.requests] == ["/photon/api"]


def test_no_match_is_an_empty_list(anonymous_device, photon):
    photon.set_features()

    assert anonymous_device.get(SEARCH_PATH).json() == {"results": []}


@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/geocode", "q"),
        ("/geocode?q=%20", "q"),
        ("/geocode?q=a%00", "q"),
        pytest.param(f"/geocode?q={'a' * 501}", "q", id="501 characters"),
        ("/geocode/reverse?latitude=91&longitude=0", "latitude"),
        ("/geocode/reverse?latitude=nan&longitude=0", "latitude"),
        ("/geocode/reverse?latitude=0", "longitude"),
    ],
)
def test_invalid_query_is_reported_for_its_field(anonymous_device, path, field_name):
    assert list(anonymous_device.get(path).json()["fieldErrors"]) == [field_name]


def test_unset_geocoder_is_unavailable(anonymous_device, path):
    assert get_error(anonymous_device.get(path)) == UNAVAILABLE


def test_refused_connection_is_unavailable(anonymous_device, settings, closed_port):
    settings.GEOCODER_URL = f"http://127.0.0.1:{closed_port}"

    assert get_error(anonymous_device.get(SEARCH_PATH)) == UNAVAILABLE


@pytest.mark.parametrize("status_code", [302, 400, 429, 500])
def test_error_status_is_unavailable(anonymous_device, photon, status_code):
    photon.status_code = status_code

    assert get_error(anonymous_device.get(SEARCH_PATH)) == UNAVAILABLE


@pytest.mark.parametrize("body", [b"<html>", b"[]", b"{}", b'{"features": [{"geometry": null}]}'])
def test_malformed_response_is_unavailable(anonymous_device, photon, body):
    photon.body = body

    assert get_error(anonymous_device.get(SEARCH_PATH)) == UNAVAILABLE


def test_timeout_is_unavailable(anonymous_device, photon, monkeypatch):
    monkeypatch.setattr("geocoding.photon.TIMEOUT_SECONDS", 0.1)
    photon.is_unresponsive = True

    assert get_error(anonymous_device.get(SEARCH_PATH)) == UNAVAILABLE


def test_both_routes_share_one_rate_limit(anonymous_device, photon, set_rate_limit):
    set_rate_limit("geocode_per_client", 1)
    anonymous_device.get(SEARCH_PATH).raise_for_status()

    assert get_error(anonymous_device.get(REVERSE_PATH)) == (429, "rate_limited")


def test_rate_limit_does_not_affect_another_client(create_device, photon, set_rate_limit):
    set_rate_limit("geocode_per_client", 1)
    create_device(client_address="192.0.2.1").get(SEARCH_PATH).raise_for_status()

    assert create_device(client_address="192.0.2.2").get(SEARCH_PATH).status_code == 200
