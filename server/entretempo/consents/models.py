from datetime import datetime
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from entretempo.clock import get_current_time
from entretempo.database import Model, create_user_foreign_key
from entretempo.languages import Language


class ConsentDocument(Model):
    """One language of a published version. The row with the highest id is of the current one."""

    __tablename__ = "consent_documents"
    __table_args__ = (sa.UniqueConstraint("version", "language"),)

    id: Mapped[int] = mapped_column(sa.Identity(), primary_key=True)
    version: Mapped[str]
    language: Mapped[Language]
    text: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Consent(Model):
    __tablename__ = "consents"
    __table_args__ = (
        sa.UniqueConstraint("client_id", "version"),
        sa.ForeignKeyConstraint(
            ["version", "language"], ["consent_documents.version", "consent_documents.language"]
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[UUID] = mapped_column(create_user_foreign_key())
    version: Mapped[str]
    language: Mapped[Language]
    accepted_at: Mapped[datetime] = mapped_column(default=get_current_time)
