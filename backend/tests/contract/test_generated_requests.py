"""Schemathesis generates requests from openapi.json, with the ids of rows that exist."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from longeron.core.paths import BACKEND_DIRECTORY
from tests.support.contract import discard_commits

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10"))


@pytest.fixture
def api_schema(app):
    schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")
    schema.app = app
    return schema


def get_row_ids(fields):
    return {name: value for name, value in (fields or {}).items() if name.endswith("Id")}


def send_generated_requests(operation, client, request):
    has_input = bool(operation.body or operation.query)
    # The schema of a stream describes each event's data, which Schemathesis does not parse.
    is_stream = request.route == "POST /assistant/messages"
    checks = (
        [not_a_server_error] if is_stream else [not_a_server_error, response_schema_conformance]
    )
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    @settings(max_examples=EXAMPLE_COUNT if has_input else 1, suppress_health_check=HealthCheck)
    @given(st.one_of(operation.as_strategy(mode, headers=client.headers) for mode in modes))
    def check_case(case):
        case.path_parameters = request.path_parameters
        case.query.update(get_row_ids(request.query))
        if isinstance(case.body, dict):
            case.body.update(get_row_ids(request.body))
        case.call_and_validate(headers={"Accept-Encoding": "identity"}, checks=checks)

    check_case()


def test_generated_request_gets_a_valid_response(scenario, run_scenario, api_schema):
    def intercept(client, request):
        operation = api_schema[request.path_template][request.method]
        with discard_commits():
            send_generated_requests(operation, client, request)
        return client.open_request(request)

    run_scenario(scenario, intercept)
