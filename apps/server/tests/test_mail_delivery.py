from tests.support.api import request_code, verify_code


def test_worker_delivers_a_valid_code_by_smtp(stack, live_device, account):
    request_code(live_device, account.email).raise_for_status()

    code = stack.inbox.wait_for_code(account.email)

    assert verify_code(live_device, account.email, code).status_code == 200


def test_worker_retries_after_an_smtp_error(stack, live_device, account):
    stack.inbox.reject_next_mail(account.email)
    request_code(live_device, account.email).raise_for_status()

    code = stack.inbox.wait_for_code(account.email)

    assert account.email in stack.inbox.rejected_code_by_recipient
    assert verify_code(live_device, account.email, code).status_code == 200
