from apiflask import APIBlueprint

from entretempo.accounts import service as accounts
from entretempo.accounts.access import get_caller, require_role
from entretempo.accounts.deletion import delete_client_without_consent
from entretempo.accounts.models import Role
from entretempo.accounts.schemas import Account
from entretempo.accounts.sessions import end_session
from entretempo.consents import service
from entretempo.consents.schemas import AcceptedConsentList, ConsentInput, ConsentText
from entretempo.languages import get_request_language
from entretempo.live.events import LiveResource, notify_psychologist

blueprint = APIBlueprint("consents", __name__, url_prefix="/consents")


@blueprint.get("/current")
@require_role(Role.CLIENT, consent=False)
@blueprint.output(ConsentText)
def get_current_consent() -> ConsentText:
    """Read the current text in the language of `Accept-Language`."""
    return service.get_current_text(get_request_language())


@blueprint.get("")
@require_role(Role.CLIENT, consent=False)
@blueprint.output(AcceptedConsentList)
def list_consents() -> AcceptedConsentList:
    """List the accepted versions with their texts, newest first."""
    return AcceptedConsentList(items=service.list_accepted_consents(get_caller().id))


@blueprint.post("")
@require_role(Role.CLIENT, consent=False)
@blueprint.input(ConsentInput, arg_name="body")
@blueprint.output(Account, 201)
def accept_consent(body: ConsentInput) -> Account:
    """Accept the current version in the language of `Accept-Language`. Repeatable.

    Errors: 409 `consent_outdated`.
    """
    caller = get_caller()
    service.accept_consent(caller.id, body.version, get_request_language())
    notify_psychologist(caller.linked_psychologist_id, LiveResource.CLIENTS, caller.id)
    return accounts.describe_account(accounts.get_user(caller.id))


@blueprint.post("/decline")
@require_role(Role.CLIENT, consent=False)
@blueprint.output({}, 204)
def decline_consent() -> str:
    """Delete an account that never consented. For any other, only end the session."""
    caller = get_caller()
    if not delete_client_without_consent(caller.id):
        end_session(caller.session_id)
    return ""
