"""Every write locks the acting user's row first, then the batches it touches (`campuses.locks`).

No transaction locks a second user, so this order admits no deadlock.
"""

from collections.abc import Mapping
from datetime import datetime

from django.db.models import F

from accounts.models import User
from core.errors import ApiError, ErrorCode
from core.models import LastWriteWinsModel


def lock_user(user: User) -> User:
    """Returns a fresh copy of `user`, locked until the transaction ends."""
    try:
        # NO KEY UPDATE lets other transactions insert rows that refer to this user.
        return User.objects.select_for_update(no_key=True).get(pk=user.pk)
    except User.DoesNotExist as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "The account has been deleted.") from error


def save_account_change(user: User, **values: object) -> None:
    """Writes `values` to the user's row, and makes the user's devices fetch the account again."""
    User.objects.filter(pk=user.pk).update(account_revision=F("account_revision") + 1, **values)


def apply_account_write(user: User, row: LastWriteWinsModel, values: Mapping[str, object], logged_at: datetime) -> None:
    """Merges `values` into `row`, a part of the locked user's account."""
    if row.merge_write(values, logged_at):
        row.save()
        save_account_change(user)
