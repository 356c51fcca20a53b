from datetime import datetime, timedelta

import pytest

from tests.traffic.support import CRAWL_KPH, GRID, MONDAY, WAYS, TrafficScenario


@pytest.fixture
def scenario(draw_map):
    return draw_map(GRID, WAYS)


@pytest.fixture
def rush_hour(client, clock, sign_in, scenario, tmp_path):
    """Learn a crawl on Main Street, and return the next time at which it is expected."""
    traffic = TrafficScenario(client, clock, sign_in, scenario.map, tmp_path)
    clock.now = traffic.get_next_time(MONDAY, 3)
    traffic.learn_speed("ABCD", CRAWL_KPH)
    return traffic.get_next_time(MONDAY, 8)


def get_forecast(scenario, **fields):
    samples = scenario.post_itinerary("13", path="/routes/forecast", **fields).json()["samples"]
    return {datetime.fromisoformat(item["departAt"]): item["durationS"] for item in samples}


@pytest.mark.parametrize(
    ("field", "offset", "expected"),
    [
        ("departAt", timedelta(seconds=-1), "planned_time_in_past"),
        ("arriveBy", timedelta(days=7, seconds=1), "planned_time_too_far"),
        ("departAt", timedelta(days=7), None),
    ],
)
def test_planned_time_must_lie_within_the_next_7_days(scenario, clock, field, offset, expected):
    response = scenario.post_itinerary("AD", **{field: (clock() + offset).isoformat()})

    assert response.json().get("code") == expected


def test_the_present_instant_is_not_a_planned_time(scenario, clock):
    response = scenario.post_itinerary("AD", departAt=clock().isoformat())

    assert response.json().get("code") == "planned_time_in_past"


def test_departure_and_arrival_time_exclude_each_other(scenario, clock):
    time = (clock() + timedelta(days=1)).isoformat()

    assert (
        scenario.post_itinerary("AD", departAt=time, arriveBy=time).json()["code"]
        == "invalid_request"
    )


def test_arrive_by_departs_earlier_in_the_rush_hour(scenario, rush_hour):
    night_duration = timedelta(seconds=scenario.find_route("13")["durationS"])

    route = scenario.find_route("13", arriveBy=rush_hour.isoformat())

    assert datetime.fromisoformat(route["arriveAt"]) == rush_hour
    assert datetime.fromisoformat(route["departAt"]) < rush_hour - 2 * night_duration


def test_unreachable_arrival_time_departs_now(scenario, clock):
    route = scenario.find_route("AD", arriveBy=(clock() + timedelta(seconds=5)).isoformat())

    assert datetime.fromisoformat(route["departAt"]) == clock()


def test_planned_route_omits_a_report_that_expires_before_it(scenario, report_api, clock):
    report_api.create_report(type="police", **scenario.map["1"])
    lasting = report_api.create_report(type="hazard", **scenario.map["2"])

    route = scenario.find_route("AD", departAt=(clock() + timedelta(hours=2)).isoformat())

    assert [report["id"] for report in route["reports"]] == [lasting["id"]]


def test_forecast_peaks_in_the_rush_hour(scenario, rush_hour):
    forecast = get_forecast(scenario, departAt=rush_hour.isoformat())

    assert forecast[rush_hour] > 2 * forecast[rush_hour - timedelta(hours=2)]


def test_forecast_has_no_history_for_a_time_with_only_neighboring_history(scenario, rush_hour):
    depart_at = (rush_hour - timedelta(hours=2)).isoformat()
    warnings = scenario.post_itinerary("13", departAt=depart_at).json()["warnings"]

    forecast = scenario.post_itinerary("13", path="/routes/forecast", departAt=depart_at).json()

    assert [warning["code"] for warning in warnings] == ["no_traffic_history"]
    assert forecast["hasTrafficHistory"] is False


def test_forecast_for_now_has_no_sample_in_the_past(scenario, clock):
    expected = [clock() + timedelta(minutes=30 * index) for index in range(9)]

    assert list(get_forecast(scenario)) == expected
