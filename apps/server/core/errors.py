"""The error body of every route: `{ code, message }`, with more fields on a 400 and a 409."""

import logging
from enum import StrEnum
from typing import Any

from celery.exceptions import OperationalError as BrokerUnavailableError
from django.db import OperationalError as DatabaseUnavailableError
from django.http import Http404
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    CODE_INCORRECT = "code_incorrect"
    CODE_EXPIRED = "code_expired"
    INVALID_PHOTO = "invalid_photo"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CONFLICT = "conflict"
    DUPLICATE_NAME = "duplicate_name"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    RATE_LIMITED = "rate_limited"
    ADDRESS_LOCKED = "address_locked"
    SERVER_ERROR = "server_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    GEOCODER_UNAVAILABLE = "geocoder_unavailable"


DEFAULT_CODE_BY_STATUS = {
    400: ErrorCode.INVALID_REQUEST,
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    415: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.SERVER_ERROR,
}


class ApiError(exceptions.APIException):
    """An error whose code is more specific than its status."""

    error_code: ErrorCode

    def get_extra_fields(self) -> dict[str, Any]:
        return {}


class ServiceUnavailableError(ApiError):
    status_code = 503
    error_code = ErrorCode.SERVICE_UNAVAILABLE
    default_detail = "PostgreSQL or Redis is unavailable."


def build_error_body(status_code: int, message: str) -> dict[str, Any]:
    body: dict[str, Any] = {"code": DEFAULT_CODE_BY_STATUS.get(status_code), "message": message}
    if status_code == 400:
        body["fieldErrors"] = {}
    return body


def describe_error(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        field_errors = as_serializer_error(error)
        message = " ".join(f"{name}: {messages[0]}" for name, messages in field_errors.items())
        return build_error_body(400, message) | {"fieldErrors": field_errors}

    body = build_error_body(error.status_code, str(error.detail))
    if isinstance(error, ApiError):
        body |= {"code": error.error_code, **error.get_extra_fields()}
    return body


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, DatabaseUnavailableError | BrokerUnavailableError | RedisError):
        logger.error("A backing service is unavailable", exc_info=error)
        error = ServiceUnavailableError()
    elif isinstance(error, Http404):
        error = exceptions.NotFound()

    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = describe_error(error)
    return response
