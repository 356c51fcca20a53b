from string import ascii_lowercase
from uuid import uuid4

import pytest

from clearway.services.pois.along_route import MAX_POI_COUNT
from tests.support.responses import get_error

# Each lowercase letter is a POI on the main road, and node 1 is the farthest from it.
CROWDED_ROAD = {
    "pois": f"{ascii_lowercase}1",
    "grid": f"A{ascii_lowercase}B--D\n\n\n\n{' ' * 27}1",
    "ways": {"ABD": {"highway": "primary"}, "B1": {"highway": "residential"}},
}


def test_a_passed_station_is_not_listed(town):
    assert list(town.list_pois(offset_m=1500)) == ["2"]


def test_the_station_at_which_the_car_stands_is_listed(town):
    assert town.list_pois(offset_m=530)["1"]["distanceAheadM"] == 0


def test_distance_ahead_counts_from_the_offset(town):
    assert town.list_pois(offset_m=1500)["2"]["distanceAheadM"] == pytest.approx(1000, abs=5)


def test_nothing_lies_beyond_the_end_of_the_route(town):
    assert town.list_pois(offset_m=1e300) == {}


def test_other_kinds_are_not_listed(town):
    assert town.list_pois("parking") == {}


def test_a_station_in_a_zone_is_omitted_without_its_pass(draw_zone):
    assert list(draw_zone("fuel").list_pois()) == ["1"]


def test_a_truncated_list_includes_the_cheapest_station(draw_pois):
    scenario = draw_pois(**CROWDED_ROAD)
    scenario.import_petrol_prices({"1": "1.70", "a": "1.90"})

    pois = scenario.list_pois()

    assert len(pois) == MAX_POI_COUNT
    assert "1" in pois


def test_a_truncated_list_includes_the_only_charger_with_a_connector(draw_pois):
    tags = {"1": {"socket:chademo": "1"}}

    scenario = draw_pois("charging_station", tags=tags, **CROWDED_ROAD)

    assert "1" in scenario.list_pois("ev")


def test_a_charger_lists_its_connectors(draw_pois):
    tags = {"1": {"socket:type2": "2", "socket:type2:output": "22 kW"}}

    charger = draw_pois("charging_station", tags=tags).list_pois("ev")["1"]

    assert charger["connectors"] == [{"type": "Type 2", "kw": 22}]


def test_only_its_owner_can_search_a_route(town, client, sign_in):
    params = {"route": town.create_route(sign_in())["id"], "kind": "fuel"}

    for headers in (None, sign_in().headers):
        response = client.get("/poi", params=params, headers=headers)
        assert get_error(response) == (404, "route_expired")


def test_an_unknown_route_has_expired(town, client):
    response = client.get("/poi", params={"route": str(uuid4()), "kind": "fuel"})

    assert get_error(response) == (404, "route_expired")
