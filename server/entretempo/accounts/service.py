"""The rules for accounts and their credentials.

A request runs bcrypt outside any transaction. Otherwise a burst of sign-ins would hold every
pooled connection, and journal writes would wait for them.
"""

from uuid import UUID, uuid4

import sqlalchemy as sa
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from entretempo.accounts import codes, sessions
from entretempo.accounts.models import CodePurpose, OneTimeCode, Role, User
from entretempo.accounts.passwords import hash_password, verify_password
from entretempo.accounts.schemas import Account, AuthSession
from entretempo.care_links import service as care_links
from entretempo.consents import service as consents
from entretempo.database import db, set_current_user
from entretempo.errors import ApiError, ErrorCode
from entretempo.jobs import enqueue_task
from entretempo.languages import Language
from entretempo.rate_limits import count_password_guess


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def lock_user(user_id: UUID) -> User:
    """Return the user's latest row, and serialize changes to the account until the commit."""
    return db.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def find_user_id(email: str) -> UUID | None:
    return db.session.scalar(sa.select(User.id).filter_by(email=email))


def describe_account(user: User) -> Account:
    is_client = user.role is Role.CLIENT
    accepted_versions = consents.list_accepted_versions(user.id) if is_client else []
    return Account(
        id=user.id,
        role=user.role,
        email=user.email,
        email_confirmed=user.email_confirmed,
        pending_email=user.pending_email,
        display_name=user.display_name,
        consent_required=is_client and consents.get_current_version() not in accepted_versions,
        has_consented=bool(accepted_versions),
        care_link=care_links.find_latest_link(user.id) if is_client else None,
    )


def sign_in(user: User) -> AuthSession:
    return AuthSession(token=sessions.start_session(user), account=describe_account(user))


def create_client(email: str, *, password_hash: str) -> User:
    return add_user(User(role=Role.CLIENT, email=email, password_hash=password_hash))


def create_psychologist(email: str, display_name: str, password: str) -> User:
    """The operator vouches for the address, so it counts as confirmed."""
    return add_user(
        User(
            role=Role.PSYCHOLOGIST,
            email=email,
            email_confirmed=True,
            display_name=display_name,
            password_hash=hash_password(password),
        )
    )


def add_user(user: User) -> User:
    db.session.add(user)
    flush_email()
    return user


def flush_email() -> None:
    """Write a new address. The unique index decides between concurrent claims to it."""
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ApiError(ErrorCode.EMAIL_TAKEN) from None
        raise


def authenticate_user(email: str, password: str) -> User | None:
    """Roll back, then return the user with these credentials, locked and set as the current one."""
    row = db.session.execute(sa.select(User.id, User.password_hash).filter_by(email=email)).first()
    db.session.rollback()
    is_correct = verify_password(password, row.password_hash if row else None)
    count_password_guess(email, is_correct=is_correct)
    if row is None or not is_correct:
        return None
    set_current_user(row.id)
    # A password change that committed during the slow comparison must still end this sign-in.
    user = lock_user(row.id)
    return user if user.password_hash == row.password_hash and not user.disabled_at else None


def confirm_password(caller: sessions.Caller, password: str) -> User:
    """Check a signed-in user's password. The status is 403, because 401 ends the app's session."""
    user = authenticate_user(caller.email, password)
    if user is None or user.id != caller.id:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, status=403)
    return user


def change_password(caller: sessions.Caller, current_password: str, new_password: str) -> User:
    db.session.rollback()
    password_hash = hash_password(new_password)
    user = confirm_password(caller, current_password)
    replace_password(user, password_hash=password_hash)
    return user


def replace_password(user: User, *, password_hash: str) -> None:
    """Set the password, and cancel what someone who knew the old one may have started."""
    user.password_hash = password_hash
    user.pending_email = None
    db.session.flush()
    db.session.execute(sa.delete(OneTimeCode).filter_by(user_id=user.id))
    sessions.end_all_sessions(user.id)


def request_code(user_id: UUID, purpose: CodePurpose, language: Language) -> None:
    enqueue_task("entretempo.accounts.tasks.send_code", str(user_id), purpose, language)


def request_password_reset(email: str, language: Language) -> None:
    """Queue a job for an unknown address too, so that neither answer nor timing tells it apart."""
    request_code(find_user_id(email) or uuid4(), CodePurpose.PASSWORD_RESET, language)


def reset_password(email: str, code: str, password: str) -> bool:
    """Return whether `code` was right. An unknown address runs the same statements."""
    password_hash = hash_password(password)
    user_id = find_user_id(email) or uuid4()
    set_current_user(user_id)
    user = db.session.get(User, user_id, with_for_update={"key_share": True}) or User(id=user_id)
    if not codes.consume_code(user, CodePurpose.PASSWORD_RESET, code):
        return False
    replace_password(user, password_hash=password_hash)
    return True


def request_email_change(user: User, email: str, language: Language) -> None:
    """Keep `email` as pending until it is confirmed. The current address cancels the change."""
    if email != user.email and find_user_id(email):
        raise ApiError(ErrorCode.EMAIL_TAKEN)
    user.pending_email = None if email == user.email else email
    request_code(user.id, CodePurpose.EMAIL_CONFIRMATION, language)


def confirm_email(user: User, code: str) -> bool:
    """Return whether `code` was right, and if so apply the address that it was sent to."""
    if not codes.consume_code(user, CodePurpose.EMAIL_CONFIRMATION, code):
        return False
    user.email = user.pending_email or user.email
    user.pending_email = None
    user.email_confirmed = True
    flush_email()
    return True
