"""When a closure report blocks the road for everyone, and when the road reopens."""

from datetime import timedelta
from itertools import batched

from tests.traffic.support import FREE_KPH


def confirm_as_moderator(scenario, report_id):
    scenario.client.post(f"/reports/{report_id}/flags", json={}, headers=scenario.sign_in().headers)
    scenario.client.post(
        f"/moderation/reports/{report_id}/decision",
        json={"action": "keep"},
        headers=scenario.sign_in(role="moderator").headers,
    ).raise_for_status()
    scenario.wait_for_levels({"closed"})


def test_unconfirmed_closure_does_not_block_other_drivers(scenario):
    scenario.create_report("closure")

    assert (scenario.get_settled_levels(), scenario.is_rerouted()) == (set(), False)


def test_confirmed_closure_blocks_only_its_direction(scenario):
    scenario.close_main_street()

    assert (scenario.is_rerouted("A", "D"), scenario.is_rerouted("D", "A")) == (True, False)


def test_closure_without_a_heading_blocks_both_directions(scenario):
    scenario.close_main_street(isHeadingKnown=False)

    assert (scenario.is_rerouted("A", "D"), scenario.is_rerouted("D", "A")) == (True, True)


def test_closure_reaches_the_engine(scenario, runtime):
    scenario.close_main_street()
    locations = [
        {"lat": p["lat"], "lon": p["lng"]} for p in map(scenario.road_map.__getitem__, "AD")
    ]

    response = runtime.regions.get_active().engine.route(
        {"locations": locations, "costing": "auto", "date_time": {"type": 3, "value": "current"}}
    )

    assert round(response["trip"]["summary"]["length"], 1) == 2.8


def test_road_reopens_two_hours_after_the_confirmation(scenario, clock):
    scenario.close_main_street()

    clock.advance(minutes=119)
    assert scenario.is_rerouted()
    clock.advance(minutes=2)
    assert not scenario.is_rerouted()


def test_new_confirmation_restarts_the_two_hours(scenario, clock):
    report_id = scenario.close_main_street()
    clock.advance(minutes=90)

    scenario.cast_vote(report_id)
    clock.advance(minutes=90)

    assert scenario.get_settled_levels() == {"closed"}


def test_moderator_confirmation_outlasts_two_hours(scenario, clock):
    confirm_as_moderator(scenario, scenario.create_report("closure"))

    clock.advance(hours=3)

    assert scenario.is_rerouted()


def test_drivers_cannot_reopen_what_a_moderator_confirmed(scenario, clock):
    confirm_as_moderator(scenario, scenario.create_report("closure"))
    clock.advance(minutes=5)

    scenario.drive_along("13", FREE_KPH)

    assert scenario.get_settled_levels() == {"closed"}


def test_third_driver_passing_through_reopens_the_road(scenario, clock):
    scenario.close_main_street()

    closed_states = []
    for _ in range(3):
        clock.advance(minutes=25)
        scenario.drive_along("13", FREE_KPH, driver_count=1)
        closed_states.append("closed" in scenario.get_settled_levels())

    assert closed_states == [True, True, False]


def test_passage_counts_when_it_spans_several_batches(scenario, sign_in, clock):
    scenario.close_main_street()
    clock.advance(minutes=5)

    for _ in range(3):
        driver = sign_in(share_location=True)
        for batch in batched(scenario.create_fixes("13", 18, interval_s=1)[1:], 15):
            scenario.upload_fixes(batch, driver)

    assert "closed" not in scenario.get_settled_levels()


def test_one_driver_passing_three_times_does_not_reopen_the_road(scenario, sign_in, clock):
    scenario.close_main_street()
    driver = sign_in(share_location=True)

    for _ in range(3):
        clock.advance(minutes=35)
        scenario.upload_fixes(scenario.create_fixes("13", FREE_KPH), driver)

    assert scenario.get_settled_levels() == {"closed"}


def test_drivers_who_stop_at_the_closure_do_not_reopen_the_road(scenario, clock):
    scenario.close_main_street()
    clock.advance(minutes=5)

    scenario.drive_along("12", FREE_KPH)

    assert scenario.get_settled_levels() == {"closed"}


def test_drivers_who_passed_before_the_confirmation_do_not_reopen_the_road(scenario, clock):
    scenario.close_main_street()

    scenario.drive_along("13", FREE_KPH, end_at=clock() - timedelta(minutes=5))

    assert scenario.get_settled_levels() == {"closed"}


def test_road_reopens_when_the_report_is_voted_away(scenario):
    report_id = scenario.close_main_street()

    for _ in range(3):
        scenario.cast_vote(report_id, "down")

    assert (scenario.get_settled_levels(), scenario.is_rerouted()) == (set(), False)


def test_planned_trip_avoids_only_closures_still_active_then(scenario, clock):
    scenario.close_main_street()

    departures = [(clock() + timedelta(hours=hours)).isoformat() for hours in (1, 3)]

    assert [scenario.is_rerouted(departAt=time) for time in departures] == [True, False]
