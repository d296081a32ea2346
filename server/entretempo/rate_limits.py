"""Limits on wrong passwords, wrong codes and outgoing mail, per account and per network address."""

import ipaddress
import math
import time
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from flask import Flask, Response, abort, request
from flask_limiter import Limiter
from limits import parse
from redis import RedisError

from entretempo.encryption import compute_keyed_hash
from entretempo.errors import ErrorCode
from entretempo.settings import REDIS_TIMEOUTS, Settings

Decorator = Callable[[Callable[..., Any]], Callable[..., Any]]

ACCOUNT_GUESS_LIMIT = "10 per 15 minutes"
# Mobile carriers put many phones behind one address.
ADDRESS_GUESS_LIMIT = "100 per 15 minutes"
ACCOUNT_MAIL_LIMIT = "5 per hour"
ADDRESS_MAIL_LIMIT = "100 per hour"
PASSWORD_SCOPE = "password"  # noqa: S105

WRONG_GUESS_CODES = frozenset(
    {
        ErrorCode.INVALID_CREDENTIALS,
        ErrorCode.VERIFICATION_CODE_INVALID,
        ErrorCode.INVITATION_INVALID,
    }
)


def get_address_key() -> str:
    """Identify the caller's network. An IPv6 subscriber controls a whole /64."""
    address = request.remote_addr or ""
    with suppress(ipaddress.AddressValueError):
        parsed = ipaddress.IPv6Address(address)
        address = str(parsed.ipv4_mapped or ipaddress.IPv6Network((int(parsed), 64), strict=False))
    return compute_keyed_hash("rate_limit", address)


def get_account_key(email: str) -> str:
    return compute_keyed_hash("rate_limit", email)


limiter = Limiter(get_address_key, in_memory_fallback_enabled=True, swallow_errors=True)


@limiter.request_filter
def is_journal_request() -> bool:
    """The journal has no limits. Without this, its requests would wait to probe a hung Redis."""
    return request.blueprint == "journal"


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = {
        **REDIS_TIMEOUTS,
        "key_prefix": f"{settings.redis_key_prefix}:limits",
    }
    limiter.init_app(app)


def is_wrong_guess(response: Response) -> bool:
    if response.status_code < 400:
        return False
    code = response.get_json()["code"]
    # Repeating a redeem checks a password, and answers a wrong one with invitation_used.
    is_failed_repeat = request.endpoint == "invitations.redeem_invitation"
    return code in WRONG_GUESS_CODES or (is_failed_repeat and code == ErrorCode.INVITATION_USED)


def is_success(response: Response) -> bool:
    return response.status_code < 400


limit_address_guesses = limiter.shared_limit(
    ADDRESS_GUESS_LIMIT, scope="guesses", deduct_when=is_wrong_guess
)


def limit_account(
    limit: str, scope: str, get_email: Callable[[], str], deduct_when: Callable[[Response], bool]
) -> Decorator:
    return limiter.shared_limit(
        limit, scope=scope, key_func=lambda: get_account_key(get_email()), deduct_when=deduct_when
    )


def limit_password_guesses(get_email: Callable[[], str]) -> Decorator:
    """Refuse a blocked account or address. `count_password_guess` counts for the account."""
    check_account = limit_account(ACCOUNT_GUESS_LIMIT, PASSWORD_SCOPE, get_email, lambda _: False)
    return lambda view: limit_address_guesses(check_account(view))


def count_password_guess(email: str, *, is_correct: bool) -> None:
    """Count a wrong password, and answer 429 to any password once the account's limit is used up.

    Simultaneous guesses all pass the check before the view, so this one follows the comparison.
    """
    check_limit = limiter.limiter.test if is_correct else limiter.limiter.hit
    with suppress(RedisError):
        if not check_limit(parse(ACCOUNT_GUESS_LIMIT), get_account_key(email), PASSWORD_SCOPE):
            abort(429)


def clear_password_guesses(email: str) -> None:
    """Let someone who used up their guesses sign in as soon as they have reset the password."""
    with suppress(RedisError):
        limiter.limiter.clear(parse(ACCOUNT_GUESS_LIMIT), get_account_key(email), PASSWORD_SCOPE)


# Anyone can use up an account's password reset limits, so each `purpose` has limits of its own.
def limit_code_guesses(purpose: str, get_email: Callable[[], str]) -> Decorator:
    check_account = limit_account(ACCOUNT_GUESS_LIMIT, f"code:{purpose}", get_email, is_wrong_guess)
    return lambda view: limit_address_guesses(check_account(view))


def limit_mail(purpose: str, get_email: Callable[[], str]) -> Decorator:
    check_address = limiter.shared_limit(ADDRESS_MAIL_LIMIT, scope="mail", deduct_when=is_success)
    check_account = limit_account(ACCOUNT_MAIL_LIMIT, f"mail:{purpose}", get_email, is_success)
    return lambda view: check_address(check_account(view))


def get_retry_seconds() -> int:
    breached_limit = limiter.current_limit
    return max(1, math.ceil(breached_limit.reset_at - time.time())) if breached_limit else 1
