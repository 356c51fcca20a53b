"""Votes and flags on other drivers' reports."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, ForbiddenError, InvalidInputError
from clearway.models.accounts import UserRow
from clearway.models.reports import FlagRow, ObservationRow, ReportRow, VoteRow
from clearway.schemas.community.reports import VoteValue
from clearway.services.accounts.users import lock_user
from clearway.services.rate_limits import RateLimit, consume_rate_limit
from clearway.services.reports.changes import end_report, publish_report
from clearway.services.reports.lifetimes import extend_lifetime
from clearway.services.reports.queries import lock_active_report

REMOVAL_DOWN_VOTES = 3
FEEDBACK_LIMIT = RateLimit("votes_and_flags_per_user", 120, timedelta(minutes=10))


def cast_vote(
    session: Session, now: datetime, user: UserRow, report_id: UUID, value: VoteValue
) -> ReportRow:
    report = _lock_for_feedback(session, now, user, report_id)
    if session.get(ObservationRow, (report.id, user.id)):
        raise ForbiddenError(ErrorCode.OWN_REPORT, "A reporter cannot vote on their own report.")
    if session.get(VoteRow, (report.id, user.id)):
        raise InvalidInputError(ErrorCode.ALREADY_VOTED, "The user has voted on this report.")

    session.add(VoteRow(report_id=report.id, user_id=user.id, value=value, created_at=now))
    if value == "up":
        report.up_votes += 1
        report.confirmed_at = now
        extend_lifetime(report)
    else:
        report.down_votes += 1

    if report.down_votes >= REMOVAL_DOWN_VOTES and report.down_votes > report.up_votes:
        end_report(session, now, report, "removed")
    else:
        publish_report(session, "report.updated", report)
    return report


def add_flag(session: Session, now: datetime, user: UserRow, report_id: UUID) -> ReportRow:
    report = _lock_for_feedback(session, now, user, report_id)
    if session.get(FlagRow, (report.id, user.id)):
        raise InvalidInputError(ErrorCode.ALREADY_FLAGGED, "The user has flagged this report.")
    session.add(FlagRow(report_id=report.id, user_id=user.id))
    report.status = "flagged"
    publish_report(session, "report.updated", report)
    return report


def _lock_for_feedback(
    session: Session, now: datetime, user: UserRow, report_id: UUID
) -> ReportRow:
    lock_user(session, user)
    consume_rate_limit(session, now, FEEDBACK_LIMIT, str(user.id))
    return lock_active_report(session, now, report_id, user.country)
