import asyncio
import logging
from enum import IntEnum
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from accounts.authentication import BearerAuthentication
from accounts.models import Account
from accounts.notices import get_group_name
from accounts.serializers import SocketAuthenticationSerializer
from core.serialization import validate_data

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
# channels_redis silently drops a group membership after 24 hours.
MAX_CONNECTION_SECONDS = 12 * 60 * 60


class CloseCode(IntEnum):
    RECONNECT = 1012
    SERVICE_UNAVAILABLE = 1013
    UNAUTHORIZED = 4401
    AUTHENTICATION_TIMEOUT = 4408


@database_sync_to_async
def authenticate_message(message: str | bytes) -> Account:
    token = validate_data(SocketAuthenticationSerializer, orjson.loads(message))["token"]
    account: Account = BearerAuthentication().authenticate_credentials(token)[0]
    return account


class ChangesConsumer(AsyncWebsocketConsumer):
    """Expects `{ token }`, then sends `{ cursor }` at once and after each write of the account."""

    group_name: str | None = None
    close_timer: asyncio.Task[None] | None = None
    is_open = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError) as error:
            logger.warning("Closed a socket after %s", type(error).__name__)
            await self.close(CloseCode.SERVICE_UNAVAILABLE)
        finally:
            self.cancel_close_timer()

    async def connect(self) -> None:
        await self.accept()
        self.is_open = True
        self.start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.AUTHENTICATION_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name is not None or not self.is_open:
            return
        try:
            await self.subscribe_to_account(text_data or bytes_data or "")
        except (orjson.JSONDecodeError, ValidationError, AuthenticationFailed):
            await self.close(CloseCode.UNAUTHORIZED)

    async def disconnect(self, code: int) -> None:
        self.is_open = False
        if self.group_name is not None:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        # The ASGI server raises on any message after the first close.
        if self.is_open:
            self.is_open = False
            await super().close(code, reason)

    async def subscribe_to_account(self, message: str | bytes) -> None:
        self.group_name = get_group_name(await authenticate_message(message))
        await self.channel_layer.group_add(self.group_name, self.channel_name)
        # Read again: a write or a sign-out before group_add sent no notice to this socket.
        account = await authenticate_message(message)
        self.start_close_timer(MAX_CONNECTION_SECONDS, CloseCode.RECONNECT)
        await self.send_cursor({"cursor": account.latest_revision})

    async def send_cursor(self, notice: dict[str, Any]) -> None:
        if self.is_open:
            await self.send(orjson.dumps({"cursor": notice["cursor"]}).decode())

    async def close_unauthorized(self, notice: dict[str, Any]) -> None:
        await self.close(CloseCode.UNAUTHORIZED)

    def start_close_timer(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()
