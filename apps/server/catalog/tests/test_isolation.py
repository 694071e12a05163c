"""Every catalog route as another account, which must not read, change or detect a record."""

from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    get_error,
    list_entries,
    pull_page,
    put_photo,
    put_record,
    update_record,
)
from tests.support.builders import build_image, generate_id


def test_pull_is_unaffected_by_another_account(device, other_account_device):
    expected_page = pull_page(other_account_device)

    create_location_with_cover(device)

    assert pull_page(other_account_device) == expected_page


def test_page_holds_no_entry_of_another_account(device, other_account_device):
    create_location_with_cover(device)
    create_record(device, "categories")
    delete_record(device, "locations", create_record(device, "locations"))
    own_location = create_record(other_account_device, "locations")

    assert list_entries(pull_page(other_account_device)) == [own_location]


def test_put_does_not_detect_the_id_of_another_account(device, other_account_device, collection):
    record = create_record(device, collection)

    assert put_record(other_account_device, collection, record["id"]).status_code == 200


def test_put_does_not_detect_a_foreign_tombstone(device, other_account_device, collection):
    record = create_record(device, collection)
    delete_record(device, collection, record).raise_for_status()

    assert put_record(other_account_device, collection, record["id"]).status_code == 200


def test_put_does_not_detect_a_foreign_category_name(device, other_account_device):
    create_record(device, "categories", name="France")

    assert put_record(other_account_device, "categories", name="France").status_code == 200


def test_put_does_not_change_another_account(device, other_account_device, collection):
    record = create_record(device, collection)

    update_record(other_account_device, collection, record, name="Changed").raise_for_status()

    assert list_entries(pull_page(device)) == [record]


def test_delete_does_not_change_another_account(device, other_account_device, collection):
    record = create_record(device, collection)

    delete_record(other_account_device, collection, record).raise_for_status()

    assert list_entries(pull_page(device)) == [record]


def test_foreign_photo_reads_like_an_unknown_one(device, other_account_device):
    photo_id = create_location_with_cover(device)["coverPhotoId"]

    foreign_response = other_account_device.get(f"/photos/{photo_id}")
    unknown_response = other_account_device.get(f"/photos/{generate_id()}")

    assert (foreign_response.status_code, foreign_response.text) == (404, unknown_response.text)


def test_upload_cannot_supply_the_cover_of_another_account(device, other_account_device):
    photo_id = create_record(device, "locations", coverPhotoId=generate_id())["coverPhotoId"]

    assert get_error(put_photo(other_account_device, photo_id)) == (404, "not_found")


def test_naming_a_foreign_photo_as_cover_grants_no_access(device, other_account_device):
    photo_id = create_location_with_cover(device)["coverPhotoId"]

    create_record(other_account_device, "locations", coverPhotoId=photo_id)

    assert other_account_device.get(f"/photos/{photo_id}").status_code == 404


def test_same_photo_id_in_another_account_leaves_the_photo_intact(device, other_account_device):
    content = build_image()
    photo_id = create_location_with_cover(device, content)["coverPhotoId"]

    location = create_record(other_account_device, "locations", coverPhotoId=photo_id)
    put_photo(other_account_device, photo_id).raise_for_status()
    delete_record(other_account_device, "locations", location).raise_for_status()

    assert device.get(f"/photos/{photo_id}").content == content
