"""The queue of flagged reports, and a moderator's decision on one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from clearway.models.reports import FlagRow, ReportRow
from clearway.schemas.community.reports import FlaggedReport, ModerationDecision, Report
from clearway.services.reports.changes import end_report, publish_report
from clearway.services.reports.filters import is_active, is_allowed
from clearway.services.reports.queries import lock_active_report

MAX_QUEUE_LENGTH = 200


def list_queue(session: Session, now: datetime) -> list[FlaggedReport]:
    """Return flagged reports, those with the most unreviewed flags first."""
    flag_count = (
        select(func.count())
        .where(FlagRow.report_id == ReportRow.id, ~FlagRow.is_reviewed)
        .label("flag_count")
    )
    rows = session.execute(
        select(ReportRow, flag_count)
        .where(ReportRow.status == "flagged", is_active(now), is_allowed(chosen_country=None))
        .order_by(flag_count.desc(), ReportRow.created_at)
        .limit(MAX_QUEUE_LENGTH)
    )
    return [
        FlaggedReport(**dict(Report.model_validate(report)), flag_count=count)
        for report, count in rows
    ]


def apply_decision(
    session: Session, now: datetime, report_id: UUID, decision: ModerationDecision
) -> ReportRow:
    report = lock_active_report(session, now, report_id, chosen_country=None)
    session.execute(update(FlagRow).filter_by(report_id=report.id).values(is_reviewed=True))
    if decision.action == "remove":
        end_report(session, now, report, "removed")
    else:
        report.status = "active"
        report.confirmed_at = now
        report.is_moderator_confirmed = True
        publish_report(session, "report.updated", report)
    return report
