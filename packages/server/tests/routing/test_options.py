from itertools import pairwise

import pytest

from clearway.routers.navigation import dependencies
from clearway.services.geometry import Line, decode_polyline, encode_polyline

THREE_ROADS = """
       E-----------------------------F
    A1-B-----------------------------C--D
       G-----------------------------H
"""


@pytest.fixture
def three_roads(draw_map):
    ways = {"AB": {}, "CD": {}}
    for way, limit in {"BC": "50", "BEFC": "64", "BGHC": "70"}.items():
        ways[way] = {"maxspeed": limit}
    return draw_map(THREE_ROADS, ways, grid_size_m=200)


def test_distinct_options_are_sorted_by_duration(three_roads):
    assert three_roads.list_values("via", "AD") == ["BGHC", "BEFC", "BC"]


def test_trip_with_a_stop_has_alternatives(three_roads):
    assert len(three_roads.list_values("via", "A1D")) == 3


def test_each_stop_has_an_arrival_step_at_its_offset(draw_bypass):
    steps = draw_bypass().find_route("A12D")["steps"]

    stop_offsets_m = [step["startM"] for step in steps if step["maneuver"] == "arrive_stop"]
    assert stop_offsets_m == pytest.approx([900, 1400], abs=1)


def test_timeline_spans_the_geometry_and_the_duration(draw_bypass):
    route = draw_bypass().find_route("A3D")

    length_m = Line.from_polyline(route["geometry"]).length_m
    assert route["timeline"][0] == [0, 0]
    assert route["timeline"][-1] == pytest.approx([length_m, route["durationS"]], abs=0.6)


def test_timeline_offsets_increase_across_a_repeated_stop(draw_bypass):
    timeline = draw_bypass().find_route("A33D")["timeline"]

    assert all(earlier[0] < later[0] for earlier, later in pairwise(timeline))


def test_origin_at_the_destination_gives_an_empty_route(draw_bypass):
    assert draw_bypass().list_values("distanceM", "00") == [0]


@pytest.mark.parametrize("waypoints", ["12", "21"])
def test_route_within_one_long_edge_has_its_duration(draw_map, waypoints):
    scenario = draw_map("A-1----2-B", {"AB": {"maxspeed": "60"}}, grid_size_m=1000)

    assert scenario.find_route(waypoints)["durationS"] == 300


def test_heading_continues_ahead_instead_of_turning_around(draw_bypass):
    scenario = draw_bypass()

    route = scenario.find_route("1A", headingDeg=90)

    assert Line.from_polyline(route["geometry"]).measure_bearing_deg(0, 10) == pytest.approx(90)


def test_heading_selects_the_carriageway_even_if_the_opposite_one_is_nearer(draw_map):
    scenario = draw_map(
        """
        A-------------------B
             1              |
                            |
        D----------------2--C
        """,
        {"BA": {"oneway": "yes"}, "AD": {"oneway": "yes"}, "DCB": {"oneway": "yes"}},
        grid_size_m=8,
    )

    assert scenario.find_route("12", headingDeg=90)["distanceM"] == 96


def test_avoid_highways_excludes_motorways(draw_bypass):
    scenario = draw_bypass(direct={"highway": "motorway"}, bypass={"maxspeed": "5"})

    assert scenario.list_values("via", "AD", avoidHighways=True) == ["Bypass"]


def test_unavoidable_motorway_gives_a_warning(draw_bypass):
    scenario = draw_bypass(approach={"highway": "motorway"})

    assert scenario.list_warning_codes("AD", avoidHighways=True) == ["highway_unavoidable"]


@pytest.mark.parametrize("position", [(-34.8, -56.2), (90, 180)])
def test_destination_outside_the_region_is_not_covered(draw_bypass, position):
    response = draw_bypass().post_itinerary(
        "AD", destination={"lat": position[0], "lng": position[1]}
    )

    assert (response.status_code, response.json()["code"]) == (422, "not_covered")


def test_disconnected_roads_have_no_route(draw_map):
    scenario = draw_map("A--B     C--D", {"AB": {}, "CD": {}}, grid_size_m=1000)

    assert scenario.post_itinerary("AD").json()["code"] == "no_route"


def test_request_is_refused_when_no_search_slot_becomes_free(draw_bypass, client, monkeypatch):
    scenario = draw_bypass()
    monkeypatch.setattr(dependencies, "SEARCH_SLOT_TIMEOUT_S", 0.001)
    for _ in range(dependencies.SEARCH_SLOT_COUNT):
        client.portal.call(client.app.state.search_slots.acquire)

    assert scenario.post_itinerary("AD").status_code == 503


def test_failed_requests_release_their_search_slot(draw_bypass):
    scenario = draw_bypass()
    for _ in range(dependencies.SEARCH_SLOT_COUNT):
        scenario.post_itinerary("AD", destination={"lat": 0, "lng": 0})

    assert scenario.post_itinerary("AD").status_code == 200


@pytest.mark.parametrize(("stop_count", "expected_status"), [(8, 200), (9, 422)])
def test_a_trip_has_at_most_eight_stops(draw_map, stop_count, expected_status):
    scenario = draw_map("A123456789B", {"AB": {}})

    response = scenario.post_itinerary(f"A{'123456789'[:stop_count]}B")

    assert response.status_code == expected_status


def test_a_leg_with_one_point_is_a_route_of_zero_length(draw_map, runtime, monkeypatch):
    scenario = draw_map("A--1--B", {"AB": {}})
    engine = runtime.regions.get_active().engine
    find_route = engine.route

    def find_route_with_one_point(request):
        response = find_route(request)
        [leg] = response["trip"]["legs"]
        leg["shape"] = encode_polyline(decode_polyline(leg["shape"])[:1])
        for maneuver in leg["maneuvers"]:
            maneuver.update(begin_shape_index=0, end_shape_index=0)
        return response

    monkeypatch.setattr(engine, "route", find_route_with_one_point)

    assert scenario.find_route("11")["distanceM"] == 0
