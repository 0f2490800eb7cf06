"""One-off changes. Like holidays, they sync without making a new version."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, time
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ErrorCode
from timetables.changes import publish_change
from timetables.limits import MAX_OVERRIDE_COUNT, require_count_within_limit
from timetables.locks import lock_editable_timetable
from timetables.models import Timetable


@contextmanager
def edit_overrides(user: User, timetable_id: UUID) -> Iterator[Timetable]:
    with transaction.atomic():
        timetable = lock_editable_timetable(user, timetable_id)
        yield timetable
        override_count = timetable.slot_overrides.count() + timetable.day_overrides.count()
        require_count_within_limit(override_count, MAX_OVERRIDE_COUNT, "overrides", ErrorCode.TOO_MANY_SLOTS)
        publish_change(Timetable.objects.filter(id=timetable.id))


def put_slot_override(
    user: User,
    timetable_id: UUID,
    slot_id: UUID,
    date: date,
    is_cancelled: bool,
    start: time | None = None,
    end: time | None = None,
    room: str | None = None,
) -> None:
    with edit_overrides(user, timetable_id) as timetable:
        timetable.slot_overrides.update_or_create(
            slot=get_object_or_404(timetable.slots, id=slot_id),
            date=date,
            defaults={"is_cancelled": is_cancelled, "start": start, "end": end, "room": room},
        )


def delete_slot_override(user: User, timetable_id: UUID, slot_id: UUID, date: date) -> None:
    with edit_overrides(user, timetable_id) as timetable:
        timetable.slot_overrides.filter(slot_id=slot_id, date=date).delete()


def put_day_override(user: User, timetable_id: UUID, date: date, weekday: int) -> None:
    with edit_overrides(user, timetable_id) as timetable:
        timetable.day_overrides.update_or_create(date=date, defaults={"weekday": weekday})


def delete_day_override(user: User, timetable_id: UUID, date: date) -> None:
    with edit_overrides(user, timetable_id) as timetable:
        timetable.day_overrides.filter(date=date).delete()
