"""Deletes traffic records that no longer have any effect."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from clearway.models.reports import ReportRow
from clearway.models.traffic import (
    ClosurePassageRow,
    EdgeHistoryRow,
    ImportedTraceRow,
    ReportStretchRow,
)
from clearway.services.traffic.changes import TrafficChange, publish_change
from clearway.services.traffic.history.totals import try_lock_history
from clearway.services.traffic.live.incidents import CLOSURE_CONFIRMATION_LIFETIME

HISTORY_LIFETIME = timedelta(days=365)


def delete_ended_incident_records(session: Session, now: datetime) -> None:
    # Any confirmation that an older passage contradicts has lapsed by itself.
    oldest_passage = now - CLOSURE_CONFIRMATION_LIFETIME
    session.execute(delete(ClosurePassageRow).where(ClosurePassageRow.passed_at < oldest_passage))
    session.execute(
        delete(ReportStretchRow).where(
            ReportStretchRow.report_id == ReportRow.id, ReportRow.ended_at.is_not(None)
        )
    )


def delete_outdated_history(session: Session, now: datetime) -> None:
    if try_lock_history(session):
        cutoff = now - HISTORY_LIFETIME
        session.execute(delete(EdgeHistoryRow).where(EdgeHistoryRow.updated_at < cutoff))
        session.execute(delete(ImportedTraceRow).where(ImportedTraceRow.imported_at < cutoff))
        publish_change(session, TrafficChange(has_new_history=True))
