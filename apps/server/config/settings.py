"""Settings from the environment, with production's defaults. See docs/deployment.md."""

from datetime import timedelta
from pathlib import Path

import environ

from config.rates import parse_rate

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

# Django

SECRET_KEY: str = env.str("SECRET_KEY")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.Account"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
APPEND_SLASH = False
REQUEST_THREAD_COUNT: int = env.int("REQUEST_THREAD_COUNT", default=8)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "accounts",
    "catalog",
    "geocoding",
    "sharing",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# HTTPS

SECURE_SSL_REDIRECT: bool = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# PostgreSQL and files

DATABASES = {"default": {**env.db_url("DATABASE_URL"), "CONN_HEALTH_CHECKS": True}}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    # One more for the thread that authenticates sockets. No thread waits while PostgreSQL is up.
    "max_size": REQUEST_THREAD_COUNT + 1,
    "timeout": 5,
}

MEDIA_ROOT: Path = (BASE_DIR / env.str("MEDIA_ROOT")).resolve()

# Redis: rate limits, change notices and the task queue

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="pinfold")
REDIS_TIMEOUT_SECONDS = 2
# Above its limit, 100 by default, redis-py raises an error instead of waiting.
REDIS_MAX_CONNECTIONS = 2000

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "max_connections": REDIS_MAX_CONNECTIONS,
                    # redis-py's 5 s default expires during the layer's 5 s blocking read. With any
                    # timeout it calls asyncio.wait_for, which on Python 3.11 can swallow the
                    # cancellation of a closed socket. TCP keepalive detects a dead peer instead.
                    "socket_timeout": None,
                    "socket_keepalive": True,
                }
            ],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
            # All sockets of a process share one queue, and the default drops notice 101.
            "capacity": 10_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "delete-expired-challenges": {
        "task": "accounts.tasks.delete_expired_challenges",
        "schedule": timedelta(minutes=5),
    }
}

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.json.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.json.JsonOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "NON_FIELD_ERRORS_KEY": "body",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pinfold API",
    "DESCRIPTION": "docs/api.md explains the revision rules and the WebSocket at /changes.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENFORCE_NON_BLANK_FIELDS": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.schema.ERROR_CODES",
        "LocationSource": "catalog.models.LOCATION_SOURCES",
        "RecordType": "catalog.models.RECORD_TYPES",
        "ServiceStatus": "core.health.SERVICE_STATUSES",
    },
    "PATH_CONVERTER_OVERRIDES": {"any_case_uuid": {"type": "string", "format": "uuid"}},
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "accounts.schema.add_socket_messages",
    ],
}

RATE_LIMITS = {
    "code_per_address": parse_rate(env.str("CODE_RATE_PER_ADDRESS", default="10/hour")),
    "code_per_client": parse_rate(env.str("CODE_RATE_PER_CLIENT", default="30/hour")),
    "geocode_per_client": parse_rate(env.str("GEOCODE_RATE_PER_CLIENT", default="60/minute")),
}

GEOCODER_URL: str = env.str("GEOCODER_URL", default="")

# Import links

IOS_APP_ID: str = env.str("IOS_APP_ID", default="")
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="app.pinfold")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        # The access log already lists each 4xx response.
        "django": {"level": "ERROR"},
        # At DEBUG, Celery logs task arguments, which include an e-mail address.
        "celery.pool": {"level": "INFO"},
        # At INFO, httpx logs each URL, and a geocoder URL holds the search text.
        "httpx": {"level": "WARNING"},
        "httpcore": {"level": "WARNING"},
    },
}
