"""Schemathesis sends valid and invalid requests to each operation of openapi.yaml and checks the responses.

For a longer run: CONTRACT_EXAMPLE_COUNT=300 CONTRACT_SEED=2 pytest config/tests/test_api_contract.py
"""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.tests.contract_data import create_valid_requests
from config.wsgi import application
from setka.accounts.services.tokens import issue_tokens
from setka.billing.tests.fake_gateway import install_fake_gateway

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "15"))
SEED = int(os.environ.get("CONTRACT_SEED", "1"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = application
OPERATIONS = [result.ok() for result in schema.get_all_operations()]

pytestmark = pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Like Django's test client: closing the connection after a request would end the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def valid_request(member, operation):
    with install_fake_gateway():
        yield create_valid_requests(member).get(operation.label, {})


@pytest.fixture
def member_headers(member):
    return {"Authorization": f"Bearer {issue_tokens(member.user).access_token}"}


def insert_valid_values(case, valid_request, data):
    """Replace some generated values with real ones, so that requests get past the look-ups."""
    for location in ("path_parameters", "body"):
        values = getattr(case, location)
        for name, value in valid_request.get(location, {}).items():
            if isinstance(values, dict) and data.draw(strategies.sampled_from([True, True, False])):
                values[name] = value


def send_and_validate(case, headers):
    # The in-process transport does not decompress responses.
    response = case.call_and_validate(headers=headers | {"Accept-Encoding": "identity"}, checks=CHECKS)
    # A deferred constraint would fail at the commit, which these tests never reach.
    connection.check_constraints()
    return response


def test_successful_response_matches_the_contract(operation, valid_request, member_headers):
    response = send_and_validate(operation.Case(**valid_request), member_headers)

    assert response.status_code in (200, 201, 204)


@pytest.mark.parametrize("role", ["guest", "member"])
def test_responses_to_generated_requests_match_the_contract(operation, role, valid_request, member_headers):
    cases = strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode)

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
    )
    @given(cases, strategies.data())
    def validate_case(case, data):
        insert_valid_values(case, valid_request, data)
        savepoint_id = transaction.savepoint()
        try:
            send_and_validate(case, member_headers if role == "member" else {})
        finally:
            transaction.savepoint_rollback(savepoint_id)

    validate_case()
