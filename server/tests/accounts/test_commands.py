import pytest

from tests.support.api import get_error
from tests.support.factories import NEW_PASSWORD, PASSWORD, post_login, put_check_in


def create_professional(run_command, email="Nova@Example.com", password=PASSWORD):
    return run_command(
        "professionals", "create", "--email", email, "--name", "Dra. Nova", password=password
    )


def test_created_professional_signs_in_with_a_confirmed_address(run_command, anonymous):
    create_professional(run_command)

    account = post_login(anonymous, "nova@example.com").json["account"]

    assert (account["role"], account["displayName"]) == ("psychologist", "Dra. Nova")
    assert account["emailConfirmed"] is True


@pytest.mark.parametrize(
    ("options", "message"),
    [
        ({"email": "nova"}, "'--email': invalid"),
        ({"password": "password1"}, "password: too_common"),
    ],
)
def test_create_names_an_invalid_value(run_command, options, message):
    result = create_professional(run_command, **options)

    assert result.exit_code != 0
    assert message in result.output


def test_create_refuses_a_taken_address(run_command, client):
    result = create_professional(run_command, client.email)

    assert (result.exit_code, "Another account uses this email" in result.output) == (1, True)


def test_operator_resets_a_password_and_ends_sessions(run_command, anonymous, client):
    run_command("accounts", "reset-password", "--email", client.email, password=NEW_PASSWORD)

    assert client.get("/account").status_code == 401
    assert post_login(anonymous, client.email, NEW_PASSWORD).status_code == 200


def test_reset_names_an_unknown_address(run_command):
    result = run_command(
        "accounts", "reset-password", "--email", "a@example.com", password=PASSWORD
    )

    assert "No account has the email a@example.com" in result.output


def test_disabled_professional_has_no_way_in(run_command, anonymous, psychologist, mailbox):
    run_command("professionals", "disable", "--email", psychologist.email)

    anonymous.post("/auth/password-reset", {"email": psychologist.email})
    assert get_error(psychologist.get("/clients")) == (401, "session_expired")
    assert get_error(post_login(anonymous, psychologist.email)) == (401, "invalid_credentials")
    assert mailbox.read_messages() == []


def test_disabling_ends_links_and_invitations_but_not_journals(
    run_command, psychologist, client, invitation
):
    run_command("professionals", "disable", "--email", psychologist.email)

    assert client.get("/account").json["careLink"]["status"] == "ended"
    assert get_error(client.get(f"/invitations/{invitation['code']}")) == (
        404,
        "invitation_invalid",
    )
    assert put_check_in(client).status_code == 200


def test_client_cannot_be_disabled(run_command, client):
    result = run_command("professionals", "disable", "--email", client.email)

    assert "is not a psychologist" in result.output
    assert client.get("/account").status_code == 200
