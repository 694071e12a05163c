import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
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
RENEWAL_INTERVAL_SECONDS = 60


class CloseCode(IntEnum):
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
    timer: asyncio.Task[None] | None = None
    highest_sent_cursor = -1
    is_open = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            async with self.close_on_error():
                await super().__call__(scope, receive, send)
        finally:
            self.cancel_timer()

    async def connect(self) -> None:
        await self.accept()
        self.is_open = True
        self.timer = asyncio.create_task(self.close_after_authentication_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name is not None or not self.is_open:
            return
        self.cancel_timer()
        message = text_data or bytes_data or ""
        self.group_name = get_group_name(await authenticate_message(message))
        await self.subscribe_to_group(self.group_name, message)
        self.timer = asyncio.create_task(
            self.renew_subscription_periodically(self.group_name, message)
        )

    async def disconnect(self, code: int) -> None:
        self.is_open = False
        if self.group_name is not None:
            await self.channel_layer.group_discard(self.group_name, self.channel_name)

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        # The ASGI server raises on any message after the first close.
        if self.is_open:
            self.is_open = False
            await super().close(code, reason)

    async def send_cursor(self, notice: dict[str, Any]) -> None:
        if self.is_open:
            self.highest_sent_cursor = max(self.highest_sent_cursor, notice["cursor"])
            await self.send(orjson.dumps({"cursor": notice["cursor"]}).decode())

    async def close_unauthorized(self, notice: dict[str, Any]) -> None:
        await self.close(CloseCode.UNAUTHORIZED)

    async def subscribe_to_group(self, group_name: str, message: str | bytes) -> None:
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Read after group_add: an earlier write or sign-out sent no notice to this socket.
        account = await authenticate_message(message)
        if account.latest_revision > self.highest_sent_cursor:
            await self.send_cursor({"cursor": account.latest_revision})

    async def renew_subscription_periodically(self, group_name: str, message: str | bytes) -> None:
        # The channel layer can lose a notice or a sign-out, and expires group memberships.
        async with self.close_on_error():
            while self.is_open:
                await asyncio.sleep(RENEWAL_INTERVAL_SECONDS)
                await self.subscribe_to_group(group_name, message)

    async def close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    @asynccontextmanager
    async def close_on_error(self) -> AsyncIterator[None]:
        try:
            yield
        except (orjson.JSONDecodeError, ValidationError, AuthenticationFailed):
            await self.close(CloseCode.UNAUTHORIZED)
        except (RedisError, OperationalError) as error:
            logger.warning("Closed a socket after %s", type(error).__name__)
            await self.close(CloseCode.SERVICE_UNAVAILABLE)

    def cancel_timer(self) -> None:
        if self.timer is not None:
            self.timer.cancel()
