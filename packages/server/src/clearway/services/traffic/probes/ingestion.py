"""Accepts a driver's batch of fixes. Only the matched traversals are stored."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.orm import Session

from clearway.database import enable_asynchronous_commit
from clearway.errors import ErrorCode, ForbiddenError, InvalidInputError
from clearway.models.accounts import UserRow
from clearway.models.traffic import ClosurePassageRow
from clearway.schemas.community.traffic import ProbeFix
from clearway.services.engine.map_matching import Fix
from clearway.services.rate_limits import RateLimit
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.changes import TrafficChange, publish_change, publish_edge_changes
from clearway.services.traffic.live.incidents import Incident
from clearway.services.traffic.probes.driver_hashes import DriverHasher
from clearway.services.traffic.probes.matching import (
    MAX_FIX_INTERVAL_S,
    MAX_SPEED_KPH,
    is_measurable,
    match_tracks,
    split_into_tracks,
)
from clearway.services.traffic.probes.speeds import LIVE_WINDOW
from clearway.services.traffic.probes.traversals import list_traversals, store_traversals
from clearway.services.traffic.snapshot import TrafficSnapshot

# A batch every 15 s is 20 per window. The rest allows a phone to send its backlog.
UPLOAD_LIMIT = RateLimit("probe_uploads", max_requests=100, window=timedelta(minutes=5))
MAX_CLOCK_SKEW = timedelta(minutes=2)
# A driver who turns around at a barrier may get somewhat past the reported position.
MIN_DISTANCE_PAST_CLOSURE_M = 100
EDGE_END_TOLERANCE_M = 5


def upload_fixes(
    session: Session,
    now: datetime,
    region: ActiveRegion,
    traffic: TrafficSnapshot,
    secret: SecretStr,
    user: UserRow,
    fixes: Sequence[ProbeFix],
) -> None:
    if not user.share_location:
        raise ForbiddenError(ErrorCode.SHARING_DISABLED, "Probes require shareLocation to be on.")
    # PostgreSQL commits transactions with events one at a time, so waiting for the disk on each
    # batch would delay reports.
    enable_asynchronous_commit(session)
    hasher = DriverHasher(secret, user.id)
    for edge_id in ingest_fixes(session, now, region, hasher, fixes):
        for closure in traffic.closures_by_edge.get(edge_id, ()):
            _record_passage(session, now, region, hasher, closure)


def ingest_fixes(
    session: Session,
    now: datetime,
    region: ActiveRegion,
    hasher: DriverHasher,
    fixes: Sequence[ProbeFix],
) -> set[int]:
    """Store the traversals of the plausible `fixes`, and return the ids of their edges."""
    earliest, latest = now - LIVE_WINDOW, now + MAX_CLOCK_SKEW
    tracks = split_into_tracks(
        Fix(fix.recorded_at.timestamp(), (fix.lng, fix.lat))
        for fix in fixes
        if earliest < fix.recorded_at <= latest
    )
    if not tracks:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"fixes needs two consecutive fixes recorded between {earliest:%FT%TZ} and "
            f"{latest:%FT%TZ}, at most {MAX_FIX_INTERVAL_S} s apart, "
            f"at a speed of at most {MAX_SPEED_KPH} km/h.",
        )
    traversals = match_tracks(region.engine, tracks)
    store_traversals(session, now, region.id, hasher, traversals)
    edge_ids = {traversal.edge_id for traversal in traversals}
    publish_edge_changes(session, edge_ids)
    return edge_ids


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
