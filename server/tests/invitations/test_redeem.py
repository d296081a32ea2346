from collections import Counter
from datetime import datetime, timedelta
from functools import partial

import pytest

from entretempo.care_links import service as care_links
from tests.support.api import get_error, run_concurrently
from tests.support.database import count_all_rows, count_rows
from tests.support.factories import (
    NEW_PASSWORD,
    create_invitation,
    create_psychologist,
    post_redeem,
    put_check_in,
)


def test_redeem_creates_a_linked_client_who_needs_consent(anonymous, invitation):
    response = post_redeem(anonymous, invitation, "  Ana.Silva@Example.COM ")

    account = response.json["account"]
    assert response.status_code == 201
    assert account == {
        "id": account["id"],
        "role": "client",
        "email": "ana.silva@example.com",
        "emailConfirmed": False,
        "pendingEmail": None,
        "displayName": "",
        "consentRequired": True,
        "hasConsented": False,
        "careLink": {
            "id": account["careLink"]["id"],
            "status": "active",
            "psychologistName": "Dra. Exemplo",
        },
    }


def test_twenty_simultaneous_redeems_make_one_account(anonymous, invitation, database):
    responses = run_concurrently([partial(post_redeem, anonymous, invitation)] * 20)

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "invitation_used"): 19}
    assert count_rows(database, "users WHERE role = 'client'") == 1
    assert count_rows(database, "care_links") == 1


def test_redeem_against_revoke_has_one_winner(anonymous, psychologist, database):
    outcomes = Counter()
    for _ in range(10):
        invitation = create_invitation(psychologist)
        redeem = partial(post_redeem, anonymous, invitation)
        revoke = partial(psychologist.delete, f"/invitations/{invitation['id']}")

        outcomes[tuple(result.status_code for result in run_concurrently([redeem, revoke]))] += 1

    assert set(outcomes) <= {(201, 409), (404, 204)}
    assert count_rows(database, "care_links") == outcomes[201, 409]


def test_taken_email_leaves_the_code_usable(anonymous, psychologist, invitation):
    response = post_redeem(anonymous, invitation, psychologist.email.upper())

    assert get_error(response) == (409, "email_taken")
    assert post_redeem(anonymous, invitation).status_code == 201


def test_failure_in_the_last_step_leaves_no_row(anonymous, invitation, database, monkeypatch):
    row_counts = count_all_rows(database)
    monkeypatch.setattr(care_links, "find_latest_link", lambda client_id: 1 / 0)

    response = post_redeem(anonymous, invitation)

    assert get_error(response) == (500, "internal_error")
    assert count_all_rows(database) == row_counts
    assert anonymous.get(f"/invitations/{invitation['code']}").json["status"] == "pending"


@pytest.mark.parametrize(
    ("seconds", "expected", "client_count"),
    [(-1, (201, None), 1), (1, (410, "invitation_expired"), 0)],
)
def test_code_works_until_it_expires_without_any_job(
    anonymous, invitation, database, time_machine, seconds, expected, client_count
):
    expires_at = datetime.fromisoformat(invitation["expiresAt"])
    time_machine.move_to(expires_at + timedelta(seconds=seconds), tick=False)

    response = post_redeem(anonymous, invitation)

    assert get_error(response) == expected
    assert count_rows(database, "users WHERE role = 'client'") == client_count


def test_repeated_redeem_returns_the_same_account(anonymous, invitation):
    first = post_redeem(anonymous, invitation, "ana@example.com")

    second = post_redeem(anonymous, invitation, "ana@example.com")

    assert second.status_code == 201
    assert second.json["account"] == first.json["account"]


def test_repeated_redeem_needs_the_same_password(anonymous, invitation):
    post_redeem(anonymous, invitation, "ana@example.com")

    response = post_redeem(anonymous, invitation, "ana@example.com", NEW_PASSWORD)

    assert get_error(response) == (409, "invitation_used")


def test_used_code_does_not_sign_in_another_account(anonymous, psychologist, invitation):
    post_redeem(anonymous, invitation)

    response = post_redeem(anonymous, invitation, psychologist.email)

    assert get_error(response) == (409, "invitation_used")


def test_unlinked_client_accepts_a_new_invitation_and_shares_past_entries(app, client):
    put_check_in(client)
    client.post(f"/links/{client.link_id}/end")
    new_psychologist = create_psychologist(app, "Dr. Novo")

    response = client.post(f"/invitations/{create_invitation(new_psychologist)['code']}/accept")

    link = response.json["careLink"]
    assert (link["status"], link["psychologistName"]) == ("active", "Dr. Novo")
    assert len(new_psychologist.get(f"/checkins?clientId={client.id}").json["items"]) == 1


def test_linked_client_cannot_accept_and_the_code_stays_pending(client, invitation):
    response = client.post(f"/invitations/{invitation['code']}/accept")

    assert get_error(response) == (409, "link_exists")
    assert client.get(f"/invitations/{invitation['code']}").status_code == 200


def test_repeated_accept_returns_the_same_link(client, invitation):
    client.post(f"/links/{client.link_id}/end")
    first = client.post(f"/invitations/{invitation['code']}/accept")

    second = client.post(f"/invitations/{invitation['code']}/accept")

    assert (second.status_code, second.json) == (200, first.json)


def test_simultaneous_accepts_make_one_active_link(psychologist, client):
    client.post(f"/links/{client.link_id}/end")
    codes = [create_invitation(psychologist)["code"] for _ in range(5)]

    responses = run_concurrently(
        [partial(client.post, f"/invitations/{code}/accept") for code in codes]
    )

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "link_exists"): 4}
