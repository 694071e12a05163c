"""What uvicorn, Django, httpx and Celery write, at their most verbose levels."""

import re

import pytest
from django.db import connection
from django.db.models import CheckConstraint, Q

from catalog.models import Location
from tests.support.api import create_record, put_record, request_code, verify_code
from tests.support.builders import generate_id
from tests.support.processes import wait_until
from tests.support.sockets import connect_socket, subscribe_to_changes

PRIVATE_TEXT = "Hideaway"


@pytest.fixture
def read_log(stack, live_device):
    """Return a function that returns what the processes have logged since the test began."""
    start_index = len(stack.log_path.read_text())

    def read():
        # The access line of this request follows the lines of all earlier requests.
        marker_path = f"/{generate_id()}"
        live_device.get(marker_path)
        wait_until(lambda: marker_path in stack.log_path.read_text())
        return stack.log_path.read_text()[start_index:]

    return read


@pytest.fixture
def failing_constraint(stack):
    """Make PostgreSQL raise an error whose message quotes the whole row."""
    constraint = CheckConstraint(name="test_failure", condition=~Q(name=PRIVATE_TEXT))
    with connection.schema_editor() as editor:
        editor.add_constraint(Location, constraint)
    yield
    with connection.schema_editor() as editor:
        editor.remove_constraint(Location, constraint)


def test_access_line_has_no_query_and_no_client_address(live_device, read_log):
    live_device.get("/sync?since=0", headers={"X-Forwarded-For": "192.0.2.77"})

    log = read_log()
    assert '"GET /sync HTTP/1.1" 200' in log
    assert "192.0.2.77" not in log


@pytest.mark.parametrize("status_code", [200, 500])
def test_log_has_no_search_text(live_device, photon, read_log, status_code):
    photon.status_code = status_code

    live_device.get("/geocode", params={"q": PRIVATE_TEXT})

    assert PRIVATE_TEXT not in read_log()


def test_log_has_no_reverse_geocoded_position(live_device, read_log):
    live_device.get("/geocode/reverse?latitude=41.123456&longitude=41.123456").raise_for_status()

    assert "41.123456" not in read_log()


def test_log_has_no_payload_of_an_escaped_import_link(live_device, read_log):
    live_device.get(f"/import%23{PRIVATE_TEXT}")

    assert PRIVATE_TEXT not in read_log()


def test_log_has_no_data_of_accepted_or_rejected_locations(live_device, read_log):
    location = create_record(live_device, "locations", name=PRIVATE_TEXT)
    put_record(live_device, "locations", location["id"], name=PRIVATE_TEXT)
    put_record(live_device, "locations", source=PRIVATE_TEXT)

    assert PRIVATE_TEXT not in read_log()


def test_database_error_is_logged_without_the_row(live_device, read_log, failing_constraint):
    assert put_record(live_device, "locations", name=PRIVATE_TEXT).status_code == 500

    log = read_log()
    assert "IntegrityError" in log
    assert "in save_location" in log
    assert PRIVATE_TEXT not in log


def test_log_has_no_token(stack, live_device, account, read_log):
    token = account.auth_token.key

    with subscribe_to_changes(stack.url, account), connect_socket(stack.url, f"/changes?{token}"):
        create_record(live_device, "locations")

    # websockets abbreviates the frames that it logs.
    assert token[:10] not in read_log()


def test_log_has_no_code_and_no_address(stack, live_device, account, read_log):
    stack.inbox.reject_next_mail(account.email)
    request_code(live_device, account.email)
    code = stack.inbox.wait_for_code(account.email)
    verify_code(live_device, account.email, code).raise_for_status()
    wait_until(lambda: "succeeded" in read_log())

    rejected_code = stack.inbox.rejected_code_by_recipient[account.email]
    assert not re.search(rf"\b({code}|{rejected_code}|{account.email})\b", read_log())
