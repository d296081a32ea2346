"""Revocable sessions, and the signed tokens that name them."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, lru_cache
from uuid import UUID, uuid4

import jwt
import sqlalchemy as sa
from pydantic import SecretStr

from entretempo.accounts.models import AccountDeletion, Role, User, UserSession
from entretempo.clock import get_current_time
from entretempo.database import db, execute
from entretempo.encryption import compute_keyed_hash
from entretempo.errors import ApiError, ErrorCode
from entretempo.settings import get_settings

SESSION_LIFETIMES = {Role.CLIENT: timedelta(days=30), Role.PSYCHOLOGIST: timedelta(days=7)}
TOKEN_ALGORITHM = "HS256"  # noqa: S105

# One round trip checks the session, sets the user for row-level security and reads the rest.
AUTHENTICATE_SESSION = sa.select(
    sa.func.authenticate_session(*map(sa.bindparam, ["session_id", "user_id", "now"])).table_valued(
        "role", "email", "has_current_consent", "first_consent_at", "linked_psychologist_id"
    )
)


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    session_id: UUID
    role: Role
    email: str
    has_current_consent: bool
    first_consent_at: datetime | None
    linked_psychologist_id: UUID | None


@cache
def load_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(user_id: UUID, session_id: UUID) -> str:
    """The token has no `exp`: the row holds the expiry, so a lost refresh response is harmless."""
    claims = {"sub": str(user_id), "sid": str(session_id)}
    return jwt.encode(claims, load_token_key(get_settings().secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=1024)
def decode_token(token: str, secret_key: SecretStr) -> tuple[UUID, UUID]:
    """Return the user id and session id of a correctly signed token.

    Only the signature check is cached. Every request still checks the session's row.
    """
    try:
        claims = jwt.decode(token, load_token_key(secret_key), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(ErrorCode.SESSION_EXPIRED) from None
    return UUID(claims["sub"]), UUID(claims["sid"])


def authenticate_token(token: str) -> Caller:
    user_id, session_id = decode_token(token, get_settings().secret_key)
    parameters = {"session_id": session_id, "user_id": user_id, "now": get_current_time()}
    row = execute(AUTHENTICATE_SESSION, parameters).first()
    if row is None:
        is_deleted = db.session.get(AccountDeletion, hash_user_id(user_id)) is not None
        raise ApiError(ErrorCode.ACCOUNT_DELETED if is_deleted else ErrorCode.SESSION_EXPIRED)
    return Caller(
        id=user_id,
        session_id=session_id,
        role=Role(row.role),
        email=row.email,
        has_current_consent=row.has_current_consent,
        first_consent_at=row.first_consent_at,
        linked_psychologist_id=row.linked_psychologist_id,
    )


def hash_user_id(user_id: UUID) -> str:
    return compute_keyed_hash("account_deletion", user_id)


def start_session(user: User) -> str:
    """Return the token of a new session."""
    expires_at = get_current_time() + SESSION_LIFETIMES[user.role]
    session = UserSession(id=uuid4(), user_id=user.id, expires_at=expires_at)
    db.session.add(session)
    return encode_token(user.id, session.id)


def extend_session(caller: Caller) -> str:
    expires_at = get_current_time() + SESSION_LIFETIMES[caller.role]
    db.session.execute(
        sa.update(UserSession).filter_by(id=caller.session_id).values(expires_at=expires_at)
    )
    return encode_token(caller.id, caller.session_id)


def end_session(session_id: UUID) -> None:
    db.session.execute(sa.delete(UserSession).filter_by(id=session_id))


def end_all_sessions(user_id: UUID) -> None:
    db.session.execute(sa.delete(UserSession).filter_by(user_id=user_id))


def list_session_ids(user_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Return the ids of unexpired sessions by user id."""
    query = sa.select(UserSession.user_id, UserSession.id).where(
        UserSession.user_id.in_(user_ids), UserSession.expires_at > get_current_time()
    )
    session_ids = defaultdict(list)
    for user_id, session_id in db.session.execute(query):
        session_ids[user_id].append(session_id)
    return session_ids
