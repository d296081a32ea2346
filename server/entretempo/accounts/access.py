"""The decorators that authenticate a route's caller and check role and consent."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import g, request

from entretempo.accounts.models import Role
from entretempo.accounts.schemas import EmailInput
from entretempo.accounts.sessions import Caller, authenticate_token
from entretempo.errors import ApiError, ErrorCode

P = ParamSpec("P")
R = TypeVar("R")


def require_role(*roles: Role, consent: bool = True) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Admit `roles`. Unless `consent` is False, a client needs the current consent."""

    def decorate_view(view: Callable[P, R]) -> Callable[P, R]:
        @wraps(view)
        def check_access(*args: P.args, **kwargs: P.kwargs) -> R:
            caller = authenticate_token(get_bearer_token())
            if caller.role not in roles:
                raise ApiError(ErrorCode.ACCESS_DENIED)
            if consent and caller.role is Role.CLIENT and not caller.has_current_consent:
                raise ApiError(ErrorCode.CONSENT_REQUIRED)
            g.caller = caller
            return view(*args, **kwargs)

        vars(check_access)["allowed_roles"] = roles
        return check_access

    return decorate_view


def requires_authentication(view: object) -> bool:
    return hasattr(view, "allowed_roles")


def get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_caller_email() -> str:
    return get_caller().email


def get_submitted_email() -> str:
    """Return the normalized `email` of a request body that has passed validation."""
    return EmailInput.model_validate(request.get_json(force=True)).email
