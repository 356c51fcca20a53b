from collections import Counter
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from clearway.models.reports import ReportRow
from clearway.services.rate_limits import consume_rate_limit
from clearway.services.reports.feedback import FEEDBACK_LIMIT
from tests.support.responses import get_error, map_in_parallel

ACCEPTED = (200, None)


def test_each_parallel_up_vote_adds_half_of_the_original_lifetime(report_api, sign_in, clock):
    report = report_api.create_report(type="police")

    map_in_parallel(
        lambda voter: report_api.post_vote(report, "up", voter), [sign_in() for _ in range(8)]
    )

    stored = report_api.get_report(report)
    assert stored["upVotes"] == 8
    assert datetime.fromisoformat(stored["expiresAt"]) == clock() + timedelta(hours=5)


@pytest.mark.parametrize(
    ("up_count", "down_count", "expected_status"),
    [(0, 2, "active"), (0, 3, "removed"), (3, 3, "active"), (3, 4, "removed")],
)
def test_removal_needs_three_down_votes_and_a_majority(
    report_api, up_count, down_count, expected_status
):
    report = report_api.create_report()

    for value in ["up"] * up_count + ["down"] * down_count:
        report_api.post_vote(report, value)

    assert report_api.get_report(report)["status"] == expected_status


def test_a_flagged_report_can_be_voted_off_the_map(report_api):
    report = report_api.create_report()
    report_api.post_flag(report)

    for _ in range(3):
        report_api.post_vote(report, "down")

    assert report_api.list_ids() == []


def test_parallel_down_votes_stop_at_the_removal(report_api, sign_in):
    report = report_api.create_report()

    responses = map_in_parallel(
        lambda voter: report_api.post_vote(report, "down", voter), [sign_in() for _ in range(8)]
    )

    assert Counter(map(get_error, responses)) == {ACCEPTED: 3, (422, "report_ended"): 5}


def test_a_user_has_one_vote_even_in_parallel(report_api, sign_in):
    report, voter = report_api.create_report(), sign_in()

    responses = map_in_parallel(
        lambda value: report_api.post_vote(report, value, voter), ["up", "down"] * 3
    )

    assert Counter(map(get_error, responses)) == {ACCEPTED: 1, (422, "already_voted"): 5}


def test_a_reporter_cannot_vote(report_api, sign_in):
    reporter = sign_in()
    report = report_api.create_report(reporter)

    assert get_error(report_api.post_vote(report, "up", reporter)) == (403, "own_report")


def test_an_up_vote_does_not_revive_an_expired_report(report_api, clock):
    report = report_api.create_report(type="police")
    clock.advance(hours=1)

    assert get_error(report_api.post_vote(report, "up")) == (422, "report_ended")


def test_votes_are_rate_limited(report_api, sign_in, runtime, clock):
    report, voter = report_api.create_report(), sign_in()
    with runtime.session_factory.begin() as session:
        for _ in range(FEEDBACK_LIMIT.max_requests):
            consume_rate_limit(session, clock(), FEEDBACK_LIMIT, str(voter.user.id))

    assert get_error(report_api.post_vote(report, "up", voter)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("send_feedback", "is_confirmed", "is_moderator_confirmed"),
    [
        pytest.param(
            lambda api, report: api.post_vote(report, "down"), False, False, id="down vote"
        ),
        pytest.param(lambda api, report: api.post_vote(report, "up"), True, False, id="up vote"),
        pytest.param(lambda api, _: api.create_report(type="closure"), True, False, id="reporter"),
        pytest.param(lambda api, report: api.post_decision(report, "keep"), True, True, id="keep"),
    ],
)
def test_only_agreement_confirms_a_closure(
    report_api, runtime, clock, send_feedback, is_confirmed, is_moderator_confirmed
):
    report = report_api.create_report(type="closure")
    clock.advance(minutes=5)

    send_feedback(report_api, report)

    with runtime.session_factory() as session:
        closure = session.scalars(select(ReportRow)).one()
    assert closure.confirmed_at == (clock() if is_confirmed else None)
    assert closure.is_moderator_confirmed == is_moderator_confirmed
