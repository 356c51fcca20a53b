"""Traffic across workers, restarts, lost connections and region imports."""

from contextlib import contextmanager
from copy import copy

from fastapi.testclient import TestClient

from clearway.app import create_app
from clearway.models.reports import ReportRow
from clearway.services.engine.traffic_file import TrafficFile
from tests.support.events import terminate_listener_connections
from tests.support.regions import AUSTRIA
from tests.support.waiting import wait_until
from tests.traffic.support import CRAWL_KPH, GRID, MONDAY, ROAD_TAGS, WAYS

# A new side street splits Main Street at 2, which renumbers the edges.
REVISED_GRID = """
    A---B--1--2--3--C---D
        |     |     |
        |     0     |
        |           |
        E-----------F
"""
REVISED_WAYS = {"02": ROAD_TAGS, "BEFC": WAYS["BEFC"], "AB2CD": WAYS["ABCD"]}


@contextmanager
def start_worker(scenario, settings):
    with TestClient(create_app(settings, scenario.clock)) as client:
        other_scenario = copy(scenario)
        other_scenario.client = client
        yield other_scenario


def test_jam_reaches_another_worker(scenario, settings):
    with start_worker(scenario, settings) as other_worker:
        scenario.drive_along("13", CRAWL_KPH)

        other_worker.wait_for_levels({"heavy"})
        assert other_worker.is_rerouted()


def test_starting_worker_loads_jams_and_closures(scenario, settings):
    scenario.close_main_street()
    scenario.drive_along("31", CRAWL_KPH)

    with start_worker(scenario, settings) as new_worker:
        assert new_worker.get_levels() == {"closed", "heavy"}


def test_starting_worker_clears_leftover_records_from_the_traffic_file(scenario, settings, runtime):
    traffic_file = TrafficFile(runtime.regions.get_active().engine.traffic_path)
    scenario.close_main_street()
    [edge_id] = traffic_file.list_edge_ids()
    scenario.clock.advance(hours=3)
    scenario.wait_for_levels(set())
    traffic_file.write_speed(edge_id, 0)

    with start_worker(scenario, settings) as new_worker:
        assert not new_worker.is_rerouted()


def test_reconnecting_listener_loads_the_changes_that_it_missed(scenario, runtime, clock):
    scenario.get_levels()
    closure = ReportRow(
        type="closure",
        heading_deg=90,
        created_at=clock(),
        confirmed_at=clock(),
        **scenario.road_map["2"],
    )

    with runtime.session_factory.begin() as session:
        session.add(closure)
    terminate_listener_connections(runtime)

    scenario.wait_for_levels({"closed"})
    assert scenario.is_rerouted()


def test_closure_survives_a_region_import(scenario, import_map):
    scenario.close_main_street(node="1")

    import_map(REVISED_GRID, REVISED_WAYS)

    assert scenario.is_rerouted()


def test_jam_survives_a_region_import_that_splits_its_edge(scenario, import_map):
    scenario.drive_along("13", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})
    expected_segments = scenario.get_segments()

    import_map(REVISED_GRID, REVISED_WAYS)

    scenario.wait_for_levels({"heavy"})
    assert scenario.get_segments() == expected_segments


def test_learned_speeds_survive_importing_a_wrong_region_in_between(scenario, import_map):
    clear_duration_s = scenario.get_planned_duration_s(MONDAY, 8, nodes="13")
    scenario.learn_speed("13", 20)
    import_map(GRID, WAYS, anchor=AUSTRIA)

    import_map(REVISED_GRID, REVISED_WAYS)

    wait_until(
        lambda: scenario.get_planned_duration_s(MONDAY, 8, nodes="13") > 2 * clear_duration_s
    )
    assert scenario.get_planned_duration_s(MONDAY, 8, nodes="31") < 1.5 * clear_duration_s
