import socket

import pytest

from tests.support.api import (
    create_location_with_cover,
    delete_record,
    get_error,
    pull_page,
    put_record,
    request_code,
)
from tests.support.processes import build_environment, run_api
from tests.support.sockets import connect_socket, receive_close_code


@pytest.fixture(scope="module")
def url(django_db_setup, closed_port, tmp_path_factory):
    directory = tmp_path_factory.mktemp("redis-outage")
    environment = build_environment(
        REDIS_URL=f"redis://127.0.0.1:{closed_port}", MEDIA_ROOT=str(directory)
    )
    with run_api(environment, directory / "server.log") as url:
        yield url


@pytest.fixture
def live_device(connect_device, url, account):
    return connect_device(url, account)


def test_location_and_cover_are_stored(live_device):
    location = create_location_with_cover(live_device)

    assert pull_page(live_device)["photos"][0]["locationId"] == location["id"]


def test_location_is_deleted(live_device):
    location = create_location_with_cover(live_device)

    assert delete_record(live_device, "locations", location).status_code == 204


@pytest.mark.parametrize("path", ["/auth/token", "/account"])
def test_token_is_revoked(live_device, path):
    assert live_device.delete(path).status_code == 204
    assert live_device.get("/sync?since=0").status_code == 401


def test_health_reports_redis_with_status_200(live_device):
    response = live_device.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")


def test_code_request_is_unavailable(live_device):
    assert get_error(request_code(live_device, "a@example.com")) == (503, "service_unavailable")


def test_socket_closes_with_1013(url, transactional_db):
    with connect_socket(url) as changes_socket:
        assert receive_close_code(changes_socket) == 1013


def test_write_does_not_wait_for_an_unresponsive_redis(device, settings, monkeypatch):
    monkeypatch.setattr("accounts.notices.SEND_TIMEOUT_SECONDS", None)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host = {"address": f"redis://127.0.0.1:{listener.getsockname()[1]}", "socket_timeout": None}
        layer = settings.CHANNEL_LAYERS["default"] | {"CONFIG": {"hosts": [host]}}
        settings.CHANNEL_LAYERS = {"default": layer}

        assert put_record(device, "locations").status_code == 200
