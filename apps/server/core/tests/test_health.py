from django.db import OperationalError, connection

from tests.support.api import get_error


def test_health_reports_both_services(anonymous_device):
    response = anonymous_device.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "ok", "redis": "ok"})


def test_health_is_unavailable_when_postgresql_fails(anonymous_device):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        assert get_error(anonymous_device.get("/health")) == (503, "service_unavailable")
