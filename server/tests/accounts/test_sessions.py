from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import bcrypt
import jwt
import pytest

from entretempo.accounts import service
from tests.support.api import ApiClient, get_error
from tests.support.factories import NEW_PASSWORD, PASSWORD, post_login, sign_in

SESSION_EXPIRED = (401, "session_expired")


@pytest.mark.parametrize("role", ["client", "psychologist"])
def test_one_sign_in_serves_both_roles_whatever_the_case(anonymous, request, role):
    user = request.getfixturevalue(role)

    response = post_login(anonymous, f" {user.email.upper()} ")

    assert (response.json["account"]["id"], response.json["account"]["role"]) == (user.id, role)


def test_unknown_address_and_wrong_password_get_the_same_answer(anonymous, client):
    unknown = post_login(anonymous, "nobody@example.com")
    wrong = post_login(anonymous, client.email, NEW_PASSWORD)

    assert get_error(unknown) == (401, "invalid_credentials")
    assert (unknown.status_code, unknown.data) == (wrong.status_code, wrong.data)


def test_unknown_address_costs_one_bcrypt_hash_like_a_known_one(anonymous, monkeypatch):
    hashpw = Mock(wraps=bcrypt.hashpw)
    monkeypatch.setattr(bcrypt, "hashpw", hashpw)

    post_login(anonymous, "nobody@example.com")

    assert [call.args[1][:7] for call in hashpw.call_args_list] == [b"$2b$04$"]


def test_password_over_72_bytes_is_only_a_wrong_password(anonymous, client):
    response = post_login(anonymous, client.email, PASSWORD + "x" * 100)

    assert get_error(response) == (401, "invalid_credentials")


def test_sign_in_fails_if_the_password_changes_while_it_is_checked(
    anonymous, client, database, monkeypatch
):
    def verify_during_change(password, password_hash):
        database.execute("UPDATE users SET password_hash = 'changed' WHERE id = %s", [client.id])
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_change)

    assert get_error(post_login(anonymous, client.email)) == (401, "invalid_credentials")


def test_sign_out_ends_only_that_session(app, client):
    other_phone = sign_in(app, client.email)

    client.post("/auth/logout")

    assert get_error(client.get("/account")) == SESSION_EXPIRED
    assert other_phone.get("/account").status_code == 200


@pytest.mark.parametrize(("role", "day_count"), [("client", 30), ("psychologist", 7)])
def test_session_lasts_for_its_role(request, time_machine, role, day_count):
    user = request.getfixturevalue(role)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count, minutes=-1))
    assert user.get("/account").status_code == 200

    time_machine.shift(timedelta(minutes=2))
    assert get_error(user.get("/account")) == SESSION_EXPIRED


def test_refresh_extends_the_session_even_if_its_response_is_lost(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=29))

    client.post("/auth/refresh")
    time_machine.shift(timedelta(days=29))

    assert client.get("/account").status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_right_signature_is_refused(app, client, key, algorithm):
    claims = jwt.decode(client.token, options={"verify_signature": False})

    response = ApiClient(app, jwt.encode(claims, key, algorithm)).get("/account")

    assert get_error(response) == SESSION_EXPIRED


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer ção"])
def test_malformed_authorization_is_refused(anonymous, header):
    assert (
        get_error(anonymous.get("/account", headers={"Authorization": header})) == SESSION_EXPIRED
    )


def test_psychologist_changes_the_name_that_clients_see(psychologist, client):
    psychologist.patch("/account", {"displayName": " Dra. Nova "})

    assert client.get("/account").json["careLink"]["psychologistName"] == "Dra. Nova"


@pytest.mark.parametrize(("name", "reason"), [(" ", "required"), ("a" * 81, "too_long")])
def test_display_name_has_1_to_80_characters(psychologist, name, reason):
    assert psychologist.patch("/account", {"displayName": name}).json["fields"] == {
        "displayName": reason
    }
