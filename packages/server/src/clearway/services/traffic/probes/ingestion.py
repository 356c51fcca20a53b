"""Matches accepted uploads to edges. Only the traversals are stored."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime

import structlog
from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.database import enable_asynchronous_commit
from clearway.models.traffic import ClosurePassageRow
from clearway.services.engine.map_matching import Traversal
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.changes import TrafficChange, publish_change, publish_edge_changes
from clearway.services.traffic.live.incidents import Incident
from clearway.services.traffic.probes.driver_hashes import DriverHasher
from clearway.services.traffic.probes.matching import Track, is_measurable, match_tracks
from clearway.services.traffic.probes.speeds import LIVE_WINDOW
from clearway.services.traffic.probes.traversals import list_traversals, store_traversals
from clearway.services.traffic.probes.uploads import Upload

# A driver who turns around at a barrier may get somewhat past the reported position.
MIN_DISTANCE_PAST_CLOSURE_M = 100
EDGE_END_TOLERANCE_M = 5
LOCK_TIMEOUT_S = 2

logger = structlog.get_logger()


def ingest_uploads(
    session: Session,
    now: datetime,
    region: ActiveRegion,
    uploads: Sequence[Upload],
    closures_by_edge: Mapping[int, Sequence[Incident]],
) -> None:
    batches = [(hasher, _match_upload(region, tracks)) for hasher, tracks in uploads]
    # PostgreSQL commits transactions with events one at a time, so waiting for the disk here
    # would delay reports.
    enable_asynchronous_commit(session)
    # While this waits for one driver's row, the worker ingests nothing else.
    session.execute(text(f"SET LOCAL lock_timeout = '{LOCK_TIMEOUT_S}s'"))
    store_traversals(session, now, region.id, batches)
    passages = {(hasher, item.edge_id) for hasher, traversals in batches for item in traversals}
    publish_edge_changes(session, {edge_id for _hasher, edge_id in passages})
    for hasher, edge_id in passages:
        for closure in closures_by_edge.get(edge_id, ()):
            _record_passage(session, now, region, hasher, closure)


def _match_upload(region: ActiveRegion, tracks: Sequence[Track]) -> list[Traversal]:
    """A failure affects no other upload of the same transaction."""
    try:
        return match_tracks(region, tracks)
    except Exception:
        logger.exception("probe_ingestion_failed")
        return []


def _record_passage(
    session: Session, now: datetime, region: ActiveRegion, hasher: DriverHasher, closure: Incident
) -> None:
    """Reads the stored traversal, because one passage may span several batches."""
    offsets_m = {span.edge_id: span.start_m for span in closure.spans}
    driver_hash = hasher.hash_for_time(now)
    for traversal in list_traversals(session, region.id, now - LIVE_WINDOW, offsets_m, driver_hash):
        offset_m = offsets_m[traversal.edge_id]
        exit_m = min(offset_m + MIN_DISTANCE_PAST_CLOSURE_M, traversal.edge_length_m)
        if (
            is_measurable(traversal)
            and traversal.start_m <= offset_m + EDGE_END_TOLERANCE_M
            and traversal.end_m >= exit_m - EDGE_END_TOLERANCE_M
        ):
            session.merge(
                ClosurePassageRow(
                    report_id=closure.report_id,
                    driver_hash=hasher.hash_for_closure(closure.report_id),
                    passed_at=datetime.fromtimestamp(traversal.end_timestamp, UTC),
                )
            )
            publish_change(session, TrafficChange(report_ids=(closure.report_id,)))
