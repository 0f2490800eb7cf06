from datetime import date, timedelta
from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import Manager
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import User
from campuses.locks import find_membership, lock_batches
from campuses.memberships import set_membership
from campuses.models import Batch, CampusEntry, College, Section
from campuses.names import normalize_name
from core.errors import ApiError, ErrorCode
from core.usage_limits import UsageLimit
from timetables.changes import mark_changed
from timetables.models import Timetable

Entry = TypeVar("Entry", bound=CampusEntry)

DAILY_COLLEGE_LIMIT = UsageLimit("colleges", 20, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)
DAILY_BATCH_LIMIT = UsageLimit("batches", 20, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)
DAILY_SECTION_LIMIT = UsageLimit("sections", 20, timedelta(days=1), ErrorCode.DAILY_LIMIT_REACHED)


@transaction.atomic
def create_college(user: User, name: str) -> College:
    college = create_entry(College.objects, name, created_by=lock_user(user))
    DAILY_COLLEGE_LIMIT.consume(str(user.id))
    return college


@transaction.atomic
def create_batch(user: User, college_id: UUID, name: str) -> Batch:
    lock_user(user)
    batch = create_entry(get_object_or_404(College, id=college_id).batches, name)
    DAILY_BATCH_LIMIT.consume(str(user.id))
    return batch


@transaction.atomic
def create_section(
    user: User, batch_id: UUID, name: str, local_date: date, successor_id: UUID | None = None
) -> Section:
    membership = find_membership(lock_user(user))
    # Both batches at once, before the insert, which may wait for another transaction adding the same name.
    lock_batches([batch_id, membership.section.batch_id] if membership else [batch_id])
    section = create_entry(get_object_or_404(Batch, id=batch_id).sections, name)
    DAILY_SECTION_LIMIT.consume(str(user.id))
    Timetable.objects.create(section=section)
    set_membership(user, section.id, local_date, successor_id)
    return section


def create_entry(siblings: Manager[Entry], name: str, **values: object) -> Entry:
    entry, is_created = siblings.get_or_create(normalized_name=normalize_name(name), defaults={"name": name, **values})
    if not is_created:
        raise ApiError(ErrorCode.NAME_EXISTS, "An entry with this name exists.", existing_id=entry.id)
    return entry


@transaction.atomic
def rename_entry(entry: CampusEntry, name: str) -> None:
    batch_ids = list(entry.select_sections().values_list("batch_id", flat=True))
    lock_batches(batch_ids)
    entry.name = name
    entry.save()
    # The whole batch, because a batch holiday shows the name of the section that announced it.
    mark_changed(Timetable.objects.filter(section__batch__in=batch_ids))
