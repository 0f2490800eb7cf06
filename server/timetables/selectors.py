from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.transactions import read_from_one_snapshot
from holidays.selectors import load_holidays_by_timetable_id
from timetables.models import Timetable


def get_section_timetable(section_id: UUID) -> Timetable:
    return get_object_or_404(Timetable, section_id=section_id, archived_on=None)


def load_timetable(viewer: User, timetable_id: UUID) -> dict[str, Any]:
    return load_timetables(viewer, Timetable.objects.filter(id=timetable_id))[0]


@read_from_one_snapshot()
def load_timetables(viewer: User, queryset: QuerySet[Timetable]) -> list[dict[str, Any]]:
    """Returns the fields of `TimetableSerializer` for each timetable."""
    timetables = list(
        queryset.select_related("section").prefetch_related("subjects", "slots", "slot_overrides", "day_overrides")
    )
    holidays_by_timetable_id = load_holidays_by_timetable_id(viewer, timetables)
    return [
        {
            "id": timetable.id,
            "owner_type": timetable.owner_type,
            "owner_id": timetable.owner_id,
            "version": timetable.version,
            "updated_at": timetable.updated_at,
            "term_start": timetable.term_start,
            "term_end": timetable.term_end,
            "archived_on": timetable.archived_on,
            "subjects": timetable.subjects.all(),
            "slots": timetable.slots.all(),
            "slot_overrides": timetable.slot_overrides.all(),
            "day_overrides": timetable.day_overrides.all(),
            "holidays": holidays_by_timetable_id[timetable.id],
        }
        for timetable in timetables
    ]
