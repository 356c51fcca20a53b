"""A wait at a traffic light, or a parked car, is not a jam."""

from datetime import datetime, timedelta

import pytest

from tests.traffic.support import CRAWL_KPH, FREE_KPH, ROAD_TAGS, TrafficScenario

# Each block of Main Street is 200 m long. Crawling along one loses 48 s.
GRID = """
      G H I J
      | | | |
    A-B-C-D-E-F
"""
WAYS = dict.fromkeys(["ABCDEF", "BG", "CH", "DI", "EJ"], ROAD_TAGS)
FIX_INTERVAL_S = 5


@pytest.fixture
def scenario(client, clock, sign_in, import_map, tmp_path):
    return TrafficScenario(client, clock, sign_in, import_map(GRID, WAYS), tmp_path)


def drive_with_stop(scenario, nodes, stop_s, driver_count=3):
    """Drive freely along `nodes`, except for a stop of `stop_s` halfway."""
    fixes = scenario.create_fixes(nodes, FREE_KPH, interval_s=1)
    middle = len(fixes) // 2
    delays_s = range(FIX_INTERVAL_S, stop_s + 1, FIX_INTERVAL_S)
    approach = [move_into_past(fix, stop_s) for fix in fixes[:middle]]
    stop = [move_into_past(fixes[middle], delay_s) for delay_s in delays_s]
    for _ in range(driver_count):
        scenario.upload_fixes(approach + stop + fixes[middle:]).raise_for_status()


def move_into_past(fix, seconds):
    recorded_at = datetime.fromisoformat(fix["recordedAt"]) - timedelta(seconds=seconds)
    return fix | {"recordedAt": recorded_at.isoformat()}


def test_wait_at_a_red_light_does_not_turn_the_road_red(scenario):
    drive_with_stop(scenario, "AF", stop_s=45)

    assert scenario.get_settled_levels() == {"free", "slow"}


def test_wait_at_a_red_light_counts_in_the_duration(scenario):
    drive_with_stop(scenario, "AF", stop_s=45)
    scenario.get_settled_levels()

    assert scenario.find_best_route("A", "F")["durationS"] == pytest.approx(62 + 45, abs=3)


def test_waits_in_opposite_directions_do_not_add_up(scenario):
    drive_with_stop(scenario, "AF", stop_s=45)
    drive_with_stop(scenario, "FA", stop_s=45)

    assert scenario.get_settled_levels() == {"free", "slow"}


def test_wait_longer_than_a_red_light_is_a_jam(scenario):
    drive_with_stop(scenario, "AF", stop_s=120)

    assert scenario.get_settled_levels() == {"free", "standstill"}


def test_short_delay_at_a_reported_accident_is_a_jam(scenario, clock):
    scenario.create_report("accident", node="D")
    clock.advance(minutes=2)

    drive_with_stop(scenario, "AF", stop_s=45)

    assert scenario.get_settled_levels() == {"free", "heavy"}


@pytest.mark.parametrize("adjacent_block", ["BC", "DE"])
def test_delays_of_consecutive_blocks_add_up_to_a_jam(scenario, adjacent_block):
    scenario.drive_along("CD", CRAWL_KPH)
    scenario.wait_for_levels({"slow"})

    scenario.drive_along(adjacent_block, CRAWL_KPH)

    assert scenario.get_settled_levels() == {"heavy"}


def test_jam_ends_when_the_adjacent_delay_expires(scenario, clock):
    scenario.drive_along("BC", CRAWL_KPH, end_at=clock() - timedelta(minutes=10))
    scenario.drive_along("CD", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    clock.advance(minutes=6)

    assert scenario.get_levels() == {"slow"}


def test_parked_car_does_not_color_the_road(scenario, clock):
    scenario.drive_along("AF", FREE_KPH, driver_count=2, end_at=clock() - timedelta(minutes=8))

    drive_with_stop(scenario, "AF", stop_s=600, driver_count=1)

    assert scenario.get_settled_levels() == {"free"}
