import json
from contextlib import contextmanager

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

TIMEOUT_SECONDS = 20


def connect_socket(base_url, path="/changes"):
    return connect(
        base_url.replace("http", "ws", 1) + path, open_timeout=TIMEOUT_SECONDS, max_queue=None
    )


@contextmanager
def subscribe_to_changes(base_url, account):
    """Yield an authenticated socket whose first notice has been read."""
    with connect_socket(base_url) as socket:
        send_token(socket, account.auth_token.key)
        receive_notice(socket)
        yield socket


def send_token(socket, token):
    socket.send(json.dumps({"token": token}))


def receive_notice(socket, timeout_seconds=TIMEOUT_SECONDS):
    return json.loads(socket.recv(timeout_seconds))


def receive_close_code(socket):
    try:
        message = socket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as closure:
        return closure.rcvd.code
    raise AssertionError(f"expected a close frame, got {message!r}")
