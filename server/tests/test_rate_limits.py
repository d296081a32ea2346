from collections import Counter
from functools import partial
from threading import Barrier

import pytest

from entretempo.accounts import service
from tests.support.api import get_error, run_concurrently
from tests.support.factories import NEW_PASSWORD, post_login, post_redeem
from tests.support.processes import TIMEOUT_SECONDS

RATE_LIMITED = (429, "rate_limited")


def forward_from(address):
    return {"headers": {"X-Forwarded-For": address}}


def guess_passwords(anonymous, email, count):
    for index in range(count):
        response = post_login(anonymous, email, "wrong", **forward_from(f"192.0.2.{index}"))
        assert response.status_code == 401


def guess_code(anonymous, address):
    return anonymous.get("/invitations/unknown", **forward_from(address))


@pytest.mark.parametrize("is_known", [True, False])
def test_ten_wrong_passwords_from_anywhere_block_the_account(anonymous, client, is_known):
    email = client.email if is_known else "nobody@example.com"
    guess_passwords(anonymous, email, 10)

    response = post_login(anonymous, f" {email.upper()}")

    assert get_error(response) == RATE_LIMITED
    assert 800 < int(response.headers["Retry-After"]) <= 902


def test_simultaneous_guesses_get_no_more_answers_than_remain(anonymous, client, monkeypatch):
    guess_passwords(anonymous, client.email, 8)
    barrier = Barrier(4, timeout=TIMEOUT_SECONDS)

    def verify_together(password, password_hash):
        barrier.wait()
        return False

    monkeypatch.setattr(service, "verify_password", verify_together)

    responses = run_concurrently([partial(post_login, anonymous, client.email, "wrong")] * 4)

    assert Counter(response.status_code for response in responses) == {401: 2, 429: 2}


def test_right_password_fails_if_the_limit_is_reached_while_it_is_checked(
    anonymous, client, monkeypatch
):
    def verify_during_guesses(password, password_hash):
        monkeypatch.undo()
        run_concurrently([partial(guess_passwords, anonymous, client.email, 10)])
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_guesses)

    response = post_login(anonymous, client.email)

    assert get_error(response) == RATE_LIMITED
    assert 800 < int(response.headers["Retry-After"]) <= 902


def test_wrong_invitation_codes_do_not_block_the_submitted_address(anonymous, client):
    for _ in range(10):
        post_redeem(anonymous, {"code": "unknown"}, client.email)

    assert post_login(anonymous, client.email).status_code == 200


def test_strangers_reset_attempts_do_not_block_email_confirmation(anonymous, client, mailbox):
    guess = {"email": client.email, "verificationCode": "0", "password": NEW_PASSWORD}
    for _ in range(10):
        anonymous.post("/auth/password-reset", {"email": client.email})
        anonymous.post("/auth/password-reset/confirm", guess)

    assert client.post("/account/email/code").status_code == 204
    body = {"verificationCode": mailbox.read_code(client.email)}
    assert client.post("/account/email/confirm", body).status_code == 200


def test_blocked_account_leaves_others_alone(anonymous, client, psychologist):
    guess_passwords(anonymous, client.email, 10)

    assert post_login(anonymous, psychologist.email).status_code == 200


def test_right_passwords_and_malformed_requests_do_not_count(anonymous, client):
    for _ in range(11):
        assert post_login(anonymous, client.email, "").status_code == 422
        assert post_login(anonymous, client.email).status_code == 200


def test_signed_in_guesses_share_the_accounts_limit(anonymous, client):
    guess_passwords(anonymous, client.email, 9)
    body = {"currentPassword": "wrong", "newPassword": NEW_PASSWORD}

    statuses = [client.put("/account/password", body).status_code for _ in range(2)]

    assert statuses == [403, 429]


def test_used_invitation_gives_no_extra_password_guesses(anonymous, invitation):
    post_redeem(anonymous, invitation, "ana@example.com")
    guess_passwords(anonymous, "ana@example.com", 9)

    responses = [
        post_redeem(anonymous, invitation, "ana@example.com", NEW_PASSWORD) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [409, 429]


def test_reset_unblocks_sign_in(anonymous, psychologist, mailbox):
    email = psychologist.email
    guess_passwords(anonymous, email, 10)
    anonymous.post("/auth/password-reset", {"email": email})
    body = {"email": email, "verificationCode": mailbox.read_code(email), "password": NEW_PASSWORD}

    anonymous.post("/auth/password-reset/confirm", body)

    assert post_login(anonymous, email, NEW_PASSWORD).status_code == 200


def test_ten_wrong_codes_block_the_account(client):
    responses = [
        client.post("/account/email/confirm", {"verificationCode": "0"}) for _ in range(11)
    ]

    assert [response.status_code for response in responses] == [422] * 10 + [429]


def test_hundred_wrong_guesses_block_only_that_address_behind_a_proxy(anonymous, client):
    # The first entry comes from the caller. Only the last, from the trusted proxy, counts.
    statuses = {
        guess_code(anonymous, f"10.0.0.{index}, 192.0.2.1").status_code for index in range(100)
    }

    assert statuses == {404}
    assert get_error(guess_code(anonymous, "192.0.2.1")) == RATE_LIMITED
    assert (
        get_error(post_login(anonymous, client.email, **forward_from("192.0.2.1"))) == RATE_LIMITED
    )
    assert guess_code(anonymous, "192.0.2.2").status_code == 404


def test_ipv6_network_counts_as_one_address(anonymous):
    for index in range(100):
        guess_code(anonymous, f"2001:db8::{index:x}")

    assert get_error(guess_code(anonymous, "2001:db8::ffff")) == RATE_LIMITED
    assert guess_code(anonymous, "2001:db8:0:1::1").status_code == 404


@pytest.mark.parametrize("is_known", [True, False])
def test_account_gets_five_mails_an_hour(anonymous, psychologist, is_known):
    body = {"email": psychologist.email if is_known else "nobody@example.com"}

    statuses = [anonymous.post("/auth/password-reset", body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_address_requests_a_hundred_mails_an_hour(anonymous):
    bodies = [{"email": f"user{index}@example.com"} for index in range(101)]

    statuses = [anonymous.post("/auth/password-reset", body).status_code for body in bodies]

    assert statuses == [204] * 100 + [429]


def test_redis_keys_hold_neither_email_nor_address(anonymous, client, redis_client, environment):
    guess_passwords(anonymous, client.email, 1)

    keys = b" ".join(redis_client.scan_iter(f"{environment['REDIS_KEY_PREFIX']}:limits*")).decode()

    assert "password" in keys
    assert "example.com" not in keys
    assert "192.0.2" not in keys
