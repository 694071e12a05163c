from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect, JsonResponse
from django.shortcuts import render
from django.urls import reverse
from django.views.decorators.http import require_safe
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from catalog import rules
from core.views import PublicApiView

MAX_LINK_LENGTH = 8000

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
        "require-trusted-types-for 'script'",
    ]
)

# The page's script checks the payload against these, because a browser sends no fragment.
PAYLOAD_LIMITS = {
    "maxLinkLength": MAX_LINK_LENGTH,
    "maxLengthByField": {
        "name": rules.MAX_LOCATION_NAME_LENGTH,
        "address": rules.MAX_ADDRESS_LENGTH,
        "homepage": rules.MAX_HOMEPAGE_LENGTH,
        "phone": rules.MAX_PHONE_LENGTH,
        "email": rules.MAX_EMAIL_LENGTH,
        "infoText": rules.MAX_INFO_TEXT_LENGTH,
        "categoryName": rules.MAX_CATEGORY_NAME_LENGTH,
    },
}


class ImportPageView(PublicApiView):
    @extend_schema(
        operation_id="getImportPage",
        summary="The landing page of an import link, whose payload is in the URL fragment",
        responses={(200, "text/html"): OpenApiTypes.STR},
    )
    def get(self, request: Request) -> HttpResponse:
        context = {
            "app_store_url": settings.APP_STORE_URL,
            "play_store_url": settings.PLAY_STORE_URL,
            "payload_limits": PAYLOAD_LIMITS,
        }
        response = render(request, "sharing/import.html", context)
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        response["Referrer-Policy"] = "no-referrer"
        return response


@require_safe
def redirect_altered_link(request: HttpRequest, fragment: str = "") -> HttpResponse:
    """Repair a link to which a mail program added a slash, or whose # it escaped."""
    return HttpResponseRedirect(reverse("import-page", fragment=fragment or None))


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    app_details = {"appIDs": [settings.IOS_APP_ID], "components": [{"/": reverse("import-page")}]}
    return JsonResponse({"applinks": {"details": [app_details] if settings.IOS_APP_ID else []}})


@require_safe
def get_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement] if settings.ANDROID_CERT_FINGERPRINTS else [], safe=False)
