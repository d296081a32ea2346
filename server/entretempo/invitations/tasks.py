"""Background jobs for invitations."""

from celery import shared_task

from entretempo.database import connect_as_owner
from entretempo.invitations.service import erase_unused_aliases, mark_expired_invitations


@shared_task
def expire_invitations() -> None:
    with connect_as_owner():
        mark_expired_invitations()
        erase_unused_aliases()
