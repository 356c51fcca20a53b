"""Speed limits, highways, tunnels and hazards, on a route and on the road ahead."""

from itertools import pairwise
from string import ascii_uppercase

import pytest

from tests.support.regions import GERMANY, UNITED_STATES

CAMERA = {"highway": "speed_camera"}
BUMP = {"traffic_calming": "bump"}
CORNER = """
    A-1----B---D
           |
           |
           C
"""


def list_spans(intervals):
    return [(round(interval["startM"]), round(interval["endM"])) for interval in intervals]


def list_hazards(path):
    return [(hazard["kind"], round(hazard["offsetM"])) for hazard in path["hazards"]]


def get_road_ahead(scenario, node, heading_deg):
    query = scenario.map[node] | {"headingDeg": heading_deg}
    return scenario.client.get("/roads/current", params=query).json()["road"]


def test_equal_limits_merge_and_an_unknown_limit_leaves_a_gap(draw_map):
    ways = {"AB": {"maxspeed": "50"}, "BC": {"maxspeed": "50"}, "CD": {}, "DE": {"maxspeed": "80"}}

    limits = draw_map("A-B-C-D-E", ways).find_route("AE")["speedLimits"]

    assert list_spans(limits) == [(0, 400), (600, 800)]
    assert [(limit["value"], limit["unit"]) for limit in limits] == [(50, "kph"), (80, "kph")]


def test_a_road_without_a_maximum_speed_has_no_limit(draw_map):
    ways = {"AB": {"highway": "motorway", "maxspeed": "none"}}

    assert draw_map("A---B", ways).find_route("AB")["speedLimits"] == []


def test_limits_in_mph_keep_the_value_on_the_sign(draw_map):
    values = range(15, 90, 5)
    nodes = ascii_uppercase[: len(values) + 1]
    ways = {
        start + end: {"maxspeed": f"{value} mph"}
        for (start, end), value in zip(pairwise(nodes), values, strict=True)
    }

    route = draw_map(nodes, ways, anchor=UNITED_STATES).find_route(nodes[0] + nodes[-1])

    signs = [(limit["value"], limit["unit"]) for limit in route["speedLimits"]]
    assert signs == [(value, "mph") for value in values]


def test_motorway_and_trunk_form_one_highway_interval(draw_map):
    ways = {"AB": {}, "BC": {"highway": "trunk"}, "CD": {"highway": "motorway"}}

    assert list_spans(draw_map("A-B-C-D", ways).find_route("AD")["highways"]) == [(200, 600)]


def test_tunnel_has_an_interval(draw_bypass):
    route = draw_bypass(direct={"tunnel": "yes"}).find_route("AD")

    assert list_spans(route["tunnels"]) == [(400, 2000)]


def test_mapped_hazards_are_listed_in_driving_order(draw_bypass):
    route = draw_bypass(nodes={"1": CAMERA, "2": BUMP}).find_route("DA")

    assert list_hazards(route) == [("speed_bump", 1000), ("camera_speed", 1500)]


def test_roadside_camera_belongs_only_to_its_nearest_road(draw_map):
    scenario = draw_map(
        """
        A---------B
             1
        .
        C---------D
        """,
        {"AB": {}, "CD": {}, "BD": {}},
        nodes={"1": CAMERA},
        grid_size_m=8,
    )

    assert list_hazards(scenario.find_route("AB")) == [("camera_speed", 40)]
    assert list_hazards(scenario.find_route("CD")) == []


@pytest.mark.parametrize(
    ("other_class", "expected"), [("primary", [("camera_speed", 30)]), ("tertiary", [])]
)
def test_camera_between_two_roads_belongs_to_the_main_ones(draw_map, other_class, expected):
    oneway = {"oneway": "yes"}
    scenario = draw_map(
        """
        A-----------------------------B
        .
        .
                       1
        .
        C-----------------------------D
        """,
        {"BA": oneway, "CD": oneway | {"highway": other_class}, "AC": {}, "BD": {}},
        nodes={"1": CAMERA},
        grid_size_m=2,
    )

    assert list_hazards(scenario.find_route("BA")) == [("camera_speed", 30)]
    assert list_hazards(scenario.find_route("CD")) == expected


def test_cameras_are_hidden_where_the_country_forbids_alerts(draw_bypass):
    route = draw_bypass(nodes={"1": CAMERA, "2": BUMP}, anchor=GERMANY).find_route("AD")

    assert list_hazards(route) == [("speed_bump", 1400)]


def test_chosen_country_hides_cameras(draw_bypass, sign_in):
    route = draw_bypass(nodes={"1": CAMERA}).find_route("AD", sign_in(country="CH"))

    assert route["hazards"] == []


@pytest.mark.parametrize(("limit", "expected"), [("80", [("sharp_curve", 700)]), ("30", [])])
def test_curve_is_sharp_only_on_a_fast_road(draw_map, limit, expected):
    route = draw_map(CORNER, {"ABC": {"maxspeed": limit}}).find_route("AC")

    assert list_hazards(route) == expected


def test_turn_at_a_junction_is_not_a_sharp_curve(draw_map):
    route = draw_map(CORNER, {"ABD": {"maxspeed": "80"}, "BC": {"maxspeed": "80"}}).find_route("AC")

    assert route["hazards"] == []


def test_curve_just_before_a_spoken_turn_is_omitted(draw_map):
    grid = """
        A-------B
                |
            E---C---D
    """
    fast = {"maxspeed": "80"}
    scenario = draw_map(grid, {"ABC": fast, "ECD": fast}, grid_size_m=25)

    assert list_hazards(scenario.find_route("AC")) == [("sharp_curve", 200)]
    assert list_hazards(scenario.find_route("AD")) == []


def test_curve_has_the_same_id_on_a_route_and_on_the_road_ahead(draw_map):
    scenario = draw_map(CORNER, {"ABC": {"maxspeed": "80"}})

    [route_curve] = scenario.find_route("AC")["hazards"]
    [road_curve] = get_road_ahead(scenario, "1", 90)["hazards"]

    assert route_curve["id"] == road_curve["id"]


def test_road_ahead_continues_straight_through_a_junction(draw_bypass):
    scenario = draw_bypass(direct={"maxspeed": "70"}, bypass={"maxspeed": "30"})

    road = get_road_ahead(scenario, "0", 90)

    assert (road["name"], road["distanceM"]) == ("AB", 1200)
    assert [limit["value"] for limit in road["speedLimits"]] == [70]


def test_road_ahead_omits_a_hazard_behind_the_car(draw_bypass):
    scenario = draw_bypass(nodes={"2": BUMP})

    assert list_hazards(get_road_ahead(scenario, "1", 90)) == [("speed_bump", 500)]
    assert list_hazards(get_road_ahead(scenario, "1", 270)) == []


def test_road_ahead_ends_at_a_t_junction(draw_map):
    scenario = draw_map(CORNER, {"ABD": {}, "BC": {}})

    assert get_road_ahead(scenario, "C", 0)["distanceM"] == 300


def test_position_away_from_roads_has_no_road_ahead(draw_bypass):
    assert get_road_ahead(draw_bypass(), "p", 90) is None
