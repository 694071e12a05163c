from collections.abc import Awaitable, Callable
from tempfile import SpooledTemporaryFile
from typing import Any

import orjson

from core.errors import build_error_body

MAX_JSON_BYTES = 128 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodyLimitMiddleware:
    """Receives the whole body in front of Django, and answers 413 as soon as it is too large.

    A slow upload therefore occupies no request thread.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = MAX_PHOTO_BYTES if scope["path"].startswith("/photos/") else MAX_JSON_BYTES
        headers = dict(scope["headers"])
        if int(headers.get(b"content-length", 0)) > max_bytes:
            return await send_payload_too_large(send, max_bytes)

        with SpooledTemporaryFile(max_size=MAX_JSON_BYTES) as body:
            has_more_body = True
            while has_more_body:
                message = await receive()
                if message["type"] == "http.disconnect":
                    return None
                body.write(message.get("body", b""))
                if body.tell() > max_bytes:
                    return await send_payload_too_large(send, max_bytes)
                has_more_body = message.get("more_body", False)

            async def receive_body() -> Message:
                body.seek(0)
                return {"type": "http.request", "body": body.read()}

            # A chunked request has no Content-Length, without which Django reads no body.
            headers[b"content-length"] = b"%d" % body.tell()
            return await self.application(scope | {"headers": headers.items()}, receive_body, send)


async def send_payload_too_large(send: Send, max_bytes: int) -> None:
    body = orjson.dumps(build_error_body(413, f"The body must be at most {max_bytes} bytes."))
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
