from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from scans.models import ScanJob


@receiver(post_delete, sender=ScanJob)
def delete_scan_image(instance: ScanJob, **kwargs: object) -> None:
    # robust: `delete_expired_scans` removes the file later if the storage fails now.
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)
