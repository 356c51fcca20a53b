"""Removes the traffic that a browser test created, from the database and from the workers."""

from itertools import batched

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clearway.models.traffic import (
    EdgeHistoryRow,
    ImportedTraceRow,
    ReportStretchRow,
    TraversalRow,
)
from clearway.services.traffic.changes import TrafficChange, publish_change, publish_edge_changes
from dev.seed_traffic import SAMPLE_FINGERPRINT

REPORT_COUNT_PER_EVENT = 100


def reset_traffic(session: Session) -> None:
    """Call it before deleting the reports in `session`, and seed the sample week afterwards."""
    publish_edge_changes(
        session, set(session.scalars(delete(TraversalRow).returning(TraversalRow.edge_id)))
    )
    report_ids = session.scalars(select(ReportStretchRow.report_id)).all()
    for batch in batched(report_ids, REPORT_COUNT_PER_EVENT):
        publish_change(session, TrafficChange(report_ids=batch))
    if _has_learned_since_seeding(session):
        session.execute(delete(EdgeHistoryRow))
        session.execute(delete(ImportedTraceRow))


def _has_learned_since_seeding(session: Session) -> bool:
    sample = session.get(ImportedTraceRow, SAMPLE_FINGERPRINT)
    if sample is None:
        return False
    newer_rows = select(EdgeHistoryRow).where(EdgeHistoryRow.updated_at > sample.imported_at)
    return bool(session.scalar(select(newer_rows.exists())))
