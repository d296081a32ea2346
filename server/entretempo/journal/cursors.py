"""Page cursors: the sort key of a page's last entry, as URL-safe text."""

import base64
from typing import TypeVar

from pydantic import TypeAdapter

from entretempo.errors import ApiError, ErrorCode
from entretempo.schemas import FieldReason

Key = TypeVar("Key")


def encode_cursor(key_type: TypeAdapter[Key], key: Key) -> str:
    return base64.urlsafe_b64encode(key_type.dump_json(key)).decode().rstrip("=")


def decode_cursor(key_type: TypeAdapter[Key], cursor: str) -> Key:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor + "=="))
    except ValueError:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED, fields={"cursor": FieldReason.INVALID}
        ) from None
