from typing import Any

from django.db import models
from django.utils import timezone

from accounts.models import User
from campuses.names import build_search_text, normalize_name
from core.fields import MAX_NAME_LENGTH
from core.models import UuidModel

MAX_COLLEGE_NAME_LENGTH = 120


class CampusEntry(UuidModel):
    """A college, batch or section."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    normalized_name = models.TextField(editable=False)
    search_text = models.TextField(editable=False)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name

    def save(self, **kwargs: Any) -> None:
        self.normalized_name = normalize_name(self.name)
        self.search_text = build_search_text(self.name)
        super().save(**kwargs)

    def select_siblings(self) -> models.QuerySet[Any]:
        """Returns the other entries whose names this one must differ from."""
        raise NotImplementedError

    def select_sections(self) -> models.QuerySet["Section"]:
        raise NotImplementedError


class College(CampusEntry):
    name = models.CharField(max_length=MAX_COLLEGE_NAME_LENGTH)
    created_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["normalized_name"], name="unique_college_name")]

    def select_siblings(self) -> models.QuerySet["College"]:
        return College.objects.exclude(id=self.id)

    def select_sections(self) -> models.QuerySet["Section"]:
        return Section.objects.filter(batch__college=self)


class Batch(CampusEntry):
    college = models.ForeignKey(College, on_delete=models.PROTECT, related_name="batches")

    class Meta:
        verbose_name_plural = "batches"
        constraints = [models.UniqueConstraint(fields=["college", "normalized_name"], name="unique_batch_name")]

    def select_siblings(self) -> models.QuerySet["Batch"]:
        return self.college.batches.exclude(id=self.id)

    def select_sections(self) -> models.QuerySet["Section"]:
        return Section.objects.filter(batch=self)


class Section(CampusEntry):
    batch = models.ForeignKey(Batch, on_delete=models.PROTECT, related_name="sections")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["batch", "normalized_name"], name="unique_section_name")]

    def select_siblings(self) -> models.QuerySet["Section"]:
        return self.batch.sections.exclude(id=self.id)

    def select_sections(self) -> models.QuerySet["Section"]:
        return Section.objects.filter(id=self.id)


class Role(models.TextChoices):
    STUDENT = "student"
    MAINTAINER = "maintainer"


class Membership(models.Model):
    """Separate from `User`, so that appointing a maintainer never locks another user's row."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="membership")
    section = models.ForeignKey(Section, on_delete=models.PROTECT, related_name="memberships")
    is_maintainer = models.BooleanField(default=False)
    joined_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.user} in {self.section}"
