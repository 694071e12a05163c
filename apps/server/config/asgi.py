import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

from config.routing import websocket_urlpatterns
from core.body_limit import BodyLimitMiddleware
from core.logging import redact_uvicorn_logs

redact_uvicorn_logs()

# No origin validator: phones send no Origin, and the socket authenticates by token, not by cookie.
application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": URLRouter(websocket_urlpatterns)}
)
