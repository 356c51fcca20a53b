import pytest
from starlette.testclient import WebSocketDenialResponse

from clearway.routers.limits import request_rates
from clearway.services.rate_limits import get_client_network
from tests.support.responses import get_error


@pytest.fixture
def allow_one_request(settings):
    def set_multiplier(limit):
        settings.rate_limit_multiplier = 1 / limit.max_requests

    return set_multiplier


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("GET", "/search", request_rates.SEARCH_LIMIT),
        ("POST", "/routes", request_rates.ROUTE_LIMIT),
        ("POST", "/trips", request_rates.TRIP_LIMIT),
        ("GET", "/poi", request_rates.POI_LIMIT),
        ("GET", "/reports", request_rates.MAP_LIMIT),
        ("GET", "/pass-types", request_rates.DEFAULT_LIMIT),
    ],
)
def test_a_request_past_the_limit_is_refused(client, allow_one_request, method, path, limit):
    allow_one_request(limit)

    first_response, second_response = (client.request(method, path) for _ in range(2))

    assert first_response.status_code != 429
    assert get_error(second_response) == (429, "rate_limited")


def test_a_socket_past_the_limit_is_refused(open_socket, allow_one_request):
    allow_one_request(request_rates.SOCKET_LIMIT)
    open_socket()

    with pytest.raises(WebSocketDenialResponse) as denial:
        open_socket()

    assert get_error(denial.value) == (429, "rate_limited")


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(59, 429), (60, 200)])
def test_the_count_resets_after_a_minute(
    client, clock, allow_one_request, elapsed_s, expected_status
):
    allow_one_request(request_rates.MAP_LIMIT)
    client.get("/reports?bbox=0,0,1,1")

    clock.advance(seconds=elapsed_s)

    assert client.get("/reports?bbox=0,0,1,1").status_code == expected_status


def test_each_limit_counts_separately(client, allow_one_request):
    allow_one_request(request_rates.TRIP_LIMIT)
    client.post("/routes")

    assert client.post("/trips").status_code == 422


@pytest.mark.parametrize(
    ("host", "expected"),
    [("192.0.2.1", "192.0.2.1"), ("2001:db8::1", "2001:db8::/64"), ("not:valid", "not:valid")],
)
def test_only_an_ipv6_client_is_reduced_to_its_network(host, expected):
    assert get_client_network(host) == expected
