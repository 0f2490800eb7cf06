from datetime import datetime
from uuid import UUID

from django.db import transaction

from accounts.locks import apply_account_write, lock_user
from accounts.models import User
from core.errors import ApiError, ErrorCode
from timetables.models import Enrollment


def get_enrollment(user: User, timetable_id: UUID) -> Enrollment:
    try:
        return user.enrollments.get(timetable_id=timetable_id)
    except Enrollment.DoesNotExist as error:
        raise ApiError(ErrorCode.FORBIDDEN, f"The caller never followed timetable {timetable_id}.") from error


@transaction.atomic
def update_enrollment(user: User, timetable_id: UUID, logged_at: datetime, **values: object) -> Enrollment:
    enrollment = get_enrollment(lock_user(user), timetable_id)
    apply_account_write(user, enrollment, values, logged_at)
    return enrollment
