"""The web page behind a shared link, which hands the code to the app.

It never reads the database, so it consumes nothing, names nobody and confirms no guess.
"""

import re
import secrets
from pathlib import Path

import fontpkg
from apiflask import APIBlueprint, FileSchema
from flask import Response, abort, make_response, render_template, send_file

from entretempo.invitations.page_text import PAGE_TEXT
from entretempo.languages import get_request_language
from entretempo.settings import get_settings

# A link can arrive with the punctuation that followed it in a message.
CODE_IN_LINK = re.compile(r"([A-Za-z0-9_-]{32})[^A-Za-z0-9]*")
FONT_FAMILIES = ("Fraunces", "Nunito")
FONT_CACHE_SECONDS = 30 * 24 * 60 * 60

blueprint = APIBlueprint(
    "invitation_page", __name__, tag="Invitations", template_folder="templates"
)


@blueprint.get("/invite/<code>", strict_slashes=False)
@blueprint.output(FileSchema(), content_type="text/html")
def show_invitation_page(code: str) -> Response:
    """Show the page that opens the app with this code, in the language of `Accept-Language`."""
    match = CODE_IN_LINK.fullmatch(code)
    language = get_request_language()
    nonce = secrets.token_urlsafe(16)
    settings = get_settings()
    response = make_response(
        render_template(
            "invite.html",
            code=match[1] if match else None,
            language=language,
            text=PAGE_TEXT[language],
            android_app_url=settings.android_app_url,
            ios_app_url=settings.ios_app_url,
            nonce=nonce,
        )
    )
    response.headers["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; "
        "font-src 'self'; img-src data:; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
    # The address holds the code, which must reach neither an app store nor a search engine.
    response.headers["Referrer-Policy"] = "no-referrer"
    response.headers["X-Robots-Tag"] = "noindex"
    return response


@blueprint.get("/invite/fonts/<family>.ttf")
@blueprint.doc(hide=True)
def get_font(family: str) -> Response:
    if family not in FONT_FAMILIES:
        abort(404)
    return send_file(Path(fontpkg.path(family)), "font/ttf", max_age=FONT_CACHE_SECONDS)
