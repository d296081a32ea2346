"""Saving and reading check-ins. The statements are built once, because these are the hot paths."""

from collections.abc import Iterator
from datetime import date
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from entretempo.accounts.sessions import Caller
from entretempo.database import execute
from entretempo.errors import ApiError, ErrorCode
from entretempo.journal import schemas
from entretempo.journal.cursors import decode_cursor, encode_cursor
from entretempo.journal.models import CheckIn
from entretempo.journal.times import check_clock, convert_to_offset, get_offset_minutes
from entretempo.live.events import LiveResource, notify_psychologist

CURSOR_KEY = TypeAdapter(date)
REPLACED_COLUMNS = (
    "emotion",
    "intensity",
    "note",
    "utc_offset_minutes",
    "updated_at",
    "received_at",
)
COLUMNS = (
    CheckIn.id,
    CheckIn.day,
    CheckIn.emotion,
    CheckIn.intensity,
    CheckIn.note,
    CheckIn.created_at,
    CheckIn.updated_at,
    CheckIn.utc_offset_minutes,
)

INSERT = insert(CheckIn)
UPSERT = INSERT.on_conflict_do_update(
    index_elements=[CheckIn.client_id, CheckIn.day],
    set_={name: INSERT.excluded[name] for name in REPLACED_COLUMNS},
    where=CheckIn.updated_at < INSERT.excluded.updated_at,
).returning(*COLUMNS)
SELECT_ALL = (
    sa.select(*COLUMNS)
    .where(CheckIn.client_id == sa.bindparam("client_id"))
    .order_by(CheckIn.day.desc())
)
SELECT_DAYS = SELECT_ALL.where(
    CheckIn.day.between(sa.bindparam("first_day"), sa.bindparam("last_day"))
)
SELECT_PAGE = SELECT_ALL.where(CheckIn.day < sa.bindparam("day")).limit(sa.bindparam("limit"))


def describe_check_in(row: sa.Row[Any]) -> schemas.CheckIn:
    values = row._asdict()
    values["updated_at"] = convert_to_offset(values["updated_at"], values["utc_offset_minutes"])
    return schemas.CheckIn.model_validate(values)


def save_check_in(client: Caller, check_in: schemas.CheckInInput) -> schemas.CheckIn:
    """Create or replace the day's check-in, and return the version with the latest `updated_at`."""
    if check_in.day != check_in.updated_at.date():
        raise ApiError(ErrorCode.DAY_MISMATCH)
    check_clock(check_in.updated_at, client.first_consent_at)
    values = {
        **dict(check_in),
        "client_id": client.id,
        "utc_offset_minutes": get_offset_minutes(check_in.updated_at),
    }
    row = execute(UPSERT, values).first()
    if row is None:
        return list_check_ins(client.id, check_in.day, check_in.day)[0]
    notify_psychologist(client.linked_psychologist_id, LiveResource.JOURNAL, client.id)
    return describe_check_in(row)


def list_check_ins(client_id: UUID, first_day: date, last_day: date) -> list[schemas.CheckIn]:
    parameters = {"client_id": client_id, "first_day": first_day, "last_day": last_day}
    return [describe_check_in(row) for row in execute(SELECT_DAYS, parameters).all()]


def get_check_in_page(client_id: UUID, cursor: str | None, limit: int) -> schemas.CheckInPage:
    day = decode_cursor(CURSOR_KEY, cursor) if cursor else date.max
    rows = execute(SELECT_PAGE, {"client_id": client_id, "day": day, "limit": limit + 1}).all()
    items = [describe_check_in(row) for row in rows[:limit]]
    next_cursor = encode_cursor(CURSOR_KEY, items[-1].day) if len(rows) > limit else None
    return schemas.CheckInPage(items=items, next_cursor=next_cursor)


def stream_check_ins(client_id: UUID) -> Iterator[schemas.CheckIn]:
    rows = execute(SELECT_ALL.execution_options(yield_per=500), {"client_id": client_id})
    return map(describe_check_in, rows)
