"""Stores each driver's latest traversal of an edge."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from itertools import chain, zip_longest
from uuid import UUID

import msgspec
from sqlalchemy import ARRAY, BigInteger, any_, delete, func, literal, select, text
from sqlalchemy.orm import Session

from clearway.models.traffic import TraversalRow
from clearway.services.engine.map_matching import Traversal
from clearway.services.traffic.probes.driver_hashes import ROTATION_INTERVAL, DriverHasher
from clearway.services.traffic.probes.matching import MAX_FIX_INTERVAL_S, MIN_MEASURED_DISTANCE_M

# In the order of `Traversal`'s fields.
_TRAVERSAL_COLUMNS = (
    TraversalRow.edge_id,
    TraversalRow.shape,
    TraversalRow.road_class,
    TraversalRow.engine_speed_kph,
    TraversalRow.edge_length_m,
    TraversalRow.transition_s,
    TraversalRow.start_m,
    TraversalRow.end_m,
    func.date_part("epoch", TraversalRow.started_at),
    func.date_part("epoch", TraversalRow.ended_at),
)

_UPSERT_TRAVERSALS = text("""
    WITH uploaded AS (
        SELECT * FROM json_to_recordset(CAST(:traversals AS json)) AS traversal (
            driver_hash text, adjacent_hashes text[], edge_id bigint, shape text, road_class text,
            engine_speed_kph smallint, edge_length_m float, transition_s float, start_m float,
            end_m float, start_timestamp float, end_timestamp float
        )
    ),
    -- A row under the driver's hash of an adjacent interval would count as another driver.
    -- The subquery looks up primary keys. With stale statistics, a join scans the whole region.
    rotated AS (
        DELETE FROM edge_traversals
        WHERE ctid = ANY(ARRAY(
            SELECT unnest(ARRAY(
                SELECT ctid FROM edge_traversals
                WHERE region_id = :region_id
                    AND edge_id = uploaded.edge_id
                    AND driver_hash = ANY(uploaded.adjacent_hashes)
            ))
            FROM uploaded
        ))
    )
    INSERT INTO edge_traversals AS stored (
        region_id, driver_hash, edge_id, shape, road_class, engine_speed_kph, edge_length_m,
        transition_s, start_m, end_m, started_at, ended_at
    )
    SELECT
        :region_id, driver_hash, edge_id, shape, road_class, engine_speed_kph, edge_length_m,
        transition_s, start_m, end_m, to_timestamp(start_timestamp), to_timestamp(end_timestamp)
    FROM uploaded
    ON CONFLICT (region_id, edge_id, driver_hash) DO UPDATE SET
        -- A traversal that resumes an unfinished one extends it; any other replaces it.
        (start_m, started_at) = (
            SELECT
                CASE WHEN is_resumed THEN stored.start_m ELSE excluded.start_m END,
                CASE WHEN is_resumed THEN stored.started_at ELSE excluded.started_at END
            FROM (
                SELECT stored.end_m < stored.edge_length_m - 1
                    AND excluded.start_m >= stored.end_m - :tolerance_m
                    AND excluded.started_at <= stored.ended_at + make_interval(secs => :max_gap_s)
            ) AS comparison (is_resumed)
        ),
        end_m = excluded.end_m,
        ended_at = excluded.ended_at,
        transition_s = excluded.transition_s
    WHERE excluded.ended_at > stored.ended_at
""")


def store_traversals(
    session: Session,
    now: datetime,
    region_id: UUID,
    batches: Iterable[tuple[DriverHasher, Iterable[Traversal]]],
) -> None:
    """Store each batch's longest traversal of each edge. Storing a batch again changes nothing."""
    batches_by_driver = defaultdict(list)
    for hasher, traversals in batches:
        batches_by_driver[hasher].append(_build_rows(now, hasher, traversals))
    # A statement cannot update a row twice, so it takes at most one batch of each driver.
    for statement_batches in zip_longest(*batches_by_driver.values(), fillvalue=()):
        session.execute(
            _UPSERT_TRAVERSALS,
            {
                "region_id": region_id,
                "traversals": msgspec.json.encode(list(chain(*statement_batches))).decode(),
                "tolerance_m": MIN_MEASURED_DISTANCE_M,
                "max_gap_s": MAX_FIX_INTERVAL_S,
            },
        )


def _build_rows(
    now: datetime, hasher: DriverHasher, traversals: Iterable[Traversal]
) -> list[dict[str, object]]:
    hashes = {
        "driver_hash": hasher.hash_for_time(now),
        # Includes the next one, because the clock of another worker may be ahead.
        "adjacent_hashes": [
            hasher.hash_for_time(now - ROTATION_INTERVAL),
            hasher.hash_for_time(now + ROTATION_INTERVAL),
        ],
    }
    by_edge = {item.edge_id: item for item in sorted(traversals, key=lambda item: item.distance_m)}
    return [item._asdict() | hashes for item in by_edge.values()]


def list_traversals(
    session: Session,
    region_id: UUID,
    ended_after: datetime,
    edge_ids: Collection[int],
    driver_hash: str | None = None,
) -> list[Traversal]:
    query = select(*_TRAVERSAL_COLUMNS).where(
        TraversalRow.region_id == region_id,
        TraversalRow.edge_id == any_(literal(list(edge_ids), ARRAY(BigInteger))),
        TraversalRow.ended_at > ended_after,
    )
    if driver_hash is not None:
        query = query.where(TraversalRow.driver_hash == driver_hash)
    return list(map(Traversal._make, session.execute(query)))


def list_traversed_edge_ids(session: Session, region_id: UUID) -> Collection[int]:
    query = select(TraversalRow.edge_id).where(TraversalRow.region_id == region_id).distinct()
    return session.scalars(query).all()


def delete_traversals(session: Session, ended_until: datetime) -> list[tuple[UUID, Traversal]]:
    """Return each deleted traversal with the id of the region that its edge belongs to."""
    rows = session.execute(
        delete(TraversalRow)
        .where(TraversalRow.ended_at <= ended_until)
        .returning(TraversalRow.region_id, *_TRAVERSAL_COLUMNS)
        .execution_options(synchronize_session=False)
    )
    return [(row[0], Traversal._make(row[1:])) for row in rows]
