from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from entretempo.clock import get_current_time
from entretempo.database import Model, create_enum_check, create_user_foreign_key
from entretempo.encryption import EncryptedText


class Emotion(StrEnum):
    JOY = "joy"
    SADNESS = "sadness"
    ANGER = "anger"
    ANXIETY = "anxiety"
    INDIFFERENCE = "indifference"


class Entry(Model):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[UUID] = mapped_column(create_user_foreign_key())
    # The client's own date and offset, which timestamptz does not keep.
    day: Mapped[date]
    utc_offset_minutes: Mapped[int] = mapped_column(sa.SmallInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # By the phone's clock. It decides which of two versions wins.
    updated_at: Mapped[datetime]
    # By the server's clock. It decides what is new to the psychologist.
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CheckIn(Entry):
    __tablename__ = "check_ins"
    __table_args__ = (
        sa.UniqueConstraint("client_id", "day"),
        sa.Index(None, "client_id", "received_at"),
        create_enum_check("emotion", Emotion),
        sa.CheckConstraint("intensity BETWEEN 1 AND 5", name="intensity"),
    )

    emotion: Mapped[Emotion]
    intensity: Mapped[int] = mapped_column(sa.SmallInteger)
    note: Mapped[str | None] = mapped_column(EncryptedText)


class ThoughtLog(Entry):
    __tablename__ = "thought_logs"
    __table_args__ = (
        sa.Index(None, "client_id", "occurred_at", "id"),
        sa.Index(None, "client_id", "day"),
        sa.Index(None, "client_id", "received_at"),
        sa.CheckConstraint("jsonb_array_length(emotions) BETWEEN 1 AND 5", name="emotions"),
        sa.CheckConstraint(
            "NOT restructured OR alternative_reading IS NOT NULL", name="alternative_reading"
        ),
    )

    occurred_at: Mapped[datetime]
    situation: Mapped[str] = mapped_column(EncryptedText)
    automatic_thought: Mapped[str] = mapped_column(EncryptedText)
    emotions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    body_reactions: Mapped[str] = mapped_column(EncryptedText)
    behaviour: Mapped[str] = mapped_column(EncryptedText)
    restructured: Mapped[bool]
    evidence_for: Mapped[str | None] = mapped_column(EncryptedText)
    evidence_against: Mapped[str | None] = mapped_column(EncryptedText)
    alternative_reading: Mapped[str | None] = mapped_column(EncryptedText)
    flagged_for_session: Mapped[bool] = mapped_column(default=False)


class ThoughtLogTombstone(Model):
    """The id of a deleted log, which keeps a delayed write from bringing it back."""

    __tablename__ = "thought_log_tombstones"

    client_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
