"""Replaces each value of a valid request with extreme ones.

Generated requests rarely name a position on the map or an existing id, so these reach further.
"""

import json
import math
from datetime import timedelta
from urllib.parse import urlencode

import pytest
from structlog.testing import capture_logs

from tests.traffic.support import GRID, MAP_BBOX, WAYS, TrafficScenario

NUMBERS = [math.nan, math.inf, 1e308, 10**400, 2**31, 5e-324, 0, -90, 180]
TEXTS = ["", "a\x00b", "\ud800", "%_\\'\"&|!:*(", "ﷺ" * 40, "9" * 200, "x" * 5000]
TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", 1e18]
EXTREMES_BY_FIELD = {
    "bbox": ["179,-1,-179,1", "180,90,180,90", "nan,0,1,1", "1e308,0,1,1", "0,0,1", "\x00"],
    "validUntil": ["0001-01-01", "9999-12-31"],
} | dict.fromkeys(["departAt", "arriveBy", "etaAt", "recordedAt"], TIMES)


def list_variants(value, field=None):
    """Return copies of the JSON `value` that each have one leaf replaced."""
    match value:
        case dict():
            return [value | {key: item} for key in value for item in list_variants(value[key], key)]
        case [first, *others]:
            return [[item, *others] for item in list_variants(first, field)]
        case str():
            return EXTREMES_BY_FIELD.get(field, TEXTS)
        case _:
            return NUMBERS


@pytest.fixture
def road_map(import_map):
    return import_map(GRID, WAYS, nodes={"2": {"amenity": "fuel", "name": "Station"}})


@pytest.fixture
def account(sign_in):
    return sign_in(share_location=True)


@pytest.fixture
def send_request(client, account, clock):
    def send_fields(method, path, fields):
        # A user can report once a minute.
        clock.advance(minutes=1 if path == "/reports" else 0)
        headers = account.headers | {"Content-Type": "application/json"}
        if method == "GET":
            query = urlencode(fields, errors="surrogatepass")
            return client.get(f"{path}?{query}", headers=headers)
        return client.request(method, path, content=json.dumps(fields), headers=headers)

    return send_fields


@pytest.fixture
def check_request(send_request):
    def send_variants(method, path, fields):
        """Return the response to the valid `fields`, after checking every variant of them."""
        response = send_request(method, path, fields).raise_for_status()
        for variant in list_variants(fields):
            assert send_request(method, path, variant).status_code < 500, variant
        return response.json()

    return send_variants


@pytest.fixture
def itinerary(road_map):
    return {"origin": road_map["A"], "stops": [road_map["1"]], "destination": road_map["D"]}


@pytest.fixture
def route_id(send_request, itinerary):
    return send_request("POST", "/routes", itinerary).json()["routes"][0]["id"]


@pytest.fixture
def tomorrow(clock):
    return (clock() + timedelta(days=1)).isoformat()


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/search", {"q": "main"}),
        ("/search/reverse", {}),
        ("/roads/current", {"headingDeg": 90}),
        ("/features", {"country": "UY"}),
        ("/poi/parking", {"walkToLat": -34.7, "walkToLng": -56.2}),
    ],
)
def test_no_position_query_causes_a_server_error(check_request, road_map, path, query):
    check_request("GET", path, road_map["1"] | query)


@pytest.mark.usefixtures("road_map")
@pytest.mark.parametrize("path", ["/reports", "/traffic"])
def test_no_bbox_causes_a_server_error(check_request, path):
    check_request("GET", path, {"bbox": MAP_BBOX})


@pytest.mark.parametrize(
    ("path", "time_field"),
    [("/routes", "departAt"), ("/routes", "arriveBy"), ("/routes/forecast", "departAt")],
)
def test_no_route_request_causes_a_server_error(
    check_request, itinerary, tomorrow, path, time_field
):
    check_request("POST", path, itinerary | {time_field: tomorrow, "headingDeg": 90})


def test_no_route_refresh_causes_a_server_error(check_request, itinerary, route_id):
    check_request("POST", f"/routes/{route_id}/refresh", itinerary | {"offsetM": 0})


def test_no_poi_offset_causes_a_server_error(check_request, route_id):
    check_request("GET", "/poi", {"route": route_id, "kind": "fuel", "offsetM": 0})


def test_no_fuel_price_causes_a_server_error(check_request, road_map):
    body = {"position": road_map["2"], "prices": [{"fuelType": "diesel", "price": 50}]}

    check_request("PUT", f"/poi/n{road_map.node_ids['2']}/fuel-prices", body)


def test_no_trip_causes_a_server_error(check_request, itinerary, tomorrow):
    progress = {"destinationName": "Home", "etaAt": tomorrow, "distanceM": 2000}
    plan = {"status": "planned", "departAt": tomorrow}

    trip = check_request("POST", "/trips", itinerary | progress | plan)
    check_request("PATCH", f"/trips/{trip['id']}", progress | {"arriveBy": tomorrow})


@pytest.mark.usefixtures("road_map")
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        (
            "POST",
            "/passes",
            {"kind": "hov", "region": "UY", "label": "A", "validUntil": "2099-01-01"},
        ),
        ("POST", "/places", {"kind": "custom", "label": "A", "address": "B", "lat": 1, "lng": 1}),
        ("PATCH", "/me", {"displayName": "A", "voicePackId": "B", "speedOffsetPct": 5}),
    ],
)
def test_no_account_data_causes_a_server_error(check_request, method, path, body):
    check_request(method, path, body)
    check_request("GET", "/me/export", {})


def test_no_report_causes_a_server_error(check_request, road_map):
    check_request(
        "POST", "/reports", road_map["1"] | {"type": "closure", "headingDeg": 9, "ageS": 0}
    )


def test_no_probe_causes_a_server_error(check_request, client, clock, sign_in, road_map, tmp_path):
    fixes = TrafficScenario(client, clock, sign_in, road_map, tmp_path).create_fixes("13", 40)

    with capture_logs() as log_entries:
        check_request("POST", "/traffic/probes", {"fixes": fixes})
        client.portal.call(client.app.state.upload_queue.flush_uploads)

    assert "probe_ingestion_failed" not in [entry["event"] for entry in log_entries]
