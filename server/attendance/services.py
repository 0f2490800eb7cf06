from datetime import date, datetime, time
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.locks import apply_account_write, lock_user
from accounts.models import User
from attendance.models import AttendanceRecord, SubjectPreference
from core.dates import require_date_begun
from core.errors import InvalidFieldError
from timetables.enrollments import get_enrollment
from timetables.models import Slot, Subject


@transaction.atomic
def put_record(
    user: User,
    slot_id: UUID,
    date: date,
    subject_id: UUID,
    start: time,
    end: time,
    status: str | None,
    logged_at: datetime,
) -> AttendanceRecord:
    """Returns the winning record.

    The write may have waited in an offline queue, so a retired slot, a former section or a holiday does not refuse it.
    """
    require_date_begun(date)
    user = lock_user(user)
    slot = get_object_or_404(Slot, id=slot_id)
    get_enrollment(user, slot.timetable_id)
    timetable_subjects = Subject.objects.filter(timetable_id=slot.timetable_id)
    if subject_id != slot.subject_id and not timetable_subjects.filter(id=subject_id).exists():
        raise InvalidFieldError("subjectId", "Must be a subject of the slot's timetable.")

    record = user.attendance_records.filter(slot_id=slot_id, date=date).first()
    if record is None:
        record = AttendanceRecord(user=user, slot_id=slot_id, date=date)
    elif record.logged_at >= logged_at:
        return record
    user.record_revision += 1
    user.save(update_fields=["record_revision"])
    record.subject_id, record.start, record.end = subject_id, start, end
    record.status, record.logged_at, record.revision = status, logged_at, user.record_revision
    record.save()
    return record


@transaction.atomic
def update_subject_preference(user: User, subject_id: UUID, logged_at: datetime, **values: object) -> SubjectPreference:
    lock_user(user)
    subject = get_object_or_404(Subject, id=subject_id)
    get_enrollment(user, subject.timetable_id)
    preference = user.subject_preferences.filter(subject=subject).first() or SubjectPreference(
        user=user, subject=subject
    )
    apply_account_write(user, preference, values, logged_at)
    return preference
