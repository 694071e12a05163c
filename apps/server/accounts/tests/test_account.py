import pytest
from django.apps import apps
from django.core.management import call_command
from rest_framework.exceptions import AuthenticationFailed

from accounts.services import lock_account
from tests.support.api import (
    create_location_with_cover,
    create_record,
    delete_record,
    get_error,
    pull_page,
    verify_code,
)
from tests.support.codes import receive_code


def sign_in_again(device, account):
    session = verify_code(device, account.email, receive_code(device, account.email)).json()
    device.headers["Authorization"] = f"Bearer {session['token']}"
    return session


def count_rows_by_model():
    return {
        model.__name__: model.objects.count()
        for app_label in ("accounts", "authtoken", "catalog")
        for model in apps.get_app_config(app_label).get_models()
    }


def test_revoking_the_token_signs_every_device_out(device, create_device, account):
    second_device = create_device(account)

    assert device.delete("/auth/token").status_code == 204
    assert get_error(second_device.get("/sync?since=0")) == (401, "unauthorized")


def test_revoking_the_token_keeps_the_catalog(device, account):
    location = create_record(device, "locations")
    device.delete("/auth/token").raise_for_status()

    sign_in_again(device, account)

    assert pull_page(device)["locations"] == [location]


def test_revoking_the_token_leaves_other_accounts_signed_in(device, other_account_device):
    other_account_device.delete("/auth/token").raise_for_status()

    assert device.get("/sync?since=0").status_code == 200


def test_account_deletion_removes_every_row(device, account):
    create_location_with_cover(device)
    create_record(device, "categories")
    delete_record(device, "locations", create_record(device, "locations"))
    receive_code(device, account.email)
    assert all(count_rows_by_model().values())

    assert device.delete("/account").status_code == 204
    assert not any(count_rows_by_model().values())


def test_account_deletion_removes_every_file(device, list_media_files):
    create_location_with_cover(device)
    create_location_with_cover(device)

    device.delete("/account").raise_for_status()

    assert list_media_files() == []


def test_account_deletion_leaves_other_accounts_intact(device, other_account_device):
    location = create_location_with_cover(device)
    expected_page = pull_page(device)

    other_account_device.delete("/account").raise_for_status()

    assert pull_page(device) == expected_page
    assert device.get(f"/photos/{location['coverPhotoId']}").status_code == 200


def test_sign_in_after_deletion_creates_a_different_account(device, account):
    device.delete("/account").raise_for_status()

    assert sign_in_again(device, account)["accountId"] != str(account.public_id)


def test_write_that_authenticated_before_the_deletion_is_unauthorized(device, account):
    device.delete("/account").raise_for_status()

    with pytest.raises(AuthenticationFailed):
        lock_account(account)


def test_reset_device_sync_signs_devices_out(device):
    call_command("reset_device_sync")

    assert device.get("/sync?since=0").status_code == 401


def test_reset_device_sync_changes_the_account_id(device, account):
    call_command("reset_device_sync")

    assert sign_in_again(device, account)["accountId"] != str(account.public_id)


def test_reset_device_sync_keeps_the_catalog(device, account):
    location = create_record(device, "locations")

    call_command("reset_device_sync")
    sign_in_again(device, account)

    assert pull_page(device)["locations"] == [location]
