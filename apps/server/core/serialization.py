from functools import cache
from typing import Any

from rest_framework import serializers

Serializer = serializers.Serializer[Any]


@cache
def get_serializer(serializer_class: type[Serializer]) -> Serializer:
    """Return a shared instance: DRF deep-copies every field for each new one.

    Only its stateless methods, run_validation and to_representation, may be called.
    """
    return serializer_class()


def validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    validated_data: dict[str, Any] = get_serializer(serializer_class).run_validation(data)
    return validated_data


def serialize_instance(serializer_class: type[Serializer], instance: Any) -> dict[str, Any]:
    return get_serializer(serializer_class).to_representation(instance)
