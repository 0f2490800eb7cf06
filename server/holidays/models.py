from django.db import models
from django.db.models import F, Q

from accounts.models import User
from campuses.models import Section
from core.fields import MAX_NAME_LENGTH
from core.models import UuidModel


class HolidayScope(models.TextChoices):
    SECTION = "section"
    BATCH = "batch"
    USER = "user"


class Holiday(UuidModel):
    """Applies to `announcing_section`, to that section's whole batch, or to `user`, according to `scope`."""

    scope = models.CharField(max_length=10, choices=HolidayScope)
    announcing_section = models.ForeignKey(Section, null=True, on_delete=models.PROTECT, related_name="+")
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    announced_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    start_date = models.DateField()
    end_date = models.DateField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    exempt_sections = models.ManyToManyField(Section, related_name="+")

    class Meta:
        ordering = ["start_date", "id"]
        constraints = [
            models.CheckConstraint(condition=Q(end_date__gte=F("start_date")), name="holiday_range_is_ordered"),
            models.CheckConstraint(condition=Q(announcing_section=None) ^ Q(user=None), name="holiday_has_one_owner"),
        ]

    def __str__(self) -> str:
        return self.name
