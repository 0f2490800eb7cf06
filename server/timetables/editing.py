from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from graphlib import CycleError, TopologicalSorter
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import InvalidFieldError
from scans.models import ScanJob, ScanStatus
from timetables.changes import publish_change
from timetables.limits import require_content_within_limits
from timetables.locks import lock_editable_timetable, require_current_version
from timetables.models import Slot, Subject, Timetable

Row = TypeVar("Row", Subject, Slot)


@dataclass(frozen=True)
class Upsert(Generic[Row]):
    """A timetable's subjects or slots before and after an edit."""

    model: type[Row]
    stored_rows: dict[UUID, Row]
    changed_rows: dict[UUID, Row]

    @property
    def resulting_rows(self) -> dict[UUID, Row]:
        return self.stored_rows | self.changed_rows


@transaction.atomic
def save_timetable(
    user: User,
    timetable_id: UUID,
    base_version: int | None,
    subjects: Sequence[Mapping[str, Any]],
    slots: Sequence[Mapping[str, Any]],
    scan_id: UUID | None = None,
    **term_dates: date | None,
) -> Timetable:
    """Upserts `subjects` and `slots` by id. `term_dates` may hold `term_start` and `term_end`."""
    timetable = lock_editable_timetable(user, timetable_id)
    if base_version is None and timetable.section_id:
        raise InvalidFieldError("baseVersion", "Must not be null for a section's timetable.")
    subject_upsert = plan_upsert(Subject, timetable, subjects, "subjects")
    slot_upsert = plan_upsert(Slot, timetable, slots, "slots")

    # A save that changes nothing skips the version check, because it is the retry of a save whose reply was lost.
    if subject_upsert.changed_rows or slot_upsert.changed_rows or differs_from(timetable, term_dates):
        if base_version is not None:
            require_current_version(timetable, base_version)
        for field_name, value in term_dates.items():
            setattr(timetable, field_name, value)
        validate_term(timetable.term_start, timetable.term_end)
        require_content_within_limits(subject_upsert.resulting_rows.values(), slot_upsert.resulting_rows.values())
        validate_merges(subject_upsert.resulting_rows)
        validate_slots(slot_upsert, subject_upsert.resulting_rows)
        write_upsert(subject_upsert)
        write_upsert(slot_upsert)
        timetable.version += 1
        timetable.updated_at = timezone.now()
        timetable.save(update_fields=["version", "updated_at", *term_dates])
        publish_change(Timetable.objects.filter(id=timetable.id))

    if scan_id:
        ScanJob.objects.filter(id=scan_id, user=user, status=ScanStatus.REVIEW).update(status=ScanStatus.SAVED)
    return timetable


def differs_from(row: object, values: Mapping[str, object]) -> bool:
    return any(getattr(row, field_name) != value for field_name, value in values.items())


def plan_upsert(
    model: type[Row], timetable: Timetable, inputs: Sequence[Mapping[str, Any]], field_name: str
) -> Upsert[Row]:
    input_ids = {values["id"] for values in inputs}
    if len(input_ids) < len(inputs):
        raise InvalidFieldError(field_name, "Each id must appear once.")
    stored_rows = {row.id: row for row in model.objects.filter(timetable=timetable)}
    if foreign_row := model.objects.filter(id__in=input_ids - stored_rows.keys()).first():
        raise InvalidFieldError(field_name, f"The id {foreign_row.id} belongs to another timetable.")
    changed_rows = {
        values["id"]: model(timetable=timetable, **values)
        for values in inputs
        if values["id"] not in stored_rows or differs_from(stored_rows[values["id"]], values)
    }
    return Upsert(model, stored_rows, changed_rows)


def write_upsert(upsert: Upsert[Row]) -> None:
    field_names = [field.name for field in upsert.model._meta.fields if field.name not in ("id", "timetable")]
    upsert.model.objects.bulk_create(
        upsert.changed_rows.values(), update_conflicts=True, unique_fields=["id"], update_fields=field_names
    )


def validate_term(term_start: date | None, term_end: date | None) -> None:
    if term_start and term_end and term_end < term_start:
        raise InvalidFieldError("termEnd", "Must not be before termStart.")


def validate_merges(subjects: Mapping[UUID, Subject]) -> None:
    target_ids = {subject.id: subject.merged_into_id for subject in subjects.values() if subject.merged_into_id}
    if unknown_ids := set(target_ids.values()) - subjects.keys():
        raise InvalidFieldError("subjects", f"mergedIntoId {unknown_ids.pop()} is not a subject of this timetable.")
    try:
        TopologicalSorter({source_id: [target_id] for source_id, target_id in target_ids.items()}).prepare()
    except CycleError as error:
        raise InvalidFieldError("subjects", "The mergedIntoId values form a cycle.") from error


def validate_slots(upsert: Upsert[Slot], subjects: Mapping[UUID, Subject]) -> None:
    for slot in upsert.changed_rows.values():
        if slot.subject_id not in subjects:
            raise InvalidFieldError("slots", f"subjectId {slot.subject_id} is not a subject of this timetable.")
        if slot.weekday != upsert.stored_rows.get(slot.id, slot).weekday:
            raise InvalidFieldError("slots", f"The weekday of the stored slot {slot.id} cannot change.")
