from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import User
from campuses.locks import lock_maintained_section
from core.errors import ApiError, ErrorCode
from timetables.models import Timetable


def lock_editable_timetable(user: User, timetable_id: UUID) -> Timetable:
    """Returns an unarchived timetable that `user` owns or maintains, locked through its user or its batch."""
    lock_user(user)
    timetable = get_object_or_404(Timetable, id=timetable_id)
    if timetable.section_id:
        lock_maintained_section(user, timetable.section_id)
        timetable.refresh_from_db()
    elif timetable.user_id != user.id:
        raise ApiError(ErrorCode.FORBIDDEN, "The timetable belongs to another user.")
    if timetable.archived_on:
        raise ApiError(ErrorCode.VERSION_CONFLICT, f"The timetable was archived on {timetable.archived_on}.")
    return timetable


def require_current_version(timetable: Timetable, base_version: int) -> None:
    if base_version != timetable.version:
        raise ApiError(ErrorCode.VERSION_CONFLICT, f"baseVersion is {base_version}; version is {timetable.version}.")
