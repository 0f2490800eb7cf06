from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from accounts.models import User


class Command(BaseCommand):
    help = "Makes every phone fetch a snapshot. Run it after restoring a backup, which rewinds the revision counters."

    def handle(self, *args: object, **options: object) -> None:
        user_count = User.objects.update(sync_epoch=RandomUUID())
        self.stdout.write(f"Reset the sync cursors of {user_count} users.")
