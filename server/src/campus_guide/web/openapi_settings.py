"""Shapes the OpenAPI document for client generators."""

import json
import re
from typing import Any

from apiflask import APIFlask
from flask import current_app
from pydantic.alias_generators import to_camel

from campus_guide.web.error_handlers import Error

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}
SECURITY_SCHEMES = {
    "ApiKey": {"type": "http", "scheme": "bearer", "description": "A publishing API key."},
    "AccessToken": {"type": "http", "scheme": "bearer", "description": "From /auth/verify."},
}


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename each nested schema from APIFlask's `Parent.Child` to one shared `Child`."""
    text = re.sub(r"(#/components/schemas/)(?:\w+\.)+", r"\1", json.dumps(document))
    flattened_document: dict[str, Any] = json.loads(text)
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened_document["components"]["schemas"].items():
        schema.pop("$defs", None)
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"Two different schemas are named {name!r}")
    flattened_document["components"]["schemas"] = dict(sorted(schemas.items()))
    return flattened_document


def _process_document(document: Any) -> dict[str, Any]:
    view_names = {
        endpoint.replace(".", "_"): view.__name__
        for endpoint, view in current_app.view_functions.items()
    }
    for path_item in document["paths"].values():
        for method, operation in path_item.items():
            # APIFlask generates `<method>_<blueprint>_<view name>`.
            view_name = view_names[operation["operationId"].removeprefix(f"{method}_")]
            operation["operationId"] = to_camel(view_name)
            operation["responses"]["default"] = ERROR_RESPONSE
    document["components"]["schemas"]["Error"] = Error.model_json_schema()
    return _flatten_schema_names(document)


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        SECURITY_SCHEMES=SECURITY_SCHEMES,
    )
    app.spec_processor(_process_document)
