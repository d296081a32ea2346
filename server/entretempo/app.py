"""The application factory."""

from collections.abc import Callable
from typing import Any

from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask.typing import ResponseReturnValue
from pydantic_core import to_json
from werkzeug.middleware.proxy_fix import ProxyFix

from entretempo import health, key_rotation
from entretempo.accounts import auth_routes
from entretempo.accounts import commands as account_commands
from entretempo.accounts import routes as account_routes
from entretempo.care_links import routes as care_link_routes
from entretempo.consents import commands as consent_commands
from entretempo.consents import routes as consent_routes
from entretempo.database import db, init_database
from entretempo.encryption import init_encryption
from entretempo.error_handlers import register_error_handlers
from entretempo.invitations import page as invitation_page
from entretempo.invitations import routes as invitation_routes
from entretempo.jobs import init_jobs
from entretempo.journal import routes as journal_routes
from entretempo.live.events import init_events
from entretempo.live.sockets import init_sockets
from entretempo.logs import init_logs
from entretempo.mail import init_mail
from entretempo.openapi import init_openapi
from entretempo.rate_limits import init_rate_limits
from entretempo.settings import Settings, load_settings

MAX_BODY_BYTES = 256 * 1024


class PydanticJsonProvider(DefaultJSONProvider):
    def response(self, body: object) -> Response:
        """Encode with Pydantic, which is faster than the standard library."""
        return Response(to_json(body), mimetype=self.mimetype)


class Api(APIFlask):
    def dispatch_request(self) -> ResponseReturnValue:
        """Commit once, after the view returns. A view that raises leaves no change."""
        response = super().dispatch_request()
        db.session.commit()
        return response

    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view or hook is async, so skip Flask's inspection of each one on every request."""
        return func

    def log_exception(self, exc_info: Any) -> None:
        """Replace Flask's message, whose request path can hold an invitation code."""
        self.logger.error("Unhandled exception", exc_info=exc_info)


def create_api() -> Api:
    """Build the routes alone, which is all that `flask spec` needs."""
    app = Api(
        "entretempo",
        title="Entretempo API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    for module in (
        health,
        auth_routes,
        account_routes,
        invitation_routes,
        invitation_page,
        consent_routes,
        care_link_routes,
        journal_routes,
    ):
        app.register_blueprint(module.blueprint)
    init_openapi(app)
    return app


def create_app(settings: Settings | None = None) -> Api:
    """Build the server from `settings`, by default those of the environment."""
    settings = settings or load_settings()
    app = create_api()
    app.extensions["settings"] = settings
    app.json = PydanticJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.after_request(add_security_headers)

    init_logs(app)
    init_encryption(app, settings)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_jobs(app, settings)
    init_events(app)
    init_sockets(app, settings)
    register_error_handlers(app)

    app.cli.add_command(account_commands.professionals)
    app.cli.add_command(account_commands.accounts)
    app.cli.add_command(consent_commands.consent)
    app.cli.add_command(key_rotation.keys)

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
