"""Background jobs. Arguments pass through Redis, so they are ids, never codes or addresses."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from celery import shared_task
from sqlalchemy.exc import OperationalError

from entretempo.accounts.codes import get_code_recipient, issue_code
from entretempo.accounts.deletion import delete_client_without_consent
from entretempo.accounts.messages import compose_code_message
from entretempo.accounts.models import (
    AccountDeletion,
    CodePurpose,
    OneTimeCode,
    Role,
    User,
    UserSession,
)
from entretempo.clock import get_current_time
from entretempo.consents.models import Consent
from entretempo.database import connect_as_owner, db
from entretempo.languages import Language
from entretempo.mail import send_mail

UNCONSENTED_RETENTION = timedelta(days=7)


# OSError covers SMTP, TLS and network failures.
@shared_task(autoretry_for=(OSError, OperationalError), retry_backoff=5, max_retries=6)
def send_code(user_id: str, purpose_name: str, language_tag: str) -> None:
    """Issue a one-time code and mail it, if the user exists and may receive one."""
    purpose = CodePurpose(purpose_name)
    with connect_as_owner():
        # The lock waits for the request that queued this job to commit its pending address.
        user = db.session.get(User, UUID(user_id), with_for_update={"key_share": True})
        recipient = get_code_recipient(user, purpose) if user else None
        if user is None or recipient is None:
            return
        code = issue_code(user, purpose)
    send_mail(recipient, *compose_code_message(purpose, Language(language_tag), code))


@shared_task
def purge_unconsented_clients() -> None:
    with connect_as_owner():
        query = sa.select(User.id).where(
            User.role == Role.CLIENT,
            User.created_at <= get_current_time() - UNCONSENTED_RETENTION,
            ~sa.exists().where(Consent.client_id == User.id),
        )
        for client_id in db.session.scalars(query).all():
            delete_client_without_consent(client_id)


@shared_task
def purge_expired_records() -> None:
    with connect_as_owner():
        for model in (UserSession, OneTimeCode, AccountDeletion):
            db.session.execute(sa.delete(model).where(model.expires_at <= get_current_time()))
