"""Serializer fields that accept exactly the JSON type that openapi.yaml declares."""

from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers


class StrictField(serializers.Field[Any, Any, Any, Any]):
    """Disables DRF's coercions, such as 1 to "1", "true" to True and True to 1.0."""

    json_types: tuple[type, ...]

    def validate_empty_values(self, data: Any) -> tuple[bool, Any]:
        is_empty, value = super().validate_empty_values(data)
        if not is_empty and type(value) not in self.json_types:
            self.fail("invalid", input=value)
        return is_empty, value


class TextField(serializers.CharField, StrictField):
    """Text that is stored exactly as sent."""

    json_types = (str,)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class BooleanField(serializers.BooleanField, StrictField):
    json_types = (bool,)


class IntegerField(serializers.IntegerField, StrictField):
    json_types = (int, float)


class UuidField(serializers.UUIDField, StrictField):
    json_types = (str,)


class TimestampField(serializers.DateTimeField):
    """An instant in whole milliseconds, written as JavaScript's toISOString writes it."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("Must end with Z or a UTC offset.")
        instant = super().enforce_timezone(value)
        return instant.replace(microsecond=instant.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
