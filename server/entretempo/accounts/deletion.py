"""Deletion of client accounts."""

from uuid import UUID

import sqlalchemy as sa

from entretempo.accounts.models import AccountDeletion, Role, User
from entretempo.accounts.sessions import SESSION_LIFETIMES, hash_user_id
from entretempo.care_links.models import CareLink, LinkStatus
from entretempo.clock import get_current_time
from entretempo.consents import service as consents
from entretempo.database import db
from entretempo.live.events import LiveResource, notify_psychologist


def delete_client(client_id: UUID) -> None:
    """Delete the user's row, from which every other row of the client cascades."""
    links = db.session.execute(
        sa.select(CareLink.psychologist_id, CareLink.status).filter_by(client_id=client_id)
    ).all()
    deleted_id = db.session.scalar(
        sa.delete(User).filter_by(id=client_id, role=Role.CLIENT).returning(User.id)
    )
    if deleted_id is None:
        return
    expires_at = get_current_time() + SESSION_LIFETIMES[Role.CLIENT]
    db.session.add(AccountDeletion(user_id_hash=hash_user_id(client_id), expires_at=expires_at))
    for psychologist_id, status in links:
        if status is LinkStatus.ACTIVE:
            notify_psychologist(psychologist_id, LiveResource.LINK_ENDED, client_id)
        notify_psychologist(psychologist_id, LiveResource.CLIENTS)


def delete_client_without_consent(client_id: UUID) -> bool:
    """Delete the client if they never accepted any version, and return whether that was so."""
    # The lock waits for a consent that is being inserted, which the next statement then sees.
    db.session.execute(sa.select(User.id).filter_by(id=client_id).with_for_update())
    if consents.list_accepted_versions(client_id):
        return False
    delete_client(client_id)
    return True
