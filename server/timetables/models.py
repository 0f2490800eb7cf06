from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from campuses.models import Section
from core.fields import MAX_NAME_LENGTH
from core.models import LastWriteWinsModel, UuidModel


class OwnerType(models.TextChoices):
    SECTION = "section"
    USER = "user"


class Timetable(UuidModel):
    """One term of a section's or a user's classes. An owner has one timetable that is not archived."""

    section = models.ForeignKey(Section, null=True, on_delete=models.PROTECT, related_name="timetables")
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="personal_timetables")
    # Counts saves. An edit names the version that it is based on.
    version = models.PositiveIntegerField(default=0)
    # Counts everything that followers must sync: saves, overrides, holidays, maintainers and renames.
    revision = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)
    term_start = models.DateField(null=True)
    term_end = models.DateField(null=True)
    archived_on = models.DateField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(section=None) ^ Q(user=None), name="timetable_has_one_owner"),
            models.UniqueConstraint(fields=["section"], condition=Q(archived_on=None), name="one_section_timetable"),
            models.UniqueConstraint(fields=["user"], condition=Q(archived_on=None), name="one_personal_timetable"),
        ]

    @property
    def owner_type(self) -> OwnerType:
        return OwnerType.SECTION if self.section_id else OwnerType.USER

    @property
    def owner_id(self) -> UUID | None:
        return self.section_id or self.user_id


class SubjectColour(models.TextChoices):
    GREEN = "green"
    BLUE = "blue"
    ORANGE = "orange"
    VIOLET = "violet"
    PINK = "pink"
    TEAL = "teal"
    AMBER = "amber"
    INDIGO = "indigo"
    RED = "red"
    SLATE = "slate"


class Subject(UuidModel):
    timetable = models.ForeignKey(Timetable, on_delete=models.CASCADE, related_name="subjects")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    code = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    colour = models.CharField(max_length=10, choices=SubjectColour)
    merged_into = models.ForeignKey("self", null=True, on_delete=models.CASCADE, related_name="+")

    class Meta:
        ordering = ["name", "id"]


class WeekParity(models.TextChoices):
    EVERY = "every"
    ODD = "odd"
    EVEN = "even"


class Slot(UuidModel):
    """A weekly class. It is retired through `valid_until` (exclusive) and never deleted, so records keep it."""

    timetable = models.ForeignKey(Timetable, on_delete=models.CASCADE, related_name="slots")
    subject = models.ForeignKey(Subject, on_delete=models.CASCADE, related_name="+")
    weekday = models.PositiveSmallIntegerField()
    start = models.TimeField()
    end = models.TimeField()
    room = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    teacher = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    group = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    valid_from = models.DateField(null=True)
    valid_until = models.DateField(null=True)
    week_parity = models.CharField(max_length=10, choices=WeekParity, default=WeekParity.EVERY)
    is_extra = models.BooleanField(default=False)

    class Meta:
        ordering = ["weekday", "start", "id"]
        constraints = [models.CheckConstraint(condition=Q(end__gt=F("start")), name="slot_ends_after_start")]


class SlotOverride(UuidModel):
    timetable = models.ForeignKey(Timetable, on_delete=models.CASCADE, related_name="slot_overrides")
    slot = models.ForeignKey(Slot, on_delete=models.CASCADE, related_name="+")
    date = models.DateField()
    is_cancelled = models.BooleanField()
    start = models.TimeField(null=True)
    end = models.TimeField(null=True)
    room = models.CharField(max_length=MAX_NAME_LENGTH, null=True)

    class Meta:
        ordering = ["date", "slot_id"]
        constraints = [models.UniqueConstraint(fields=["slot", "date"], name="unique_slot_override")]


class DayOverride(UuidModel):
    timetable = models.ForeignKey(Timetable, on_delete=models.CASCADE, related_name="day_overrides")
    date = models.DateField()
    weekday = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["date"]
        constraints = [models.UniqueConstraint(fields=["timetable", "date"], name="unique_day_override")]


class Enrollment(LastWriteWinsModel):
    """A timetable that a user follows or once followed."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="enrollments", db_index=False)
    timetable = models.ForeignKey(Timetable, on_delete=models.CASCADE, related_name="enrollments")
    followed_from = models.DateField()
    groups = ArrayField(models.CharField(max_length=MAX_NAME_LENGTH), null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "timetable"], name="unique_enrollment")]

    @property
    def label(self) -> str | None:
        section = self.timetable.section
        return f"{section.batch.name}, {section.name}" if section else None
