import pytest

from tests.support.api import get_error, put_record

RECORD_ID = "44444444-4444-4444-8444-444444444444"
AUTHENTICATED_ROUTES = [
    ("DELETE", "/auth/token"),
    ("DELETE", "/account"),
    ("GET", "/sync?since=0"),
    ("PUT", f"/locations/{RECORD_ID}"),
    ("DELETE", f"/locations/{RECORD_ID}"),
    ("PUT", f"/categories/{RECORD_ID}"),
    ("DELETE", f"/categories/{RECORD_ID}"),
    ("PUT", f"/photos/{RECORD_ID}"),
    ("GET", f"/photos/{RECORD_ID}"),
]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_requires_a_token(anonymous_device, method, path):
    assert get_error(anonymous_device.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer unknown", "Bearer", "Bearer a b", "Token {token}"])
def test_malformed_authorization_is_unauthorized(device, account, header):
    device.headers["Authorization"] = header.format(token=account.auth_token.key)

    assert get_error(device.get("/sync?since=0")) == (401, "unauthorized")


@pytest.mark.parametrize("path", ["/unknown", "/sync/", "/photos/not-a-uuid"])
def test_unknown_path_has_an_error_body(device, path):
    assert get_error(device.get(path)) == (404, "not_found")


def test_unsupported_method_has_an_error_body(device):
    assert get_error(device.post("/sync")) == (405, "method_not_allowed")


def test_form_body_is_an_unsupported_media_type(anonymous_device):
    response = anonymous_device.post("/auth/code", data={"email": "owner@example.com"})

    assert get_error(response) == (415, "unsupported_media_type")


def test_validation_message_names_the_field(device):
    assert put_record(device, "locations", latitude=91).json() == {
        "code": "invalid_request",
        "message": "latitude: Ensure this value is less than or equal to 90.",
        "fieldErrors": {"latitude": ["Ensure this value is less than or equal to 90."]},
    }


def test_request_that_django_rejects_has_an_error_body(device):
    assert get_error(device.get(f"/sync?{'a=1&' * 1001}")) == (400, "invalid_request")


def test_unknown_host_has_an_error_body(device):
    response = device.get("/health", headers={"Host": "unknown.test"})

    assert get_error(response) == (400, "invalid_request")


def test_unexpected_exception_has_an_error_body(device, monkeypatch):
    monkeypatch.delattr("catalog.feed.read_sync_page")

    assert get_error(device.get("/sync?since=0")) == (500, "server_error")


def test_responses_are_not_cacheable(device):
    assert device.get("/sync?since=0").headers["Cache-Control"] == "no-store"
