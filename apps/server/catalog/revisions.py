import time

from accounts.models import Account
from accounts.notices import send_cursor_on_commit
from accounts.services import lock_account


def allocate_revision(account: Account) -> int:
    """Return the next revision of `account`, and announce it if the transaction commits.

    The account's row stays locked until then, so revisions commit in ascending order.
    """
    account_row = Account.objects.filter(pk=account.pk)
    revision = time.time_ns() // 1000
    if not account_row.filter(latest_revision__lt=revision).update(latest_revision=revision):
        # The clock went back, or a parallel write with a later time got the lock first.
        revision = lock_account(account).latest_revision + 1
        account_row.update(latest_revision=revision)
    send_cursor_on_commit(account, revision)
    return revision
