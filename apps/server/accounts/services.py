import uuid

from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed

from accounts.codes import redeem_code, require_unlocked_address
from accounts.models import Account, SignInChallenge
from accounts.notices import close_sockets_on_commit
from accounts.tasks import send_sign_in_code
from core.rate_limits import enforce_rate_limit


def request_code(email: str, client_identity: str) -> None:
    enforce_rate_limit("code_per_client", client_identity)
    require_unlocked_address(email)
    enforce_rate_limit("code_per_address", email)
    send_sign_in_code.delay_on_commit(email)


def sign_in(email: str, code: str) -> Token:
    """Return the token of the account of `email`. The first sign-in creates the account."""
    redeem_code(email, code)
    with transaction.atomic():
        account, _ = Account.objects.select_for_update().get_or_create(
            email=email, defaults={"password": make_password(None)}
        )
        token, _ = Token.objects.get_or_create(user=account)
    return token


def lock_account(account: Account) -> Account:
    """Lock the row of `account` until the transaction ends, and return its current values."""
    try:
        return Account.objects.select_for_update().get(pk=account.pk)
    except Account.DoesNotExist:
        raise AuthenticationFailed("The account was deleted.") from None


@transaction.atomic
def revoke_token(account: Account) -> None:
    Token.objects.filter(user=account).delete()
    close_sockets_on_commit(account)


@transaction.atomic
def delete_account(account: Account) -> None:
    # The lock keeps a parallel write from adding a row that the cascade has already passed.
    lock_account(account).delete()
    SignInChallenge.objects.filter(email=account.email).delete()
    close_sockets_on_commit(account)


@transaction.atomic
def reset_device_sync(account: Account) -> None:
    """Sign the devices out and change accountId, so that each uploads its whole catalog again."""
    Token.objects.filter(user=account).delete()
    Account.objects.filter(pk=account.pk).update(public_id=uuid.uuid4())
