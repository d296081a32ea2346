"""The Socket.IO endpoint: who may connect, and how many at once."""

import logging
import re
import socket
import threading
from collections.abc import Iterable
from contextlib import suppress
from urllib.parse import urlsplit
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from entretempo.accounts.models import Role
from entretempo.accounts.sessions import authenticate_token
from entretempo.errors import ApiError, ErrorCode
from entretempo.settings import REDIS_TIMEOUTS, Settings

SESSION_MONITOR = "entretempo.session_monitor"
MAX_MESSAGE_BYTES = 4096

socketio = SocketIO()


class SessionMonitor(threading.Thread):
    """Closes a socket that never authenticates, or whose session has ended, to free its slot."""

    def __init__(self, app: Flask, environ: WSGIEnvironment, interval_seconds: float) -> None:
        super().__init__(daemon=True)
        self.app = app
        self.environ = environ
        self.interval_seconds = interval_seconds
        self.token = ""
        self.stopped = threading.Event()

    def run(self) -> None:
        while not self.stopped.wait(self.interval_seconds):
            try:
                # A database outage proves nothing about the session, so the next check decides.
                with suppress(SQLAlchemyError), self.app.app_context():
                    authenticate_token(self.token)
            except ApiError:
                close_connection(self.environ)
                return


class SocketLimiter:
    """WSGI middleware that keeps sockets, each of which holds a thread, from starving requests."""

    def __init__(self, app: Flask, settings: Settings) -> None:
        self.app = app
        self.wsgi_app: WSGIApplication = app.wsgi_app
        self.slots = threading.Semaphore(settings.socket_threads)
        self.authentication_timeout = settings.socket_authentication_timeout

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.wsgi_app(environ, start_response)
        if not self.slots.acquire(blocking=False):
            body = ApiError(ErrorCode.SERVICE_UNAVAILABLE).body.model_dump_json(exclude_none=True)
            return Response(body, 503, mimetype="application/json")(environ, start_response)

        monitor = SessionMonitor(self.app, environ, self.authentication_timeout)
        environ[SESSION_MONITOR] = monitor
        monitor.start()
        try:
            return self.wsgi_app(environ, start_response)
        finally:
            monitor.stopped.set()
            self.slots.release()


def close_connection(environ: WSGIEnvironment) -> None:
    """Close at the TCP level, because a peer can ignore a WebSocket close frame."""
    connection: socket.socket = environ.get("gunicorn.socket") or environ["werkzeug.socket"]
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


def get_hostname(address: str) -> str:
    return re.sub(r"^\w+://|:\d+$", "", address).lower()


def init_sockets(app: Flask, settings: Settings) -> None:
    public_url = urlsplit(str(settings.public_base_url))
    allowed_origins = {
        f"{public_url.scheme}://{public_url.netloc}",
        *settings.socket_allowed_origins,
    }

    def is_allowed_origin(origin: str | None, environ: WSGIEnvironment) -> bool:
        # Native clients send the address they connect to. A proxy can change its scheme and port.
        is_own_host = get_hostname(origin or "") == get_hostname(environ.get("HTTP_HOST", ""))
        return is_own_host or origin in allowed_origins

    # The stubs lack the options that Flask-SocketIO passes on to Engine.IO.
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        transports=["websocket"],
        cors_allowed_origins=is_allowed_origin,  # type: ignore[arg-type]
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        manage_session=False,
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:events",
            redis_options=dict(REDIS_TIMEOUTS),
        ),
        # Without loggers, both libraries add handlers that bypass the redacting formatter.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    app.wsgi_app = SocketLimiter(app, settings)  # type: ignore[method-assign]


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        caller = authenticate_token(token if isinstance(token, str) else "")
    except ApiError as error:
        raise SocketRefusedError(error.body.code) from None
    if caller.role is not Role.PSYCHOLOGIST:
        raise SocketRefusedError(ErrorCode.ACCESS_DENIED)
    request.environ[SESSION_MONITOR].token = token
    join_room(str(caller.session_id))
