import pytest

from catalog import feed
from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    list_entries,
    pull_all_pages,
    pull_page,
    update_record,
)

EMPTY_LISTS = {"categories": [], "locations": [], "photos": [], "deletions": []}


@pytest.fixture(autouse=True)
def set_page_size_to_three(monkeypatch):
    monkeypatch.setattr(feed, "PAGE_SIZE", 3)


def create_entry_of_each_kind(device):
    create_location_with_cover(device)
    create_record(device, "categories")
    delete_record(device, "locations", create_record(device, "locations")).raise_for_status()


def create_locations(device, count):
    return [create_record(device, "locations") for _ in range(count)]


def test_new_account_has_an_empty_feed(device):
    assert pull_page(device) == {**EMPTY_LISTS, "cursor": 0, "hasMore": False}


def test_pull_from_the_latest_cursor_is_empty(device):
    cursor = create_record(device, "locations")["revision"]

    assert pull_page(device, cursor) == {**EMPTY_LISTS, "cursor": cursor, "hasMore": False}


def test_pull_returns_only_revisions_above_since(device):
    first, second = create_locations(device, 2)

    assert pull_page(device, first["revision"])["locations"] == [second]


def test_records_are_ordered_by_revision(device):
    first, second = create_locations(device, 2)
    updated_first = update_record(device, "locations", first).json()

    assert pull_page(device)["locations"] == [second, updated_first]


def test_page_size_counts_all_kinds_together(device):
    create_entry_of_each_kind(device)
    create_entry_of_each_kind(device)

    assert [len(list_entries(page)) for page in pull_all_pages(device)] == [3, 3, 2]


def test_cursor_is_the_highest_revision_of_the_page(device):
    create_entry_of_each_kind(device)

    page = pull_page(device)

    assert page["cursor"] == max(entry["revision"] for entry in list_entries(page))


def test_exactly_full_page_has_no_more(device):
    create_locations(device, 3)

    assert pull_page(device)["hasMore"] is False


def test_record_edited_between_pages_arrives_again(device):
    locations = create_locations(device, 4)
    cursor = pull_page(device)["cursor"]

    edited_location = update_record(device, "locations", locations[0]).json()

    assert pull_page(device, cursor)["locations"] == [locations[3], edited_location]


def test_write_during_a_pull_is_left_for_the_next_pull(device, account):
    create_record(device, "categories")
    account.refresh_from_db()
    location = create_record(device, "locations")

    page = feed.read_sync_page(account, since=0)

    assert page["locations"] == []
    assert pull_page(device, page["cursor"])["locations"] == [location]


def test_empty_pull_makes_one_query(device, django_assert_num_queries):
    cursor = create_record(device, "locations")["revision"]

    with django_assert_num_queries(1):
        pull_page(device, cursor)


@pytest.mark.parametrize("location_count", [1, 10])
def test_page_of_one_kind_makes_three_queries(device, django_assert_num_queries, location_count):
    create_locations(device, location_count)

    with django_assert_num_queries(3):
        pull_page(device)


@pytest.mark.parametrize("query", ["", "since=", "since=-1", "since=1.5", f"since={2**63}"])
def test_pull_rejects_an_invalid_since(device, query):
    assert list(device.get(f"/sync?{query}").json()["fieldErrors"]) == ["since"]
