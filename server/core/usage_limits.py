"""Exact limits, counted in PostgreSQL under a row lock, because DRF's throttles are not atomic."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F, QuerySet
from django.utils import timezone

from core.errors import ApiError, ErrorCode
from core.models import UsageCounter


@dataclass(frozen=True)
class UsageLimit:
    """At most `max_use_count` uses per identifier, in a window that starts with the first use."""

    name: str
    max_use_count: int
    window: timedelta
    error_code: ErrorCode

    def consume(self, identifier: str) -> int:
        """Counts one use and returns how many remain. The counter stays locked until the transaction ends."""
        now = timezone.now()
        counter, _ = UsageCounter.objects.select_for_update().get_or_create(
            limit_name=self.name, identifier=identifier, defaults={"window_ends_at": now}
        )
        if counter.use_count == 0 or counter.window_ends_at <= now:
            counter.use_count, counter.window_ends_at = 0, now + self.window
        self._raise_if_exhausted(counter)
        counter.use_count += 1
        counter.save()
        return self.max_use_count - counter.use_count

    def require_available(self, identifier: str) -> None:
        """Raises as `consume` would, without counting or locking."""
        if counter := self._select_counter(identifier).filter(window_ends_at__gt=timezone.now()).first():
            self._raise_if_exhausted(counter)

    def refund(self, identifier: str) -> None:
        self._select_counter(identifier).filter(use_count__gt=0).update(use_count=F("use_count") - 1)

    def reset(self, identifier: str) -> None:
        self._select_counter(identifier).update(use_count=0)

    def _select_counter(self, identifier: str) -> QuerySet[UsageCounter]:
        return UsageCounter.objects.filter(limit_name=self.name, identifier=identifier)

    def _raise_if_exhausted(self, counter: UsageCounter) -> None:
        if counter.use_count >= self.max_use_count:
            raise ApiError(
                self.error_code,
                f"The limit of {self.max_use_count} {self.name} in {self.window.total_seconds():.0f} s is reached.",
                retry_after_seconds=math.ceil((counter.window_ends_at - timezone.now()).total_seconds()),
            )
