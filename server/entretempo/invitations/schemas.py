from uuid import UUID

from entretempo.invitations.models import InvitationStatus
from entretempo.schemas import Alias, Schema, Timestamp


class InvitationInput(Schema):
    alias: Alias = None


class InvitationPreview(Schema):
    status: InvitationStatus
    psychologist_name: str


class Invitation(Schema):
    id: UUID
    code: str
    url: str
    alias: str | None
    status: InvitationStatus
    created_at: Timestamp
    expires_at: Timestamp


class InvitationList(Schema):
    items: list[Invitation]
