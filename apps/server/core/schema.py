"""OpenAPI descriptions of the error responses that routes share."""

from typing import Any

from drf_spectacular.utils import OpenApiParameter, OpenApiResponse
from rest_framework import serializers

from core.errors import ErrorCode
from core.serialization import Serializer

ERROR_CODES = [code.value for code in ErrorCode]


class ApiErrorSerializer(Serializer):
    code = serializers.ChoiceField(ERROR_CODES)
    message = serializers.CharField(help_text="For developers, in English.")


class ValidationErrorSerializer(ApiErrorSerializer):
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        help_text="Messages by field name. Empty when the error concerns no single field.",
    )


ERROR_DESCRIPTIONS = {
    400: "`invalid_request`: the request is malformed or breaks a field rule.",
    401: "`unauthorized`: the token is missing, unknown or revoked.",
    404: "`not_found`",
    413: "`payload_too_large`: the body exceeds 128 KiB of JSON or 10 MiB of JPEG.",
    415: "`unsupported_media_type`",
    429: "`rate_limited`",
    503: "`service_unavailable`: PostgreSQL or Redis is unavailable.",
}

RETRY_AFTER_HEADER = OpenApiParameter(
    "Retry-After",
    type=int,
    location=OpenApiParameter.HEADER,
    required=True,
    response=[429],
    description="Seconds until the request can succeed.",
)


def document_error(status_code: int, description: str) -> OpenApiResponse:
    serializer = ValidationErrorSerializer if status_code == 400 else ApiErrorSerializer
    return OpenApiResponse(serializer, description)


def document_errors(*status_codes: int) -> dict[Any, OpenApiResponse]:
    return {code: document_error(code, ERROR_DESCRIPTIONS[code]) for code in status_codes}
