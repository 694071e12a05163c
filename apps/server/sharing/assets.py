"""Serves the landing page's few files, so that a deployment needs no static-file server."""

import hashlib
from functools import cache
from pathlib import Path

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import etag, require_safe

ASSET_DIRECTORY = Path(__file__).parent / "static" / "sharing"
CONTENT_TYPE_BY_SUFFIX = {
    ".css": "text/css; charset=utf-8",
    ".js": "text/javascript; charset=utf-8",
    ".svg": "image/svg+xml",
    ".txt": "text/plain; charset=utf-8",
    ".woff2": "font/woff2",
}
ASSET_PATH_BY_NAME = {
    path.name: path for path in ASSET_DIRECTORY.iterdir() if path.suffix in CONTENT_TYPE_BY_SUFFIX
}


@cache
def read_asset(file_name: str) -> bytes:
    if file_name not in ASSET_PATH_BY_NAME:
        raise Http404
    return ASSET_PATH_BY_NAME[file_name].read_bytes()


def compute_etag(request: HttpRequest, file_name: str) -> str:
    return hashlib.sha256(read_asset(file_name)).hexdigest()


@require_safe
@cache_control(public=True, no_cache=True)
@etag(compute_etag)
def get_asset(request: HttpRequest, file_name: str) -> HttpResponse:
    content = read_asset(file_name)
    return HttpResponse(content, content_type=CONTENT_TYPE_BY_SUFFIX[Path(file_name).suffix])
