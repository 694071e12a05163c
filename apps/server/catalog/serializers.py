"""The wire format. Validation, responses, the feed's columns and openapi.yaml derive from it."""

from typing import Any

from rest_framework import serializers

from catalog import rules
from catalog.fields import (
    CoordinateField,
    NullField,
    PatternField,
    validate_not_blank,
    validate_not_reserved,
)
from catalog.models import (
    LOCATION_SOURCES,
    RECORD_TYPES,
    Category,
    FeedEntry,
    Location,
    Photo,
    Tombstone,
)
from core.coordinates import MAX_LATITUDE, MAX_LONGITUDE
from core.fields import BooleanField, IntegerField, TextField, TimestampField, UuidField
from core.serialization import Serializer, serialize_instance

REVISION_RANGE: dict[str, Any] = {"min_value": 0, "max_value": rules.MAX_SAFE_INTEGER}


class CategoryContentSerializer(Serializer):
    name = TextField(
        max_length=rules.MAX_CATEGORY_NAME_LENGTH,
        validators=[validate_not_blank, validate_not_reserved],
    )
    iconKey = TextField(source="icon_key", max_length=rules.MAX_ICON_KEY_LENGTH)
    colorHex = PatternField(rules.COLOR_HEX_PATTERN, "Must be #RRGGBB.", source="color_hex")
    isVisibleOnMap = BooleanField(source="is_visible_on_map")
    sortOrder = IntegerField(
        source="sort_order", min_value=-rules.MAX_SAFE_INTEGER, max_value=rules.MAX_SAFE_INTEGER
    )
    createdAt = TimestampField(source="created_at")


class LocationContentSerializer(Serializer):
    name = TextField(max_length=rules.MAX_LOCATION_NAME_LENGTH, validators=[validate_not_blank])
    latitude = CoordinateField(MAX_LATITUDE)
    longitude = CoordinateField(MAX_LONGITUDE)
    address = TextField(max_length=rules.MAX_ADDRESS_LENGTH, allow_blank=True, allow_null=True)
    categoryId = UuidField(source="category_id", allow_null=True)
    homepage = PatternField(
        rules.HOMEPAGE_PATTERN,
        "Must start with http:// or https:// and contain no whitespace.",
        max_length=rules.MAX_HOMEPAGE_LENGTH,
        allow_null=True,
    )
    phone = PatternField(
        rules.PHONE_PATTERN,
        "Must have 4 to 20 digits, and otherwise only spaces and + ( ) -.",
        max_length=rules.MAX_PHONE_LENGTH,
        allow_null=True,
    )
    email = PatternField(
        rules.EMAIL_PATTERN,
        "Must have the form user@example.com.",
        max_length=rules.MAX_EMAIL_LENGTH,
        allow_null=True,
    )
    infoText = TextField(
        source="info_text", max_length=rules.MAX_INFO_TEXT_LENGTH, allow_blank=True, allow_null=True
    )
    coverPhotoId = UuidField(source="cover_photo_id", allow_null=True)
    isFavorite = BooleanField(source="is_favorite")
    # DRF's metaclass removes declared fields from the class, so Field.source is not replaced.
    source = serializers.ChoiceField(LOCATION_SOURCES)  # type: ignore[assignment]
    createdAt = TimestampField(source="created_at")


class WriterSerializer(Serializer):
    updatedAt = TimestampField(source="updated_at")
    deviceId = UuidField(source="device_id")


# Requests


class WriteSerializer(WriterSerializer):
    baseRevision = IntegerField(source="base_revision", allow_null=True, **REVISION_RANGE)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        """Read an omitted nullable field as null."""
        fields = super().get_fields()
        for field in fields.values():
            if field.allow_null:
                field.required = False
                field.default = None
        return fields


class CategoryWriteSerializer(CategoryContentSerializer, WriteSerializer):
    pass


class LocationWriteSerializer(LocationContentSerializer, WriteSerializer):
    pass


class DeleteQuerySerializer(WriterSerializer):
    baseRevision = serializers.IntegerField(source="base_revision", default=None, **REVISION_RANGE)


class SyncQuerySerializer(Serializer):
    since = serializers.IntegerField(help_text="0, or the last `cursor`.", **REVISION_RANGE)


# Responses


class FeedEntrySerializer(Serializer):
    id = serializers.UUIDField(source="record_id")
    revision = serializers.IntegerField(**REVISION_RANGE)


class RecordSerializer(FeedEntrySerializer, WriterSerializer):
    updatedAtByDevice = serializers.DictField(
        source="updated_at_by_device",
        child=serializers.DateTimeField(),
        help_text="For each `deviceId`, the `updatedAt` of its last accepted write.",
    )


class CategorySerializer(RecordSerializer, CategoryContentSerializer):
    deletedAt = NullField()


class LocationSerializer(RecordSerializer, LocationContentSerializer):
    deletedAt = NullField()


class DeletionSerializer(RecordSerializer):
    recordType = serializers.ChoiceField(RECORD_TYPES, source="record_type")
    deletedAt = TimestampField(source="updated_at")


class PhotoSerializer(FeedEntrySerializer):
    locationId = serializers.UUIDField(source="location_id")
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    byteSize = serializers.IntegerField(source="byte_size")
    remoteRecordName = serializers.CharField(source="file")


class SyncPageSerializer(Serializer):
    categories = CategorySerializer(many=True)
    locations = LocationSerializer(many=True)
    photos = PhotoSerializer(many=True)
    deletions = DeletionSerializer(many=True)
    cursor = serializers.IntegerField(**REVISION_RANGE)
    hasMore = serializers.BooleanField()


SERIALIZER_BY_MODEL: dict[type[FeedEntry], type[Serializer]] = {
    Category: CategorySerializer,
    Location: LocationSerializer,
    Photo: PhotoSerializer,
    Tombstone: DeletionSerializer,
}


def serialize_record(record: FeedEntry) -> dict[str, Any]:
    return serialize_instance(SERIALIZER_BY_MODEL[type(record)], record)
