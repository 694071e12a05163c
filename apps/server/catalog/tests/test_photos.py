import struct

import pytest
from django.core.files.storage import default_storage

from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    get_error,
    pull_page,
    put_photo,
    update_record,
)
from tests.support.builders import build_image, generate_id

PHOTO_ID = "33333333-3333-4333-8333-333333333333"
JPEG = build_image(640, 480)


@pytest.fixture
def location(device):
    return create_record(device, "locations", coverPhotoId=PHOTO_ID)


@pytest.fixture
def photo(device, location):
    return put_photo(device, PHOTO_ID, JPEG).raise_for_status().json()


def test_upload_returns_the_derived_record(location, photo, list_media_files, settings):
    [path] = list_media_files()

    assert photo == {
        "id": PHOTO_ID,
        "locationId": location["id"],
        "width": 640,
        "height": 480,
        "byteSize": len(JPEG),
        "remoteRecordName": path.relative_to(settings.MEDIA_ROOT).as_posix(),
        "revision": photo["revision"],
    }


def test_upload_follows_its_location_in_the_feed(device, location, photo):
    assert pull_page(device, location["revision"])["photos"] == [photo]


def test_download_returns_the_uploaded_bytes(device, photo):
    response = device.get(f"/photos/{PHOTO_ID}", headers={"Accept": "image/jpeg"})

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", JPEG)


def test_download_before_the_upload_is_not_found(device, location):
    assert get_error(device.get(f"/photos/{PHOTO_ID}")) == (404, "not_found")


def test_download_of_a_missing_file_is_not_found(device, photo):
    default_storage.delete(photo["remoteRecordName"])

    assert get_error(device.get(f"/photos/{PHOTO_ID}")) == (404, "not_found")


def test_upload_without_a_location_stores_nothing(device, list_media_files):
    assert get_error(put_photo(device, PHOTO_ID)) == (404, "not_found")
    assert list_media_files() == []


def test_upload_for_a_deleted_location_is_not_found(device, location):
    delete_record(device, "locations", location).raise_for_status()

    assert get_error(put_photo(device, PHOTO_ID)) == (404, "not_found")


def test_repeated_upload_changes_nothing(device, photo, list_media_files):
    assert put_photo(device, PHOTO_ID, JPEG).json() == photo
    assert (pull_page(device)["cursor"], len(list_media_files())) == (photo["revision"], 1)


def test_upload_of_other_bytes_keeps_the_stored_ones(device, photo):
    assert get_error(put_photo(device, PHOTO_ID, build_image())) == (409, "conflict")
    assert device.get(f"/photos/{PHOTO_ID}").content == JPEG


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image(2048, 8), id="2048 px wide"),
        pytest.param(build_image(1, 1), id="one pixel"),
        pytest.param(build_image(progressive=True), id="progressive"),
    ],
)
def test_upload_accepts_a_complete_jpeg(device, location, content):
    assert put_photo(device, PHOTO_ID, content).status_code == 200


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"plain text", id="text"),
        pytest.param(build_image(image_format="PNG"), id="PNG"),
        pytest.param(JPEG[:100], id="truncated header"),
        pytest.param(JPEG[:-200], id="truncated scan"),
        pytest.param(build_image(progressive=True)[:-200], id="truncated progressive scan"),
        pytest.param(build_image(2049, 8), id="too wide"),
        pytest.param(build_image(8, 2049), id="too tall"),
        pytest.param(
            JPEG.replace(struct.pack(">HH", 480, 640), struct.pack(">HH", 65000, 65000), 1),
            id="declares 4 gigapixels",
        ),
    ],
)
def test_upload_rejects_anything_else(device, location, content):
    assert get_error(put_photo(device, PHOTO_ID, content)) == (400, "invalid_photo")


def test_upload_rejects_another_content_type(device, location):
    response = put_photo(device, PHOTO_ID, content_type="image/png")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("cover_photo_id", [generate_id(), None], ids=["replaced", "removed"])
def test_changed_cover_is_deleted(device, location, photo, list_media_files, cover_photo_id):
    update_record(device, "locations", location, coverPhotoId=cover_photo_id).raise_for_status()

    assert (pull_page(device)["photos"], list_media_files()) == ([], [])


def test_cover_of_a_deleted_location_is_deleted(device, location, photo, list_media_files):
    delete_record(device, "locations", location).raise_for_status()

    assert (pull_page(device)["photos"], list_media_files()) == ([], [])


def test_edit_of_another_field_keeps_the_cover(device, location, photo):
    update_record(device, "locations", location, name="Renamed").raise_for_status()

    assert pull_page(device)["photos"] == [photo]


def test_conflicting_replacement_keeps_the_cover(device, location, photo):
    update_record(device, "locations", location, coverPhotoId=None, baseRevision=1)

    assert device.get(f"/photos/{PHOTO_ID}").content == JPEG


def test_shared_cover_moves_to_the_remaining_location(device, location, photo):
    other_location = create_record(device, "locations", coverPhotoId=PHOTO_ID)

    delete_record(device, "locations", location).raise_for_status()

    [moved_photo] = pull_page(device, other_location["revision"])["photos"]
    assert moved_photo["locationId"] == other_location["id"]


def test_storage_error_after_commit_does_not_fail_the_write(device, monkeypatch):
    location = create_location_with_cover(device)

    def raise_permission_error(name):
        raise PermissionError(name)

    monkeypatch.setattr(default_storage, "delete", raise_permission_error)

    assert delete_record(device, "locations", location).status_code == 204
