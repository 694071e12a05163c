"""Converts Photon's GeoJSON features to the results of the API."""

from dataclasses import dataclass
from typing import Any

from core.coordinates import MAX_LATITUDE, MAX_LONGITUDE, round_coordinate

# Countries that write "Hauptstraße 5" rather than "5 Main Street".
STREET_FIRST_COUNTRY_CODES = frozenset(
    {
        *("AR", "AT", "BA", "BE", "BG", "BO", "BR", "BY", "CH", "CL", "CO", "CZ", "DE", "DK"),
        *("EC", "EE", "ES", "FI", "GR", "HR", "HU", "ID", "IL", "IS", "IT", "KR", "LI", "LT"),
        *("LV", "ME", "MK", "MX", "NL", "NO", "PE", "PL", "PT", "PY", "RO", "RS", "RU", "SE"),
        *("SI", "SK", "TR", "UA", "UY"),
    }
)


@dataclass(frozen=True)
class GeocodeResult:
    title: str
    subtitle: str
    latitude: float
    longitude: float


def convert_features(features: list[dict[str, Any]]) -> list[GeocodeResult]:
    # Photon returns one feature for each segment of a street; the first one stands for all.
    results_by_label: dict[tuple[str, str], GeocodeResult] = {}
    for result in filter(None, map(convert_feature, features)):
        results_by_label.setdefault((result.title, result.subtitle), result)
    return list(results_by_label.values())


def convert_feature(feature: dict[str, Any]) -> GeocodeResult | None:
    """Return None for a feature that has no label or no valid position."""
    longitude, latitude = feature["geometry"]["coordinates"][:2]
    labels = list_labels(feature["properties"])
    if not (labels and abs(latitude) <= MAX_LATITUDE and abs(longitude) <= MAX_LONGITUDE):
        return None
    return GeocodeResult(
        title=labels[0],
        subtitle=", ".join(labels[1:]),
        latitude=round_coordinate(latitude),
        longitude=round_coordinate(longitude),
    )


def list_labels(properties: dict[str, Any]) -> list[str]:
    """Return the distinct parts of an address, most specific first. Any part can be absent."""
    labels = (
        properties.get("name"),
        format_street(properties),
        properties.get("city") or properties.get("county"),
        properties.get("state"),
        properties.get("country"),
    )
    return list(dict.fromkeys(str(label) for label in labels if label))


def format_street(properties: dict[str, Any]) -> str | None:
    street: str | None = properties.get("street")
    house_number = properties.get("housenumber")
    if not (street and house_number):
        return street
    if properties.get("countrycode") in STREET_FIRST_COUNTRY_CODES:
        return f"{street} {house_number}"
    return f"{house_number} {street}"
