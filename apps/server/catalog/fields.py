from typing import Any

from django.core.validators import RegexValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog import rules
from core.coordinates import round_coordinate
from core.fields import StrictField, TextField


class PatternField(TextField):
    def __init__(self, pattern: str, message: str, **kwargs: Any) -> None:
        super().__init__(validators=[RegexValidator(pattern, message)], **kwargs)


class CoordinateField(serializers.FloatField, StrictField):
    json_types = (int, float)

    def __init__(self, max_degrees: int) -> None:
        super().__init__(min_value=-max_degrees, max_value=max_degrees)

    def run_validation(self, data: Any = serializers.empty) -> float:
        return round_coordinate(super().run_validation(data))


@extend_schema_field({"type": "null"})
class NullField(serializers.Field[None, None, None, Any]):
    def get_attribute(self, instance: Any) -> None:
        return None


def validate_not_blank(name: str) -> None:
    if not rules.trim_text(name):
        raise serializers.ValidationError("Must not consist of whitespace only.")


def validate_not_reserved(name: str) -> None:
    if rules.fold_category_name(name) == rules.RESERVED_CATEGORY_NAME:
        raise serializers.ValidationError("The name Uncategorised is reserved.")
