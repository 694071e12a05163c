from django.http import HttpRequest, JsonResponse
from rest_framework.views import APIView

from core.errors import build_error_body


class ApiView(APIView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        # Without it, the HTTP cache of iOS keeps a copy of the catalog after a sign-out.
        return super().default_response_headers | {"Cache-Control": "no-store"}


class PublicApiView(ApiView):
    # Ignores the Authorization header, so that a revoked token does not cause a 401.
    authentication_classes = ()
    permission_classes = ()


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(400, "The request is malformed."), status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(404, "No route matches the path."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body(500, "The request failed unexpectedly."), status=500)
