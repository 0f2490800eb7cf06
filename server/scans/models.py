from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import UuidModel
from timetables.models import OwnerType

IMAGE_DIRECTORY = "scans"
# Counted from the upload, so it includes time in the queue.
SCAN_TIMEOUT = timedelta(seconds=60)


class ScanStatus(models.TextChoices):
    UPLOADING = "uploading"
    ANALYSING = "analysing"
    REVIEW = "review"
    SAVED = "saved"
    FAILED = "failed"


class ScanError(models.TextChoices):
    UNREADABLE = "unreadable"
    TIMEOUT = "timeout"
    INTERNAL = "internal"


class ScanJob(UuidModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="scan_jobs")
    image = models.FileField(upload_to=IMAGE_DIRECTORY)
    target = models.CharField(max_length=10, choices=OwnerType)
    status = models.CharField(max_length=10, choices=ScanStatus, default=ScanStatus.ANALYSING)
    result_json = models.JSONField(null=True)
    error = models.CharField(max_length=10, choices=ScanError, null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    @property
    def is_overdue(self) -> bool:
        return timezone.now() >= self.created_at + SCAN_TIMEOUT

    def finish(self, status: ScanStatus, *, error: ScanError | None = None, result_json: object = None) -> None:
        """Stores the outcome, unless the job has already finished or been deleted."""
        unfinished_job = ScanJob.objects.filter(id=self.id, status=ScanStatus.ANALYSING)
        unfinished_job.update(status=status, error=error, result_json=result_json)
