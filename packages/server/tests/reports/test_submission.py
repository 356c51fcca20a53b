from collections import Counter
from datetime import datetime, timedelta

import pytest

from tests.support.reports import MONTEVIDEO, move_position
from tests.support.responses import get_error, map_in_parallel

CREATED = (201, None)
TOO_SOON = (422, "report_too_soon")
DUPLICATE = (422, "report_duplicate")


@pytest.fixture
def driver(sign_in):
    return sign_in()


def test_a_guest_sees_a_new_report_with_a_count_of_one(report_api):
    report = report_api.create_report(type="hazard", subtype="pothole", lane="left")

    expected = {"subtype": "pothole", "lane": "left", "status": "active", "reporterCount": 1}
    assert report_api.get_report(report).items() >= (expected | MONTEVIDEO).items()


@pytest.mark.parametrize(("elapsed_s", "expected"), [(59, TOO_SOON), (60, CREATED)])
def test_a_user_may_report_once_per_minute(report_api, driver, clock, elapsed_s, expected):
    report_api.create_report(driver)
    clock.advance(seconds=elapsed_s)

    assert get_error(report_api.post_report(driver, type="accident")) == expected


def test_parallel_reports_of_one_user_create_one(report_api, driver):
    responses = map_in_parallel(
        lambda report_type: report_api.post_report(driver, type=report_type),
        ["police", "accident", "hazard", "weather", "roadworks", "closure"],
    )

    assert Counter(map(get_error, responses)) == {CREATED: 1, TOO_SOON: 5}


@pytest.mark.parametrize("bearing_deg", [0, 90])
@pytest.mark.parametrize(("distance_m", "expected"), [(199, DUPLICATE), (201, CREATED)])
def test_a_user_cannot_repeat_a_type_within_200_m(
    report_api, driver, clock, bearing_deg, distance_m, expected
):
    report_api.create_report(driver)
    clock.advance(minutes=1)

    position = move_position(MONTEVIDEO, bearing_deg, distance_m)

    assert get_error(report_api.post_report(driver, headingDeg=270, **position)) == expected


def test_a_user_may_repeat_an_expired_report(report_api, driver, clock):
    report_api.create_report(driver)
    clock.advance(hours=1)

    assert get_error(report_api.post_report(driver)) == CREATED


def test_a_queue_of_reports_posts_whole(report_api, driver):
    for report_type, age_s in [("police", 600), ("accident", 500), ("hazard", 30)]:
        report_api.post_report(driver, type=report_type, ageS=age_s)

    assert len(report_api.list_ids()) == 3


def test_an_observation_cannot_precede_the_previous_report(report_api, driver):
    report_api.create_report(driver)

    assert get_error(report_api.post_report(driver, type="accident", ageS=300)) == TOO_SOON


@pytest.mark.parametrize(
    ("age_s", "expected"),
    [(900, CREATED), (901, (422, "report_too_old")), (1e308, (422, "report_too_old"))],
)
def test_an_observation_may_be_15_minutes_old(report_api, age_s, expected):
    assert get_error(report_api.post_report(ageS=age_s)) == expected


def test_the_lifetime_counts_from_the_observation(report_api, clock):
    report = report_api.create_report(type="police", ageS=600)

    assert datetime.fromisoformat(report["expiresAt"]) == clock() + timedelta(minutes=50)


def test_parallel_retries_return_the_same_report(report_api, driver):
    reports = map_in_parallel(
        lambda key: report_api.create_report(driver, idempotencyKey=key), ["key"] * 6
    )

    assert reports == [reports[0]] * 6


def test_a_retry_succeeds_after_the_age_limit(report_api, driver, clock):
    report = report_api.create_report(driver, idempotencyKey="key")
    clock.advance(minutes=20)

    assert report_api.create_report(driver, idempotencyKey="key", ageS=1200) == report


def test_an_idempotency_key_belongs_to_one_user(report_api):
    report_api.create_report(idempotencyKey="key")

    assert report_api.create_report(type="accident", idempotencyKey="key")["type"] == "accident"


@pytest.mark.parametrize(
    "fields",
    [{"subtype": "pothole"}, {"lat": 91}, {"lng": "NaN"}, {"headingDeg": 361}, {"ageS": -1}],
)
def test_an_invalid_field_is_refused(report_api, fields):
    assert get_error(report_api.post_report(**fields)) == (422, "invalid_request")


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (0, 0), (0, 180)])
def test_a_report_works_at_any_position(report_api, lat, lng):
    report = report_api.create_report(lat=lat, lng=lng, headingDeg=360)

    assert report_api.list_ids() == [report["id"]]
