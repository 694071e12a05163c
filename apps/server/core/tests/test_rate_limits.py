from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.core.exceptions import ImproperlyConfigured

from config.rates import parse_rate
from core.rate_limits import enforce_rate_limit, get_client_identity
from core.redis import redis_client
from tests.support.api import request_code
from tests.support.builders import EMAIL


def test_limit_holds_under_parallel_requests(set_rate_limit):
    set_rate_limit("code_per_address", 5)

    with ThreadPoolExecutor(20) as pool:
        futures = [pool.submit(enforce_rate_limit, "code_per_address", EMAIL) for _ in range(100)]

    assert [future.exception() for future in futures].count(None) == 5


def test_request_succeeds_after_retry_after(anonymous_device, set_rate_limit, advance_clock):
    set_rate_limit("code_per_address", 1)
    request_code(anonymous_device, EMAIL).raise_for_status()
    retry_after = request_code(anonymous_device, EMAIL).headers["Retry-After"]

    advance_clock(timedelta(seconds=int(retry_after)))

    assert request_code(anonymous_device, EMAIL).status_code == 204


def test_counter_does_not_name_the_identity(settings):
    enforce_rate_limit("code_per_address", EMAIL)

    [key] = redis_client.keys(f"{settings.REDIS_KEY_PREFIX}*")
    assert EMAIL not in key.decode()


def test_counter_expires(settings):
    enforce_rate_limit("code_per_address", EMAIL)

    [key] = redis_client.keys(f"{settings.REDIS_KEY_PREFIX}*")
    assert redis_client.ttl(key) > 0


@pytest.mark.parametrize(
    ("address", "expected_identity"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_identity_is_the_subscriber_network(rf, address, expected_identity):
    assert get_client_identity(rf.get("/", REMOTE_ADDR=address)) == expected_identity


def test_parse_rate_returns_count_and_seconds():
    assert parse_rate("10/hour") == (10, 3600)


def test_parse_rate_names_a_malformed_value():
    with pytest.raises(ImproperlyConfigured, match="got '10 per hour'"):
        parse_rate("10 per hour")
