"""Creates users and entries, through the API wherever a user would."""

import secrets
from datetime import date, datetime, timedelta, timezone
from uuid import UUID, uuid4

import sqlalchemy as sa

from entretempo.accounts import service as accounts
from entretempo.consents import service as consents
from entretempo.database import connect_as_owner, db
from entretempo.journal.models import CheckIn, ThoughtLog
from tests.support.api import ApiClient

PASSWORD = "correct horse battery"
NEW_PASSWORD = "purple monkey dishwasher"
SAO_PAULO = timezone(timedelta(hours=-3))
MIXED_TEXT = " a, \"b\" 'c'\r\n<b>d</b>\n=1+1 coração 😟 %s \\ "


def generate_email():
    return f"user-{secrets.token_hex(6)}@example.com"


def publish_consent(app, version):
    with app.app_context(), connect_as_owner():
        consents.publish_version(version, "Clínica Exemplo", "privacy@example.com")


def post_login(user, email, password=PASSWORD, **options):
    return user.post("/auth/login", {"email": email, "password": password}, **options)


def sign_in(app, email):
    return ApiClient(app, **post_login(ApiClient(app), email).json)


def create_psychologist(app, name="Dra. Exemplo"):
    email = generate_email()
    with app.app_context(), connect_as_owner():
        accounts.create_psychologist(email, name, PASSWORD)
    return sign_in(app, email)


def create_invitation(psychologist, alias=None):
    return psychologist.post("/invitations", {"alias": alias}).json


def post_redeem(user, invitation, email=None, password=PASSWORD):
    body = {"email": email or generate_email(), "password": password}
    return user.post(f"/invitations/{invitation['code']}/redeem", body)


def create_client(psychologist, alias=None, consent=True):
    app = psychologist.app
    response = post_redeem(ApiClient(app), create_invitation(psychologist, alias))
    client = ApiClient(app, **response.json)
    if consent:
        assert client.post("/consents", {"version": "1"}).status_code == 201
    return client


def build_check_in(saved_at=None, **fields):
    saved_at = saved_at or datetime.now(SAO_PAULO)
    return {
        "day": saved_at.date().isoformat(),
        "emotion": "anxiety",
        "intensity": 4,
        "note": "before exam",
        "updatedAt": saved_at.isoformat(timespec="milliseconds"),
        **fields,
    }


def put_check_in(client, saved_at=None, **fields):
    return client.put("/checkins/today", build_check_in(saved_at, **fields))


def build_thought_log(saved_at=None, **fields):
    timestamp = (saved_at or datetime.now(SAO_PAULO)).isoformat(timespec="milliseconds")
    return {
        "id": str(uuid4()),
        "occurredAt": timestamp,
        "situation": "A meeting ran late",
        "automaticThought": "I will never catch up",
        "emotions": [{"emotion": "anxiety", "intensity": 3}],
        "bodyReactions": "Tight chest",
        "behaviour": "Skipped lunch",
        "restructured": False,
        "updatedAt": timestamp,
        **fields,
    }


def post_thought_log(client, saved_at=None, **fields):
    return client.post("/thoughtlogs", build_thought_log(saved_at, **fields))


def insert_journal(client, day_count, log_count, text="text"):
    """Insert daily check-ins and ten logs a day, all at noon, from 31 December 2025 backwards."""

    def build_entry(days_before):
        day = date(2025, 12, 31) - timedelta(days=days_before)
        noon = datetime(day.year, day.month, day.day, 12, tzinfo=SAO_PAULO)
        return {
            "client_id": UUID(client.id),
            "day": day,
            "utc_offset_minutes": -180,
            "updated_at": noon,
        }

    check_ins = [
        {**build_entry(index), "emotion": "joy", "intensity": 3, "note": text[:500]}
        for index in range(day_count)
    ]
    log_fields = {
        "situation": text,
        "automatic_thought": text,
        "body_reactions": "",
        "behaviour": "",
        "emotions": [{"emotion": "joy", "intensity": 3}],
        "restructured": False,
    }
    entries = (build_entry(index // 10) for index in range(log_count))
    logs = [{**entry, **log_fields, "occurred_at": entry["updated_at"]} for entry in entries]
    with client.app.app_context(), connect_as_owner():
        db.session.execute(sa.insert(CheckIn), check_ins)
        db.session.execute(sa.insert(ThoughtLog), logs)
