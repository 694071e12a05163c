"""The test vectors that the app's field rules also pass."""

import json

import pytest

from tests.settings import REPOSITORY_ROOT
from tests.support.api import create_record, put_record

VECTORS = json.loads((REPOSITORY_ROOT / "test/fixtures/field-rules.json").read_text("utf-8"))
COLLECTION_BY_RECORD_TYPE = {"location": "locations", "category": "categories"}


def parametrize_values(is_valid):
    cases = []
    for vector in VECTORS["values"]:
        if vector["isValid"] == is_valid:
            record_type, field_name = vector["field"].split(".")
            collection = COLLECTION_BY_RECORD_TYPE[record_type]
            value = vector.get("prefix", "") + vector["value"] * vector.get("repeatCount", 1)
            case_id = f"{vector['field']}: {vector['description']}"
            cases.append(pytest.param(collection, field_name, value, id=case_id))
    return pytest.mark.parametrize(("collection", "field_name", "value"), cases)


@parametrize_values(is_valid=True)
def test_valid_value_is_stored_unchanged(device, collection, field_name, value):
    assert create_record(device, collection, **{field_name: value})[field_name] == value


@parametrize_values(is_valid=False)
def test_invalid_value_is_reported_for_its_field(device, collection, field_name, value):
    response = put_record(device, collection, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("vector", VECTORS["categoryNames"], ids=lambda vector: vector["first"])
def test_category_names_compare_as_in_the_app(device, vector):
    create_record(device, "categories", name=vector["first"])

    response = put_record(device, "categories", name=vector["second"])

    assert response.status_code == (409 if vector["isSameName"] else 200)
