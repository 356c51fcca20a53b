from string import ascii_lowercase
from uuid import uuid4

import pytest

from clearway.services.pois.along_route import MAX_POI_COUNT
from tests.support.responses import get_error
from tests.support.waiting import wait_until


def test_a_station_on_the_route_has_no_detour(town):
    assert town.list_pois()["1"]["detourDurationS"] <= 1


def test_the_detour_equals_the_time_that_the_stop_adds(town, client):
    def get_duration_s(stops):
        body = {"origin": town.map["A"], "destination": town.map["D"], "stops": stops}
        return client.post("/routes", json=body).json()["routes"][0]["durationS"]

    expected_s = get_duration_s([town.map["3"]]) - get_duration_s([])

    assert town.list_pois()["3"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_jam_on_the_way_to_a_station_lengthens_its_detour(town, client, sign_in):
    clear_detour_s = town.list_pois()["3"]["detourDurationS"]
    position = town.map["3"] | {"lat": (town.map["B"]["lat"] + town.map["3"]["lat"]) / 2}
    report = {"type": "traffic_jam", "headingDeg": 180} | position

    client.post("/reports", json=report, headers=sign_in().headers).raise_for_status()

    wait_until(lambda: town.list_pois()["3"]["detourDurationS"] > clear_detour_s + 30)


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


def test_avoid_tolls_omits_a_station_that_only_a_toll_road_reaches(draw_pois):
    grid = """
        A---B---D
            E
            F
            G
            1
    """
    road = {"highway": "primary"}
    ways = {"ABD": road, "BE": road, "EF": road | {"toll": "yes"}, "FG": road, "G1": road}
    scenario = draw_pois(pois="1", grid=grid, ways=ways)

    assert (list(scenario.list_pois()), list(scenario.list_pois(avoidTolls=True))) == (["1"], [])


def test_a_station_in_a_zone_is_omitted_without_its_pass(draw_zone):
    assert list(draw_zone("fuel").list_pois()) == ["1"]


def test_a_truncated_list_includes_the_cheapest_station(draw_pois):
    grid = f"A{ascii_lowercase}B--D\n\n\n\n{' ' * 27}1"
    ways = {"ABD": {"highway": "primary"}, "B1": {"highway": "residential"}}
    scenario = draw_pois(pois=f"{ascii_lowercase}1", grid=grid, ways=ways)
    scenario.import_petrol_prices({"1": "1.70", "a": "1.90"})

    pois = scenario.list_pois()

    assert len(pois) == MAX_POI_COUNT
    assert "1" in pois


def test_a_charger_lists_its_connectors(draw_pois):
    tags = {"1": {"socket:type2": "2", "socket:type2:output": "22 kW"}}

    charger = draw_pois("charging_station", tags=tags).list_pois("ev")["1"]

    assert charger["connectors"] == [{"type": "Type 2", "kw": 22}]


def test_only_its_owner_can_search_a_route(town, client, sign_in):
    params = {"route": town.create_route(sign_in()), "kind": "fuel"}

    for headers in (None, sign_in().headers):
        response = client.get("/poi", params=params, headers=headers)
        assert get_error(response) == (404, "route_expired")


def test_an_unknown_route_has_expired(town, client):
    response = client.get("/poi", params={"route": str(uuid4()), "kind": "fuel"})

    assert get_error(response) == (404, "route_expired")
