import schemathesis
from django.conf import settings

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


def validate_response(response):
    """Raise unless openapi.yaml describes the body of the httpx `response`."""
    operation = SCHEMA.find_operation_by_path(response.request.method, response.request.url.path)
    assert str(response.status_code) in operation.responses.status_codes
    operation.validate_response(response)
