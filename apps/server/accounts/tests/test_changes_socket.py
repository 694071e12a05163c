import pytest
from websockets.exceptions import InvalidStatus

from tests.support.api import create_record, delete_record, pull_page, put_photo, put_record
from tests.support.builders import create_account, generate_id
from tests.support.processes import run_api
from tests.support.sockets import (
    connect_socket,
    receive_close_code,
    receive_notice,
    send_token,
    subscribe_to_changes,
)


@pytest.fixture
def socket(stack, account):
    with subscribe_to_changes(stack.url, account) as socket:
        yield socket


def test_first_notice_is_the_current_cursor(stack, live_device, account):
    location = create_record(live_device, "locations")

    with connect_socket(stack.url) as socket:
        send_token(socket, account.auth_token.key)

        assert receive_notice(socket) == {"cursor": location["revision"]}


def test_put_sends_a_notice(live_device, socket, collection):
    record = create_record(live_device, collection)

    assert receive_notice(socket) == {"cursor": record["revision"]}


def test_delete_sends_a_notice(live_device, socket):
    location = create_record(live_device, "locations")
    receive_notice(socket)

    delete_record(live_device, "locations", location).raise_for_status()

    assert receive_notice(socket) == {"cursor": pull_page(live_device)["cursor"]}


def test_photo_upload_sends_a_notice(live_device, socket):
    location = create_record(live_device, "locations", coverPhotoId=generate_id())
    receive_notice(socket)

    photo = put_photo(live_device, location["coverPhotoId"]).json()

    assert receive_notice(socket) == {"cursor": photo["revision"]}


def test_rejected_write_sends_no_notice(live_device, socket):
    location = create_record(live_device, "locations")
    receive_notice(socket)

    assert put_record(live_device, "locations", location["id"]).status_code == 409
    next_location = create_record(live_device, "locations")

    assert receive_notice(socket) == {"cursor": next_location["revision"]}


def test_write_of_another_account_sends_no_notice(stack, connect_device, live_device, socket):
    create_record(connect_device(stack.url, create_account()), "locations")
    own_location = create_record(live_device, "locations")

    assert receive_notice(socket) == {"cursor": own_location["revision"]}


def test_write_through_another_process_sends_a_notice(stack, connect_device, account, socket):
    with run_api(stack.environment, stack.log_path) as second_url:
        location = create_record(connect_device(second_url, account), "locations")

        assert receive_notice(socket) == {"cursor": location["revision"]}


def test_closed_sockets_leave_no_task_at_shutdown(stack, tmp_path):
    log_path = tmp_path / "server.log"

    with run_api(stack.environment, log_path) as url:
        for _ in range(300):
            with connect_socket(url):
                pass

    assert "Finished server process" in log_path.read_text()


def test_socket_survives_an_idle_redis_read(live_device, socket):
    with pytest.raises(TimeoutError):
        socket.recv(timeout=5.5)

    location = create_record(live_device, "locations")

    assert receive_notice(socket) == {"cursor": location["revision"]}


def test_messages_after_authentication_are_ignored(live_device, socket):
    send_token(socket, create_account().auth_token.key)

    location = create_record(live_device, "locations")

    assert receive_notice(socket) == {"cursor": location["revision"]}


@pytest.mark.parametrize("path", ["/auth/token", "/account"])
def test_revocation_closes_the_socket_with_4401(live_device, socket, path):
    live_device.delete(path).raise_for_status()

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "message", ['{"token": "unknown"}', '{"token": "\\u0000"}', "null", "not JSON", b"\xff"]
)
def test_bad_first_message_closes_the_socket_with_4401(stack, message):
    with connect_socket(stack.url) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_unknown_socket_path_is_refused(stack):
    with pytest.raises(InvalidStatus, match="403"), connect_socket(stack.url, "/unknown"):
        pass
