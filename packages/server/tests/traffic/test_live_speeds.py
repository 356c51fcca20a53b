"""How probes and reports set the color and speed of a road."""

from datetime import timedelta
from itertools import batched

import numpy as np
import pytest

from tests.traffic.support import CRAWL_KPH, FREE_KPH


def test_three_crawling_drivers_turn_the_road_red_and_reroute_a_fourth(scenario):
    assert not scenario.is_rerouted()

    scenario.drive_along("13", CRAWL_KPH)

    scenario.wait_for_levels({"heavy"})
    assert scenario.is_rerouted()


def test_jam_leaves_the_opposite_direction_alone(scenario):
    scenario.drive_along("31", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    assert (scenario.is_rerouted("D", "A"), scenario.is_rerouted("A", "D")) == (True, False)


@pytest.mark.parametrize(("speed_kph", "level"), [(55, "free"), (30, "slow"), (5, "standstill")])
def test_level_follows_the_measured_speed(scenario, speed_kph, level):
    scenario.drive_along("13", speed_kph)

    assert scenario.get_settled_levels() == {level}


def test_duration_follows_the_measured_speed(scenario):
    scenario.drive_along("13", 30)
    scenario.wait_for_levels({"slow"})

    assert scenario.find_best_route("1", "3")["durationS"] == pytest.approx(72, abs=2)


def test_two_drivers_do_not_color_a_road(scenario):
    scenario.drive_along("13", CRAWL_KPH, driver_count=2)

    assert scenario.get_settled_levels() == set()


def test_repeated_traversals_of_one_driver_count_once(scenario, sign_in, clock):
    driver = sign_in(share_location=True)

    for _ in range(3):
        clock.advance(minutes=4)
        scenario.upload_fixes(scenario.create_fixes("13", CRAWL_KPH), driver)

    assert scenario.get_settled_levels() == set()


def test_hash_rotation_does_not_count_a_driver_twice(scenario, sign_in, clock):
    clock.advance(minutes=118 - clock().minute)
    drivers = [sign_in(share_location=True) for _ in range(2)]

    for _ in range(2):
        for driver in drivers:
            scenario.upload_fixes(scenario.create_fixes("13", CRAWL_KPH), driver)
        clock.advance(minutes=4)

    assert scenario.get_settled_levels() == set()


def test_recent_drivers_outweigh_a_larger_number_of_earlier_ones(scenario, clock):
    scenario.drive_along("13", CRAWL_KPH, driver_count=4, end_at=clock() - timedelta(minutes=10))
    scenario.drive_along("13", FREE_KPH, driver_count=2)

    assert scenario.get_settled_levels() == {"free"}


def test_one_recent_driver_cannot_override_the_others(scenario, clock):
    scenario.drive_along("13", FREE_KPH, driver_count=2, end_at=clock() - timedelta(minutes=10))
    scenario.drive_along("13", 5, driver_count=1)

    assert scenario.get_settled_levels() == {"free"}


def test_noisy_crawl_in_short_batches_colors_only_its_direction(scenario, sign_in):
    generator = np.random.default_rng(1)

    for _ in range(3):
        driver = sign_in(share_location=True)
        fixes = [
            fix | {axis: fix[axis] + generator.normal(0, 4e-5) for axis in ("lat", "lng")}
            for fix in scenario.create_fixes("12", 3, interval_s=1)[1:]
        ]
        for batch in batched(fixes, 15):
            scenario.upload_fixes(batch, driver)

    assert scenario.get_settled_levels() == {"standstill"}
    assert (scenario.is_rerouted("A", "D"), scenario.is_rerouted("D", "A")) == (True, False)


def test_resent_batch_changes_nothing(scenario, sign_in):
    fixes = scenario.create_fixes("13", 30)
    drivers = [sign_in(share_location=True) for _ in range(3)]

    for batch in (fixes[:12], fixes[12:], fixes[:12], fixes[12:]):
        for driver in drivers:
            scenario.upload_fixes(batch, driver)

    assert scenario.get_settled_levels() == {"slow"}
    assert scenario.find_best_route("1", "3")["durationS"] == pytest.approx(72, abs=2)


def test_live_speed_expires_after_15_minutes(scenario, clock):
    scenario.drive_along("13", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    clock.advance(minutes=14)
    assert scenario.is_rerouted()
    clock.advance(minutes=2)
    assert (scenario.get_levels(), scenario.is_rerouted()) == (set(), False)


def test_planned_trip_ignores_live_speeds(scenario, clock):
    scenario.drive_along("13", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    assert not scenario.is_rerouted(departAt=(clock() + timedelta(days=1)).isoformat())


@pytest.mark.parametrize("report_type", ["traffic_jam", "accident", "roadworks"])
def test_report_slows_its_stretch(scenario, report_type):
    clear_duration_s = scenario.find_best_route("1", "3")["durationS"]

    scenario.create_report(report_type)

    assert scenario.get_settled_levels() in ({"slow"}, {"heavy"})
    assert scenario.find_best_route("1", "3")["durationS"] > clear_duration_s


def test_police_report_does_not_slow_the_road(scenario):
    scenario.create_report("police")

    assert scenario.get_settled_levels() == set()


def test_later_probes_override_a_report(scenario, clock):
    scenario.create_report("traffic_jam")
    clock.advance(minutes=2)

    scenario.drive_along("13", FREE_KPH)

    assert scenario.get_settled_levels() == {"free"}


def test_earlier_probes_do_not_override_a_report(scenario, clock):
    scenario.drive_along("13", FREE_KPH)
    clock.advance(minutes=2)

    scenario.create_report("traffic_jam")

    assert scenario.get_settled_levels() == {"heavy"}


def test_slowdown_ends_when_its_report_expires(scenario, clock):
    scenario.create_report("traffic_jam")
    scenario.wait_for_levels({"heavy"})

    clock.advance(minutes=31)

    assert scenario.get_levels() == set()
