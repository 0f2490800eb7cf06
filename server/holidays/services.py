from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import User
from campuses.locks import lock_maintained_section
from core.dates import get_earliest_local_date
from core.errors import ApiError, ErrorCode, InvalidFieldError
from core.usage_limits import UsageLimit
from holidays.models import Holiday, HolidayScope
from timetables.changes import publish_change
from timetables.models import Timetable

MAX_HOLIDAY_DAY_COUNT = 120
DAILY_HOLIDAY_LIMIT = UsageLimit("holidays", 20, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)


@transaction.atomic
def create_holiday(
    user: User, holiday_id: UUID, scope: str, start_date: date, end_date: date, name: str, local_date: date
) -> Holiday:
    lock_user(user)
    if stored_holiday := Holiday.objects.filter(id=holiday_id).first():
        if user.id not in (stored_holiday.announced_by_id, stored_holiday.user_id):
            raise InvalidFieldError("id", "Belongs to another user's holiday.")
        return stored_holiday

    holiday = Holiday(id=holiday_id, scope=scope, start_date=start_date, end_date=end_date, name=name)
    if scope != HolidayScope.USER:
        holiday.announcing_section, holiday.announced_by = lock_maintained_section(user), user
    elif user.personal_timetables.exists():
        holiday.user = user
    else:
        raise ApiError(ErrorCode.FORBIDDEN, "A holiday of scope user needs a personal timetable.")
    validate_dates(holiday, local_date)
    DAILY_HOLIDAY_LIMIT.consume(str(user.id))
    holiday.save(force_insert=True)
    publish_change(select_affected_timetables(holiday))
    return holiday


def validate_dates(holiday: Holiday, local_date: date) -> None:
    day_count = (holiday.end_date - holiday.start_date).days + 1
    if day_count > MAX_HOLIDAY_DAY_COUNT:
        message = f"A holiday lasts at most {MAX_HOLIDAY_DAY_COUNT} days; this one lasts {day_count}."
        raise ApiError(ErrorCode.HOLIDAY_TOO_LONG, message)
    # A backdated localDate must not let one section rewrite the attendance of the others.
    today = max(local_date, get_earliest_local_date())
    if holiday.scope == HolidayScope.BATCH and holiday.start_date < today:
        raise ApiError(ErrorCode.HOLIDAY_IN_PAST, f"A batch holiday cannot start before {today}.")


@transaction.atomic
def delete_holiday(user: User, holiday_id: UUID) -> None:
    """Deleting a holiday that does not exist succeeds, so a retry is safe."""
    lock_user(user)
    holiday = Holiday.objects.filter(id=holiday_id).first()
    if holiday is None:
        return
    if holiday.announcing_section_id:
        lock_maintained_section(user, holiday.announcing_section_id)
    elif holiday.user_id != user.id:
        raise ApiError(ErrorCode.FORBIDDEN, "The holiday belongs to another user.")
    remove_holiday(holiday)


def remove_holiday(holiday: Holiday) -> None:
    """Requires the lock of the holiday's batch or user."""
    publish_change(select_affected_timetables(holiday))
    holiday.delete()


@transaction.atomic
def set_exemption(user: User, holiday_id: UUID, *, is_exempt: bool) -> None:
    section = lock_maintained_section(lock_user(user))
    holiday = get_object_or_404(Holiday.objects.select_related("announcing_section"), id=holiday_id)
    announcing_section = holiday.announcing_section
    is_from_sibling = (
        announcing_section and announcing_section != section and announcing_section.batch_id == section.batch_id
    )
    if holiday.scope != HolidayScope.BATCH or not is_from_sibling:
        raise ApiError(ErrorCode.FORBIDDEN, "The holiday is not a batch holiday from another section of this batch.")
    if is_exempt:
        holiday.exempt_sections.add(section)
    else:
        holiday.exempt_sections.remove(section)
    publish_change(section.timetables.all())


def select_affected_timetables(holiday: Holiday) -> QuerySet[Timetable]:
    if holiday.announcing_section is None:
        return Timetable.objects.filter(user=holiday.user_id)
    if holiday.scope == HolidayScope.BATCH:
        return Timetable.objects.filter(section__batch=holiday.announcing_section.batch_id)
    return Timetable.objects.filter(section=holiday.announcing_section)
