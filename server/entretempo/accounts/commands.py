"""Operator commands for accounts."""

import click
from flask.cli import AppGroup

from entretempo.accounts import service, sessions
from entretempo.accounts.models import Role, User
from entretempo.accounts.passwords import hash_password
from entretempo.accounts.schemas import DisplayName, Email, NewPassword
from entretempo.care_links import service as care_links
from entretempo.cli import SchemaParameter
from entretempo.clock import get_current_time
from entretempo.database import connect_as_owner
from entretempo.errors import ApiError
from entretempo.invitations import service as invitations
from entretempo.rate_limits import clear_password_guesses

professionals = AppGroup("professionals", help="Manage psychologists' accounts.")
accounts = AppGroup("accounts", help="Manage accounts of either role.")

email_option = click.option("--email", required=True, type=SchemaParameter(Email))


def prompt_password() -> str:
    """Only a prompt takes a password, which keeps it out of shell history and process lists."""
    password: str = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    return SchemaParameter(NewPassword, "password").convert(password, None, None)


def get_locked_user(email: str) -> User:
    user_id = service.find_user_id(email)
    if user_id is None:
        raise click.ClickException(f"No account has the email {email}.")
    return service.lock_user(user_id)


@professionals.command("create")
@email_option
@click.option("--name", required=True, type=SchemaParameter(DisplayName), help="Shown to clients.")
def create_professional(email: str, name: str) -> None:
    """Create a psychologist. Prompts for the password."""
    password = prompt_password()
    try:
        with connect_as_owner():
            service.create_psychologist(email, name, password)
    except ApiError as error:
        raise click.ClickException(str(error)) from None
    click.echo(f"Created {email}.")


@professionals.command("disable")
@email_option
def disable_professional(email: str) -> None:
    """Block sign-in, end sessions and care links, and revoke pending invitations."""
    with connect_as_owner():
        user = get_locked_user(email)
        if user.role is not Role.PSYCHOLOGIST:
            raise click.ClickException(f"{email} is not a psychologist.")
        user.disabled_at = user.disabled_at or get_current_time()
        sessions.end_all_sessions(user.id)
        # Invitations first: this waits for a redeem in progress, whose link is then ended too.
        invitations.revoke_all_invitations(user.id)
        care_links.end_all_links(user.id)
    click.echo(f"Disabled {email}.")


@accounts.command("reset-password")
@email_option
def reset_password(email: str) -> None:
    """Set a new password and end the account's sessions. Prompts for the password."""
    password_hash = hash_password(prompt_password())
    with connect_as_owner():
        service.replace_password(get_locked_user(email), password_hash=password_hash)
    clear_password_guesses(email)
    click.echo(f"Reset the password of {email}.")
