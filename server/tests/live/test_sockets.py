import pytest
from simple_websocket import ConnectionClosed
from simple_websocket import ConnectionError as HandshakeError

from tests.support.factories import build_check_in, put_check_in
from tests.support.processes import wait_until
from tests.support.sockets import SocketClient


@pytest.mark.parametrize("auth", [{}, {"token": "wrong"}, {"token": 7}, {"token": "\ud800"}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert wait_until(open_socket).authenticate(auth) == "session_expired"


def test_clients_socket_is_refused(open_socket, client):
    assert wait_until(open_socket).authenticate({"token": client.token}) == "access_denied"


@pytest.mark.parametrize(
    "origin",
    [
        "http://127.0.0.1:{port}",
        "https://127.0.0.1:{port}",
        "https://entretempo.example.com",
        "https://two.example.com",
    ],
    ids=["own_address", "behind_tls_proxy", "public_base_url", "configured"],
)
def test_own_and_configured_origins_connect(server, open_socket, psychologist, origin):
    socket = wait_until(lambda: open_socket({"Origin": origin.format(port=server.port)}))

    assert socket.authenticate({"token": psychologist.token}) is None


def test_foreign_origin_is_refused(server):
    def get_handshake_status():
        with pytest.raises(HandshakeError) as refusal:
            SocketClient(server, {"Origin": "https://elsewhere.example.com"})
        return refusal.value.status_code

    # Earlier tests' sockets can still fill the slots, which answers 503.
    wait_until(lambda: get_handshake_status() == 400)


def test_polling_transport_is_refused(server):
    assert server.send_request("GET", "/socket.io/?EIO=4&transport=polling").status_code == 400


def test_only_unauthenticated_sockets_are_closed(subscribe, open_socket, psychologist, client):
    authenticated = subscribe(psychologist)
    unauthenticated = wait_until(open_socket)
    refused = wait_until(open_socket)
    refused.authenticate({"token": "wrong"})

    wait_until(lambda: not unauthenticated.websocket.connected and not refused.websocket.connected)

    put_check_in(client)
    assert authenticated.receive_event()["resource"] == "journal"


def test_socket_is_closed_once_its_session_ends(subscribe, psychologist):
    socket = subscribe(psychologist)

    psychologist.post("/auth/logout")

    # The timeout is shorter than the ping interval, so an unanswered ping cannot be the cause.
    with pytest.raises(ConnectionClosed):
        socket.receive_event(timeout=20)


@pytest.mark.parametrize("is_authenticated", [True, False])
def test_check_in_saves_with_more_sockets_than_threads(
    server, open_socket, psychologist, client, is_authenticated
):
    sockets = []
    for _ in range(12):
        sockets.append(open_socket())
        if sockets[-1] and is_authenticated:
            sockets[-1].authenticate({"token": psychologist.token})

    response = server.send_request("PUT", "/checkins/today", build_check_in(), client.headers)

    assert response.status_code == 200
    assert any(sockets)
    assert not all(sockets)
