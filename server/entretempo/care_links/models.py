from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from entretempo.clock import get_current_time
from entretempo.database import Model, create_enum_check, create_user_foreign_key
from entretempo.encryption import EncryptedText


class LinkStatus(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"


class CareLink(Model):
    __tablename__ = "care_links"
    __table_args__ = (
        create_enum_check("status", LinkStatus),
        sa.Index(
            "uq_care_links_active_client_id",
            "client_id",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    psychologist_id: Mapped[UUID] = mapped_column(create_user_foreign_key(), index=True)
    alias: Mapped[str | None] = mapped_column(EncryptedText)
    status: Mapped[LinkStatus] = mapped_column(default=LinkStatus.ACTIVE)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]
