"""Settings from the environment, with production's defaults. See docs/deployment.md."""

from pathlib import Path

import environ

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

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "rest_framework.authtoken",
    "drf_spectacular",
    "accounts",
    "sharing",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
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
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
}

MEDIA_ROOT: Path = (BASE_DIR / env.str("MEDIA_ROOT")).resolve()

# Redis: rate limits, change notices and the task queue

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="pinfold")
REDIS_TIMEOUT_SECONDS = 2

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    }
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # channels_redis blocks on a read for 5 s, which equals redis-py's default timeout.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
            # All sockets of a process share one queue, and the default drops notice 101.
            "capacity": 10_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:"}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

# API

REST_FRAMEWORK = {
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Pinfold API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
}

GEOCODER_URL: str = env.str("GEOCODER_URL", default="")

# Import links

IOS_APP_ID: str = env.str("IOS_APP_ID", default="")
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="app.pinfold")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")
