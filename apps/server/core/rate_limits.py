"""Fixed-window rate limits in Redis. DRF's throttles are not atomic under parallel requests."""

import ipaddress

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from core.redis import redis_client

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def enforce_rate_limit(scope: str, identity: str) -> None:
    """Count a request of `identity`, and raise Throttled above settings.RATE_LIMITS[scope]."""
    max_count, period_seconds = settings.RATE_LIMITS[scope]
    window_index, elapsed_seconds = divmod(int(timezone.now().timestamp()), period_seconds)
    # Hashed, so that the key reveals no e-mail or IP address.
    digest = salted_hmac(scope, identity, algorithm="sha256").hexdigest()
    key = f"{settings.REDIS_KEY_PREFIX}:rate:{scope}:{window_index}:{digest}"

    with redis_client.pipeline() as pipeline:
        pipeline.incr(key)
        pipeline.expire(key, period_seconds)
        request_count, _ = pipeline.execute()
    if request_count > max_count:
        raise Throttled(wait=period_seconds - elapsed_seconds)


def get_client_identity(request: Request) -> str:
    """Return the client's network. uvicorn applies X-Forwarded-For of trusted proxies only."""
    remote_address: str = request.META.get("REMOTE_ADDR", "")
    try:
        address = ipaddress.IPv6Address(remote_address)
    except ValueError:
        return remote_address
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
