"""Fixtures that call the application in process, inside the transaction of the test."""

import socket

import httpx
import pytest
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from django.test import TestCase
from django.utils import timezone

from tests.support.builders import build_auth_headers, create_account, generate_id
from tests.support.fake_photon import FakePhoton
from tests.support.processes import delete_redis_keys


class InProcessTransport(httpx.WSGITransport):
    def handle_request(self, request):
        # The transaction of a test never commits, so its on_commit callbacks run here.
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().handle_request(request)


@pytest.fixture(scope="session", autouse=True)
def clean_up_redis():
    yield
    delete_redis_keys()


@pytest.fixture(autouse=True)
def isolate_settings(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.REDIS_KEY_PREFIX += f":{generate_id()}"
    settings.GEOCODER_URL = ""


@pytest.fixture
def create_device(db):
    def create_client(account=None, client_address="127.0.0.1"):
        transport = InProcessTransport(WSGIHandler(), remote_addr=client_address)
        return httpx.Client(
            transport=transport, base_url="http://testserver", headers=build_auth_headers(account)
        )

    # As Django's test client does: a closed connection would end the transaction of the test.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield create_client
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def account(db):
    return create_account()


@pytest.fixture
def device(create_device, account):
    return create_device(account)


@pytest.fixture
def other_account_device(create_device):
    return create_device(create_account())


@pytest.fixture
def anonymous_device(create_device):
    return create_device()


@pytest.fixture(params=["locations", "categories"])
def collection(request):
    return request.param


@pytest.fixture
def list_media_files(settings):
    return lambda: [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


@pytest.fixture
def advance_clock(monkeypatch):
    """Freeze timezone.now, and return a function that advances it by a timedelta."""
    now = timezone.now()
    monkeypatch.setattr(timezone, "now", lambda: now)

    def advance_time(duration):
        nonlocal now
        now += duration

    return advance_time


@pytest.fixture(scope="session")
def photon_server():
    with FakePhoton() as server:
        yield server
        server.shutdown()


@pytest.fixture
def photon(photon_server, settings):
    settings.GEOCODER_URL = photon_server.url
    photon_server.reset_state()
    return photon_server


@pytest.fixture
def set_rate_limit(settings, advance_clock):
    """Return a function that sets a scope's hourly limit. The frozen clock keeps one window."""

    def set_limit(scope, max_count):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (max_count, 3600)}

    return set_limit


@pytest.fixture(scope="session")
def closed_port():
    """A port that this process reserves and does not listen on."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
