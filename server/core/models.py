from collections.abc import Mapping
from datetime import datetime
from uuid import uuid4

from django.db import models


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)

    class Meta:
        abstract = True


class LastWriteWinsModel(models.Model):
    """A row that several offline devices edit. Each field keeps the write with the latest `logged_at`."""

    logged_at_by_field = models.JSONField(default=dict, editable=False)

    class Meta:
        abstract = True

    @property
    def logged_at(self) -> datetime | None:
        return max(map(datetime.fromisoformat, self.logged_at_by_field.values()), default=None)

    def merge_write(self, values: Mapping[str, object], logged_at: datetime) -> bool:
        """Sets the fields whose stored write is older than `logged_at`, and returns whether there was any."""
        is_changed = False
        for field_name, value in values.items():
            stored_timestamp = self.logged_at_by_field.get(field_name)
            if stored_timestamp is None or datetime.fromisoformat(stored_timestamp) < logged_at:
                setattr(self, field_name, value)
                self.logged_at_by_field[field_name] = logged_at.isoformat()
                is_changed = True
        return is_changed


class UsageCounter(models.Model):
    """How often `identifier`, a user id or an email address, has used a limit in the current window."""

    limit_name = models.CharField(max_length=40)
    identifier = models.CharField(max_length=254)
    use_count = models.PositiveIntegerField(default=0)
    window_ends_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["identifier", "limit_name"], name="unique_usage_counter")]

    def __str__(self) -> str:
        return f"{self.limit_name}: {self.use_count}"
