"""Completes the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask import current_app

from entretempo.accounts.access import requires_authentication
from entretempo.errors import ErrorResponse
from entretempo.live.events import LiveEvent

SCHEMA_PATH = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "An error, identified by `code`",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PATH}ErrorResponse"}}},
}


def init_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"BearerAuth": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(complete_document)


def complete_document(document: Any) -> dict[str, Any]:
    schemas = document["components"]["schemas"]
    for model in (ErrorResponse, LiveEvent):
        schema = model.model_json_schema(ref_template=SCHEMA_PATH + "{model}")
        schemas.update(schema.pop("$defs"), **{model.__name__: schema})
        # These schemas omit an empty field, so null is not its default.
        for field in schema["properties"].values():
            field.pop("default", None)

    views = {
        endpoint.replace(".", "_"): view for endpoint, view in current_app.view_functions.items()
    }
    for path_item in document["paths"].values():
        for method, operation in path_item.items():
            view = views[operation["operationId"].removeprefix(f"{method}_")]
            operation["operationId"] = view.__name__
            operation["responses"].update({"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE})
            if requires_authentication(view):
                operation["security"] = [{"BearerAuth": []}]
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return merge_nested_schemas(document)


def merge_nested_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """APIFlask repeats a nested schema as `Parent.Child` for each parent. Keep one `Child`."""
    schemas = document["components"]["schemas"]
    document["components"]["schemas"] = {
        name.rpartition(".")[2]: {key: value for key, value in schema.items() if key != "$defs"}
        for name, schema in schemas.items()
    }
    merged: dict[str, Any] = json.loads(
        re.sub(rf"(?<={SCHEMA_PATH})\w+\.", "", json.dumps(document))
    )
    return merged
