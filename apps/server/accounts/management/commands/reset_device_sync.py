from typing import Any

from django.core.management.base import BaseCommand

from accounts.models import Account
from accounts.services import reset_device_sync


class Command(BaseCommand):
    help = (
        "Run after restoring a backup. Signs every device out and changes every accountId, "
        "so that devices upload the records that are newer than the backup."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for account in Account.objects.iterator():
            reset_device_sync(account)
        self.stdout.write(f"Accounts reset: {Account.objects.count()}")
