import unicodedata
from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from entretempo.accounts import passwords, service
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.database import dump_database, record_statements
from tests.support.factories import NEW_PASSWORD, PASSWORD, post_login, post_redeem, sign_in
from tests.support.mail import take_queued_jobs

CODE_INVALID = (422, "verification_code_invalid")


def request_reset(anonymous, email):
    return anonymous.post("/auth/password-reset", {"email": email})


def confirm_reset(anonymous, email, code):
    body = {"email": email, "verificationCode": code, "password": NEW_PASSWORD}
    return anonymous.post("/auth/password-reset/confirm", body)


def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.put("/account/password", body)


@pytest.fixture
def reset_code(anonymous, psychologist, mailbox):
    request_reset(anonymous, psychologist.email)
    return mailbox.read_code(psychologist.email)


@pytest.mark.parametrize(
    ("password", "reason"),
    [
        ("k9#xQ2w", "too_short"),
        ("ç" * 37, "too_long"),
        ("password123", "too_common"),
        ("12345678", "too_common"),
        ("Senha1234", "too_common"),
        ("mudar123", "too_common"),
        ("euteamo123", "too_common"),
        ("1199\n1199\n", "too_common"),
        ("long enough\0", "invalid"),
    ],
)
def test_unsuitable_password_is_refused_with_its_reason(anonymous, invitation, password, reason):
    response = post_redeem(anonymous, invitation, password=password)

    assert response.json["fields"] == {"password": reason}


def test_strength_estimate_reads_only_the_start_of_a_password(anonymous, invitation, monkeypatch):
    estimate_strength = Mock(wraps=passwords.zxcvbn)
    monkeypatch.setattr(passwords, "zxcvbn", estimate_strength)

    response = post_redeem(anonymous, invitation, password="4@8({[<3691!|70$5+%2" * 3)

    assert response.status_code == 201
    assert len(estimate_strength.call_args.args[0]) == 16


def test_all_72_bytes_of_a_password_count(anonymous, invitation):
    password = f"{PASSWORD} {NEW_PASSWORD} ".ljust(72, "x")
    post_redeem(anonymous, invitation, "ana@example.com", password)

    assert post_login(anonymous, "ana@example.com", password).status_code == 200
    assert post_login(anonymous, "ana@example.com", password[:-1] + "y").status_code == 401


def test_accented_password_works_from_any_keyboard(anonymous, invitation):
    password = "coração de açúcar"
    post_redeem(anonymous, invitation, "ana@example.com", password)

    response = post_login(anonymous, "ana@example.com", unicodedata.normalize("NFD", password))

    assert response.status_code == 200


def test_password_change_ends_every_session_and_starts_a_new_one(app, client):
    other_phone = sign_in(app, client.email)

    response = change_password(client)

    assert client.get("/account").status_code == 401
    assert other_phone.get("/account").status_code == 401
    assert ApiClient(app, **response.json).get("/account").status_code == 200


def test_only_the_new_password_signs_in_after_a_change(anonymous, client):
    change_password(client)

    assert post_login(anonymous, client.email).status_code == 401
    assert post_login(anonymous, client.email, NEW_PASSWORD).status_code == 200


def test_wrong_current_password_keeps_the_session(client):
    response = change_password(client, "not the password")

    assert get_error(response) == (403, "invalid_credentials")
    assert client.get("/account").status_code == 200


def test_reset_sets_the_password_and_ends_sessions(anonymous, psychologist, reset_code):
    response = confirm_reset(anonymous, psychologist.email, reset_code)

    assert response.status_code == 204
    assert psychologist.get("/account").status_code == 401
    assert post_login(anonymous, psychologist.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("template", [" {0} {1}\n", "Code: {0}{1}. Type it within 15 minutes."])
def test_pasted_code_may_hold_other_text(anonymous, psychologist, reset_code, template):
    pasted = template.format(reset_code[:4], reset_code[4:])

    assert confirm_reset(anonymous, psychologist.email, pasted).status_code == 204


def test_code_works_once_even_simultaneously(anonymous, psychologist, reset_code):
    confirm = partial(confirm_reset, anonymous, psychologist.email, reset_code)

    responses = run_concurrently([confirm] * 4)

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422]


@pytest.mark.parametrize(("minute_count", "status"), [(14, 204), (16, 422)])
def test_code_lasts_15_minutes(
    anonymous, psychologist, reset_code, time_machine, minute_count, status
):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minute_count))

    assert confirm_reset(anonymous, psychologist.email, reset_code).status_code == status


@pytest.mark.parametrize(("wrong_count", "status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(anonymous, psychologist, reset_code, wrong_count, status):
    for _ in range(wrong_count):
        confirm_reset(anonymous, psychologist.email, "0")

    assert confirm_reset(anonymous, psychologist.email, reset_code).status_code == status


def test_new_code_replaces_the_earlier_one(anonymous, psychologist, reset_code, mailbox):
    request_reset(anonymous, psychologist.email)
    mailbox.read_messages()

    assert get_error(confirm_reset(anonymous, psychologist.email, reset_code)) == CODE_INVALID


def test_code_fails_if_the_address_changes_during_the_reset(
    anonymous, psychologist, reset_code, database, monkeypatch
):
    set_current_user = service.set_current_user

    def change_address(user_id):
        database.execute("UPDATE users SET email = 'new@example.com' WHERE id = %s", [user_id])
        set_current_user(user_id)

    monkeypatch.setattr(service, "set_current_user", change_address)

    assert get_error(confirm_reset(anonymous, psychologist.email, reset_code)) == CODE_INVALID


def test_code_is_stored_only_as_a_hash(reset_code, environment):
    assert reset_code not in dump_database(environment)


def test_unconfirmed_and_unknown_addresses_get_no_mail(anonymous, client, mailbox):
    responses = [request_reset(anonymous, email) for email in (client.email, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]
    assert mailbox.read_messages() == []


def test_reset_request_does_the_same_work_for_any_address(app, anonymous, psychologist):
    known = record_statements(lambda: request_reset(anonymous, psychologist.email))
    unknown = record_statements(lambda: request_reset(anonymous, "nobody@example.com"))

    assert known == unknown
    assert len(take_queued_jobs(app)) == 2


def test_wrong_code_does_the_same_work_for_any_address(anonymous, psychologist, reset_code):
    known = record_statements(lambda: confirm_reset(anonymous, psychologist.email, "0"))
    unknown = record_statements(lambda: confirm_reset(anonymous, "nobody@example.com", "0"))

    assert known == unknown
    assert get_error(confirm_reset(anonymous, "nobody@example.com", reset_code)) == CODE_INVALID


def test_queued_job_holds_ids_and_no_address(app, anonymous, psychologist):
    request_reset(anonymous, psychologist.email)

    [(_, arguments)] = take_queued_jobs(app)

    assert arguments == [psychologist.id, "password_reset", "pt-BR"]
