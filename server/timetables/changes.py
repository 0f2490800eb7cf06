"""Tells followers that a timetable changed. Both functions require the lock of each timetable's batch or user."""

from django.conf import settings
from django.db import transaction
from django.db.models import F, QuerySet

from sync.tasks import send_silent_update
from timetables.models import Timetable


def mark_changed(timetables: QuerySet[Timetable]) -> None:
    """Makes the next sync of each follower carry the account and the timetables."""
    timetables.update(revision=F("revision") + 1)


def publish_change(timetables: QuerySet[Timetable]) -> None:
    """Marks a change that affects reminders, and wakes the followers' phones once it commits."""
    mark_changed(timetables)
    if settings.PUSH_RELAY_URL:
        timetable_ids = list(timetables.values_list("id", flat=True))
        # robust: the change is committed and polling carries it, so a Redis outage must not fail the request.
        transaction.on_commit(lambda: send_silent_update.delay(timetable_ids), robust=True)
