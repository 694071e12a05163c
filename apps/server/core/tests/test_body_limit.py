import http.client
import json
from contextlib import ExitStack, closing

import pytest

from core.body_limit import MAX_JSON_BYTES, MAX_PHOTO_BYTES
from tests.support.api import create_record, get_error, put_photo
from tests.support.builders import build_image, build_location, generate_id

TOO_LARGE = (413, "payload_too_large")
CHUNK_BYTES = 50_000


def split_into_chunks(body):
    """httpx sends an iterator with Transfer-Encoding: chunked."""
    return (body[start : start + CHUNK_BYTES] for start in range(0, len(body), CHUNK_BYTES))


@pytest.fixture(params=[bytes, split_into_chunks], ids=["content-length", "chunked"])
def encode_body(request):
    return request.param


@pytest.fixture
def photo_id(live_device):
    return create_record(live_device, "locations", coverPhotoId=generate_id())["coverPhotoId"]


def open_connection(stack):
    return closing(http.client.HTTPConnection(stack.url.removeprefix("http://"), timeout=20))


@pytest.fixture
def connection(stack):
    with open_connection(stack) as connection:
        yield connection


def put_json(device, content):
    headers = {"Content-Type": "application/json"}
    return device.put(f"/locations/{generate_id()}", content=content, headers=headers)


def test_json_at_the_limit_is_accepted(live_device, encode_body):
    body = json.dumps(build_location()).encode().ljust(MAX_JSON_BYTES)

    assert put_json(live_device, encode_body(body)).status_code == 200


def test_json_above_the_limit_is_rejected(live_device, encode_body):
    body = json.dumps(build_location()).encode().ljust(MAX_JSON_BYTES + 1)

    assert get_error(put_json(live_device, encode_body(body))) == TOO_LARGE


def test_largest_valid_location_fits_even_when_escaped(live_device):
    location = build_location(
        name="🍕" * 120,
        address="🍕" * 500,
        homepage="https://" + "🍕" * 1992,
        email="🍕" * 250 + "@b.c",
        infoText="🍕" * 5000,
    )

    assert put_json(live_device, json.dumps(location, ensure_ascii=True)).status_code == 200


def test_photo_at_the_limit_is_accepted(live_device, photo_id, encode_body):
    body = build_image().ljust(MAX_PHOTO_BYTES)

    assert put_photo(live_device, photo_id, encode_body(body)).json()["byteSize"] == len(body)


def test_photo_above_the_limit_is_rejected(live_device, photo_id, encode_body):
    body = build_image().ljust(MAX_PHOTO_BYTES + 1)

    assert get_error(put_photo(live_device, photo_id, encode_body(body))) == TOO_LARGE


def test_declared_length_is_rejected_before_the_body_is_sent(connection):
    connection.request("POST", "/auth/code", headers={"Content-Length": 10**9})

    assert connection.getresponse().status == 413


def test_stalled_uploads_occupy_no_request_thread(stack, live_device, settings):
    with ExitStack() as connections:
        for _ in range(settings.REQUEST_THREAD_COUNT):
            connection = connections.enter_context(open_connection(stack))
            headers = {"Content-Type": "application/json", "Content-Length": 100}
            connection.request("POST", "/auth/code", b"{", headers)

        assert live_device.get("/sync?since=0").status_code == 200


def test_chunked_body_is_rejected_before_it_ends(connection):
    connection.putrequest("POST", "/auth/code")
    connection.putheader("Transfer-Encoding", "chunked")
    chunk = bytes(MAX_JSON_BYTES + 1)
    connection.endheaders(b"%x\r\n%s\r\n" % (len(chunk), chunk))

    assert connection.getresponse().status == 413
