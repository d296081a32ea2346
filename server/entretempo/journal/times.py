"""Rules for the times that phones send, and conversion back to the client's UTC offset."""

import calendar
from datetime import date, datetime, timedelta, timezone

from entretempo.clock import get_current_time
from entretempo.errors import ApiError, ErrorCode
from entretempo.schemas import FieldReason

CLOCK_TOLERANCE = timedelta(hours=1)


def check_clock(updated_at: datetime, first_consent_at: datetime | None) -> None:
    """Refuse a time at which this account cannot have saved an entry."""
    now = get_current_time()
    earliest = (first_consent_at or now) - CLOCK_TOLERANCE
    if not earliest <= updated_at <= now + CLOCK_TOLERANCE:
        raise ApiError(ErrorCode.CLOCK_SKEW, server_time=now)


def check_occurred_at(occurred_at: datetime) -> None:
    if occurred_at > get_current_time() + CLOCK_TOLERANCE:
        raise ApiError(ErrorCode.VALIDATION_FAILED, fields={"occurredAt": FieldReason.IN_FUTURE})


def get_offset_minutes(moment: datetime) -> int:
    return (moment.utcoffset() or timedelta()) // timedelta(minutes=1)


def convert_to_offset(moment: datetime, offset_minutes: int) -> datetime:
    return moment.astimezone(timezone(timedelta(minutes=offset_minutes)))


def get_month_range(month: str) -> tuple[date, date]:
    """Return the first and last day of a YYYY-MM month."""
    first_day = date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(first_day.year, first_day.month)
    return first_day, first_day.replace(day=day_count)
