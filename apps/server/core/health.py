from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.redis import redis_client
from core.schema import document_error
from core.serialization import Serializer
from core.views import PublicApiView

SERVICE_STATUSES = ["ok", "unavailable"]


class HealthSerializer(Serializer):
    database = serializers.ChoiceField(SERVICE_STATUSES)
    redis = serializers.ChoiceField(SERVICE_STATUSES)


def get_redis_status() -> str:
    try:
        redis_client.ping()
    except RedisError:
        return "unavailable"
    return "ok"


class HealthView(PublicApiView):
    @extend_schema(
        operation_id="getHealth",
        summary="Report whether PostgreSQL and Redis answer",
        responses={
            200: HealthSerializer,
            503: document_error(503, "`service_unavailable`: PostgreSQL is unavailable."),
        },
    )
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": "ok", "redis": get_redis_status()})
