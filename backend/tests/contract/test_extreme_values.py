"""Each input of each valid request is replaced in turn by values that generators rarely produce."""

from dataclasses import replace
from urllib.parse import quote

import pytest

from tests.support.contract import discard_commits

EXTREME_VALUES = (
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "lone surrogate \ud83d",
    "NUL \x00 character",
    # Whitespace to `str.split`, but not to Pydantic.
    "\x1f",
    10**30,
    float("nan"),
    None,
)
EXTREME_URL_VALUES = ("\x00", "9" * 30, "٣", f"9999999999999999_{'f' * 32}")


def generate_mutations(value):
    """Yield copies of `value` with one node replaced. Only the first item of a list varies."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for name, item in value.items():
            yield from ({**value, name: mutation} for mutation in generate_mutations(item))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))


def list_body_field_names(spec, operation):
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return list(spec["components"]["schemas"][reference.rpartition("/")[2]]["properties"])


def generate_mutated_requests(spec, request):
    operation = spec["paths"][request.path_template][request.method.lower()]
    if request.body is not None:
        yield from (replace(request, body=body) for body in generate_mutations(request.body))
        for name in list_body_field_names(spec, operation):
            if name not in request.body:
                bodies = ({**request.body, name: value} for value in EXTREME_VALUES)
                yield from (replace(request, body=body) for body in bodies)
    for parameter in operation.get("parameters", []):
        for value in EXTREME_URL_VALUES:
            if parameter["in"] == "path":
                yield replace(request, path_parameters={parameter["name"]: quote(value)})
            else:
                yield replace(request, query={**request.query, parameter["name"]: value})


def test_extreme_value_causes_no_server_error(scenario, run_scenario, app):
    def intercept(client, request):
        with discard_commits():
            for mutated_request in generate_mutated_requests(app.spec, request):
                with client.open_request(mutated_request) as response:
                    assert response.status_code < 500, mutated_request
        return client.open_request(request)

    run_scenario(scenario, intercept)


@pytest.mark.parametrize("path", ["/goals", "/auth/login"])
@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="deep array"),
        pytest.param(b'{"a":' * 20_000 + b"1" + b"}" * 20_000, id="deep object"),
        pytest.param(b"9" * 50_000, id="long integer"),
        pytest.param(b'{"text": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"text": ', id="truncated"),
    ],
)
def test_unparsable_body_returns_400(user, path, body):
    assert user.post(path, data=body, content_type="application/json").status_code == 400
