"""How past traversals shape the durations and the choice of routes."""

import pytest
from sqlalchemy import select

from clearway.models.traffic import EdgeHistoryRow
from clearway.services.engine.traffic_file import TrafficFile
from tests.support.waiting import wait_until
from tests.traffic.support import CRAWL_KPH, MONDAY, SUNDAY, TUESDAY


@pytest.fixture
def clear_duration_s(scenario):
    return scenario.get_planned_duration_s(MONDAY, 8)


def list_history_rows(runtime):
    with runtime.session_factory() as session:
        return session.scalars(select(EdgeHistoryRow)).all()


def list_warning_codes(scenario, depart_at):
    body = {
        "origin": scenario.road_map["A"],
        "destination": scenario.road_map["D"],
        "departAt": depart_at.isoformat(),
    }
    return [item["code"] for item in scenario.client.post("/routes", json=body).json()["warnings"]]


def test_planned_duration_approaches_that_of_past_trips(scenario):
    scenario.learn_speed("13", 20)

    assert scenario.get_planned_duration_s(MONDAY, 8, nodes="13") == pytest.approx(108, rel=0.05)


def test_rush_hour_does_not_slow_the_night(scenario, clear_duration_s):
    scenario.learn_speed("AD", 40)

    assert scenario.get_planned_duration_s(MONDAY, 3) == clear_duration_s


def test_weekday_speeds_apply_to_other_weekdays_only(scenario, clear_duration_s):
    scenario.learn_speed("AD", 40)

    assert scenario.get_planned_duration_s(TUESDAY, 8) > 1.3 * clear_duration_s
    assert scenario.get_planned_duration_s(SUNDAY, 8) == clear_duration_s


def test_duration_is_interpolated_between_learned_hours(scenario):
    scenario.learn_speed("13", 50, hour=7)
    scenario.learn_speed("13", 20, hour=8)

    early_s, middle_s, late_s = (
        scenario.get_planned_duration_s(MONDAY, hour, minute, nodes="13")
        for hour, minute in [(7, 30), (8, 0), (8, 30)]
    )

    assert middle_s == pytest.approx((early_s + late_s) / 2, abs=1)


def test_unmeasured_edge_falls_back_to_its_road_class_and_hour(scenario, clear_duration_s):
    scenario.learn_speed("AD", 30, trace_count=80)

    assert scenario.get_planned_duration_s(MONDAY, 8, nodes="DA") > 1.7 * clear_duration_s


def test_a_few_trips_do_not_slow_other_roads(scenario):
    expected_s = scenario.get_planned_duration_s(MONDAY, 8, nodes="DA")

    scenario.learn_speed("AD", CRAWL_KPH, trace_count=5)

    assert scenario.get_planned_duration_s(MONDAY, 8, nodes="DA") == expected_s


def test_learned_speeds_decide_which_option_is_fastest(scenario):
    scenario.learn_speed("13", CRAWL_KPH)

    departures = [scenario.get_next_time(MONDAY, hour).isoformat() for hour in (8, 3)]

    assert [scenario.is_rerouted(departAt=time) for time in departures] == [True, False]


def test_engine_knows_a_bottleneck_only_during_its_hour(scenario, runtime, clock):
    scenario.learn_speed("13", CRAWL_KPH)
    traffic_file = TrafficFile(runtime.regions.get_active().engine.traffic_path)

    record_counts = []
    for hour in (8, 11):
        clock.now = scenario.get_next_time(MONDAY, hour)
        scenario.get_settled_levels()
        record_counts.append(len(traffic_file.list_edge_ids()))

    assert record_counts == [1, 0]


def test_only_an_hour_without_history_warns_of_it(scenario):
    scenario.learn_speed("AD", 40)

    assert list_warning_codes(scenario, scenario.get_next_time(MONDAY, 8)) == []
    assert list_warning_codes(scenario, scenario.get_next_time(MONDAY, 3)) == ["no_traffic_history"]


def test_probes_are_learned_once_they_leave_the_live_window(scenario, clock, run_jobs):
    clock.now = scenario.get_next_time(MONDAY, 8)
    clear_duration_s = scenario.get_planned_duration_s(TUESDAY, 8)
    scenario.drive_along("13", 30)
    clock.advance(minutes=16)

    run_jobs()

    wait_until(lambda: not list_warning_codes(scenario, scenario.get_next_time(TUESDAY, 8)))
    assert scenario.get_planned_duration_s(TUESDAY, 8) > 1.2 * clear_duration_s


def test_path_of_fewer_than_three_drivers_is_not_stored(scenario, clock, runtime, run_jobs):
    scenario.drive_along("AD", CRAWL_KPH, driver_count=2)
    clock.advance(minutes=16)

    run_jobs()

    assert list_history_rows(runtime) == []


def test_drivers_still_in_the_live_window_count_towards_learning(
    scenario, clock, runtime, run_jobs
):
    scenario.drive_along("13", 30, driver_count=1)
    clock.advance(minutes=10)
    scenario.drive_along("13", 30, driver_count=2)
    clock.advance(minutes=6)

    run_jobs()

    assert [row.traversal_count for row in list_history_rows(runtime)] == [1]


@pytest.mark.parametrize("outlier_kph", [5, 150])
def test_one_driver_cannot_skew_a_learned_speed(scenario, clock, runtime, run_jobs, outlier_kph):
    scenario.drive_along("13", 30, driver_count=2)
    scenario.drive_along("13", outlier_kph, driver_count=1)
    clock.advance(minutes=16)

    run_jobs()

    [row] = list_history_rows(runtime)
    assert row.observed_s / row.traversal_count == pytest.approx(72, abs=2)
