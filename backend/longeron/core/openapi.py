"""Adjusts the generated OpenAPI document, from which the app's types and calls take their names."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from longeron.core.error_handlers import ErrorBody

_NESTED_SCHEMA_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")


def configure_openapi(app: APIFlask) -> None:
    app.openapi_version = "3.1.0"
    app.config.update(
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=ErrorBody.model_json_schema(),
        VALIDATION_ERROR_SCHEMA=ErrorBody.model_json_schema(),
    )
    app.spec_processor(_process_document)


def _process_document(document: Any) -> Any:
    document = json.loads(_NESTED_SCHEMA_PREFIX.sub("", json.dumps(document)))
    document["components"]["schemas"] = _merge_nested_schemas(document["components"]["schemas"])
    document["paths"] = dict(sorted(document["paths"].items()))
    for operations in document["paths"].values():
        for method, operation in operations.items():
            # APIFlask generates "<method>_<blueprint>_<view function>".
            prefix = f"{method}_{operation['tags'][0].lower()}_"
            operation["operationId"] = to_camel(operation["operationId"].removeprefix(prefix))
    return document


def _merge_nested_schemas(schemas: dict[str, Any]) -> dict[str, Any]:
    """APIFlask registers a nested model once per parent, as "Parent.Child". Keep one "Child"."""
    merged_schemas: dict[str, Any] = {}
    for qualified_name, schema in schemas.items():
        name = qualified_name.rpartition(".")[2]
        if merged_schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schema classes are named {name}")
    return dict(sorted(merged_schemas.items()))
