import json
from datetime import UTC

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from catalog.models import LOCATION_SOURCES
from catalog.rules import trim_text
from core.fields import format_timestamp
from tests.support.api import create_record, get_error, pull_page, put_record
from tests.support.builders import build_location, generate_id

OPTIONAL_FIELDS = [
    "address",
    "categoryId",
    "homepage",
    "phone",
    "email",
    "infoText",
    "coverPhotoId",
]

# Each example writes a new record, so the examples can share one account.
property_settings = settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def generate_texts(max_size):
    return st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=max_size)


def generate_degrees(limit):
    return st.integers(-limit * 10**6, limit * 10**6).map(lambda value: value / 10**6)


timestamps = st.datetimes(timezones=st.just(UTC)).map(format_timestamp)
location_fields = st.fixed_dictionaries(
    {
        "name": generate_texts(120).filter(trim_text),
        "latitude": generate_degrees(90),
        "longitude": generate_degrees(180),
        "address": st.none() | generate_texts(500),
        "infoText": st.none() | generate_texts(5000),
        "categoryId": st.none() | st.uuids().map(str),
        "isFavorite": st.booleans(),
        "source": st.sampled_from(LOCATION_SOURCES),
        "createdAt": timestamps,
        "updatedAt": timestamps,
    }
)
category_fields = st.fixed_dictionaries(
    {
        "iconKey": generate_texts(40).filter(bool),
        "colorHex": st.from_regex(r"#[0-9a-fA-F]{6}", fullmatch=True),
        "isVisibleOnMap": st.booleans(),
        "sortOrder": st.integers(-(2**53) + 1, 2**53 - 1),
        "createdAt": timestamps,
    }
)


@property_settings
@given(data=st.data())
def test_valid_fields_return_unchanged_from_put_and_pull(device, collection, data):
    fields = data.draw({"locations": location_fields, "categories": category_fields}[collection])

    record = create_record(device, collection, **fields)

    assert {name: record[name] for name in fields} == fields
    assert pull_page(device, record["revision"] - 1)[collection] == [record]


def test_uppercase_id_names_the_same_record(device, collection):
    record_id = generate_id()

    assert create_record(device, collection, record_id.upper())["id"] == record_id


def test_live_record_has_null_deleted_at(device, collection):
    assert create_record(device, collection)["deletedAt"] is None


def test_omitted_optional_fields_are_null(device):
    body = {name: value for name, value in build_location().items() if name not in OPTIONAL_FIELDS}

    location = device.put(f"/locations/{generate_id()}", json=body).json()

    assert {location[name] for name in OPTIONAL_FIELDS} == {None}


def test_coordinates_are_rounded_to_six_decimal_places(device):
    location = create_record(device, "locations", latitude=51.4666666667, longitude=-0.0000001)

    assert (repr(location["latitude"]), repr(location["longitude"])) == ("51.466667", "0.0")


def test_timestamp_is_converted_to_utc_milliseconds(device):
    location = create_record(device, "locations", updatedAt="2026-05-01T12:00:00.123999+02:00")

    assert location["updatedAt"] == "2026-05-01T10:00:00.123Z"


@pytest.mark.parametrize(
    ("collection", "field_name", "value"),
    [
        ("locations", "name", None),
        ("locations", "name", ""),
        ("locations", "name", " \ufeff"),
        ("locations", "name", 7),
        ("locations", "infoText", "a\0b"),
        ("locations", "latitude", 90.000001),
        ("locations", "latitude", "45"),
        ("locations", "latitude", True),
        ("locations", "longitude", -182.55),
        ("locations", "homepage", "javascript:alert(1)"),
        ("locations", "homepage", "https://example.com\n"),
        ("locations", "categoryId", 1),
        ("locations", "isFavorite", "true"),
        ("locations", "source", "unknown"),
        ("locations", "source", ["search"]),
        ("locations", "createdAt", "2026-05-01T10:00:00"),
        ("locations", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("locations", "updatedAt", 1777629600000),
        ("locations", "deviceId", "phone"),
        ("locations", "baseRevision", -1),
        ("categories", "name", " UNCATEGORISED"),
        ("categories", "sortOrder", 1.5),
        ("categories", "sortOrder", 2**53),
    ],
)
def test_invalid_value_is_reported_for_its_field(device, collection, field_name, value):
    response = put_record(device, collection, **{field_name: value})

    assert get_error(response) == (400, "invalid_request")
    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(json.dumps(build_location(name="\ud83c")), id="lone surrogate"),
        pytest.param(json.dumps(build_location(latitude=float("nan"))), id="NaN"),
        pytest.param("[" * 50_000 + "]" * 50_000, id="deep nesting"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        "",
        "{",
        "null",
        "[]",
    ],
)
def test_malformed_body_is_a_bad_request(device, content):
    response = device.put(
        f"/locations/{generate_id()}", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (400, "invalid_request")
