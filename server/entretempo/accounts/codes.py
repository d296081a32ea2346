"""One-time codes, which prove that someone reads an e-mail address."""

import hmac
import secrets
from datetime import timedelta

import sqlalchemy as sa

from entretempo.accounts.models import CodePurpose, OneTimeCode, User
from entretempo.clock import get_current_time
from entretempo.database import db
from entretempo.encryption import compute_keyed_hash

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


def get_code_recipient(user: User, purpose: CodePurpose) -> str | None:
    """Return the address that may receive a code for `purpose`, if there is one."""
    if user.disabled_at:
        return None
    if purpose is CodePurpose.PASSWORD_RESET:
        # An unconfirmed address may be a typo, and would hand the journal to a stranger.
        return user.email if user.email_confirmed else None
    return user.pending_email or (None if user.email_confirmed else user.email)


def hash_code(user: User, purpose: CodePurpose, code: str) -> str:
    """The hash covers the recipient, so a code stops working when that address changes."""
    recipient = get_code_recipient(user, purpose)
    return compute_keyed_hash("one_time_code", user.id, purpose, recipient, code)


def issue_code(user: User, purpose: CodePurpose) -> str:
    """Return a new code, which replaces any earlier one for `purpose`."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    db.session.merge(
        OneTimeCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=hash_code(user, purpose, code),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def consume_code(user: User, purpose: CodePurpose, code: str) -> bool:
    """Count an attempt and report whether `code` is right. The caller commits either way."""
    stored_hash = db.session.scalar(
        sa.update(OneTimeCode)
        .filter_by(user_id=user.id, purpose=purpose)
        .where(
            OneTimeCode.attempt_count < MAX_CODE_ATTEMPTS,
            OneTimeCode.expires_at > get_current_time(),
        )
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode.code_hash)
    )
    if not hmac.compare_digest(stored_hash or "", hash_code(user, purpose, code)):
        return False
    db.session.execute(sa.delete(OneTimeCode).filter_by(user_id=user.id, purpose=purpose))
    return True
