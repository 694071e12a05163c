"""The production settings with development values, for pytest, mypy and code generation."""

import os
import uuid
from pathlib import Path

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]

# read_env never overwrites, so the precedence is: environment, .env, dev/server.env.
environ.Env.read_env(REPOSITORY_ROOT / ".env")
environ.Env.read_env(REPOSITORY_ROOT / "dev" / "server.env")
# Keeps a running development worker from taking the tasks of a test run.
os.environ["REDIS_KEY_PREFIX"] = f"pinfold-test-{uuid.uuid4().hex}"

from config.settings import *  # noqa: E402, F403 (reads the variables set above)
from config.settings import DATABASES  # noqa: E402 (same reason)

DATABASES["default"]["TEST"] = {"NAME": f"{DATABASES['default']['NAME']}_pytest"}
CELERY_TASK_ALWAYS_EAGER = True
