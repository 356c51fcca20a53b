from datetime import datetime, timedelta

import pytest

from tests.support.reports import MONTEVIDEO, move_position
from tests.support.responses import get_error, map_in_parallel


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        pytest.param(move_position(MONTEVIDEO, 90, 195), 2, id="ahead"),
        pytest.param(move_position(MONTEVIDEO, 270, 195), 2, id="behind"),
        pytest.param({"headingDeg": 0, "isHeadingKnown": False}, 2, id="unknown heading"),
        pytest.param(move_position(MONTEVIDEO, 90, 205), 1, id="too far"),
        pytest.param(move_position(MONTEVIDEO, 0, 80), 1, id="parallel road"),
        pytest.param({"headingDeg": 270}, 1, id="opposite direction"),
        pytest.param({"headingDeg": 0}, 1, id="crossing road"),
        pytest.param({"subtype": "hidden"}, 1, id="other subtype"),
        pytest.param({"type": "accident"}, 1, id="other type"),
    ],
)
def test_only_a_matching_report_merges(report_api, fields, expected_count):
    report_api.create_report(type="police", headingDeg=90)

    assert report_api.create_report(**fields)["reporterCount"] == expected_count


def test_reports_merge_across_the_antimeridian(report_api):
    report_api.create_report(lat=-16.8, lng=179.9995)

    assert report_api.create_report(lat=-16.8, lng=-179.9995)["reporterCount"] == 2


def test_an_expired_report_is_not_a_merge_target(report_api, clock):
    report_api.create_report()
    clock.advance(hours=1)

    assert report_api.create_report()["reporterCount"] == 1


@pytest.mark.parametrize(("first_age_s", "second_age_s"), [(600, 0), (0, 600)])
def test_the_later_expiry_wins(report_api, clock, first_age_s, second_age_s):
    report_api.create_report(ageS=first_age_s)

    merged = report_api.create_report(ageS=second_age_s)

    assert datetime.fromisoformat(merged["expiresAt"]) == clock() + timedelta(hours=1)


def test_a_co_reporter_cannot_vote(report_api, sign_in):
    report, co_reporter = report_api.create_report(), sign_in()
    report_api.create_report(co_reporter)

    assert get_error(report_api.post_vote(report, "up", co_reporter)) == (403, "own_report")


def test_a_co_reporter_counts_once(report_api, sign_in, clock):
    co_reporter = sign_in()
    report_api.create_report()
    report_api.create_report(co_reporter)
    clock.advance(minutes=1)

    assert get_error(report_api.post_report(co_reporter)) == (422, "report_duplicate")


def test_parallel_reports_along_one_road_merge_into_one(report_api, sign_in):
    accounts = [sign_in() for _ in range(10)]

    def report_at_offset(index):
        position = move_position(MONTEVIDEO, 0, 20 * index)
        return report_api.create_report(accounts[index], headingDeg=0, **position)

    reports = map_in_parallel(report_at_offset, range(10))

    assert sorted(report["reporterCount"] for report in reports) == list(range(1, 11))
