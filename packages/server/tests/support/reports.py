"""Fixtures that use the report endpoints and the socket."""

from contextlib import ExitStack

import pytest

from clearway.services.geometry import move_coordinate

MONTEVIDEO = {"lat": -34.9, "lng": -56.15}
ZURICH = {"lat": 47.37, "lng": 8.54}
WORLD = [-180, -90, 180, 90]


def move_position(position, bearing_deg, distance_m):
    lng, lat = move_coordinate((position["lng"], position["lat"]), bearing_deg, distance_m)
    return {"lat": lat, "lng": lng}


def create_bbox(center, margin_deg=0.05):
    lat, lng = center["lat"], center["lng"]
    return [lng - margin_deg, lat - margin_deg, lng + margin_deg, lat + margin_deg]


class ReportApi:
    """A write without `account` comes from a new user, and a read from a guest."""

    def __init__(self, client, sign_in):
        self._client = client
        self._sign_in = sign_in

    def post_report(self, account=None, **fields):
        body = {"type": "police", "headingDeg": 90} | MONTEVIDEO | fields
        return self._post_json("/reports", account, body)

    def create_report(self, account=None, **fields):
        return self.post_report(account, **fields).raise_for_status().json()

    def post_vote(self, report, value, account=None):
        return self._post_json(f"/reports/{report['id']}/votes", account, {"value": value})

    def post_flag(self, report, account=None):
        return self._post_json(f"/reports/{report['id']}/flags", account, None)

    def post_decision(self, report, action):
        path = f"/moderation/reports/{report['id']}/decision"
        return self._post_json(path, self._sign_in(role="moderator"), {"action": action})

    def get_report(self, report, account=None):
        headers = account and account.headers
        return self._client.get(f"/reports/{report['id']}", headers=headers).json()

    def list_ids(self, account=None, bbox=WORLD):
        query = {"bbox": ",".join(map(str, bbox))}
        response = self._client.get("/reports", params=query, headers=account and account.headers)
        return [report["id"] for report in response.json()["reports"]]

    def _post_json(self, path, account, body):
        return self._client.post(path, json=body, headers=(account or self._sign_in()).headers)


@pytest.fixture
def report_api(client, sign_in):
    return ReportApi(client, sign_in)


@pytest.fixture
def open_socket(client):
    with ExitStack() as stack:

        def open_subscribed_socket(bbox=WORLD, account=None):
            socket = stack.enter_context(client.websocket_connect("/realtime"))
            if account:
                socket.send_json({"type": "authenticate", "token": account.token})
            socket.send_json({"type": "subscribe", "bbox": bbox})
            assert socket.receive_json() == {"type": "subscribed", "area": "viewport"}
            return socket

        yield open_subscribed_socket
