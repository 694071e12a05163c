from django.core.cache import cache
from django.db import connection
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


def get_redis_status() -> str:
    try:
        cache.get("health")
    except RedisError:
        return "unavailable"
    return "ok"


class HealthView(APIView):
    authentication_classes = []

    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"database": "ok", "redis": get_redis_status()})
