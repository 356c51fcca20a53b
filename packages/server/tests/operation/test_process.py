"""How the production server treats its environment: file limit, proxies and SIGTERM."""

import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import psutil
import pytest
from websockets import ConnectionClosed

from clearway.models.reports import ObservationRow
from clearway.routers.limits.request_rates import SEARCH_LIMIT
from tests.support.production_server import run_production_server
from tests.support.waiting import TIMEOUT_S


@pytest.fixture
def start_server(tmp_path):
    with ExitStack() as stack:
        yield lambda **variables: stack.enter_context(
            run_production_server(tmp_path, worker_count=1, **variables)
        )


def test_sockets_can_outnumber_the_inherited_open_file_limit(start_server):
    inherited_limit = psutil.Process().num_fds() + 100
    limits = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (inherited_limit, limits[1]))
    try:
        server = start_server()
    finally:
        resource.setrlimit(resource.RLIMIT_NOFILE, limits)

    with ExitStack() as stack:
        for _ in range(inherited_limit):
            stack.enter_context(server.open_socket())

        assert server.read_metric("clearway_open_sockets") == inherited_limit


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("127.0.0.1", 200), ("", 429)])
def test_only_a_trusted_proxy_names_the_client(start_server, trusted_proxies, expected_status):
    multiplier = str(1 / SEARCH_LIMIT.max_requests)
    server = start_server(TRUSTED_PROXIES=trusted_proxies, RATE_LIMIT_MULTIPLIER=multiplier)
    server.client.get("/search?q=main", headers={"X-Forwarded-For": "192.0.2.1"})

    response = server.client.get("/search?q=main", headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_sigterm_closes_sockets_and_finishes_the_requests_in_progress(start_server):
    server = start_server()
    with ThreadPoolExecutor() as executor, server.open_socket() as socket:
        with server.block_writes(ObservationRow):
            request = executor.submit(server.report_api.post_report)
            server.wait_for_blocked_transactions(1)

            server.process.terminate()

            with pytest.raises(ConnectionClosed, match="1012"):
                socket.recv(TIMEOUT_S)
        assert request.result().status_code == 201
    assert server.process.wait(TIMEOUT_S) == 0
