"""Runs uvicorn and the Celery worker as a deployment does, on the current test database."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from core.redis import redis_client

UNLIMITED_RATE = "1000000/minute"


def wait_until(get_result, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} stayed falsy for {timeout_seconds} s")
        time.sleep(0.02)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(**overrides):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    database_name = connection.settings_dict["NAME"]
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"postgres://{database_url.netloc}/{database_name}?{database_url.query}",
        "ALLOWED_HOSTS": "127.0.0.1",
        "GEOCODER_URL": "",
        "CODE_RATE_PER_ADDRESS": UNLIMITED_RATE,
        "CODE_RATE_PER_CLIENT": UNLIMITED_RATE,
        "GEOCODE_RATE_PER_CLIENT": UNLIMITED_RATE,
        "PYTHONUNBUFFERED": "1",
        **overrides,
    }


@contextmanager
def run_module(arguments, environment, log_path):
    with log_path.open("a") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=settings.BASE_DIR,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        try:
            yield process
        finally:
            stop_process(process)


def stop_process(process):
    """Raise TimeoutExpired unless `process` shuts down by itself after SIGTERM."""
    process.terminate()
    try:
        process.wait(timeout=30)
    finally:
        process.kill()


@contextmanager
def run_api(environment, log_path, *options):
    """Yield the base URL of a uvicorn process that answers requests."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    arguments = ["uvicorn", "config.asgi:application", f"--port={port}", "--lifespan=off", *options]

    def is_listening():
        if process.poll() is not None:
            raise RuntimeError(f"uvicorn exited at start-up:\n{log_path.read_text()}")
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", port)) == 0

    with run_module(arguments, environment, log_path) as process:
        wait_until(is_listening)
        yield url


def run_worker(environment, log_path, *options):
    arguments = ["celery", "-A", "config", "worker", "--pool=solo", "--without-mingle", *options]
    return run_module(arguments, environment, log_path)


def delete_redis_keys():
    client = redis_client
    for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}*"):
        client.delete(key)
