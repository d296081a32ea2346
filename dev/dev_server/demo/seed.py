"""Stores the demo accounts. Runs as the database's owner, which may write past entries."""

import sqlalchemy as sa

from dev_server.demo.entries import (
    RECENT_DAY_COUNT,
    build_check_ins,
    build_thought_logs,
    get_past_time,
)
from dev_server.demo.profiles import ClientProfile, load_profiles
from entretempo.accounts import service as accounts
from entretempo.accounts.models import User
from entretempo.accounts.passwords import hash_password
from entretempo.care_links.models import CareLink, LinkStatus
from entretempo.consents import service as consents
from entretempo.consents.models import Consent
from entretempo.database import db
from entretempo.invitations import service as invitations
from entretempo.languages import Language

PASSWORD = "entretempo-demo"  # noqa: S105
PSYCHOLOGIST_EMAIL = "helena@example.com"
INVITED_ALIASES = ("Lucas F.", "Tereza S.")


def seed_empty_database() -> None:
    """Leave a database with users alone, so that it never gains accounts with a public password."""
    if db.session.scalar(sa.select(sa.func.count(User.id))):
        return
    psychologist = accounts.create_psychologist(PSYCHOLOGIST_EMAIL, "Dra. Helena Prado", PASSWORD)
    for profile in load_profiles():
        add_client(psychologist, profile)
    for alias in INVITED_ALIASES:
        invitations.create_invitation(psychologist.id, alias)


def add_client(psychologist: User, profile: ClientProfile) -> None:
    joined_at = get_past_time(profile.first_days_ago, hour=12)
    client = accounts.create_client(profile.email, password_hash=hash_password(PASSWORD))
    client.email_confirmed = True
    client.created_at = joined_at

    link = CareLink(
        client_id=client.id,
        psychologist_id=psychologist.id,
        alias=profile.alias,
        created_at=joined_at,
        viewed_at=max(joined_at, get_past_time(RECENT_DAY_COUNT)),
    )
    if profile.link_ended_days_ago is not None:
        link.status = LinkStatus.ENDED
        link.ended_at = get_past_time(profile.link_ended_days_ago, hour=12)
    db.session.add(link)

    if profile.has_consented:
        version = consents.get_current_version()
        db.session.add(
            Consent(
                client_id=client.id,
                version=version,
                language=Language.PORTUGUESE,
                accepted_at=joined_at,
            )
        )
        db.session.add_all(build_check_ins(client.id, profile))
        db.session.add_all(build_thought_logs(client.id, profile))


def format_logins() -> str:
    """List the demo accounts that the database still has."""
    descriptions = {PSYCHOLOGIST_EMAIL: "psychologist"} | {
        profile.email: f"client: {profile.description}" for profile in load_profiles()
    }
    lines = [
        f"  {email:<21}{description}"
        for email, description in descriptions.items()
        if accounts.find_user_id(email)
    ]
    if not lines:
        return "The database has other users, so it holds no demo accounts."
    return "\n".join([f"Demo logins, all with the password {PASSWORD}", "", *lines])
