"""Sockets connect to a real gunicorn. Writes run in the test process, so events cross Redis."""

import pytest
from simple_websocket import ConnectionError as HandshakeError

from tests.support.processes import run_gunicorn, wait_until
from tests.support.sockets import SocketClient


@pytest.fixture(scope="package")
def server(app, environment, tmp_path_factory):
    overrides = {
        "REQUEST_THREADS": "2",
        "SOCKET_THREADS": "4",
        "SOCKET_AUTHENTICATION_TIMEOUT": "2",
        "SOCKET_ALLOWED_ORIGINS": "https://one.example.com, https://two.example.com",
    }
    with run_gunicorn({**environment, **overrides}, tmp_path_factory.mktemp("live")) as server:
        yield server


@pytest.fixture
def open_socket(server):
    """Open a socket, or return None if the server refuses the handshake."""
    sockets = []

    def open_client(headers=None):
        try:
            sockets.append(SocketClient(server, headers))
        except HandshakeError:
            return None
        return sockets[-1]

    yield open_client
    for socket in sockets:
        socket.close()


@pytest.fixture
def subscribe(app, open_socket, redis_client, environment):
    """Open an authenticated socket, after the events of the test's set-up have gone by."""
    channel = f"{environment['REDIS_KEY_PREFIX']}:events"

    def subscribe_user(user):
        app.extensions["event_publisher"].executor.submit(lambda: None).result()
        socket = wait_until(open_socket)
        assert socket.authenticate({"token": user.token}) is None
        wait_until(lambda: redis_client.pubsub_numsub(channel)[0][1] > 0)
        return socket

    return subscribe_user
