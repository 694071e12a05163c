from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from accounts.consumers import ChangesConsumer

# The type stubs of path() accept HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("changes", ChangesConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
