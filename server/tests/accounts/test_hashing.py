"""bcrypt is slow by design, so a request that runs it must not hold a pooled connection."""

import bcrypt
import pytest

from entretempo.database import db
from tests.support.factories import NEW_PASSWORD, PASSWORD, post_login, post_redeem


@pytest.fixture
def record_transactions(monkeypatch):
    """Return a function that reports, for each bcrypt run of a call, if a transaction was open."""

    def record(call):
        states = []

        def wrap_function(function):
            def run_function(*arguments):
                states.append(db.session().in_transaction())
                return function(*arguments)

            return run_function

        for name in ("hashpw", "checkpw"):
            monkeypatch.setattr(bcrypt, name, wrap_function(getattr(bcrypt, name)))
        assert call().status_code < 300
        return set(states)

    return record


def test_sign_in_hashes_outside_a_transaction(record_transactions, anonymous, client):
    assert record_transactions(lambda: post_login(anonymous, client.email)) == {False}


def test_redeem_hashes_outside_a_transaction(record_transactions, anonymous, invitation):
    assert record_transactions(lambda: post_redeem(anonymous, invitation)) == {False}


def test_repeated_redeem_hashes_outside_a_transaction(record_transactions, anonymous, invitation):
    email = post_redeem(anonymous, invitation).json["account"]["email"]

    assert record_transactions(lambda: post_redeem(anonymous, invitation, email)) == {False}


def test_password_change_hashes_outside_a_transaction(record_transactions, client):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    assert record_transactions(lambda: client.put("/account/password", body)) == {False}


def test_email_change_hashes_outside_a_transaction(record_transactions, client):
    body = {"email": "new@example.com", "password": PASSWORD}

    assert record_transactions(lambda: client.put("/account/email", body)) == {False}


def test_reset_hashes_outside_a_transaction(record_transactions, anonymous, psychologist, mailbox):
    email = psychologist.email
    anonymous.post("/auth/password-reset", {"email": email})
    body = {"email": email, "verificationCode": mailbox.read_code(email), "password": NEW_PASSWORD}

    states = record_transactions(lambda: anonymous.post("/auth/password-reset/confirm", body))

    assert states == {False}
