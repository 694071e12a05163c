import os
from typing import Any

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application: Any = get_wsgi_application()

from accounts.consumers import ChangesConsumer
from core.body_limit import BodyLimitMiddleware
from core.logging import redact_uvicorn_logs

GEOCODING_THREAD_COUNT = 32


def build_router(application_by_pattern: dict[str, Any]) -> URLRouter:
    routes: list[Any] = [re_path(*route) for route in application_by_pattern.items()]
    return URLRouter(routes)


# Every view is synchronous, so requests queue for a fixed set of threads. Django's ASGI handler
# would start a thread for each request, and a burst would time out on the connection pool.
http_router = build_router(
    {
        # Separate threads, so that a slow geocoder delays no sync.
        "^geocode": WSGIMiddleware(django_application, workers=GEOCODING_THREAD_COUNT),
        "": WSGIMiddleware(django_application, workers=settings.REQUEST_THREAD_COUNT),
    }
)

# No origin validator: phones send no Origin, and the socket authenticates by token, not by cookie.
websocket_router = build_router(
    {"^changes$": ChangesConsumer.as_asgi(), "": WebsocketDenier.as_asgi()}
)

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_router), "websocket": websocket_router}
)

redact_uvicorn_logs()
