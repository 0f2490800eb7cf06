from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from campuses.models import Membership, Section
from holidays.models import Holiday, HolidayScope
from timetables.models import Timetable


def load_holidays_by_timetable_id(viewer: User, timetables: Sequence[Timetable]) -> dict[UUID, list[dict[str, Any]]]:
    """Returns the holidays of each timetable's owner. Only a section's members see who announced them."""
    sections = [timetable.section for timetable in timetables if timetable.section]
    batch_sections = Section.objects.filter(batch__in=[section.batch_id for section in sections])
    candidates = Holiday.objects.select_related("announcing_section", "announced_by")
    holidays = [
        *candidates.filter(
            Q(scope=HolidayScope.BATCH) | Q(announcing_section__in=sections), announcing_section__in=batch_sections
        ),
        *candidates.filter(user__in=[timetable.user_id for timetable in timetables if timetable.user_id]),
    ]
    exemptions = set(
        Holiday.exempt_sections.through.objects.filter(section__in=sections).values_list("holiday_id", "section_id")
    )
    viewer_section_id = Membership.objects.filter(user=viewer).values_list("section_id", flat=True).first()
    return {
        timetable.id: [
            describe_holiday(
                holiday,
                is_exempt=(holiday.id, timetable.section_id) in exemptions,
                shows_announcer=timetable.section_id == viewer_section_id,
            )
            for holiday in holidays
            if applies_to_timetable(holiday, timetable)
        ]
        for timetable in timetables
    }


def applies_to_timetable(holiday: Holiday, timetable: Timetable) -> bool:
    if holiday.announcing_section is None or timetable.section is None:
        return holiday.user_id is not None and holiday.user_id == timetable.user_id
    if holiday.scope == HolidayScope.BATCH:
        return holiday.announcing_section.batch_id == timetable.section.batch_id
    return holiday.announcing_section_id == timetable.section_id


def describe_holiday(holiday: Holiday, *, is_exempt: bool, shows_announcer: bool) -> dict[str, Any]:
    """Returns the fields of `HolidaySerializer`."""
    announcer_name = holiday.announced_by.display_name if shows_announcer and holiday.announced_by else ""
    return {
        "id": holiday.id,
        "scope": holiday.scope,
        "start_date": holiday.start_date,
        "end_date": holiday.end_date,
        "name": holiday.name,
        "announced_by_name": announcer_name or None,
        "announcing_section_id": holiday.announcing_section_id,
        "announcing_section_name": holiday.announcing_section.name if holiday.announcing_section else None,
        "is_exempt": is_exempt,
    }
