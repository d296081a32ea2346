import re
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import get_error
from tests.support.factories import create_invitation, create_psychologist, post_redeem
from tests.support.mail import run_task


def test_new_invitation_is_listed_as_pending_for_seven_days(psychologist, time_machine):
    time_machine.move_to(datetime.now(UTC), tick=False)

    response = psychologist.post("/invitations", {"alias": "Client A"})

    invitation = response.json
    lifetime = datetime.fromisoformat(invitation["expiresAt"]) - datetime.now(UTC)
    assert response.status_code == 201
    assert (invitation["alias"], invitation["status"]) == ("Client A", "pending")
    assert abs(lifetime - timedelta(days=7)) < timedelta(seconds=1)
    assert psychologist.get("/invitations").json == {"items": [invitation]}


def test_link_holds_a_url_safe_code_of_32_characters(invitation):
    assert re.fullmatch(r"[A-Za-z0-9][\w-]{30}[A-Za-z0-9]", invitation["code"])
    assert invitation["url"] == f"https://entretempo.example.com/invite/{invitation['code']}"


@pytest.mark.parametrize(
    ("alias", "expected"),
    [(None, None), (" \n", None), ("  Ana \n B. ", "Ana B."), ("🙂" * 40, "🙂" * 40)],
)
def test_alias_is_optional_and_trimmed(psychologist, alias, expected):
    assert create_invitation(psychologist, alias)["alias"] == expected


def test_alias_over_40_characters_is_refused(psychologist):
    response = psychologist.post("/invitations", {"alias": "a" * 41})

    assert response.json["fields"] == {"alias": "too_long"}


def test_list_omits_used_revoked_expired_and_foreign_invitations(
    app, psychologist, anonymous, database
):
    pending, used, revoked, expired = (create_invitation(psychologist) for _ in range(4))
    create_invitation(create_psychologist(app))
    post_redeem(anonymous, used)
    psychologist.delete(f"/invitations/{revoked['id']}")
    database.execute("UPDATE invitations SET expires_at = now() WHERE id = %s", [expired["id"]])

    assert psychologist.get("/invitations").json["items"] == [pending]


def test_preview_names_the_psychologist_and_not_the_alias(anonymous, invitation):
    response = anonymous.get(f"/invitations/{invitation['code']}")

    assert response.json == {"status": "pending", "psychologistName": "Dra. Exemplo"}


@pytest.mark.parametrize("code", ["a" * 32, "short", "%00", "%ED%A0%80", "x" * 3000])
def test_unknown_code_is_invalid(anonymous, code):
    assert get_error(anonymous.get(f"/invitations/{code}")) == (404, "invitation_invalid")


def test_revoked_code_reads_as_invalid(anonymous, psychologist, invitation):
    assert psychologist.delete(f"/invitations/{invitation['id']}").status_code == 204

    response = anonymous.get(f"/invitations/{invitation['code']}")

    assert get_error(response) == (404, "invitation_invalid")


def test_redeemed_invitation_cannot_be_revoked(anonymous, psychologist, invitation):
    post_redeem(anonymous, invitation)

    response = psychologist.delete(f"/invitations/{invitation['id']}")

    assert get_error(response) == (409, "invitation_not_pending")


def test_job_marks_only_overdue_pending_invitations_as_expired(
    app, psychologist, client, database, time_machine
):
    create_invitation(psychologist)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=2))
    create_invitation(psychologist)
    time_machine.shift(timedelta(days=6))

    run_task(app, "entretempo.invitations.tasks.expire_invitations")

    statuses = database.execute("SELECT status FROM invitations ORDER BY created_at").fetchall()
    assert statuses == [("redeemed",), ("expired",), ("pending",)]


def test_job_erases_the_alias_of_every_invitation_that_is_not_pending(
    app, psychologist, client, database
):
    pending, revoked, expired = (create_invitation(psychologist, "Ana") for _ in range(3))
    psychologist.delete(f"/invitations/{revoked['id']}")
    database.execute("UPDATE invitations SET expires_at = now() WHERE id = %s", [expired["id"]])

    run_task(app, "entretempo.invitations.tasks.expire_invitations")

    rows = database.execute("SELECT id::text FROM invitations WHERE alias IS NOT NULL").fetchall()
    assert rows == [(pending["id"],)]
    assert psychologist.get("/clients").json["items"][0]["alias"] == "Client A"
