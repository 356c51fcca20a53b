"""Schemathesis sends valid and invalid requests, generated from openapi.json, as a moderator."""

from pathlib import Path

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.support.production_server import run_production_server
from tests.support.waiting import TIMEOUT_S

EXAMPLE_COUNT = 15

schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
operations = [result.ok() for result in schema.exclude(path="/realtime").get_all_operations()]


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with run_production_server(tmp_path_factory.mktemp("server"), worker_count=1) as server:
        yield server


@pytest.fixture
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
def test_no_generated_request_causes_a_server_error(server, http_session, operation):
    headers = server.sign_in(role="moderator", share_location=True).headers
    cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    if operation.body or operation.query:
        cases |= operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @given(cases)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case):
        response = case.call(server.url, http_session, headers, timeout=TIMEOUT_S)
        assert response.status_code < 500, server.list_log_entries(level="error")[-1:]

    send_request()
