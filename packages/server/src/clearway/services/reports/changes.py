"""Publishes changes of reports to every worker."""

from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Session

from clearway.events import Channel, publish_event
from clearway.models.reports import ReportRow
from clearway.schemas.community.realtime import ReportMessage
from clearway.schemas.community.reports import Report


def publish_report(
    session: Session,
    event_type: Literal["report.created", "report.updated", "report.removed"],
    report: ReportRow,
) -> None:
    message = ReportMessage(type=event_type, report=Report.model_validate(report))
    publish_event(session, Channel.REPORTS, message.model_dump_json())


def end_report(
    session: Session, now: datetime, report: ReportRow, status: Literal["expired", "removed"]
) -> None:
    report.status = status
    report.ended_at = now
    publish_report(session, "report.removed", report)
