from typing import cast
from uuid import UUID

from django.http import HttpResponse
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import AuthenticatedApiView
from catalog import feed, photos, schema, services
from catalog.jpeg import JPEG_MEDIA_TYPE, JpegParser
from catalog.models import Category, Location
from catalog.serializers import (
    CategoryWriteSerializer,
    DeleteQuerySerializer,
    LocationWriteSerializer,
    SyncQuerySerializer,
    serialize_record,
)
from core.serialization import validate_data


@schema.document_sync_view
class SyncView(AuthenticatedApiView):
    def get(self, request: Request) -> Response:
        since = validate_data(SyncQuerySerializer, request.query_params)["since"]
        return Response(feed.read_sync_page(self.account, since))


@schema.document_location_view
class LocationView(AuthenticatedApiView):
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(LocationWriteSerializer, request.data)
        return Response(serialize_record(services.save_location(self.account, id, **values)))

    def delete(self, request: Request, id: UUID) -> Response:
        values = validate_data(DeleteQuerySerializer, request.query_params)
        services.delete_record(Location, self.account, id, **values)
        return Response(status=204)


@schema.document_category_view
class CategoryView(AuthenticatedApiView):
    def put(self, request: Request, id: UUID) -> Response:
        values = validate_data(CategoryWriteSerializer, request.data)
        return Response(serialize_record(services.save_category(self.account, id, **values)))

    def delete(self, request: Request, id: UUID) -> Response:
        values = validate_data(DeleteQuerySerializer, request.query_params)
        services.delete_record(Category, self.account, id, **values)
        return Response(status=204)


@schema.document_photo_view
class PhotoView(AuthenticatedApiView):
    parser_classes = (JpegParser,)

    def get(self, request: Request, id: UUID) -> HttpResponse:
        content = photos.read_photo_content(self.account, id)
        return HttpResponse(content, content_type=JPEG_MEDIA_TYPE)

    def put(self, request: Request, id: UUID) -> Response:
        # DRF skips the parser for an empty body.
        content = cast(bytes, request.data or b"")
        return Response(serialize_record(photos.save_photo(self.account, id, content)))
