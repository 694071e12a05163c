"""The rule that PUT and DELETE share, for locations and categories."""

import time

import pytest

from tests.support.api import (
    create_record,
    delete_record,
    get_error,
    pull_page,
    put_record,
    update_record,
)
from tests.support.builders import DEVICE_ID, OTHER_DEVICE_ID, TIMESTAMP, generate_id

EARLIER_TIMESTAMP = "2020-01-01T00:00:00.000Z"
LATER_TIMESTAMP = "2030-01-01T00:00:00.000Z"
RECORD_TYPE_BY_COLLECTION = {"locations": "location", "categories": "category"}


@pytest.fixture
def record(device, collection):
    return create_record(device, collection)


@pytest.fixture
def tombstone(device, collection, record):
    delete_record(device, collection, record).raise_for_status()
    return pull_page(device)["deletions"][0]


@pytest.fixture(params=[update_record, delete_record])
def write_record(request):
    return request.param


def test_put_of_an_unknown_id_writes_whatever_the_base_revision(device, collection):
    assert put_record(device, collection, baseRevision=123).status_code == 200


def test_put_on_the_stored_revision_replaces_the_record(device, collection, record):
    update_record(device, collection, record, name="Renamed").raise_for_status()

    assert [entry["name"] for entry in pull_page(device)[collection]] == ["Renamed"]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"baseRevision": None}, id="no base revision"),
        pytest.param({"baseRevision": 1}, id="lower base revision"),
        pytest.param({"baseRevision": 2**53 - 1}, id="higher base revision"),
        pytest.param({"updatedAt": TIMESTAMP}, id="equal updatedAt"),
        pytest.param({"updatedAt": EARLIER_TIMESTAMP}, id="earlier updatedAt"),
        pytest.param({"updatedAt": "2026-05-01T10:00:00.0009Z"}, id="same millisecond"),
    ],
)
def test_write_conflicts_with_current_record(device, collection, record, write_record, overrides):
    response = write_record(device, collection, record, **overrides)

    assert get_error(response) == (409, "conflict")
    assert response.json()["currentRecord"] == record


def test_conflict_changes_nothing(device, collection, record, write_record):
    expected_page = pull_page(device)

    write_record(device, collection, record, baseRevision=None)

    assert pull_page(device) == expected_page


def test_delete_leaves_only_a_tombstone(device, collection, record):
    assert delete_record(device, collection, record, updatedAt=LATER_TIMESTAMP).status_code == 204

    page = pull_page(device)
    assert page[collection] == []
    assert page["deletions"] == [
        {
            "recordType": RECORD_TYPE_BY_COLLECTION[collection],
            "id": record["id"],
            "deletedAt": LATER_TIMESTAMP,
            "revision": page["cursor"],
            "updatedAt": LATER_TIMESTAMP,
            "deviceId": DEVICE_ID,
            "updatedAtByDevice": {DEVICE_ID: LATER_TIMESTAMP},
        }
    ]


def test_delete_of_an_unknown_id_writes_a_tombstone(device, collection):
    record = {"id": generate_id(), "updatedAt": TIMESTAMP, "revision": None}

    delete_record(device, collection, record).raise_for_status()

    assert [deletion["id"] for deletion in pull_page(device)["deletions"]] == [record["id"]]


def test_stale_write_conflicts_with_tombstone(device, collection, record, tombstone, write_record):
    response = write_record(device, collection, record, updatedAt=LATER_TIMESTAMP)

    assert response.json()["currentRecord"] == tombstone


def test_put_on_the_revision_of_a_tombstone_restores_the_record(device, collection, tombstone):
    restored_record = update_record(device, collection, tombstone).json()

    page = pull_page(device)
    assert (page[collection], page["deletions"]) == ([restored_record], [])


def test_delete_on_the_revision_of_a_tombstone_replaces_it(device, collection, tombstone):
    delete_record(device, collection, tombstone, updatedAt=LATER_TIMESTAMP).raise_for_status()

    assert [entry["deletedAt"] for entry in pull_page(device)["deletions"]] == [LATER_TIMESTAMP]


def test_write_keeps_the_last_timestamp_of_each_device(device, collection, record, write_record):
    write_record(device, collection, record, deviceId=OTHER_DEVICE_ID, updatedAt=LATER_TIMESTAMP)

    page = pull_page(device)
    [entry] = page[collection] + page["deletions"]
    assert entry["updatedAtByDevice"] == {DEVICE_ID: TIMESTAMP, OTHER_DEVICE_ID: LATER_TIMESTAMP}


def test_delete_requires_updated_at_and_device_id(device, collection, record):
    response = device.delete(f"/{collection}/{record['id']}")

    assert set(response.json()["fieldErrors"]) == {"updatedAt", "deviceId"}


def test_location_tombstone_does_not_affect_a_category_with_the_same_id(device):
    location = create_record(device, "locations")
    delete_record(device, "locations", location).raise_for_status()

    assert put_record(device, "categories", location["id"]).status_code == 200


def test_location_edit_makes_four_queries_in_one_transaction(device, django_assert_num_queries):
    location = create_record(device, "locations")
    savepoint_query_count = 2

    with django_assert_num_queries(4 + savepoint_query_count):
        update_record(device, "locations", location)


def test_revision_is_server_time_in_microseconds(device, monkeypatch):
    monkeypatch.setattr(time, "time_ns", lambda: 1_800_000_000_123_456_789)

    assert create_record(device, "locations")["revision"] == 1_800_000_000_123_456


def test_revision_increases_when_the_server_clock_goes_back(device, monkeypatch):
    first_revision = create_record(device, "locations")["revision"]
    monkeypatch.setattr(time, "time_ns", lambda: 0)

    assert create_record(device, "categories")["revision"] == first_revision + 1
