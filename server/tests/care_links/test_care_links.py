from datetime import UTC, datetime, timedelta, timezone

from entretempo.accounts.models import Role, User
from entretempo.care_links.service import create_link
from entretempo.database import connect_as_owner, db
from tests.support.api import get_error
from tests.support.database import record_statements
from tests.support.factories import (
    create_client,
    create_invitation,
    create_psychologist,
    post_thought_log,
    publish_consent,
    put_check_in,
)


def list_clients(psychologist):
    return psychologist.get("/clients").json["items"]


def test_list_holds_only_the_psychologists_own_clients(app, psychologist, client):
    create_client(create_psychologist(app))

    assert [row["clientId"] for row in list_clients(psychologist)] == [client.id]


def test_row_summarises_the_journal_in_the_clients_own_offset(psychologist, client):
    saved_at = datetime.now(timezone(timedelta(hours=14)))
    post_thought_log(client)
    put_check_in(client, saved_at)

    [row] = list_clients(psychologist)

    assert row == {
        "linkId": client.link_id,
        "clientId": client.id,
        "alias": "Client A",
        "status": "active",
        "lastCheckInDay": saved_at.date().isoformat(),
        "awaitingConsent": False,
        "newEntryCount": 2,
        "utcOffsetMinutes": 840,
        "createdAt": row["createdAt"],
        "endedAt": None,
    }


def test_client_awaits_consent_until_accepting(psychologist, unconsented_client):
    assert list_clients(psychologist)[0]["awaitingConsent"] is True


def test_client_awaits_consent_again_after_a_new_version(app, psychologist, client):
    publish_consent(app, "2")

    assert list_clients(psychologist)[0]["awaitingConsent"] is True


def test_only_entries_received_after_the_last_view_are_new(psychologist, client):
    post_thought_log(client)
    psychologist.post(f"/links/{client.link_id}/viewed")

    put_check_in(client, datetime.now(UTC) - timedelta(minutes=30))

    assert list_clients(psychologist)[0]["newEntryCount"] == 1


def test_active_clients_come_first_by_recent_activity(psychologist):
    writing, quiet, ended = (create_client(psychologist) for _ in range(3))
    put_check_in(writing)
    ended.post(f"/links/{ended.link_id}/end")

    assert [row["clientId"] for row in list_clients(psychologist)] == [
        writing.id,
        quiet.id,
        ended.id,
    ]


def test_list_runs_the_same_queries_for_1_client_and_for_300(app, psychologist, client):
    statements = record_statements(lambda: list_clients(psychologist))
    with app.app_context(), connect_as_owner():
        users = [
            User(role=Role.CLIENT, email=f"{index}@example.com", password_hash="")
            for index in range(299)
        ]
        db.session.add_all(users)
        db.session.flush()
        for user in users:
            create_link(user.id, psychologist.id, "Alias")

    assert record_statements(lambda: list_clients(psychologist)) == statements
    assert len(list_clients(psychologist)) == 300


def test_alias_can_be_changed_and_cleared(psychologist, client):
    path = f"/links/{client.link_id}"

    assert psychologist.patch(path, {"alias": " Ana "}).json == {"alias": "Ana"}
    assert list_clients(psychologist)[0]["alias"] == "Ana"

    psychologist.patch(path, {"alias": ""})
    assert list_clients(psychologist)[0]["alias"] is None


def test_ending_a_link_stops_access_at_once(psychologist, client):
    put_check_in(client)

    psychologist.post(f"/links/{client.link_id}/end")

    assert get_error(psychologist.get(f"/checkins?clientId={client.id}")) == (403, "access_denied")


def test_client_keeps_writing_after_the_link_ends(client):
    client.post(f"/links/{client.link_id}/end")

    assert client.get("/account").json["careLink"]["status"] == "ended"
    assert put_check_in(client).status_code == 200


def test_ending_again_keeps_the_first_end_time(psychologist, client):
    client.post(f"/links/{client.link_id}/end")
    rows = list_clients(psychologist)

    response = psychologist.post(f"/links/{client.link_id}/end")

    assert response.status_code == 204
    assert list_clients(psychologist) == rows


def test_ended_row_shows_nothing_of_the_journal_even_beside_a_new_link(psychologist, client):
    client.post(f"/links/{client.link_id}/end")
    client.post(f"/invitations/{create_invitation(psychologist)['code']}/accept")
    put_check_in(client)

    active, ended = list_clients(psychologist)

    assert active["newEntryCount"] == 1
    assert (ended["status"], ended["alias"]) == ("ended", "Client A")
    assert (ended["lastCheckInDay"], ended["newEntryCount"], ended["utcOffsetMinutes"]) == (
        None,
        0,
        None,
    )
