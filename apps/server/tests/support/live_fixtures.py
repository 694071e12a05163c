"""Fixtures that call real uvicorn and Celery processes, with real Redis and SMTP."""

from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path

import httpx
import pytest
from aiosmtpd.controller import Controller

from tests.support.builders import build_auth_headers
from tests.support.processes import build_environment, find_free_port, run_api, run_worker
from tests.support.smtp_inbox import SmtpInbox


@dataclass
class Stack:
    url: str
    inbox: SmtpInbox
    log_path: Path
    media_root: Path
    environment: dict


@pytest.fixture(scope="session")
def running_stack(django_db_setup, photon_server, tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    log_path = directory / "server.log"
    media_root = directory / "media"
    smtp_server = Controller(SmtpInbox(), "127.0.0.1", find_free_port(), ready_timeout=60)
    environment = build_environment(
        EMAIL_URL=f"smtp://127.0.0.1:{smtp_server.port}",
        GEOCODER_URL=photon_server.url,
        MEDIA_ROOT=str(media_root),
    )
    smtp_server.start()
    # The most verbose levels, so that the log tests cover whichever an operator selects.
    with (
        run_worker(environment, log_path, "--loglevel=DEBUG"),
        run_api(environment, log_path, "--log-level=debug") as url,
    ):
        yield Stack(url, smtp_server.handler, log_path, media_root, environment)
    smtp_server.stop()


@pytest.fixture
def stack(running_stack, transactional_db, photon):
    return running_stack


@pytest.fixture
def connect_device(transactional_db):
    with ExitStack() as clients:
        yield lambda url, account=None: clients.enter_context(
            httpx.Client(base_url=url, headers=build_auth_headers(account), timeout=60)
        )


@pytest.fixture
def live_device(stack, connect_device, account):
    return connect_device(stack.url, account)
