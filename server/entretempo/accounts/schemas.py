import re
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from entretempo.accounts.codes import CODE_DIGIT_COUNT
from entretempo.accounts.models import Role
from entretempo.accounts.passwords import (
    MAX_PASSWORD_BYTES,
    MIN_PASSWORD_LENGTH,
    check_new_password,
)
from entretempo.care_links.schemas import CareLink, ExportedCareLink
from entretempo.consents.schemas import AcceptedConsent
from entretempo.journal.schemas import CheckIn, ThoughtLog
from entretempo.schemas import (
    FieldReason,
    Schema,
    Text,
    Timestamp,
    check_storable,
    clean_label,
    create_field_error,
)

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 80


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise create_field_error(FieldReason.INVALID) from None
    return (address.ascii_email or address.normalized).lower()


def extract_code(text: str) -> str:
    """A pasted code can carry spaces, a hyphen or the rest of the mail, which has other digits."""
    digit_groups: list[str] = re.findall(r"[0-9]+", text)
    whole_codes = [group for group in digit_groups if len(group) == CODE_DIGIT_COUNT]
    return whole_codes[0] if whole_codes else "".join(digit_groups)


Email = Annotated[
    str,
    Field(min_length=1, max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    BeforeValidator(clean_label),
    AfterValidator(normalize_email),
]
Password = Annotated[str, Field(min_length=1), BeforeValidator(check_storable)]
NewPassword = Annotated[
    str,
    Field(
        min_length=MIN_PASSWORD_LENGTH,
        description=f"At most {MAX_PASSWORD_BYTES} bytes in UTF-8, and not a common password.",
    ),
    BeforeValidator(check_storable),
    AfterValidator(check_new_password),
]
DisplayName = Annotated[
    str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), BeforeValidator(clean_label)
]
VerificationCode = Annotated[Text, AfterValidator(extract_code)]


class EmailInput(Schema):
    email: Email


class CredentialsInput(EmailInput):
    password: Password


class NewCredentialsInput(EmailInput):
    password: NewPassword


class PasswordResetInput(NewCredentialsInput):
    verification_code: VerificationCode


class PasswordChangeInput(Schema):
    current_password: Password
    new_password: NewPassword


class VerificationCodeInput(Schema):
    verification_code: VerificationCode


class ProfileInput(Schema):
    display_name: DisplayName


class Account(Schema):
    id: UUID
    role: Role
    email: str
    email_confirmed: bool
    pending_email: str | None
    display_name: str = Field(description="Empty for a client.")
    consent_required: bool
    has_consented: bool = Field(description="Whether any consent version was accepted.")
    care_link: CareLink | None = Field(description="A client's latest link.")


class AuthSession(Schema):
    token: str
    account: Account


class ExportHeader(Schema):
    exported_at: Timestamp
    account: Account
    consents: list[AcceptedConsent]
    care_links: list[ExportedCareLink]


class AccountExport(ExportHeader):
    check_ins: list[CheckIn]
    thought_logs: list[ThoughtLog]
