from typing import Any

from django.shortcuts import get_object_or_404

from accounts.models import User
from campuses.models import Membership, Role, Section
from core.transactions import read_from_one_snapshot


@read_from_one_snapshot()
def load_account(user: User) -> dict[str, Any]:
    """Returns the fields of `AccountSerializer`."""
    user = get_object_or_404(User.objects.select_related("settings", "membership__section__batch__college"), pk=user.pk)
    membership: Membership | None = getattr(user, "membership", None)
    section_id = membership.section_id if membership else None
    enrollments = list(user.enrollments.select_related("timetable__section__batch").order_by("followed_from", "id"))
    followed_timetable_ids = (
        enrollment.timetable_id
        for enrollment in enrollments
        if enrollment.timetable.section_id == section_id and enrollment.timetable.archived_on is None
    )
    return {
        "id": user.id,
        "email": user.email,
        "display_name": user.display_name,
        "has_password": user.has_usable_password(),
        "role": Role.MAINTAINER if membership and membership.is_maintainer else Role.STUDENT,
        "created_at": user.created_at,
        "section": describe_section(membership.section) if membership else None,
        "timetable_id": next(followed_timetable_ids, None),
        "settings": user.settings,
        "enrollments": enrollments,
        "subject_preferences": list(user.subject_preferences.order_by("id")),
    }


def describe_section(section: Section) -> dict[str, Any]:
    return {
        "id": section.id,
        "name": section.name,
        "batch_id": section.batch_id,
        "batch": section.batch,
        "maintainer_count": section.memberships.filter(is_maintainer=True).count(),
    }
