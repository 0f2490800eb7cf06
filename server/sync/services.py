from collections.abc import Mapping
from typing import Any

from django.db import connection
from django.shortcuts import get_object_or_404

from accounts.models import User
from accounts.selectors import load_account
from core.transactions import read_from_one_snapshot
from sync.cursor import Cursor
from timetables.models import Timetable
from timetables.selectors import load_timetables

RECORD_FIELDS = ("slot_id", "date", "subject_id", "start", "end", "status", "logged_at")
# Every poll runs this, and compiling it from a QuerySet takes longer than executing it.
TIMETABLE_REVISIONS_SQL = """
    SELECT count(*), coalesce(sum((SELECT revision FROM timetables_timetable WHERE id = enrollment.timetable_id)), 0)
    FROM timetables_enrollment AS enrollment WHERE user_id = %s
"""


def read_cursor(user: User) -> Cursor:
    """Costs one query, because the user's own revisions come with the row that authentication loads."""
    with connection.cursor() as database_cursor:
        database_cursor.execute(TIMETABLE_REVISIONS_SQL, [user.id])
        enrollment_count, timetable_revision = database_cursor.fetchone()
    return Cursor(user.sync_epoch, enrollment_count, user.account_revision, timetable_revision, user.record_revision)


def load_new_records(user: User, previous: Cursor, current: Cursor) -> list[Mapping[str, Any]]:
    """Needs no transaction, because a record that is written after `current` was read is left for the next sync."""
    records = user.attendance_records.filter(revision__range=(previous.record_revision + 1, current.record_revision))
    return list(records.order_by("revision").values(*RECORD_FIELDS))


@read_from_one_snapshot()
def load_changes(user: User, previous: Cursor | None) -> dict[str, Any]:
    """Returns the fields of `SyncResultSerializer`."""
    user = get_object_or_404(User, pk=user.pk)
    current = read_cursor(user)
    if previous and not previous.can_advance_to(current):
        previous = None

    has_timetable_changes = previous is None or previous.timetable_revision < current.timetable_revision
    # A timetable's revision also covers its section's names and maintainers, which the account shows.
    has_account_changes = (
        has_timetable_changes or previous is None or previous.account_revision < current.account_revision
    )
    timetables = Timetable.objects.filter(enrollments__user=user).order_by("enrollments__id")
    records = user.attendance_records.all()
    if previous:
        records = records.filter(revision__gt=previous.record_revision)
    return {
        "cursor": current.encode(),
        "is_snapshot": previous is None,
        "account": load_account(user) if has_account_changes else None,
        "timetables": load_timetables(user, timetables) if has_timetable_changes else None,
        "records": list(records.order_by("revision").values(*RECORD_FIELDS)),
    }
