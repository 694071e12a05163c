"""Messages to the open sockets of an account. See consumers.py for the receiving side."""

import asyncio
import logging
import threading
from functools import cache
from typing import Any

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

from accounts.models import Account

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 15


def get_group_name(account: Account) -> str:
    return f"account.{account.public_id}"


def send_cursor_on_commit(account: Account, cursor: int) -> None:
    send_on_commit(account, {"type": "send.cursor", "cursor": cursor})


def close_sockets_on_commit(account: Account) -> None:
    send_on_commit(account, {"type": "close.unauthorized"})


def send_on_commit(account: Account, message: dict[str, Any]) -> None:
    """Send in the background, so that a Redis outage neither fails nor delays the request."""
    group_name = get_group_name(account)
    transaction.on_commit(
        lambda: asyncio.run_coroutine_threadsafe(
            send_to_group(group_name, message), get_sender_loop()
        )
    )


@cache
def get_sender_loop() -> asyncio.AbstractEventLoop:
    # One loop for the process, because channels_redis keeps its connections per loop.
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="notice-sender", daemon=True).start()
    return loop


async def send_to_group(group_name: str, message: dict[str, Any]) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except (RedisError, TimeoutError) as error:
        # The outage also closes the sockets, and each gets the current cursor when it reconnects.
        logger.warning("Dropped a %s notice after %s", message["type"], type(error).__name__)
