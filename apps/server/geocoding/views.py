from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.rate_limits import enforce_rate_limit, get_client_identity
from core.schema import RETRY_AFTER_HEADER, document_error, document_errors
from core.serialization import serialize_instance, validate_data
from core.views import PublicApiView
from geocoding import photon
from geocoding.serializers import (
    CoordinatesSerializer,
    GeocodeResponseSerializer,
    SearchQuerySerializer,
)

RESPONSES = {
    200: GeocodeResponseSerializer,
    **document_errors(400, 429),
    503: document_error(
        503,
        "`geocoder_unavailable`: the geocoder is not configured or failed. "
        "`service_unavailable`: Redis is unavailable.",
    ),
}


class GeocodingView(PublicApiView):
    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit("geocode_per_client", get_client_identity(request))


class SearchView(GeocodingView):
    @extend_schema(
        operation_id="geocode",
        summary="Search addresses, best match first",
        parameters=[SearchQuerySerializer, RETRY_AFTER_HEADER],
        responses=RESPONSES,
    )
    def get(self, request: Request) -> Response:
        query = validate_data(SearchQuerySerializer, request.query_params)["q"]
        results = photon.search_addresses(query)
        return Response(serialize_instance(GeocodeResponseSerializer, {"results": results}))


class ReverseView(GeocodingView):
    @extend_schema(
        operation_id="reverseGeocode",
        summary="List the addresses around a position, nearest first",
        parameters=[CoordinatesSerializer, RETRY_AFTER_HEADER],
        responses=RESPONSES,
    )
    def get(self, request: Request) -> Response:
        coordinates = validate_data(CoordinatesSerializer, request.query_params)
        results = photon.find_nearest_addresses(**coordinates)
        return Response(serialize_instance(GeocodeResponseSerializer, {"results": results}))
