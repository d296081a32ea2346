from typing import Annotated

from pydantic import BeforeValidator, Field

from entretempo.schemas import Schema, Timestamp, clean_label

MAX_VERSION_LENGTH = 32

Version = Annotated[
    str, Field(min_length=1, max_length=MAX_VERSION_LENGTH), BeforeValidator(clean_label)
]


class ConsentInput(Schema):
    version: Version


class ConsentText(Schema):
    version: str
    text: str = Field(
        description="Markdown: `## ` headings, paragraphs, `- ` items and `**bold**`."
    )


class AcceptedConsent(ConsentText):
    accepted_at: Timestamp


class AcceptedConsentList(Schema):
    items: list[AcceptedConsent]
