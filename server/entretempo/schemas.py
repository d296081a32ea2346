"""The base schema and the field types that several domains share."""

import re
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_ALIAS_LENGTH = 40
MAX_UTC_OFFSET = timedelta(hours=14)
YEAR_RANGE = range(1900, 9000)

UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
DAY_FORMAT = re.compile(r"\d{4}-\d\d-\d\d")
TIMESTAMP_FORMAT = re.compile(r"\d{4}-\d\d-\d\dT.+")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class FieldReason(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_COMMON = "too_common"
    IN_FUTURE = "in_future"
    DUPLICATE = "duplicate"


def create_field_error(reason: FieldReason) -> PydanticCustomError:
    return PydanticCustomError(reason.value, reason.value)


def check_storable(value: Any) -> Any:
    """Refuse NUL, which PostgreSQL cannot store, and lone surrogates, which UTF-8 cannot encode."""
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise create_field_error(FieldReason.INVALID)
    return value


def clean_text(value: Any) -> Any:
    """Keep text as it was sent, except that white space alone is empty."""
    return "" if isinstance(value, str) and value.isspace() else check_storable(value)


def clean_label(value: Any) -> Any:
    """Put a name on one line, with single spaces and none around it."""
    return " ".join(check_storable(value).split()) if isinstance(value, str) else value


def convert_empty_to_none(value: str | None) -> str | None:
    return value or None


def require_format(pattern: re.Pattern[str]) -> BeforeValidator:
    """Accept only strings that match `pattern`. Pydantic would read a number as Unix time."""

    def check_format(value: Any) -> Any:
        if not (isinstance(value, str) and pattern.fullmatch(value)):
            raise create_field_error(FieldReason.INVALID)
        return value

    return BeforeValidator(check_format)


def normalize_timestamp(value: datetime) -> datetime:
    """Truncate to milliseconds, so that the stored value equals the one in the response."""
    if value.year not in YEAR_RANGE or abs(value.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
        raise create_field_error(FieldReason.INVALID)
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds")


Text = Annotated[str, BeforeValidator(check_storable)]
Alias = Annotated[
    Annotated[str, Field(max_length=MAX_ALIAS_LENGTH)] | None,
    BeforeValidator(clean_label),
    AfterValidator(convert_empty_to_none),
]
DayInput = Annotated[date, require_format(DAY_FORMAT)]
TimestampInput = Annotated[
    AwareDatetime, require_format(TIMESTAMP_FORMAT), AfterValidator(normalize_timestamp)
]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
