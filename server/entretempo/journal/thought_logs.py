"""Saving, deleting and reading thought logs."""

from collections.abc import Iterator
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from entretempo.accounts.sessions import Caller
from entretempo.clock import get_current_time
from entretempo.database import db, execute
from entretempo.errors import ApiError, ErrorCode
from entretempo.journal import schemas, times
from entretempo.journal.cursors import decode_cursor, encode_cursor
from entretempo.journal.models import ThoughtLog, ThoughtLogTombstone
from entretempo.live.events import LiveResource, notify_psychologist

# The id orders logs that share a timestamp, so paging skips and repeats none.
CURSOR_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])
FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

SELECT_ALL = (
    sa.select(ThoughtLog.__table__)
    .where(ThoughtLog.client_id == sa.bindparam("client_id"))
    .order_by(ThoughtLog.occurred_at.desc(), ThoughtLog.id.desc())
)
SELECT_ONE = SELECT_ALL.where(ThoughtLog.id == sa.bindparam("id"))
SELECT_DAYS = SELECT_ALL.where(
    ThoughtLog.day.between(sa.bindparam("first_day"), sa.bindparam("last_day"))
)
SELECT_PAGE = SELECT_ALL.where(
    sa.tuple_(ThoughtLog.occurred_at, ThoughtLog.id)
    < sa.tuple_(sa.bindparam("occurred_at"), sa.bindparam("id"))
).limit(sa.bindparam("limit"))
LOCK_ID = sa.text("SELECT pg_advisory_xact_lock(hashtextextended(:id, 0))")


def describe_thought_log(row: sa.Row[Any]) -> schemas.ThoughtLog:
    values = row._asdict()
    offset_minutes = values["utc_offset_minutes"]
    values["occurred_at"] = times.convert_to_offset(values["occurred_at"], offset_minutes)
    return schemas.ThoughtLog.model_validate(values)


def find_thought_log(client_id: UUID, log_id: UUID) -> schemas.ThoughtLog | None:
    row = execute(SELECT_ONE, {"client_id": client_id, "id": log_id}).first()
    return describe_thought_log(row) if row else None


def get_thought_log(client_id: UUID, log_id: UUID) -> schemas.ThoughtLog:
    log = find_thought_log(client_id, log_id)
    if log is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return log


def lock_log_id(log_id: UUID) -> None:
    """Serialize writes to one id. A row lock would not cover a log that does not exist yet."""
    execute(LOCK_ID, {"id": str(log_id)})


def save_thought_log(
    client: Caller, log: schemas.ThoughtLogInput, *, must_exist: bool
) -> tuple[schemas.ThoughtLog, bool]:
    """Return the version with the latest `updated_at`, and whether this call created the log."""
    times.check_clock(log.updated_at, client.first_consent_at)
    times.check_occurred_at(log.occurred_at)
    lock_log_id(log.id)
    if db.session.get(ThoughtLogTombstone, (client.id, log.id)):
        raise ApiError(ErrorCode.THOUGHT_LOG_DELETED)

    stored = (get_thought_log if must_exist else find_thought_log)(client.id, log.id)
    if stored and stored.updated_at >= log.updated_at:
        return stored, False

    values = {
        **log.model_dump(by_alias=False),
        "client_id": client.id,
        "day": log.occurred_at.date(),
        "utc_offset_minutes": times.get_offset_minutes(log.occurred_at),
        "received_at": get_current_time(),
    }
    statement = (
        sa.update(ThoughtLog).where(ThoughtLog.id == log.id)
        if stored
        else insert(ThoughtLog).on_conflict_do_nothing()
    )
    row = execute(statement.returning(ThoughtLog.__table__), values).first()
    if row is None:
        # The id belongs to another client's log, which row-level security hid from the lookup.
        raise ApiError(ErrorCode.ACCESS_DENIED)
    notify_psychologist(client.linked_psychologist_id, LiveResource.JOURNAL, client.id)
    return describe_thought_log(row), stored is None


def delete_thought_log(client: Caller, log_id: UUID) -> None:
    """Leave a tombstone for an unknown id too, since its creation may still be in flight."""
    lock_log_id(log_id)
    db.session.execute(sa.delete(ThoughtLog).filter_by(id=log_id, client_id=client.id))
    db.session.execute(
        insert(ThoughtLogTombstone).values(client_id=client.id, id=log_id).on_conflict_do_nothing()
    )
    notify_psychologist(client.linked_psychologist_id, LiveResource.JOURNAL, client.id)


def list_thought_logs(client_id: UUID, first_day: date, last_day: date) -> list[schemas.ThoughtLog]:
    parameters = {"client_id": client_id, "first_day": first_day, "last_day": last_day}
    return [describe_thought_log(row) for row in execute(SELECT_DAYS, parameters).all()]


def get_thought_log_page(client_id: UUID, cursor: str | None, limit: int) -> schemas.ThoughtLogPage:
    occurred_at, log_id = decode_cursor(CURSOR_KEY, cursor) if cursor else FIRST_PAGE_KEY
    parameters = {"client_id": client_id, "occurred_at": occurred_at, "id": log_id}
    rows = execute(SELECT_PAGE, {**parameters, "limit": limit + 1}).all()
    items = [describe_thought_log(row) for row in rows[:limit]]
    next_cursor = None
    if len(rows) > limit:
        next_cursor = encode_cursor(CURSOR_KEY, (items[-1].occurred_at, items[-1].id))
    return schemas.ThoughtLogPage(items=items, next_cursor=next_cursor)


def stream_thought_logs(client_id: UUID) -> Iterator[schemas.ThoughtLog]:
    rows = execute(SELECT_ALL.execution_options(yield_per=50), {"client_id": client_id})
    return map(describe_thought_log, rows)
