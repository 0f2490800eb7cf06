from datetime import date, timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import User
from attendance.models import SubjectPreference
from core.errors import ErrorCode
from core.usage_limits import UsageLimit
from timetables.changes import publish_change
from timetables.editing import validate_term
from timetables.locks import lock_editable_timetable, require_current_version
from timetables.models import Enrollment, Slot, Subject, Timetable

# Every term stays in each member's sync.
DAILY_TERM_LIMIT = UsageLimit("terms", 20, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)


@transaction.atomic
def start_term(
    user: User,
    timetable_id: UUID,
    base_version: int,
    local_date: date,
    term_start: date,
    copies_classes: bool,
    term_end: date | None = None,
) -> Timetable:
    """Archives the timetable and returns its successor."""
    timetable = lock_editable_timetable(user, timetable_id)
    require_current_version(timetable, base_version)
    validate_term(term_start, term_end)
    DAILY_TERM_LIMIT.consume(str(user.id))
    timetable.archived_on = local_date
    timetable.save(update_fields=["archived_on"])
    successor = Timetable.objects.create(
        section_id=timetable.section_id,
        user_id=timetable.user_id,
        version=timetable.version + 1,
        term_start=term_start,
        term_end=term_end,
    )

    enrollments = timetable.enrollments.all()
    if timetable.section_id:
        enrollments = enrollments.filter(user__membership__section_id=timetable.section_id)
    Enrollment.objects.bulk_create(
        Enrollment(
            user_id=enrollment.user_id,
            timetable=successor,
            followed_from=local_date,
            groups=enrollment.groups if copies_classes else None,
        )
        for enrollment in enrollments
    )
    if copies_classes:
        copy_preferences(enrollments, copy_classes(timetable, successor))
    publish_change(Timetable.objects.filter(id__in=[timetable.id, successor.id]))
    return successor


def copy_classes(source: Timetable, target: Timetable) -> dict[UUID, UUID]:
    """Copies the current weekly slots with their subjects. Returns each copied subject's new id by old id."""
    subjects = {subject.id: subject for subject in source.subjects.all()}
    slots = list(source.slots.filter(valid_until=None, is_extra=False))
    copies: dict[UUID, Subject] = {}
    for slot in slots:
        subject = subjects[slot.subject_id]
        while subject.merged_into_id:
            subject = subjects[subject.merged_into_id]
        if subject.id not in copies:
            copies[subject.id] = Subject(timetable=target, name=subject.name, code=subject.code, colour=subject.colour)
        slot.id, slot.timetable, slot.subject = uuid4(), target, copies[subject.id]
        slot.valid_from = None
    Subject.objects.bulk_create(copies.values())
    Slot.objects.bulk_create(slots)
    return {subject_id: copy.id for subject_id, copy in copies.items()}


def copy_preferences(enrollments: QuerySet[Enrollment], copied_subject_ids: dict[UUID, UUID]) -> None:
    """Keeps hidden electives and reminder choices. Baselines stay behind, because a term starts from zero."""
    preferences = SubjectPreference.objects.filter(user__in=enrollments.values("user"), subject__in=copied_subject_ids)
    SubjectPreference.objects.bulk_create(
        SubjectPreference(
            user_id=preference.user_id,
            subject_id=copied_subject_ids[preference.subject_id],
            lead_min=preference.lead_min,
            is_muted=preference.is_muted,
            is_hidden=preference.is_hidden,
        )
        for preference in preferences
    )
