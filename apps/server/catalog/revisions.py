import time

from accounts.models import Account
from accounts.notices import send_cursor_on_commit
from accounts.services import lock_account


def allocate_revision(account: Account) -> int:
    """Return the next revision of `account`, and announce it if the transaction commits.

    The account's row stays locked until then, so revisions commit in ascending order.
    """
    locked_account = lock_account(account)
    revision = max(time.time_ns() // 1000, locked_account.latest_revision + 1)
    locked_account.latest_revision = revision
    locked_account.save(update_fields=["latest_revision"])
    send_cursor_on_commit(account, revision)
    return revision
