from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from entretempo.database import Model, create_enum_check, create_user_foreign_key
from entretempo.encryption import EncryptedText


class InvitationStatus(StrEnum):
    PENDING = "pending"
    REDEEMED = "redeemed"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invitation(Model):
    __tablename__ = "invitations"
    __table_args__ = (
        create_enum_check("status", InvitationStatus),
        sa.Index(None, "psychologist_id", "expires_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The hash finds the row. The encrypted code lets its psychologist share it again.
    code_hash: Mapped[str] = mapped_column(unique=True)
    code: Mapped[str] = mapped_column(EncryptedText)
    psychologist_id: Mapped[UUID] = mapped_column(create_user_foreign_key())
    alias: Mapped[str | None] = mapped_column(EncryptedText)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.PENDING)
    redeemed_by: Mapped[UUID | None] = mapped_column(create_user_foreign_key(), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
