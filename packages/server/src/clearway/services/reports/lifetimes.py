"""How long reports last, and what happens when they run out."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clearway.models.reports import ReportRow
from clearway.schemas.community.reports import ReportType
from clearway.services.reports.changes import end_report

# None is permanent.
LIFETIMES: dict[ReportType, timedelta | None] = {
    "emergency_vehicle": timedelta(minutes=15),
    "traffic_jam": timedelta(minutes=30),
    "railway_crossing": timedelta(minutes=30),
    "police": timedelta(hours=1),
    "accident": timedelta(hours=2),
    "weather": timedelta(hours=2),
    "hazard": timedelta(hours=4),
    "roadworks": timedelta(hours=48),
    "closure": timedelta(hours=48),
    "camera_speed": None,
    "camera_redlight": None,
}
RETENTION_AFTER_END = timedelta(days=7)
# One batch of events must fit in a socket client's queue.
EXPIRY_BATCH_SIZE = 500


def compute_expiry(report_type: ReportType, observed_at: datetime) -> datetime | None:
    lifetime = LIFETIMES[report_type]
    return None if lifetime is None else observed_at + lifetime


def extend_lifetime(report: ReportRow) -> None:
    """Add half of the type's original lifetime."""
    lifetime = LIFETIMES[report.type]
    if lifetime is not None and report.expires_at is not None:
        report.expires_at += lifetime / 2


def expire_reports(session: Session, now: datetime) -> None:
    due_reports = session.scalars(
        select(ReportRow)
        .where(ReportRow.ended_at.is_(None), ReportRow.expires_at <= now)
        .order_by(ReportRow.expires_at)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for report in due_reports:
        end_report(session, now, report, "expired")


def delete_ended_reports(session: Session, now: datetime) -> None:
    """Old reports would otherwise add up to a location history of their reporters."""
    session.execute(delete(ReportRow).where(ReportRow.ended_at <= now - RETENTION_AFTER_END))
