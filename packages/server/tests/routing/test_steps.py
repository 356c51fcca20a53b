import pytest

from tests.support.regions import UNITED_KINGDOM, URUGUAY

CROSSROADS = """
            N
            |
    A-------B-------C
            |
            S
"""
FORK = """
                          D
    A-------B-------------C
"""
ROUNDABOUT = """
          N
          |
          |
          |
         hab
    W----g c----E
         fed
          |
          |
          |
          S
"""
ROUNDABOUT_ARMS = {"Se": {}, "cE": {}, "aN": {}, "gW": {}}


@pytest.fixture
def crossroads(draw_map):
    approach = {"oneway": "yes", "lanes": "4", "turn:lanes": "left|through|through|right"}
    main_street = {"name": "Main Street"}
    return draw_map(
        CROSSROADS, {"AB": main_street | approach, "BC": main_street, "NBS": {"name": "Oak Road"}}
    )


def test_turn_marks_the_lane_that_leads_into_it(crossroads):
    step = crossroads.find_route("AN")["steps"][1]

    assert step["maneuver"] == "left"
    assert [lane["validIndication"] for lane in step["lanes"]] == ["left", None, None, None]


def test_going_straight_marks_the_through_lanes_in_a_silent_step(crossroads):
    step = crossroads.find_route("AC")["steps"][1]

    assert [lane["valid"] for lane in step["lanes"]] == [False, True, True, False]
    assert step["spokenText"] is None


def test_spoken_text_has_no_distance_and_no_following_maneuver(crossroads):
    assert [step["spokenText"] for step in crossroads.find_route("AS")["steps"]] == [
        "Drive east on Main Street.",
        "Turn right onto Oak Road.",
        "You will arrive at your destination.",
    ]


def test_departure_is_spoken_without_the_slash_between_names(draw_map):
    route = draw_map("A-B", {"AB": {"name": "Cardiff Road", "ref": "B4237"}}).find_route("AB")

    assert route["steps"][0]["spokenText"] == "Drive east on Cardiff Road, B4237."


def test_road_whose_name_includes_its_number_is_spoken_by_name(draw_map):
    trunk = {"highway": "trunk", "name": "Ruta 101", "ref": "101"}

    route = draw_map(CROSSROADS, {"ABC": {}, "NBS": trunk}).find_route("AS")

    assert route["steps"][1]["spokenText"] == "Turn right onto Ruta 101."


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("es", "Gire a la derecha"),
        ("es-UY", "Gire a la derecha"),
        ("de-DE", "Rechts"),
        ("xx", "Turn right"),
    ],
)
def test_language_falls_back_to_its_primary_subtag_then_english(crossroads, language, expected):
    step = crossroads.find_route("AS", language=language)["steps"][1]

    assert step["spokenText"].startswith(expected)


def test_stop_is_not_announced_as_the_destination(crossroads):
    steps = crossroads.find_route("ANC")["steps"]

    [stop] = [step for step in steps if step["maneuver"] == "arrive_stop"]
    assert stop["instruction"] == "You have arrived at your stop."


def test_step_distances_add_up_to_the_route(crossroads):
    route = crossroads.find_route("ANC")

    assert sum(step["distanceM"] for step in route["steps"]) == route["distanceM"]


@pytest.mark.parametrize(("branch_class", "is_spoken"), [("secondary", False), ("primary", True)])
def test_staying_on_the_road_is_spoken_only_at_a_fork_of_equals(draw_map, branch_class, is_spoken):
    scenario = draw_map(FORK, {"ABC": {}, "BD": {"highway": branch_class, "name": "ABC"}})

    fork = scenario.find_route("AC")["steps"][1]

    assert fork["maneuver"] == "keep_right"
    assert (fork["spokenText"] is not None) == is_spoken


@pytest.mark.parametrize(
    ("anchor", "ring", "expected"),
    [
        (URUGUAY, "edcbahgfe", {"E": (1, 90), "N": (2, 0), "W": (3, -90)}),
        (UNITED_KINGDOM, "efghabcde", {"W": (1, -90), "N": (2, 0), "E": (3, 90)}),
    ],
)
def test_roundabout_is_one_step_with_its_exit_and_turn(draw_map, anchor, ring, expected):
    ways = {ring: {"junction": "roundabout", "name": None}} | ROUNDABOUT_ARMS
    scenario = draw_map(ROUNDABOUT, ways, anchor=anchor, grid_size_m=25)

    for destination, exit_and_turn in expected.items():
        _depart, step, _arrive = scenario.find_route("S" + destination)["steps"]
        assert (step["roundabout"]["exitNumber"], step["roundabout"]["turnDeg"]) == exit_and_turn


def test_roundabout_step_names_the_road_of_its_exit(draw_map):
    ways = {"edcbahgfe": {"junction": "roundabout", "name": "Ring"}} | ROUNDABOUT_ARMS

    route = draw_map(ROUNDABOUT, ways, grid_size_m=25).find_route("SN")

    assert route["steps"][1]["roadName"] == "aN"
