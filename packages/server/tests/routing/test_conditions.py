"""Reports, delays and closures on routes and on their refreshes."""

from uuid import uuid4

import pytest

from clearway.services.geometry import Line
from tests.support.waiting import wait_until


@pytest.fixture
def scenario(draw_bypass):
    return draw_bypass(direct={"maxspeed": "60"}, bypass={"maxspeed": "10"})


@pytest.fixture
def report_at(scenario, report_api):
    def create_report(node, report_type="police", account=None, **fields):
        return report_api.create_report(account, type=report_type, **scenario.map[node], **fields)

    return create_report


@pytest.fixture
def close_road_at(scenario, report_at, report_api):
    def create_confirmed_closure(node):
        report_api.post_vote(report_at(node, "closure"), "up")
        monitor = scenario.client.app.state.traffic_monitor
        wait_until(lambda: monitor.get_snapshot().closures_by_edge)

    return create_confirmed_closure


def list_report_ids(conditions):
    return [report["id"] for report in conditions["reports"]]


def test_reports_are_listed_in_driving_order(scenario, report_at):
    second, first = report_at("2"), report_at("1")

    assert list_report_ids(scenario.find_route("AD")) == [first["id"], second["id"]]


@pytest.mark.parametrize(("node", "heading_deg"), [("1", 270), ("3", 90)])
def test_report_in_another_direction_or_road_is_omitted(scenario, report_at, node, heading_deg):
    report_at(node, headingDeg=heading_deg)

    assert list_report_ids(scenario.find_route("AD")) == []


def test_chosen_country_hides_police_reports(scenario, report_at, sign_in):
    report_at("1")

    assert list_report_ids(scenario.find_route("AD", sign_in(country="CH"))) == []


def test_delay_has_its_size_cause_and_road(scenario, report_at):
    clear_duration_s = scenario.find_route("AD")["durationS"]
    report_at("2", "accident")
    wait_until(lambda: scenario.find_route("AD")["traffic"])

    route = scenario.find_route("AD")

    assert route["delayCause"] == {"type": "accident", "roadName": "Direct"}
    assert route["trafficDelayS"] == pytest.approx(route["durationS"] - clear_duration_s, abs=1)


def test_remaining_duration_equals_that_of_the_same_path_searched_anew(scenario):
    refresh = scenario.refresh_route(scenario.find_route("AD"), "1D", 900, headingDeg=90)

    assert refresh["current"]["remainingDurationS"] == refresh["routes"][0]["durationS"]


def test_remaining_timeline_starts_at_the_car(scenario):
    refresh = scenario.refresh_route(scenario.find_route("A0D"), "1D", 900)

    assert refresh["current"]["timeline"][0] == [900, 0]


def test_refresh_omits_reports_behind_the_car(scenario, report_at):
    report_at("0")
    ahead = report_at("2")

    refresh = scenario.refresh_route(scenario.find_route("AD"), "1D", 900)

    assert list_report_ids(refresh["current"]) == [ahead["id"]]


def test_offset_beyond_the_route_leaves_no_time(scenario):
    refresh = scenario.refresh_route(scenario.find_route("AD"), "DD", 1e300)

    assert refresh["current"]["remainingDurationS"] == 0


def test_unconfirmed_closure_reroutes_its_reporter(scenario, report_at, sign_in):
    account = sign_in()
    route = scenario.find_route("AD", account)
    report_at("2", "closure", account)

    refresh = scenario.refresh_route(route, "0D", 200, account, headingDeg=90)

    assert refresh["current"]["isClosed"]
    assert [option["via"] for option in refresh["routes"]] == ["Bypass"]


def test_driver_standing_at_the_own_closure_turns_back(scenario, report_at, sign_in):
    account = sign_in()
    report_at("1", "closure", account)

    assert scenario.list_values("via", "1D", account, headingDeg=90) == ["Bypass"]


def test_driver_on_a_closed_road_turns_back_from_there(scenario, close_road_at):
    close_road_at("2")

    route = scenario.find_route("1D", headingDeg=90)

    lng, _ = Line.from_polyline(route["geometry"]).interpolate(0)
    assert (route["via"], lng) == ("Bypass", pytest.approx(scenario.map["1"]["lng"], abs=1e-5))


def test_closure_behind_the_car_does_not_close_the_route(scenario, close_road_at):
    route = scenario.find_route("AD")
    close_road_at("0")

    assert not scenario.refresh_route(route, "1D", 900)["current"]["isClosed"]


def test_refresh_without_an_open_route_still_reports_the_closure(
    scenario, close_road_at, report_at, sign_in
):
    account = sign_in()
    route = scenario.find_route("AD", account)
    close_road_at("2")
    report_at("3", "closure", account)

    refresh = scenario.refresh_route(route, "AD", 0, account)

    assert (refresh["current"]["isClosed"], refresh["routes"]) == (True, [])


def test_only_its_owner_can_refresh_a_route(scenario, sign_in):
    route = scenario.find_route("AD", sign_in())

    assert scenario.refresh_route(route, "AD", 0, sign_in())["code"] == "route_expired"
    assert scenario.refresh_route(route, "AD")["code"] == "route_expired"


def test_unknown_route_is_expired(scenario):
    assert scenario.refresh_route({"id": uuid4()}, "AD")["code"] == "route_expired"


def test_route_can_be_refreshed_after_a_new_import(scenario, draw_bypass):
    route = scenario.find_route("AD")
    draw_bypass(direct={"maxspeed": "30"})

    refresh = scenario.refresh_route(route, "AD")

    assert refresh["current"]["remainingDurationS"] == pytest.approx(route["durationS"] + 96, abs=1)
