from datetime import timedelta

import pytest

from accounts.models import SignInChallenge
from accounts.tasks import delete_expired_challenges
from tests.support.api import get_error, request_code, verify_code
from tests.support.builders import EMAIL
from tests.support.codes import get_incorrect_code, receive_code

LOCKED = (429, "address_locked")
INCORRECT = (400, "code_incorrect")

pytestmark = pytest.mark.usefixtures("advance_clock")


def fail_attempts(device, attempt_count, code=None):
    incorrect_code = get_incorrect_code(code or receive_code(device, EMAIL))
    return [get_error(verify_code(device, EMAIL, incorrect_code)) for _ in range(attempt_count)]


def test_fifth_incorrect_code_locks_the_address(anonymous_device):
    assert fail_attempts(anonymous_device, 5) == [INCORRECT] * 4 + [LOCKED]


def test_correct_code_is_accepted_after_four_failures(anonymous_device):
    code = receive_code(anonymous_device, EMAIL)
    fail_attempts(anonymous_device, 4, code)

    assert verify_code(anonymous_device, EMAIL, code).status_code == 200


def test_locked_address_rejects_the_correct_code(anonymous_device):
    code = receive_code(anonymous_device, EMAIL)
    fail_attempts(anonymous_device, 5, code)

    assert get_error(verify_code(anonymous_device, EMAIL, code)) == LOCKED


def test_locked_address_gets_no_new_code(anonymous_device):
    fail_attempts(anonymous_device, 5)

    assert get_error(request_code(anonymous_device, EMAIL)) == LOCKED


def test_new_code_does_not_reset_the_count(anonymous_device):
    fail_attempts(anonymous_device, 4)

    assert fail_attempts(anonymous_device, 1, receive_code(anonymous_device, EMAIL)) == [LOCKED]


def test_retry_after_is_the_remaining_lock_time(anonymous_device, advance_clock):
    fail_attempts(anonymous_device, 5)
    advance_clock(timedelta(minutes=14))

    assert verify_code(anonymous_device, EMAIL, "000000").headers["Retry-After"] == "60"


def test_count_restarts_after_fifteen_minutes(anonymous_device, advance_clock):
    fail_attempts(anonymous_device, 5)
    advance_clock(timedelta(minutes=15))

    assert fail_attempts(anonymous_device, 5) == [INCORRECT] * 4 + [LOCKED]


def test_lock_does_not_affect_another_address(anonymous_device):
    fail_attempts(anonymous_device, 5)
    code = receive_code(anonymous_device, "other@example.com")

    assert verify_code(anonymous_device, "other@example.com", code).status_code == 200


def test_cleanup_deletes_only_expired_codes(anonymous_device, advance_clock):
    receive_code(anonymous_device, "expired@example.com")
    advance_clock(timedelta(minutes=10))
    receive_code(anonymous_device, EMAIL)

    delete_expired_challenges()

    assert SignInChallenge.objects.get().email == EMAIL


def test_cleanup_does_not_end_a_lock(anonymous_device, advance_clock):
    fail_attempts(anonymous_device, 5)
    advance_clock(timedelta(minutes=11))

    delete_expired_challenges()

    assert get_error(request_code(anonymous_device, EMAIL)) == LOCKED


def test_cleanup_deletes_an_ended_lock(anonymous_device, advance_clock):
    fail_attempts(anonymous_device, 5)
    advance_clock(timedelta(minutes=15))

    delete_expired_challenges()

    assert not SignInChallenge.objects.exists()


def test_cleanup_is_scheduled(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert delete_expired_challenges.name in task_names
