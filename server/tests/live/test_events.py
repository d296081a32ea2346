from contextlib import suppress

import pytest
from simple_websocket import ConnectionClosed

from entretempo.journal import check_ins
from tests.support.factories import (
    PASSWORD,
    create_client,
    create_invitation,
    create_psychologist,
    post_redeem,
    post_thought_log,
    put_check_in,
    sign_in,
)

INVITATIONS_EVENT = {"resource": "invitations"}


def receive_events(socket, psychologist):
    """Return the events so far. They arrive in order, so a new invitation marks their end."""
    create_invitation(psychologist)
    return list(iter(socket.receive_event, INVITATIONS_EVENT))


@pytest.mark.parametrize(
    ("act", "resource"),
    [
        pytest.param(put_check_in, "journal", id="check_in"),
        pytest.param(post_thought_log, "journal", id="thought_log"),
        pytest.param(
            lambda client: client.post("/consents", {"version": "1"}), "clients", id="consent"
        ),
        pytest.param(
            lambda client: client.post(f"/links/{client.link_id}/end"), "link_ended", id="end"
        ),
        pytest.param(lambda client: client.delete("/account"), "link_ended", id="deletion"),
    ],
)
def test_event_names_only_what_to_refetch(subscribe, psychologist, client, act, resource):
    socket = subscribe(psychologist)

    act(client)

    assert socket.receive_event() == {"resource": resource, "clientId": client.id}


def test_deleted_log_is_announced(subscribe, psychologist, client):
    log_id = post_thought_log(client).json["id"]
    socket = subscribe(psychologist)

    client.delete(f"/thoughtlogs/{log_id}")

    assert socket.receive_event() == {"resource": "journal", "clientId": client.id}


def test_redeem_updates_clients_and_invitations(subscribe, anonymous, psychologist, invitation):
    socket = subscribe(psychologist)

    post_redeem(anonymous, invitation)

    assert [socket.receive_event()["resource"] for _ in range(2)] == ["clients", "invitations"]


def test_no_event_is_sent_about_another_psychologists_client(app, subscribe, psychologist):
    unlinked_client = create_client(create_psychologist(app))
    socket = subscribe(psychologist)

    put_check_in(unlinked_client)

    assert receive_events(socket, psychologist) == []


def test_no_event_is_sent_about_a_former_client(subscribe, psychologist, client):
    client.post(f"/links/{client.link_id}/end")
    socket = subscribe(psychologist)

    put_check_in(client)

    assert receive_events(socket, psychologist) == []


def test_rolled_back_write_sends_no_event(subscribe, psychologist, client, monkeypatch):
    socket = subscribe(psychologist)
    monkeypatch.setattr(check_ins, "describe_check_in", lambda row: 1 / 0)

    assert put_check_in(client).status_code == 500

    assert receive_events(socket, psychologist) == []


@pytest.mark.parametrize("ending", ["sign_out", "expiry", "operator_reset"])
def test_no_event_is_sent_after_the_session_ends(
    app, subscribe, psychologist, client, database, run_command, ending
):
    ended_socket = subscribe(psychologist)
    if ending == "sign_out":
        psychologist.post("/auth/logout")
    elif ending == "expiry":
        database.execute(
            "UPDATE sessions SET expires_at = now() WHERE user_id = %s", [psychologist.id]
        )
    else:
        run_command("accounts", "reset-password", "--email", psychologist.email, password=PASSWORD)
    new_session = sign_in(app, psychologist.email)
    open_socket = subscribe(new_session)

    put_check_in(client)

    assert len(receive_events(open_socket, new_session)) == 1
    with suppress(ConnectionClosed):
        assert ended_socket.receive_event(timeout=0) is None
