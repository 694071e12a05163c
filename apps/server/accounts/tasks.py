from datetime import timedelta

from celery import shared_task
from celery.contrib.django.task import DjangoTask
from django.core.mail import send_mail
from django.db import OperationalError
from django.template.loader import render_to_string

from accounts.codes import CODE_LIFETIME, get_expired_challenges, issue_code


class MailDeliveryError(Exception):
    pass


@shared_task(
    base=DjangoTask,
    autoretry_for=(MailDeliveryError, OperationalError),
    retry_backoff=2,
    max_retries=7,
    expires=CODE_LIFETIME.seconds,
)
def send_sign_in_code(email: str) -> None:
    # Issued here, so that the broker never holds a code and the newest mail has the valid one.
    code = issue_code(email)
    body = render_to_string(
        "accounts/sign_in_code.txt",
        {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
    )
    try:
        send_mail(f"{code} is your Pinfold sign-in code", body, None, [email])
    except (OSError, ValueError) as error:
        # Celery logs the message of the exception, which can quote the address or the mail.
        raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None


@shared_task
def delete_expired_challenges() -> None:
    get_expired_challenges().delete()
