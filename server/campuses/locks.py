"""A batch's row lock guards its sections' memberships, timetables and holidays.

It covers the whole batch because a batch holiday changes every section, including one being created.
Lock the acting user first (`accounts.locks`).
"""

from collections.abc import Iterable
from uuid import UUID

from accounts.models import User
from campuses.models import Batch, Membership, Section
from core.errors import ApiError, ErrorCode


def lock_batches(batch_ids: Iterable[UUID]) -> None:
    list(Batch.objects.select_for_update(no_key=True).filter(id__in=batch_ids).order_by("id").values_list("id"))


def find_membership(user: User) -> Membership | None:
    return Membership.objects.select_related("section").filter(user=user).first()


def lock_maintained_section(user: User, section_id: UUID | None = None) -> Section:
    """Returns the section that the locked `user` maintains, which must be `section_id` when that is given."""
    membership = find_membership(user)
    if membership and section_id in (None, membership.section_id):
        lock_batches([membership.section.batch_id])
        # Read under the lock, because another maintainer may have removed this one meanwhile.
        membership.refresh_from_db(fields=["is_maintainer"])
        if membership.is_maintainer:
            return membership.section
    raise ApiError(ErrorCode.FORBIDDEN, "The caller is not a maintainer of the section.")
