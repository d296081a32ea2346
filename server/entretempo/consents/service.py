"""The rules for publishing and accepting consent."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from entretempo.consents.models import Consent, ConsentDocument
from entretempo.consents.schemas import AcceptedConsent, ConsentText
from entretempo.database import db
from entretempo.errors import ApiError, ErrorCode
from entretempo.languages import Language

TEXTS_DIRECTORY = Path(__file__).parent / "texts"
CURRENT_VERSION = sa.func.get_current_consent_version(type_=sa.Text)


class VersionConflictError(Exception):
    """The version is already published with another text, or has been superseded."""


def publish_version(
    version: str, controller: str, contact: str, officer: str | None = None
) -> None:
    """Make the repository's texts the current version. Repeating the same call changes nothing."""
    texts = {
        language: (TEXTS_DIRECTORY / f"{language}.md")
        .read_text(encoding="utf-8")
        .format(controller=controller, contact=contact, officer=officer or contact)
        .strip()
        for language in Language
    }
    published = db.session.scalars(sa.select(ConsentDocument).filter_by(version=version)).all()
    if not published:
        db.session.add_all(
            ConsentDocument(version=version, language=language, text=text)
            for language, text in texts.items()
        )
        db.session.flush()
    elif version != get_current_version() or texts != {row.language: row.text for row in published}:
        raise VersionConflictError(
            f"Version {version} is already published and cannot change. Choose a new version."
        )


def get_current_version() -> str | None:
    return db.session.scalar(sa.select(CURRENT_VERSION))


def get_current_text(language: Language) -> ConsentText:
    query = sa.select(ConsentDocument).filter_by(version=CURRENT_VERSION, language=language)
    document = db.session.scalar(query)
    if document is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    return ConsentText.model_validate(document)


def accept_consent(client_id: UUID, version: str, language: Language) -> None:
    """Record the acceptance. A repeat keeps the first one's time and language."""
    if version != get_current_version():
        raise ApiError(ErrorCode.CONSENT_OUTDATED)
    db.session.execute(
        insert(Consent)
        .values(client_id=client_id, version=version, language=language)
        .on_conflict_do_nothing()
    )


def list_accepted_versions(client_id: UUID) -> Sequence[str]:
    return db.session.scalars(sa.select(Consent.version).filter_by(client_id=client_id)).all()


def list_accepted_consents(client_id: UUID) -> list[AcceptedConsent]:
    """Return each acceptance with the exact text that was shown, newest first."""
    query = (
        sa.select(Consent.version, Consent.accepted_at, ConsentDocument.text)
        .join_from(Consent, ConsentDocument)
        .where(Consent.client_id == client_id)
        .order_by(ConsentDocument.id.desc())
    )
    return [AcceptedConsent.model_validate(row) for row in db.session.execute(query)]
