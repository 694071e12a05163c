"""The consumer runs in process here, so that its intervals can be shortened."""

import asyncio
import json

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import database_sync_to_async

from accounts import consumers
from accounts.models import Account
from tests.support.sockets import TIMEOUT_SECONDS

pytestmark = pytest.mark.django_db(transaction=True)


async def receive_timer_event(token=None, change_database=None):
    """Connect, authenticate if `token` is given, and return the event that follows."""
    communicator = ApplicationCommunicator(consumers.ChangesConsumer(), {"type": "websocket"})
    await communicator.send_input({"type": "websocket.connect"})
    await communicator.receive_output(TIMEOUT_SECONDS)
    if token:
        message = json.dumps({"token": token})
        await communicator.send_input({"type": "websocket.receive", "text": message})
        await communicator.receive_output(TIMEOUT_SECONDS)
        await database_sync_to_async(change_database)()

    event = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.send_input({"type": "websocket.disconnect", "code": 1000})
    await communicator.wait(TIMEOUT_SECONDS)
    return event


def test_socket_without_a_token_closes_with_4408(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert asyncio.run(receive_timer_event())["code"] == 4408


def test_renewal_sends_the_cursor_of_a_lost_notice(account, monkeypatch):
    monkeypatch.setattr(consumers, "RENEWAL_INTERVAL_SECONDS", 0.01)
    token = account.auth_token.key

    event = asyncio.run(
        receive_timer_event(token, lambda: Account.objects.update(latest_revision=7))
    )

    assert json.loads(event["text"]) == {"cursor": 7}


def test_renewal_closes_the_socket_after_a_lost_revocation(account, monkeypatch):
    monkeypatch.setattr(consumers, "RENEWAL_INTERVAL_SECONDS", 0.01)

    event = asyncio.run(receive_timer_event(account.auth_token.key, account.auth_token.delete))

    assert event["code"] == 4401
