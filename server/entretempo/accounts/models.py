from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from entretempo.clock import get_current_time
from entretempo.database import Model, create_enum_check, create_user_foreign_key


class Role(StrEnum):
    CLIENT = "client"
    PSYCHOLOGIST = "psychologist"


class CodePurpose(StrEnum):
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"  # noqa: S105


class User(Model):
    __tablename__ = "users"
    __table_args__ = (create_enum_check("role", Role),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    role: Mapped[Role]
    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    pending_email: Mapped[str | None]
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    disabled_at: Mapped[datetime | None]


class UserSession(Model):
    """A sign-in. A token is valid only while its row exists and has not expired."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    expires_at: Mapped[datetime]


class OneTimeCode(Model):
    __tablename__ = "one_time_codes"
    __table_args__ = (create_enum_check("purpose", CodePurpose),)

    user_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AccountDeletion(Model):
    """The evidence on which a phone erases its copy of a deleted account's data."""

    __tablename__ = "account_deletions"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
