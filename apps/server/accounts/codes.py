"""One-time sign-in codes and the lockout after incorrect ones."""

import secrets
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.errors import AddressLockedError, CodeExpiredError, CodeIncorrectError
from accounts.models import MAX_FAILED_ATTEMPTS, SignInChallenge

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
# Also how long failed attempts are remembered, so waiting between guesses gains nothing.
LOCK_DURATION = timedelta(minutes=15)


def issue_code(email: str) -> str:
    """Replace the code of `email` and return the new one. Failed attempts still count."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    SignInChallenge.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    return code


def redeem_code(email: str, code: str) -> None:
    """Consume the code of `email`, or raise the reason why `code` is not accepted."""
    with transaction.atomic():
        challenge = SignInChallenge.objects.select_for_update().filter(email=email).first()
        if challenge is None:
            raise CodeExpiredError
        now = timezone.now()
        raise_if_locked(challenge, now)
        if challenge.expires_at <= now:
            raise CodeExpiredError
        if secrets.compare_digest(challenge.code_hash, hash_code(email, code)):
            challenge.delete()
            return
        record_failed_attempt(challenge, now)

    # Raised outside the transaction, which would otherwise roll the failed attempt back.
    raise_if_locked(challenge, now)
    raise CodeIncorrectError


def require_unlocked_address(email: str) -> None:
    if challenge := SignInChallenge.objects.filter(email=email).first():
        raise_if_locked(challenge, timezone.now())


def get_expired_challenges() -> QuerySet[SignInChallenge]:
    """Return the challenges that hold neither a valid code nor a recent failed attempt."""
    now = timezone.now()
    return SignInChallenge.objects.filter(expires_at__lte=now).exclude(
        last_failed_at__gt=now - LOCK_DURATION
    )


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits is reversed in a second.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def raise_if_locked(challenge: SignInChallenge, now: datetime) -> None:
    remaining_time = get_time_until_reset(challenge, now)
    if challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS and remaining_time:
        raise AddressLockedError(remaining_time)


def record_failed_attempt(challenge: SignInChallenge, now: datetime) -> None:
    if not get_time_until_reset(challenge, now):
        challenge.failed_attempt_count = 0
    challenge.failed_attempt_count += 1
    challenge.last_failed_at = now
    challenge.save(update_fields=["failed_attempt_count", "last_failed_at"])


def get_time_until_reset(challenge: SignInChallenge, now: datetime) -> timedelta:
    """Return how much longer the failed attempts count; zero once they no longer do."""
    if challenge.last_failed_at is None:
        return timedelta()
    return max(challenge.last_failed_at + LOCK_DURATION - now, timedelta())
