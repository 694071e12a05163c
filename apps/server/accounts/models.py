import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

MAX_FAILED_ATTEMPTS = 5


class Account(AbstractBaseUser):
    """The owner of one catalog. Its row lock serializes the catalog's writes."""

    public_id = models.UUIDField(unique=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    latest_revision = models.PositiveBigIntegerField(default=0)

    objects = BaseUserManager["Account"]()

    USERNAME_FIELD = "email"


class SignInChallenge(models.Model):
    """The current code and the failed attempts of an address, which may have no account yet."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    last_failed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="challenge_failed_attempt_limit",
                condition=models.Q(failed_attempt_count__lte=MAX_FAILED_ATTEMPTS),
            )
        ]

    def __str__(self) -> str:
        return f"SignInChallenge {self.pk}"
