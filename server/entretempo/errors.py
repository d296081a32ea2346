"""The errors that the API answers with."""

from datetime import datetime
from enum import StrEnum

from flask import Response, jsonify
from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from entretempo.schemas import FieldReason, Schema, Timestamp


class ErrorCode(StrEnum):
    SESSION_EXPIRED = "session_expired"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_CREDENTIALS = "invalid_credentials"
    CONSENT_REQUIRED = "consent_required"
    ACCESS_DENIED = "access_denied"
    NOT_FOUND = "not_found"
    INVITATION_INVALID = "invitation_invalid"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    INVITATION_USED = "invitation_used"
    INVITATION_NOT_PENDING = "invitation_not_pending"
    EMAIL_TAKEN = "email_taken"
    LINK_EXISTS = "link_exists"
    CONSENT_OUTDATED = "consent_outdated"
    INVITATION_EXPIRED = "invitation_expired"
    THOUGHT_LOG_DELETED = "thought_log_deleted"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    VALIDATION_FAILED = "validation_failed"
    VERIFICATION_CODE_INVALID = "verification_code_invalid"
    DAY_MISMATCH = "day_mismatch"
    CLOCK_SKEW = "clock_skew"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_AND_MESSAGE = {
    ErrorCode.SESSION_EXPIRED: (401, "The bearer token is missing, invalid or expired."),
    ErrorCode.ACCOUNT_DELETED: (401, "The token's account was deleted."),
    ErrorCode.INVALID_CREDENTIALS: (401, "The email or password is wrong."),
    ErrorCode.CONSENT_REQUIRED: (403, "The current consent version has not been accepted."),
    ErrorCode.ACCESS_DENIED: (403, "The caller has no access to this resource."),
    ErrorCode.NOT_FOUND: (404, "The resource does not exist."),
    ErrorCode.INVITATION_INVALID: (404, "The invitation code is unknown or revoked."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The path does not support this method."),
    ErrorCode.INVITATION_USED: (409, "The invitation was already redeemed."),
    ErrorCode.INVITATION_NOT_PENDING: (409, "Only a pending invitation can be revoked."),
    ErrorCode.EMAIL_TAKEN: (409, "Another account uses this email."),
    ErrorCode.LINK_EXISTS: (409, "The client already has an active care link."),
    ErrorCode.CONSENT_OUTDATED: (409, "version is not the current consent version."),
    ErrorCode.INVITATION_EXPIRED: (410, "The invitation has expired."),
    ErrorCode.THOUGHT_LOG_DELETED: (410, "The thought log with this id was deleted."),
    ErrorCode.PAYLOAD_TOO_LARGE: (413, "The request body exceeds 256 KiB."),
    ErrorCode.VALIDATION_FAILED: (422, "The request does not match its schema."),
    ErrorCode.VERIFICATION_CODE_INVALID: (422, "verificationCode is wrong, used or expired."),
    ErrorCode.DAY_MISMATCH: (422, "day is not the date of updatedAt in its UTC offset."),
    ErrorCode.CLOCK_SKEW: (422, "updatedAt is before the first consent or after serverTime."),
    ErrorCode.RATE_LIMITED: (429, "Too many attempts. Retry after Retry-After seconds."),
    ErrorCode.INTERNAL_ERROR: (500, "The server failed to handle the request."),
    ErrorCode.SERVICE_UNAVAILABLE: (503, "The request cannot be served now. Retry later."),
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="For developers. Show users a text chosen by `code`.")
    fields: dict[str, FieldReason] | SkipJsonSchema[None] = None
    server_time: Timestamp | SkipJsonSchema[None] = None


class ApiError(Exception):
    """Raised in a request, it rolls the transaction back and becomes the response."""

    def __init__(
        self,
        code: ErrorCode,
        *,
        status: int | None = None,
        fields: dict[str, FieldReason] | None = None,
        server_time: datetime | None = None,
    ) -> None:
        default_status, message = STATUS_AND_MESSAGE[code]
        super().__init__(message)
        self.status = status or default_status
        self.body = ErrorResponse(
            code=code, message=message, fields=fields, server_time=server_time
        )

    def create_response(self) -> Response:
        response = jsonify(self.body.model_dump(mode="json", exclude_none=True))
        response.status_code = self.status
        return response
