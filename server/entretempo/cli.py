"""Validates the options of operator commands with the API's own field types."""

from typing import Any

import click
from pydantic import TypeAdapter, ValidationError


class SchemaParameter(click.ParamType[str]):
    def __init__(self, field_type: Any, name: str = "text") -> None:
        self.name = name
        self.adapter: TypeAdapter[str] = TypeAdapter(field_type)

    def convert(self, value: Any, param: click.Parameter | None, ctx: click.Context | None) -> str:
        try:
            return self.adapter.validate_python(value)
        except ValidationError as error:
            hint = None if param else self.name
            raise click.BadParameter(error.errors()[0]["msg"], ctx, param, hint) from None
