from datetime import datetime

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction

from accounts.locks import apply_account_write, lock_user, save_account_change
from accounts.models import SignInCode, User, UserSettings
from accounts.sign_in import WRONG_PASSWORD_LIMIT
from campuses.locks import find_membership, lock_batches
from campuses.memberships import appoint_longest_standing_member, leave_section
from core.errors import ApiError, ErrorCode
from core.models import UsageCounter
from holidays.models import Holiday
from timetables.changes import mark_changed
from timetables.models import Timetable


@transaction.atomic
def set_display_name(user: User, display_name: str) -> None:
    lock_user(user)
    mark_announcer_changed(user)
    save_account_change(user, display_name=display_name)


def set_password(user: User, password: str) -> User:
    """Returns the user with the new password hash, which the tokens of a new session must carry."""
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise ApiError(ErrorCode.WEAK_PASSWORD, "The password is weak.", fields={"password": error.messages}) from error
    user.set_password(password)
    save_account_change(user, password=user.password)
    WRONG_PASSWORD_LIMIT.reset(user.email)
    return user


@transaction.atomic
def update_settings(user: User, logged_at: datetime, **values: object) -> UserSettings:
    settings = lock_user(user).settings
    apply_account_write(user, settings, values, logged_at)
    return settings


@transaction.atomic
def delete_account(user: User) -> None:
    user = lock_user(user)
    mark_announcer_changed(user)
    if membership := find_membership(user):
        leave_section(membership)
        appoint_longest_standing_member(membership.section)
    UsageCounter.objects.filter(identifier__in=[user.email, str(user.id)]).delete()
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()


def mark_announcer_changed(user: User) -> None:
    """Makes phones fetch the holidays that show the locked user's name. Also locks the user's own batch."""
    announced_holidays = Holiday.objects.filter(announced_by=user).exclude(announcing_section=None)
    batch_ids = set(announced_holidays.values_list("announcing_section__batch_id", flat=True))
    membership = find_membership(user)
    lock_batches([*batch_ids, membership.section.batch_id] if membership else batch_ids)
    mark_changed(Timetable.objects.filter(section__batch__in=batch_ids))
