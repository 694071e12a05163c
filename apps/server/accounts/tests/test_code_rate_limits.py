from tests.support.api import get_error, request_code
from tests.support.builders import EMAIL


def test_address_is_limited_across_clients(create_device, set_rate_limit):
    set_rate_limit("code_per_address", 1)
    request_code(create_device(client_address="192.0.2.1"), EMAIL).raise_for_status()

    response = request_code(create_device(client_address="192.0.2.2"), EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")


def test_client_is_limited_across_addresses(anonymous_device, set_rate_limit):
    set_rate_limit("code_per_client", 1)
    request_code(anonymous_device, "other@example.com").raise_for_status()

    assert get_error(request_code(anonymous_device, EMAIL)) == (429, "rate_limited")


def test_limited_request_sends_no_mail(anonymous_device, set_rate_limit, mailoutbox):
    set_rate_limit("code_per_address", 0)

    request_code(anonymous_device, EMAIL)

    assert mailoutbox == []


def test_forwarded_for_header_does_not_change_the_client(anonymous_device, set_rate_limit):
    set_rate_limit("code_per_client", 1)
    request_code(anonymous_device, EMAIL).raise_for_status()
    anonymous_device.headers["X-Forwarded-For"] = "192.0.2.9"

    assert request_code(anonymous_device, EMAIL).status_code == 429
