"""OpenAPI descriptions of the catalog's routes."""

from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import (
    OpenApiResponse,
    PolymorphicProxySerializer,
    extend_schema,
    extend_schema_field,
    extend_schema_view,
)
from rest_framework.serializers import Field

from catalog import serializers
from catalog.jpeg import JPEG_MEDIA_TYPE
from core.errors import ErrorCode
from core.schema import ApiErrorSerializer, document_error, document_errors
from core.serialization import Serializer


def build_union(name: str, *members: type[Serializer]) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(name, list(members), resource_type_field_name=None)


def build_code_field(code: ErrorCode) -> Any:
    @extend_schema_field({"type": "string", "const": code.value})
    class CodeField(Field[str, str, str, Any]):
        pass

    return CodeField()


class LocationConflictSerializer(ApiErrorSerializer):
    code = build_code_field(ErrorCode.CONFLICT)
    currentRecord = build_union(
        "LocationOrDeletion", serializers.LocationSerializer, serializers.DeletionSerializer
    )


class CategoryConflictSerializer(ApiErrorSerializer):
    code = build_code_field(ErrorCode.CONFLICT)
    currentRecord = build_union(
        "CategoryOrDeletion", serializers.CategorySerializer, serializers.DeletionSerializer
    )


class DuplicateNameConflictSerializer(ApiErrorSerializer):
    code = build_code_field(ErrorCode.DUPLICATE_NAME)
    currentRecord = serializers.CategorySerializer()


class PhotoConflictSerializer(ApiErrorSerializer):
    code = build_code_field(ErrorCode.CONFLICT)
    currentRecord = serializers.PhotoSerializer()


CONFLICT_DESCRIPTION = "`conflict`: `baseRevision` is stale, or `updatedAt` is not later."
PUT_ERRORS = document_errors(400, 401, 404, 413, 415, 503)
DELETE_ERRORS = document_errors(400, 401, 404, 503)

document_sync_view = extend_schema_view(
    get=extend_schema(
        operation_id="getSyncPage",
        summary="Read up to 1,000 records with a revision above `since`, lowest first",
        parameters=[serializers.SyncQuerySerializer],
        responses={200: serializers.SyncPageSerializer, **document_errors(400, 401, 503)},
    )
)

document_location_view = extend_schema_view(
    put=extend_schema(
        operation_id="putLocation",
        summary="Create or replace a location",
        request=serializers.LocationWriteSerializer,
        responses={
            200: serializers.LocationSerializer,
            409: OpenApiResponse(LocationConflictSerializer, CONFLICT_DESCRIPTION),
            **PUT_ERRORS,
        },
    ),
    delete=extend_schema(
        operation_id="deleteLocation",
        summary="Replace a location with a tombstone, and delete its cover",
        parameters=[serializers.DeleteQuerySerializer],
        responses={
            204: None,
            409: OpenApiResponse(LocationConflictSerializer, CONFLICT_DESCRIPTION),
            **DELETE_ERRORS,
        },
    ),
)

document_category_view = extend_schema_view(
    put=extend_schema(
        operation_id="putCategory",
        summary="Create or replace a category",
        request=serializers.CategoryWriteSerializer,
        responses={
            200: serializers.CategorySerializer,
            409: OpenApiResponse(
                build_union(
                    "CategoryWriteConflict",
                    CategoryConflictSerializer,
                    DuplicateNameConflictSerializer,
                ),
                f"{CONFLICT_DESCRIPTION} `duplicate_name`: another category has the name.",
            ),
            **PUT_ERRORS,
        },
    ),
    delete=extend_schema(
        operation_id="deleteCategory",
        summary="Replace a category with a tombstone; its locations are not written",
        parameters=[serializers.DeleteQuerySerializer],
        responses={
            204: None,
            409: OpenApiResponse(CategoryConflictSerializer, CONFLICT_DESCRIPTION),
            **DELETE_ERRORS,
        },
    ),
)

document_photo_view = extend_schema_view(
    get=extend_schema(
        operation_id="getPhoto",
        summary="Download a cover",
        responses={(200, JPEG_MEDIA_TYPE): OpenApiTypes.BINARY, **document_errors(401, 404, 503)},
    ),
    put=extend_schema(
        operation_id="putPhoto",
        summary="Upload the cover of a stored location; repeating the request changes nothing",
        request={JPEG_MEDIA_TYPE: OpenApiTypes.BINARY},
        responses={
            200: serializers.PhotoSerializer,
            **PUT_ERRORS,
            400: document_error(400, "`invalid_photo`: not a complete JPEG within 2048 px."),
            404: document_error(404, "`not_found`: no live location has this `coverPhotoId`."),
            409: OpenApiResponse(PhotoConflictSerializer, "`conflict`: the id names other bytes."),
        },
    ),
)
