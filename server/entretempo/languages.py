"""The languages of mail, consent texts and the invitation page."""

from enum import StrEnum

from flask import request


class Language(StrEnum):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


def get_request_language() -> Language:
    """Return the caller's preferred supported language, in any region. Default to Portuguese."""
    for tag, quality in request.accept_languages:
        for language in Language:
            if quality > 0 and tag[:2].lower() == language[:2]:
                return language
    return Language.PORTUGUESE
