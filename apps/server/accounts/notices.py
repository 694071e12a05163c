"""Messages to the open sockets of an account. See consumers.py for the receiving side."""

import asyncio
import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings
from django.db import transaction
from redis import RedisError

from accounts.models import Account

logger = logging.getLogger(__name__)


def get_group_name(account: Account) -> str:
    return f"account.{account.public_id}"


def send_cursor_on_commit(account: Account, cursor: int) -> None:
    send_on_commit(account, {"type": "send.cursor", "cursor": cursor})


def close_sockets_on_commit(account: Account) -> None:
    send_on_commit(account, {"type": "close.unauthorized"})


def send_on_commit(account: Account, message: dict[str, Any]) -> None:
    group_name = get_group_name(account)
    transaction.on_commit(lambda: async_to_sync(send_to_group)(group_name, message))


async def send_to_group(group_name: str, message: dict[str, Any]) -> None:
    # The write has committed, so a Redis outage must not fail the request. Devices also sync
    # when their socket reconnects.
    try:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
    except (RedisError, TimeoutError) as error:
        logger.warning("Dropped a %s notice after %s", message["type"], type(error).__name__)
