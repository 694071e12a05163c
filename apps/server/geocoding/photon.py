"""Client of the Photon service at settings.GEOCODER_URL."""

import logging
from collections.abc import Mapping

import httpx
from django.conf import settings

from core.errors import ApiError, ErrorCode
from geocoding.results import GeocodeResult, convert_features

logger = logging.getLogger(__name__)
http_client = httpx.Client(headers={"User-Agent": "Pinfold"})

TIMEOUT_SECONDS = 5
SEARCH_RESULT_LIMIT = 10
REVERSE_RESULT_LIMIT = 5


class GeocoderUnavailableError(ApiError):
    status_code = 503
    error_code = ErrorCode.GEOCODER_UNAVAILABLE
    default_detail = "The geocoding service gave no usable response."


def search_addresses(query: str) -> list[GeocodeResult]:
    return fetch_results("/api", {"q": query, "limit": SEARCH_RESULT_LIMIT})


def find_nearest_addresses(latitude: float, longitude: float) -> list[GeocodeResult]:
    """Return the addresses around a position. Photon sorts them by distance."""
    parameters = {"lat": latitude, "lon": longitude, "limit": REVERSE_RESULT_LIMIT}
    return fetch_results("/reverse", parameters)


def fetch_results(path: str, parameters: Mapping[str, str | float]) -> list[GeocodeResult]:
    if not settings.GEOCODER_URL:
        raise GeocoderUnavailableError("GEOCODER_URL is not set.")
    url = settings.GEOCODER_URL.rstrip("/") + path
    try:
        response = http_client.get(url, params=parameters, timeout=TIMEOUT_SECONDS)
        return convert_features(response.raise_for_status().json()["features"])
    except (httpx.HTTPError, ValueError, KeyError, TypeError, AttributeError) as error:
        # The message of the error can contain the URL, and with it the search text.
        logger.warning("GET %s on the geocoder failed with %s", path, type(error).__name__)
        raise GeocoderUnavailableError from None
