import pytest

from tests.support.api import get_error
from tests.support.factories import NEW_PASSWORD, PASSWORD, create_client, post_login, post_redeem

NEW_EMAIL = "new@example.com"


def change_email(user, email=NEW_EMAIL, password=PASSWORD):
    return user.put("/account/email", {"email": email, "password": password})


def confirm_email(user, code):
    return user.post("/account/email/confirm", {"verificationCode": code})


@pytest.mark.parametrize(
    ("email", "reason"),
    [
        (" ", "required"),
        ("ana", "invalid"),
        ("ana@example", "invalid"),
        ("ana@example.com\nBcc: eve@example.com", "invalid"),
        ("a" * 250 + "@example.com", "too_long"),
    ],
)
def test_malformed_address_is_refused_with_its_reason(anonymous, invitation, email, reason):
    assert post_redeem(anonymous, invitation, email).json["fields"] == {"email": reason}


def test_mailed_code_confirms_the_address(client, mailbox):
    client.post("/account/email/code")

    response = confirm_email(client, mailbox.read_code(client.email))

    assert response.json["emailConfirmed"] is True


def test_five_wrong_codes_use_up_the_mailed_one(client, mailbox):
    client.post("/account/email/code")
    code = mailbox.read_code(client.email)
    for _ in range(5):
        confirm_email(client, "0")

    assert get_error(confirm_email(client, code)) == (422, "verification_code_invalid")


def test_changed_address_waits_for_confirmation(anonymous, client):
    account = change_email(client).json

    assert (account["email"], account["pendingEmail"]) == (client.email, NEW_EMAIL)
    assert post_login(anonymous, NEW_EMAIL).status_code == 401


def test_confirmation_applies_the_changed_address(anonymous, client, mailbox):
    change_email(client)

    account = confirm_email(client, mailbox.read_code(NEW_EMAIL)).json

    assert (account["email"], account["pendingEmail"]) == (NEW_EMAIL, None)
    assert post_login(anonymous, NEW_EMAIL).status_code == 200


def test_code_for_one_address_does_not_confirm_another(client, mailbox):
    change_email(client)
    code = mailbox.read_code(NEW_EMAIL)
    change_email(client, "other@example.com")

    assert get_error(confirm_email(client, code)) == (422, "verification_code_invalid")


def test_change_needs_the_password(client):
    assert get_error(change_email(client, password=NEW_PASSWORD)) == (403, "invalid_credentials")


def test_change_to_a_taken_address_is_refused(client, psychologist):
    assert get_error(change_email(client, psychologist.email)) == (409, "email_taken")


def test_address_taken_before_its_confirmation_is_refused(client, psychologist, mailbox):
    other_client = create_client(psychologist)
    change_email(client)
    code = mailbox.read_code(NEW_EMAIL)
    change_email(other_client)
    confirm_email(other_client, mailbox.read_code(NEW_EMAIL))

    assert get_error(confirm_email(client, code)) == (409, "email_taken")


def test_current_address_cancels_a_pending_change(client):
    change_email(client)

    assert change_email(client, client.email).json["pendingEmail"] is None


def test_password_change_cancels_a_pending_change(client):
    change_email(client)

    response = client.put(
        "/account/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    )

    assert response.json["account"]["pendingEmail"] is None
