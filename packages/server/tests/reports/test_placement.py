import pytest

from tests.support.reports import ZURICH, move_position

GRID = """
    A---1---2---B
    C---3-----D
                 4

                  E
"""
WAYS = {
    "AB": {"highway": "primary", "name": "Main Street"},
    "BE": {"highway": "primary", "name": "Main Street"},
    "CD": {"highway": "residential", "name": "Service Road", "oneway": "yes"},
}


@pytest.fixture
def road_map(import_map):
    return import_map(GRID, WAYS, grid_size_m=20)


def test_a_report_snaps_to_the_road_and_takes_its_name(report_api, road_map):
    report = report_api.create_report(**move_position(road_map["1"], 0, 15))

    assert report["roadName"] == "Main Street"
    assert report["lat"] == pytest.approx(road_map["1"]["lat"], abs=1e-5)


def test_the_heading_selects_the_road(report_api, road_map):
    assert report_api.create_report(headingDeg=270, **road_map["3"])["roadName"] == "Main Street"


def test_the_opposite_lane_applies_to_oncoming_traffic(report_api, road_map):
    report = report_api.create_report(headingDeg=90, lane="opposite", **road_map["3"])

    assert (report["roadName"], report["headingDeg"]) == ("Main Street", 270)


def test_without_a_heading_a_report_applies_to_both_directions_of_its_road(report_api, road_map):
    report = report_api.create_report(headingDeg=0, isHeadingKnown=False, **road_map["1"])

    assert (report["isBidirectional"], report["headingDeg"] % 180) == (True, 90)


@pytest.mark.usefixtures("road_map")
@pytest.mark.parametrize("position", [ZURICH, {"lat": 90, "lng": 180}, {"lat": -90, "lng": -180}])
def test_a_report_outside_the_region_keeps_its_position(report_api, position):
    report = report_api.create_report(type="accident", **position)

    assert report.items() >= (position | {"roadName": None}).items()


def test_reports_on_adjacent_roads_stay_separate(report_api, road_map):
    report_api.create_report(**road_map["1"])

    assert report_api.create_report(**road_map["3"])["reporterCount"] == 1


def test_reports_merge_around_a_bend_of_one_road(report_api, road_map):
    report_api.create_report(headingDeg=90, **road_map["2"])

    assert report_api.create_report(headingDeg=150, **road_map["4"])["reporterCount"] == 2


def test_a_report_snaps_to_an_hov_road(report_api, import_map):
    tags = {"highway": "primary", "hov": "designated", "hov:minimum": "3"}
    road_map = import_map("A-1-B-C", {"AB": tags, "BC": {"highway": "primary"}})

    assert report_api.create_report(**road_map["1"])["roadName"] == "AB"
