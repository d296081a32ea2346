from apiflask import APIBlueprint
from flask import Response

from entretempo.accounts import service, sessions
from entretempo.accounts.access import get_caller, get_submitted_email, require_role
from entretempo.accounts.models import CodePurpose, Role
from entretempo.accounts.schemas import (
    AuthSession,
    CredentialsInput,
    EmailInput,
    PasswordResetInput,
)
from entretempo.errors import ApiError, ErrorCode
from entretempo.languages import get_request_language
from entretempo.rate_limits import (
    clear_password_guesses,
    limit_code_guesses,
    limit_mail,
    limit_password_guesses,
)

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/login")
@blueprint.input(CredentialsInput, arg_name="body")
@blueprint.output(AuthSession)
@limit_password_guesses(get_submitted_email)
def sign_in(body: CredentialsInput) -> AuthSession:
    """Sign in with either role.

    Errors: 401 `invalid_credentials`.
    """
    user = service.authenticate_user(body.email, body.password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return service.sign_in(user)


@blueprint.post("/refresh")
@require_role(*Role, consent=False)
@blueprint.output(AuthSession)
def refresh_session() -> AuthSession:
    """Extend the session by its full lifetime."""
    caller = get_caller()
    account = service.describe_account(service.get_user(caller.id))
    return AuthSession(token=sessions.extend_session(caller), account=account)


@blueprint.post("/logout")
@require_role(*Role, consent=False)
@blueprint.output({}, 204)
def sign_out() -> str:
    """End the session."""
    sessions.end_session(get_caller().session_id)
    return ""


@blueprint.post("/password-reset")
@blueprint.input(EmailInput, arg_name="body")
@blueprint.output({}, 204)
@limit_mail(CodePurpose.PASSWORD_RESET, get_submitted_email)
def request_password_reset(body: EmailInput) -> str:
    """Mail a reset code if the address is a confirmed one. The answer is the same for any."""
    service.request_password_reset(body.email, get_request_language())
    return ""


@blueprint.post("/password-reset/confirm")
@blueprint.input(PasswordResetInput, arg_name="body")
@blueprint.output({}, 204)
@limit_code_guesses(CodePurpose.PASSWORD_RESET, get_submitted_email)
def reset_password(body: PasswordResetInput) -> Response | str:
    """Set a new password with a mailed code, and end every session.

    Errors: 422 `verification_code_invalid`.
    """
    if not service.reset_password(body.email, body.verification_code, body.password):
        # Returned, not raised, so that the counted attempt is committed.
        return ApiError(ErrorCode.VERIFICATION_CODE_INVALID).create_response()
    clear_password_guesses(body.email)
    return ""
