import pytest
from django.db import DataError, IntegrityError

from catalog.models import Category, Location, Photo
from tests.support.api import create_location_with_cover, create_record


@pytest.mark.parametrize(
    ("model", "column", "value"),
    [
        (Location, "name", ""),
        pytest.param(Location, "name", "a" * 121, id="Location-name-121 characters"),
        (Location, "latitude", 90.1),
        (Location, "latitude", float("nan")),
        (Location, "longitude", -180.1),
        (Location, "homepage", "ftp://example.com"),
        (Location, "homepage", "https://example.com/a\nb"),
        (Location, "phone", "123"),
        (Location, "email", "owner@example"),
        (Location, "source", "unknown"),
        (Category, "folded_name", "uncategorised"),
        (Category, "icon_key", ""),
        (Category, "color_hex", "green"),
        (Photo, "width", 2049),
    ],
)
def test_database_rejects_a_value_that_breaks_a_field_rule(device, model, column, value):
    create_location_with_cover(device)
    create_record(device, "categories")

    with pytest.raises((IntegrityError, DataError)):
        model.objects.update(**{column: value})


@pytest.mark.parametrize("column", ["record_id", "revision", "folded_name"])
def test_database_rejects_a_duplicate_within_an_account(device, column):
    create_record(device, "categories")
    create_record(device, "categories")
    value = getattr(Category.objects.first(), column)

    with pytest.raises(IntegrityError):
        Category.objects.update(**{column: value})
