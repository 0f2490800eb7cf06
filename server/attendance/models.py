from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from accounts.models import User
from core.models import LastWriteWinsModel
from timetables.models import Slot, Subject


class AttendanceStatus(models.TextChoices):
    PRESENT = "present"
    ABSENT = "absent"
    CANCELLED = "cancelled"


class AttendanceRecord(models.Model):
    """Keeps its own subject and times, so timetable edits never change history. A null status is a tombstone."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="attendance_records", db_index=False)
    slot = models.ForeignKey(Slot, on_delete=models.CASCADE, related_name="+")
    date = models.DateField()
    subject = models.ForeignKey(Subject, on_delete=models.CASCADE, related_name="+")
    start = models.TimeField()
    end = models.TimeField()
    status = models.CharField(max_length=10, choices=AttendanceStatus, null=True)
    logged_at = models.DateTimeField()
    # The value of `User.record_revision` when this row was last written.
    revision = models.PositiveIntegerField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "slot", "date"], name="unique_attendance_record")]
        indexes = [models.Index(fields=["user", "revision"], name="record_user_revision")]

    def __str__(self) -> str:
        return f"{self.date} {self.start}: {self.status}"


class SubjectPreference(LastWriteWinsModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="subject_preferences", db_index=False)
    subject = models.ForeignKey(Subject, on_delete=models.CASCADE, related_name="+")
    lead_min = models.PositiveSmallIntegerField(null=True)
    is_muted = models.BooleanField(default=False)
    is_hidden = models.BooleanField(default=False)
    # The fields of `AttendanceBaselineSerializer`, which win or lose a write together.
    baseline = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "subject"], name="unique_subject_preference")]
