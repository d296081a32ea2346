from uuid import UUID

from apiflask import APIBlueprint

from entretempo.accounts import service as accounts
from entretempo.accounts.access import get_caller, get_submitted_email, require_role
from entretempo.accounts.models import Role
from entretempo.accounts.schemas import Account, AuthSession, NewCredentialsInput
from entretempo.invitations import service
from entretempo.invitations.schemas import (
    Invitation,
    InvitationInput,
    InvitationList,
    InvitationPreview,
)
from entretempo.rate_limits import limit_address_guesses, limit_password_guesses

blueprint = APIBlueprint("invitations", __name__, url_prefix="/invitations")


@blueprint.post("")
@require_role(Role.PSYCHOLOGIST)
@blueprint.input(InvitationInput, arg_name="body")
@blueprint.output(Invitation, 201)
def create_invitation(body: InvitationInput) -> Invitation:
    """Create an invitation that expires in 7 days."""
    return service.describe_invitation(service.create_invitation(get_caller().id, body.alias))


@blueprint.get("")
@require_role(Role.PSYCHOLOGIST)
@blueprint.output(InvitationList)
def list_invitations() -> InvitationList:
    """List the pending invitations, newest first."""
    invitations = service.list_pending_invitations(get_caller().id)
    return InvitationList(items=[service.describe_invitation(item) for item in invitations])


# OpenAPI forbids two paths that differ only in a parameter's name, hence `code_or_id`.
@blueprint.delete("/<uuid:code_or_id>")
@require_role(Role.PSYCHOLOGIST)
@blueprint.output({}, 204)
def revoke_invitation(code_or_id: UUID) -> str:
    """Revoke a pending invitation by its id.

    Errors: 409 `invitation_not_pending`.
    """
    service.revoke_invitation(get_caller().id, invitation_id=code_or_id)
    return ""


@blueprint.get("/<code_or_id>")
@blueprint.output(InvitationPreview)
@limit_address_guesses
def preview_invitation(code_or_id: str) -> InvitationPreview:
    """Check a code and name its psychologist.

    Errors: 404 `invitation_invalid`, 410 `invitation_expired`, 409 `invitation_used`.
    """
    return service.preview_invitation(code=code_or_id)


@blueprint.post("/<code>/redeem")
@blueprint.input(NewCredentialsInput, arg_name="body")
@blueprint.output(AuthSession, 201)
@limit_password_guesses(get_submitted_email)
def redeem_invitation(code: str, body: NewCredentialsInput) -> AuthSession:
    """Create a linked client account. Repeatable with the same credentials.

    Errors: those of checking the code, and 409 `email_taken`.
    """
    return accounts.sign_in(service.redeem_invitation(code, body.email, body.password))


@blueprint.post("/<code>/accept")
@require_role(Role.CLIENT)
@blueprint.output(Account)
@limit_address_guesses
def accept_invitation(code: str) -> Account:
    """Link the signed-in client to the invitation's psychologist. Repeatable.

    Errors: those of checking the code, and 409 `link_exists`.
    """
    return accounts.describe_account(service.accept_invitation(code, get_caller().id))
