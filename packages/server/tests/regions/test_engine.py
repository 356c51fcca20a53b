from concurrent.futures import ThreadPoolExecutor

import pytest

from clearway.services.engine.routing_engine import EngineError
from tests.support.regions import UNITED_KINGDOM, URUGUAY, Relation

LIECHTENSTEIN = (47.14, 9.53)
PRIMARY = {"highway": "primary"}
DETOUR_GRID = """
    A-B-----C-D
      |     |
      E-----F
"""


def request_route(runtime, origin, destination, **options):
    request = {"locations": [{"lat": p["lat"], "lon": p["lng"]} for p in (origin, destination)]}
    return runtime.regions.get_active().engine.route({**request, "costing": "auto", **options})


def get_road_names(runtime, origin, destination, **costing_options):
    response = request_route(
        runtime, origin, destination, format="osrm", costing_options={"auto": costing_options}
    )
    return {step["name"] for step in response["routes"][0]["legs"][0]["steps"]}


@pytest.mark.parametrize(("anchor", "expected"), [(URUGUAY, "right"), (UNITED_KINGDOM, "left")])
def test_tiles_have_the_driving_side_of_the_country(runtime, import_map, anchor, expected):
    road_map = import_map("A---B", {"AB": PRIMARY}, anchor=anchor)

    response = request_route(runtime, road_map["A"], road_map["B"], format="osrm")

    assert response["routes"][0]["legs"][0]["steps"][0]["driving_side"] == expected


@pytest.mark.parametrize(("anchor", "expected"), [(URUGUAY, "-03:00"), (LIECHTENSTEIN, "+01:00")])
def test_tiles_have_the_local_time_zone(runtime, import_map, anchor, expected):
    road_map = import_map("A---B", {"AB": PRIMARY}, anchor=anchor)

    response = request_route(
        runtime, road_map["A"], road_map["B"], date_time={"type": 1, "value": "2027-01-11T08:00"}
    )

    assert response["trip"]["locations"][0]["time_zone_offset"] == expected


@pytest.mark.parametrize(
    "hov_tags",
    [
        {"hov": "designated", "hov:minimum": "2"},
        {"hov": "designated"},
        {"hov": "designated", "access": "hov"},
        {"hov": "yes", "motor_vehicle": "no"},
    ],
)
def test_an_hov_road_is_used_only_on_request(runtime, import_map, hov_tags):
    ways = {"AB": PRIMARY, "BC": PRIMARY | hov_tags, "CD": PRIMARY, "BEFC": PRIMARY}
    road_map = import_map(DETOUR_GRID, ways)

    assert "BEFC" in get_road_names(runtime, road_map["A"], road_map["D"])
    assert "BEFC" not in get_road_names(runtime, road_map["A"], road_map["D"], include_hov2=True)


def test_a_road_with_one_hov_lane_stays_open_to_every_car(runtime, import_map):
    hov_tags = {"hov": "designated", "hov:lanes": "designated|yes"}
    ways = {"AB": PRIMARY, "BC": PRIMARY | hov_tags, "CD": PRIMARY, "BEFC": PRIMARY}
    road_map = import_map(DETOUR_GRID, ways)

    assert "BEFC" not in get_road_names(runtime, road_map["A"], road_map["D"])


def test_turn_restrictions_reach_the_tiles(runtime, import_map):
    restriction = Relation(
        {"type": "restriction", "restriction": "no_straight_on"},
        [("AB", "from"), ("B", "via"), ("BC", "to")],
    )
    ways = dict.fromkeys(["AB", "BC", "CD", "BEFC"], PRIMARY)
    road_map = import_map(DETOUR_GRID, ways, relations=[restriction])

    assert "BEFC" in get_road_names(runtime, road_map["A"], road_map["D"])


def test_a_road_that_leaves_a_clipped_extract_is_routable_inside_it(runtime, import_map):
    road_map = import_map("A---B", {"ABZ": PRIMARY})

    assert get_road_names(runtime, road_map["A"], road_map["B"]) == {"ABZ"}


def test_a_refused_request_raises_the_engine_error_code(runtime, import_map):
    road_map = import_map("A---B", {"AB": PRIMARY | {"oneway": "yes"}})

    with pytest.raises(EngineError) as error:
        request_route(runtime, road_map["B"], road_map["A"])

    assert error.value.code == 442


def test_concurrent_calls_return_the_same_route(runtime, import_map):
    road_map = import_map(DETOUR_GRID, {"ABCD": PRIMARY, "BEFC": PRIMARY})

    with ThreadPoolExecutor(max_workers=12) as executor:
        futures = [
            executor.submit(get_road_names, runtime, road_map["A"], road_map["D"])
            for _ in range(100)
        ]

    assert [future.result() for future in futures] == [{"ABCD"}] * 100
