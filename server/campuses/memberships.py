"""Joining, leaving and maintainers. A section that has members always has a maintainer."""

from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user, save_account_change
from accounts.models import User
from campuses.locks import find_membership, lock_batches, lock_maintained_section
from campuses.models import Membership, Section
from core.errors import ApiError, ErrorCode
from timetables.changes import mark_changed
from timetables.models import Enrollment, Timetable


@transaction.atomic
def set_membership(user: User, section_id: UUID | None, local_date: date, successor_id: UUID | None = None) -> None:
    """Moves `user` to a section, or to the personal timetable when `section_id` is None."""
    lock_user(user)
    section = get_object_or_404(Section, id=section_id) if section_id else None
    membership = find_membership(user)
    previous_section = membership.section if membership else None
    has_onboarded = user.enrollments.exists()
    if has_onboarded and section == previous_section:
        return

    lock_batches(entry.batch_id for entry in (previous_section, section) if entry)
    if membership:
        leave_section(membership)
        require_successor(membership.section, successor_id)
    if section:
        Membership.objects.create(user=user, section=section)
        appoint_longest_standing_member(section)
        timetable = section.timetables.get(archived_on=None)
    else:
        timetable, _ = Timetable.objects.get_or_create(user=user, archived_on=None)
    Enrollment.objects.update_or_create(user=user, timetable=timetable, defaults={"followed_from": local_date})
    # A new epoch gives each of the user's devices a snapshot.
    save_account_change(user, sync_epoch=uuid4())


def leave_section(membership: Membership) -> None:
    """Requires the batch's lock. The caller must then ensure that the section has a maintainer."""
    membership.refresh_from_db(fields=["is_maintainer"])
    membership.delete()
    if membership.is_maintainer:
        mark_changed(membership.section.timetables.all())


def has_maintainer(section: Section) -> bool:
    return section.memberships.filter(is_maintainer=True).exists()


def require_successor(section: Section, successor_id: UUID | None) -> None:
    if has_maintainer(section) or not section.memberships.exists():
        return
    successor = section.memberships.filter(user_id=successor_id).first() if successor_id else None
    if successor is None:
        raise ApiError(ErrorCode.SUCCESSOR_REQUIRED, "The last maintainer must name a member as successorId.")
    save_maintainer_status(successor, is_maintainer=True)


def appoint_longest_standing_member(section: Section) -> None:
    """Does nothing when the section has a maintainer or is empty."""
    if not has_maintainer(section) and (membership := section.memberships.order_by("joined_at", "user_id").first()):
        save_maintainer_status(membership, is_maintainer=True)


@transaction.atomic
def set_maintainer(user: User, section_id: UUID, member_id: UUID, *, is_maintainer: bool) -> None:
    section = lock_maintained_section(lock_user(user), section_id)
    save_maintainer_status(get_object_or_404(section.memberships, user_id=member_id), is_maintainer=is_maintainer)
    if not has_maintainer(section):
        raise ApiError(ErrorCode.LAST_MAINTAINER, "A section must keep at least one maintainer.")


def save_maintainer_status(membership: Membership, *, is_maintainer: bool) -> None:
    """Requires the batch's lock."""
    if membership.is_maintainer != is_maintainer:
        membership.is_maintainer = is_maintainer
        membership.save(update_fields=["is_maintainer"])
        # Each member's account shows a role and a maintainer count.
        mark_changed(Timetable.objects.filter(section_id=membership.section_id))
