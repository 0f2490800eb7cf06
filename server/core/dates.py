from datetime import date, timedelta

from django.utils import timezone

from core.errors import ApiError, ErrorCode


def get_latest_local_date() -> date:
    """Returns today's date in UTC+14, the first zone to begin each day."""
    return (timezone.now() + timedelta(hours=14)).date()


def get_earliest_local_date() -> date:
    """Returns today's date in UTC-12, the last zone to begin each day."""
    return (timezone.now() - timedelta(hours=12)).date()


def require_date_begun(value: date) -> None:
    if value > get_latest_local_date():
        raise ApiError(ErrorCode.FUTURE_DATE, f"The date {value} has not begun in any time zone.")
