"""The limits that docs/deployment.md lists."""

import re
from io import BytesIO
from uuid import uuid4

import pytest

from longeron.core.request_limits import MAX_REQUEST_BYTES
from longeron.modules.sessions.requests import MAX_BATCH_SIZE
from tests.support.practice import build_answer, start_session

BOUNDING_KEYWORDS = {
    "string": {"maxLength", "pattern", "format", "enum", "const"},
    "array": {"maxItems"},
    "integer": {"maximum"},
    "number": {"maximum"},
}


def list_operations_with_body(app):
    return [
        (method.upper(), path, operation["requestBody"]["content"]["application/json"]["schema"])
        for path, operations in app.spec["paths"].items()
        for method, operation in operations.items()
        if "requestBody" in operation
    ]


def find_unbounded_fields(spec, schema, location):
    if "$ref" in schema:
        schema = spec["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    keywords = BOUNDING_KEYWORDS.get(schema.get("type"))
    if keywords and keywords.isdisjoint(schema):
        yield location
    for name, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(spec, child, f"{location} {name}")
    for child in schema.get("anyOf", []):
        yield from find_unbounded_fields(spec, child, location)
    if "items" in schema:
        yield from find_unbounded_fields(spec, schema["items"], location)


def test_oversized_body_returns_413_on_every_route(app, user):
    body = {"text": "a" * MAX_REQUEST_BYTES}

    for method, path_template, _ in list_operations_with_body(app):
        path = re.sub(r"{\w+}", str(uuid4()), path_template)
        assert user.send_request(method, path, json=body).status_code == 413, path_template


def test_oversized_chunked_body_returns_413(user):
    response = user.post(
        "/goals",
        input_stream=BytesIO(b'{"text": "Read"}' + b" " * MAX_REQUEST_BYTES),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413


def test_every_body_field_has_an_upper_bound(app):
    unbounded_fields = [
        field
        for method, path, schema in list_operations_with_body(app)
        for field in find_unbounded_fields(app.spec, schema, f"{method} {path}")
    ]

    assert unbounded_fields == []


@pytest.mark.parametrize("action", ["answers", "complete"])
@pytest.mark.parametrize(
    ("batch_size", "expected_status"), [(MAX_BATCH_SIZE, 200), (MAX_BATCH_SIZE + 1, 422)]
)
def test_answer_batch_is_accepted_up_to_its_limit(
    user, catalog, action, batch_size, expected_status
):
    session = start_session(user)
    answers = [build_answer(catalog, session["questionIds"][0])] * batch_size

    response = user.post(f"/sessions/{session['id']}/{action}", json={"answers": answers})

    assert response.status_code == expected_status
