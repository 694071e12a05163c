import re

from django.core.exceptions import ImproperlyConfigured

SECONDS_BY_PERIOD = {"second": 1, "minute": 60, "hour": 60 * 60, "day": 24 * 60 * 60}


def parse_rate(rate: str) -> tuple[int, int]:
    """Convert "10/hour" to (10, 3600)."""
    match = re.fullmatch(rf"(\d+)/({'|'.join(SECONDS_BY_PERIOD)})", rate)
    if match is None:
        raise ImproperlyConfigured(f"rate must be COUNT/second|minute|hour|day, got {rate!r}")
    return int(match[1]), SECONDS_BY_PERIOD[match[2]]
