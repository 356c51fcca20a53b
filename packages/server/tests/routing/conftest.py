"""Fixtures that request routes on ASCII maps."""

import pytest


class RoutingScenario:
    """Waypoints are given as a string of nodes: origin, stops and destination."""

    def __init__(self, client, road_map):
        self.client = client
        self.map = road_map

    def post_itinerary(self, waypoints, account=None, path="/routes", **fields):
        origin, *stops, destination = (self.map[node] for node in waypoints)
        body = {"origin": origin, "stops": stops, "destination": destination} | fields
        return self.client.post(path, json=body, headers=account and account.headers)

    def find_options(self, waypoints, account=None, **fields):
        return self.post_itinerary(waypoints, account, **fields).raise_for_status().json()

    def find_route(self, waypoints, account=None, **fields):
        return self.find_options(waypoints, account, **fields)["routes"][0]

    def list_values(self, key, waypoints, account=None, **fields):
        return [route[key] for route in self.find_options(waypoints, account, **fields)["routes"]]

    def list_warning_codes(self, waypoints, account=None, **fields):
        warnings = self.find_options(waypoints, account, **fields)["warnings"]
        return [warning["code"] for warning in warnings]

    def refresh_route(self, route, waypoints, offset_m=0, account=None, **fields):
        path = f"/routes/{route['id']}/refresh"
        return self.post_itinerary(waypoints, account, path, offsetM=offset_m, **fields).json()


@pytest.fixture
def draw_map(client, import_map):
    """Takes the arguments of `import_map`. A way is a primary road unless its tags differ."""

    def create_scenario(grid, ways, areas=None, **options):
        roads = {way: {"highway": "primary"} | tags for way, tags in ways.items()}
        return RoutingScenario(client, import_map(grid, roads | (areas or {}), **options))

    return create_scenario


@pytest.fixture
def draw_bypass(draw_map):
    """A direct road from A to D and a longer bypass. The area pqrs surrounds node 2."""

    def create_scenario(direct=None, bypass=None, approach=None, **options):
        return draw_map(
            """
                         p q
            A-0-B----1----2-----C---D
                |        s r    |
                |               |
                E---------3-----F
            """,
            {
                "AB": approach or {},
                "B12C": {"name": "Direct"} | (direct or {}),
                "BEFC": {"name": "Bypass"} | (bypass or {}),
                "CD": {},
            },
            **options,
        )

    return create_scenario


@pytest.fixture
def add_pass(client):
    def post_pass(account, kind, region, valid_until=None):
        body = {"kind": kind, "region": region, "label": "My pass"}
        body["validUntil"] = valid_until and valid_until.isoformat()
        return client.post("/passes", json=body, headers=account.headers).json()

    return post_pass
