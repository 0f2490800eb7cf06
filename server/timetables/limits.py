from collections.abc import Collection

from core.dates import get_latest_local_date
from core.errors import ApiError, ErrorCode
from timetables.models import Slot, Subject

MAX_ACTIVE_SLOT_COUNT = 300
MAX_UNMERGED_SUBJECT_COUNT = 100
# Retired slots, merged subjects and overrides stay in every follower's sync, so they are bounded too.
MAX_SLOT_ROW_COUNT = 3000
MAX_SUBJECT_ROW_COUNT = 500
MAX_OVERRIDE_COUNT = 2000


def require_count_within_limit(count: int, limit: int, description: str, code: ErrorCode) -> None:
    if count > limit:
        raise ApiError(code, f"A timetable holds at most {limit} {description}; this would make {count}.")


def require_row_counts_within_limits(subject_count: int, slot_count: int) -> None:
    require_count_within_limit(subject_count, MAX_SUBJECT_ROW_COUNT, "subject rows", ErrorCode.TOO_MANY_SUBJECTS)
    require_count_within_limit(slot_count, MAX_SLOT_ROW_COUNT, "slot rows", ErrorCode.TOO_MANY_SLOTS)


def require_content_within_limits(subjects: Collection[Subject], slots: Collection[Slot]) -> None:
    require_row_counts_within_limits(len(subjects), len(slots))
    unmerged_count = sum(subject.merged_into_id is None for subject in subjects)
    require_count_within_limit(unmerged_count, MAX_UNMERGED_SUBJECT_COUNT, "subjects", ErrorCode.TOO_MANY_SUBJECTS)
    # The latest local date, so that a slot retired today in any zone is no longer active.
    today = get_latest_local_date()
    active_count = sum(slot.valid_until is None or slot.valid_until > today for slot in slots)
    require_count_within_limit(active_count, MAX_ACTIVE_SLOT_COUNT, "active slots", ErrorCode.TOO_MANY_SLOTS)
