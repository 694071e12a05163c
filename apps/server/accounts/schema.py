from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema

from accounts.serializers import ChangeNoticeSerializer, SocketAuthenticationSerializer
from core.views import ApiView


def add_socket_messages(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Add the WebSocket messages as components: no OpenAPI path can refer to them."""
    inspector = AutoSchema()
    inspector.view = ApiView(request=None)
    inspector.registry = generator.registry
    for serializer in (ChangeNoticeSerializer, SocketAuthenticationSerializer):
        component = inspector.resolve_serializer(serializer, "response")
        result["components"]["schemas"][component.name] = component.schema
    return result
