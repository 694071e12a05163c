from datetime import timedelta

import pytest

from accounts.models import Account, SignInChallenge
from tests.support.api import get_error, request_code, verify_code
from tests.support.builders import EMAIL
from tests.support.codes import get_incorrect_code, receive_code


def sign_in(device, email=EMAIL):
    return verify_code(device, email, receive_code(device, email)).raise_for_status().json()


def test_first_sign_in_creates_the_account(anonymous_device):
    session = sign_in(anonymous_device)

    account = Account.objects.get()
    assert session == {
        "token": account.auth_token.key,
        "accountId": str(account.public_id),
        "email": EMAIL,
    }


def test_second_sign_in_returns_the_same_session(anonymous_device):
    assert sign_in(anonymous_device) == sign_in(anonymous_device)


def test_token_authenticates_as_bearer(anonymous_device):
    headers = {"Authorization": f"Bearer {sign_in(anonymous_device)['token']}"}

    assert anonymous_device.get("/sync?since=0", headers=headers).status_code == 200


def test_sign_in_ignores_a_revoked_token_in_the_header(anonymous_device):
    anonymous_device.headers["Authorization"] = "Bearer revoked"

    assert sign_in(anonymous_device)["email"] == EMAIL


def test_address_ignores_case_and_surrounding_whitespace(anonymous_device):
    code = receive_code(anonymous_device, "  Owner@Example.COM")

    response = verify_code(anonymous_device, "OWNER@example.com\u00a0", code)

    assert response.json()["email"] == EMAIL


def test_code_request_creates_no_account(anonymous_device):
    receive_code(anonymous_device, EMAIL)

    assert not Account.objects.exists()


def test_code_request_answers_alike_for_new_and_known_addresses(anonymous_device, account):
    responses = [request_code(anonymous_device, email) for email in (account.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_code_is_mailed_to_the_address(anonymous_device, mailoutbox):
    code = receive_code(anonymous_device, EMAIL)

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([EMAIL], f"{code} is your Pinfold sign-in code")


@pytest.mark.parametrize(
    "email", ["", "owner", "a@example.com\nBcc: b@example.com", f"{'a' * 250}@example.com", None]
)
def test_code_request_rejects_a_malformed_address(anonymous_device, email):
    assert list(request_code(anonymous_device, email).json()["fieldErrors"]) == ["email"]


def test_codes_differ_between_requests(anonymous_device):
    assert len({receive_code(anonymous_device, EMAIL) for _ in range(4)}) > 1


def test_code_keeps_leading_zeros(anonymous_device, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 42)

    assert receive_code(anonymous_device, EMAIL) == "000042"


def test_code_is_not_stored_in_plain_text(anonymous_device):
    code = receive_code(anonymous_device, EMAIL)

    assert code not in SignInChallenge.objects.values_list().get()


def test_code_hash_depends_on_the_secret_key(anonymous_device, settings):
    code = receive_code(anonymous_device, EMAIL)
    settings.SECRET_KEY = "another key"

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == (400, "code_incorrect")


def test_incorrect_code_is_rejected(anonymous_device):
    code = get_incorrect_code(receive_code(anonymous_device, EMAIL))

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == (400, "code_incorrect")


def test_code_works_once(anonymous_device):
    code = receive_code(anonymous_device, EMAIL)
    verify_code(anonymous_device, EMAIL, code).raise_for_status()

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == (400, "code_expired")


def test_code_is_rejected_for_another_address(anonymous_device):
    code = receive_code(anonymous_device, "other@example.com")

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == (400, "code_expired")


def test_new_code_replaces_the_previous_one(anonymous_device, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    first_code = receive_code(anonymous_device, EMAIL)
    receive_code(anonymous_device, EMAIL)

    assert get_error(verify_code(anonymous_device, EMAIL, first_code)) == (400, "code_incorrect")


def test_code_is_valid_just_before_ten_minutes(anonymous_device, advance_clock):
    code = receive_code(anonymous_device, EMAIL)
    advance_clock(timedelta(minutes=9, seconds=59))

    assert verify_code(anonymous_device, EMAIL, code).status_code == 200


def test_code_expires_after_ten_minutes(anonymous_device, advance_clock):
    code = receive_code(anonymous_device, EMAIL)
    advance_clock(timedelta(minutes=10))

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == (400, "code_expired")


def test_code_ignores_whitespace(anonymous_device):
    code = receive_code(anonymous_device, EMAIL)

    assert verify_code(anonymous_device, EMAIL, f" {code[:3]} {code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", " ", 123456])
def test_verify_rejects_a_malformed_code(anonymous_device, code):
    assert list(verify_code(anonymous_device, EMAIL, code).json()["fieldErrors"]) == ["code"]
