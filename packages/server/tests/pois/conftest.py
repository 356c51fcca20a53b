"""Fixtures that place POIs on ASCII maps, list them and import their prices."""

from datetime import timedelta

import pytest

from tests.support.regions import ITALY

# Node 1 lies on the main road AB..CD, 2 beside it, and 3 at the end of a side street.
TOWN_GRID = """
    A----1----B---------C---------D
              |              2
              |
              |
              |
              |
              3
"""
TOWN_ROADS = {"ABCD": {"highway": "primary"}, "B3": {"highway": "residential"}}


class PoiScenario:
    """A POI is named after its node."""

    def __init__(self, client, clock, road_map, moderator):
        self.client = client
        self.clock = clock
        self.map = road_map
        self.moderator = moderator

    def create_route(self, account=None, **options):
        """Return the fastest route from A to D for which no pass is missing."""
        body = {"origin": self.map["A"], "destination": self.map["D"]} | options
        response = self.client.post("/routes", json=body, headers=account and account.headers)
        routes = response.raise_for_status().json()["routes"]
        return next(route for route in routes if not route["missingPassTypes"])

    def measure_added_time_s(self, node):
        route_with_stop = self.create_route(stops=[self.map[node]])
        return route_with_stop["durationS"] - self.create_route()["durationS"]

    def list_pois(self, kind="fuel", offset_m=0, account=None, **options):
        route = self.create_route(account, **options)
        params = {"route": route["id"], "kind": kind, "offsetM": offset_m}
        response = self.client.get("/poi", params=params, headers=account and account.headers)
        return {poi["name"]: poi for poi in response.raise_for_status().json()["pois"]}

    def get_fuel_prices(self, node):
        return {item["fuelType"]: item["price"] for item in self.list_pois()[node]["fuelPrices"]}

    def format_position(self, node, separator=","):
        return f"{self.map[node]['lat']}{separator}{self.map[node]['lng']}"

    def upload_files(self, kind, *contents, account=None):
        files = [("files", (f"file{index}.csv", text)) for index, text in enumerate(contents)]
        headers = (account or self.moderator).headers
        return self.client.post(f"/price-imports/{kind}", files=files, headers=headers)

    def format_petrol_file(self, prices_by_node, age_hours=1):
        updated_at = (self.clock() - timedelta(hours=age_hours)).isoformat()
        rows = [
            f"{self.format_position(node)},petrol,{price},{updated_at}"
            for node, price in prices_by_node.items()
        ]
        return "\n".join(["lat,lng,fuel_type,price,updated_at", *rows])

    def import_petrol_prices(self, prices_by_node, age_hours=1):
        return self.upload_files("fuel", self.format_petrol_file(prices_by_node, age_hours))


@pytest.fixture
def draw_pois(client, clock, import_map, sign_in):
    def create_scenario(
        amenity="fuel", pois="123", grid=TOWN_GRID, ways=TOWN_ROADS, tags=None, **options
    ):
        nodes = {
            node: {"amenity": amenity, "name": node} | (tags or {}).get(node, {}) for node in pois
        }
        road_map = import_map(grid, ways, nodes=nodes, anchor=ITALY, **options)
        return PoiScenario(client, clock, road_map, sign_in(role="moderator"))

    return create_scenario


@pytest.fixture
def town(draw_pois):
    return draw_pois()


@pytest.fixture
def draw_zone(draw_pois):
    """Node 2 lies in a low emission zone beside the road, and node 1 outside it."""

    def create_scenario(amenity):
        grid = """
            A----1----B---------D
                    p | q
                      2
                    s   r
        """
        ways = {
            "ABD": {"highway": "primary"},
            "B2": {"highway": "residential"},
            "pqrsp": {"boundary": "low_emission_zone"},
        }
        return draw_pois(amenity, "12", grid, ways)

    return create_scenario
