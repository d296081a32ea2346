"""The rules for invitations. Expiry is computed on every read, so it never waits for a job."""

import hashlib
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from entretempo.accounts import service as accounts
from entretempo.accounts.models import User
from entretempo.accounts.passwords import hash_password
from entretempo.care_links import service as care_links
from entretempo.clock import get_current_time
from entretempo.database import db, set_current_user
from entretempo.errors import ApiError, ErrorCode
from entretempo.invitations import schemas
from entretempo.invitations.models import Invitation, InvitationStatus
from entretempo.live.events import LiveResource, notify_psychologist
from entretempo.settings import get_settings

INVITATION_LIFETIME = timedelta(days=7)
# 24 random bytes are 32 URL-safe characters.
CODE_BYTE_COUNT = 24

ERROR_BY_STATUS = {
    InvitationStatus.REDEEMED: ErrorCode.INVITATION_USED,
    InvitationStatus.REVOKED: ErrorCode.INVITATION_INVALID,
    InvitationStatus.EXPIRED: ErrorCode.INVITATION_EXPIRED,
}
UPDATE_PENDING = sa.update(Invitation).filter_by(status=InvitationStatus.PENDING)


def generate_code() -> str:
    """Start and end with a letter or digit. Messengers cut other characters off a link's end."""
    while True:
        code = secrets.token_urlsafe(CODE_BYTE_COUNT)
        if code[0].isalnum() and code[-1].isalnum():
            return code


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


def get_status(invitation: Invitation) -> InvitationStatus:
    is_pending = invitation.status is InvitationStatus.PENDING
    if is_pending and invitation.expires_at <= get_current_time():
        return InvitationStatus.EXPIRED
    return invitation.status


def describe_invitation(invitation: Invitation) -> schemas.Invitation:
    base_url = str(get_settings().public_base_url).rstrip("/")
    return schemas.Invitation(
        id=invitation.id,
        code=invitation.code,
        url=f"{base_url}/invite/{invitation.code}",
        alias=invitation.alias,
        status=get_status(invitation),
        created_at=invitation.created_at,
        expires_at=invitation.expires_at,
    )


def create_invitation(psychologist_id: UUID, alias: str | None) -> Invitation:
    # The lock orders this with `professionals disable`, which must leave nothing pending.
    if accounts.lock_user(psychologist_id).disabled_at:
        raise ApiError(ErrorCode.SESSION_EXPIRED)
    code = generate_code()
    now = get_current_time()
    invitation = Invitation(
        code=code,
        code_hash=hash_code(code),
        psychologist_id=psychologist_id,
        alias=alias,
        created_at=now,
        expires_at=now + INVITATION_LIFETIME,
    )
    db.session.add(invitation)
    db.session.flush()
    notify_psychologist(psychologist_id, LiveResource.INVITATIONS)
    return invitation


def list_pending_invitations(psychologist_id: UUID) -> Sequence[Invitation]:
    return db.session.scalars(
        sa.select(Invitation)
        .filter_by(psychologist_id=psychologist_id, status=InvitationStatus.PENDING)
        .where(Invitation.expires_at > get_current_time())
        .order_by(Invitation.expires_at.desc())
    ).all()


def revoke_invitation(psychologist_id: UUID, invitation_id: UUID) -> None:
    invitation = db.session.scalar(
        sa.select(Invitation)
        .filter_by(id=invitation_id, psychologist_id=psychologist_id)
        .with_for_update()
    )
    if invitation is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if get_status(invitation) is not InvitationStatus.PENDING:
        raise ApiError(ErrorCode.INVITATION_NOT_PENDING)
    invitation.status = InvitationStatus.REVOKED
    notify_psychologist(psychologist_id, LiveResource.INVITATIONS)


def revoke_all_invitations(psychologist_id: UUID) -> None:
    db.session.execute(
        UPDATE_PENDING.filter_by(psychologist_id=psychologist_id).values(
            status=InvitationStatus.REVOKED
        )
    )


def mark_expired_invitations() -> None:
    db.session.execute(
        UPDATE_PENDING.where(Invitation.expires_at <= get_current_time()).values(
            status=InvitationStatus.EXPIRED
        )
    )


def erase_unused_aliases() -> None:
    """An alias can name a person. Only a pending invitation needs one: a link has its own copy."""
    db.session.execute(
        sa.update(Invitation)
        .where(Invitation.status != InvitationStatus.PENDING, Invitation.alias.is_not(None))
        .values(alias=None)
    )


def get_invitation(code: str, *, lock: bool) -> Invitation:
    """With `lock`, concurrent redeems and revokes of the invitation run one after another."""
    query = sa.select(Invitation).filter_by(code_hash=hash_code(code))
    invitation = db.session.scalar(query.with_for_update() if lock else query)
    if invitation is None:
        raise ApiError(ErrorCode.INVITATION_INVALID)
    return invitation


def check_pending(invitation: Invitation) -> None:
    if error_code := ERROR_BY_STATUS.get(get_status(invitation)):
        raise ApiError(error_code)


def preview_invitation(code: str) -> schemas.InvitationPreview:
    invitation = get_invitation(code, lock=False)
    check_pending(invitation)
    psychologist = accounts.get_user(invitation.psychologist_id)
    return schemas.InvitationPreview(
        status=invitation.status, psychologist_name=psychologist.display_name
    )


def redeem_invitation(code: str, email: str, password: str) -> User:
    """Create a linked client. A repeat with the same credentials returns the same client."""
    password_hash = hash_password(password)
    invitation = get_invitation(code, lock=True)
    if client_id := invitation.redeemed_by:
        client = accounts.authenticate_user(email, password)
        if client is None or client.id != client_id:
            raise ApiError(ErrorCode.INVITATION_USED)
        return client
    check_pending(invitation)
    client = accounts.create_client(email, password_hash=password_hash)
    set_current_user(client.id)
    link_client(invitation, client.id)
    return client


def accept_invitation(code: str, client_id: UUID) -> User:
    """Link an existing client. A repeat succeeds while that link is active."""
    invitation = get_invitation(code, lock=True)
    client = accounts.lock_user(client_id)
    linked_psychologist_id = care_links.find_linked_psychologist_id(client_id)
    if invitation.redeemed_by == client_id and linked_psychologist_id == invitation.psychologist_id:
        return client
    check_pending(invitation)
    if linked_psychologist_id:
        raise ApiError(ErrorCode.LINK_EXISTS)
    link_client(invitation, client_id)
    return client


def link_client(invitation: Invitation, client_id: UUID) -> None:
    invitation.status = InvitationStatus.REDEEMED
    invitation.redeemed_by = client_id
    # The insert policy of care_links looks for the redeemed invitation.
    db.session.flush()
    care_links.create_link(client_id, invitation.psychologist_id, invitation.alias)
    notify_psychologist(invitation.psychologist_id, LiveResource.INVITATIONS)
