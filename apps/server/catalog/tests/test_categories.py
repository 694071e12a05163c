import pytest

from tests.support.api import (
    create_record,
    delete_record,
    get_error,
    pull_page,
    put_record,
    update_record,
)
from tests.support.builders import generate_id


@pytest.fixture
def category(device):
    return create_record(device, "categories", name="France")


def test_new_category_with_a_used_name_is_a_duplicate(device, category):
    response = put_record(device, "categories", name=" france ")

    assert get_error(response) == (409, "duplicate_name")
    assert response.json()["currentRecord"] == category


def test_rename_to_a_used_name_is_a_duplicate(device, category):
    other_category = create_record(device, "categories", name="Spain")

    response = update_record(device, "categories", other_category, name="FRANCE")

    assert get_error(response) == (409, "duplicate_name")


def test_conflict_takes_precedence_over_duplicate_name(device, category):
    other_category = create_record(device, "categories", name="Spain")

    response = update_record(device, "categories", other_category, name="France", baseRevision=1)

    assert get_error(response) == (409, "conflict")


def test_category_can_change_the_case_of_its_own_name(device, category):
    assert update_record(device, "categories", category, name="FRANCE").json()["name"] == "FRANCE"


def test_name_of_a_deleted_category_can_be_reused(device, category):
    delete_record(device, "categories", category).raise_for_status()

    assert put_record(device, "categories", name="France").status_code == 200


def test_name_that_nfkc_expands_is_stored(device):
    name = "\ufdfa" * 40

    assert create_record(device, "categories", name=name)["name"] == name


def test_deleting_a_category_writes_no_location(device, category):
    location = create_record(device, "locations", categoryId=category["id"])

    delete_record(device, "categories", category).raise_for_status()

    assert pull_page(device)["locations"] == [location]


def test_unknown_category_id_is_stored_as_sent(device):
    category_id = generate_id()

    assert create_record(device, "locations", categoryId=category_id)["categoryId"] == category_id
