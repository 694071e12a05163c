from django.conf import settings
from redis import Redis

# Created on import; it connects on first use. With a cached factory, parallel first requests each
# create a client, and one that is garbage-collected closes the connection of its own pipeline.
redis_client = Redis.from_url(
    settings.REDIS_URL,
    max_connections=settings.REDIS_MAX_CONNECTIONS,
    socket_connect_timeout=settings.REDIS_TIMEOUT_SECONDS,
    socket_timeout=settings.REDIS_TIMEOUT_SECONDS,
)
