from datetime import date
from uuid import UUID

from pydantic import Field

from entretempo.care_links.models import LinkStatus
from entretempo.schemas import Alias, Schema, Timestamp


class CareLink(Schema):
    """A link as its client sees it, without the psychologist's alias for them."""

    id: UUID
    status: LinkStatus
    psychologist_name: str


class ExportedCareLink(CareLink):
    created_at: Timestamp
    ended_at: Timestamp | None


class LinkAlias(Schema):
    alias: Alias


class ClientSummary(Schema):
    """A link as its psychologist sees it. An ended one says nothing of the journal."""

    link_id: UUID
    client_id: UUID
    alias: str | None
    status: LinkStatus
    last_check_in_day: date | None
    awaiting_consent: bool = Field(description="The current consent version is not accepted.")
    new_entry_count: int = Field(description="Entries saved or edited since the link was viewed.")
    utc_offset_minutes: int | None = Field(description="The offset of the latest entry.")
    created_at: Timestamp
    ended_at: Timestamp | None


class ClientList(Schema):
    items: list[ClientSummary]
