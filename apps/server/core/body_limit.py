"""Django spools a whole ASGI body before any size check, so the limit is applied in front of it."""

from collections.abc import Awaitable, Callable
from typing import Any

import orjson

from core.errors import build_error_body

MAX_JSON_BYTES = 128 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = MAX_PHOTO_BYTES if scope["path"].startswith("/photos/") else MAX_JSON_BYTES
        content_length = dict(scope["headers"]).get(b"content-length")

        if content_length is None:
            # A chunked body is measured here. DRF also reads it as empty without the header.
            body = await read_body(receive, max_bytes)
            if body is None:
                return
            content_length = b"%d" % len(body)
            scope = {**scope, "headers": [*scope["headers"], (b"content-length", content_length)]}
            receive = replay_body(body, receive)

        if int(content_length) > max_bytes:
            await send_payload_too_large(send, max_bytes)
        else:
            await self.application(scope, receive, send)


async def read_body(receive: Receive, max_bytes: int) -> bytes | None:
    """Read until the body ends or exceeds `max_bytes`. Return None if the client disconnects."""
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] == "http.disconnect":
            return None
        body += message.get("body", b"")
        if len(body) > max_bytes or not message.get("more_body"):
            return bytes(body)


def replay_body(body: bytes, receive: Receive) -> Receive:
    pending_messages: list[Message] = [{"type": "http.request", "body": body}]

    async def receive_message() -> Message:
        return pending_messages.pop() if pending_messages else await receive()

    return receive_message


async def send_payload_too_large(send: Send, max_bytes: int) -> None:
    body = orjson.dumps(build_error_body(413, f"The body must be at most {max_bytes} bytes."))
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
