from uuid import UUID

from apiflask import APIBlueprint

from entretempo.accounts.access import get_caller, require_role
from entretempo.accounts.models import Role
from entretempo.care_links import client_list, service
from entretempo.care_links.schemas import ClientList, LinkAlias

blueprint = APIBlueprint("care_links", __name__, tag="Care links")


@blueprint.get("/clients")
@require_role(Role.PSYCHOLOGIST)
@blueprint.output(ClientList)
def list_clients() -> ClientList:
    """List the psychologist's links: active ones first, each group by its latest activity."""
    return ClientList(items=client_list.list_clients(get_caller().id))


@blueprint.patch("/links/<uuid:link_id>")
@require_role(Role.PSYCHOLOGIST)
@blueprint.input(LinkAlias, arg_name="body")
@blueprint.output(LinkAlias)
def rename_link(link_id: UUID, body: LinkAlias) -> LinkAlias:
    """Change or clear the alias of an active link."""
    service.rename_link(service.get_link(link_id, get_caller().id), body.alias)
    return body


@blueprint.post("/links/<uuid:link_id>/viewed")
@require_role(Role.PSYCHOLOGIST)
@blueprint.output({}, 204)
def mark_link_viewed(link_id: UUID) -> str:
    """Reset the link's `newEntryCount`."""
    service.mark_link_viewed(service.get_link(link_id, get_caller().id))
    return ""


@blueprint.post("/links/<uuid:link_id>/end")
@require_role(*Role, consent=False)
@blueprint.output({}, 204)
def end_link(link_id: UUID) -> str:
    """End the link from either side. Repeatable."""
    service.end_link(service.get_link(link_id, get_caller().id))
    return ""
