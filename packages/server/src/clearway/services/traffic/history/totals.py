"""Adds traversals to the anonymous totals of each edge and hour of the week."""

from collections.abc import Iterable, Iterator
from datetime import datetime, tzinfo
from itertools import batched
from typing import NamedTuple
from uuid import UUID

import msgspec
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from clearway.services.engine.map_matching import Traversal
from clearway.services.traffic.changes import TrafficChange, publish_change
from clearway.services.traffic.history.week import get_hour_of_week
from clearway.services.traffic.probes.matching import compute_duration_s, is_measurable
from clearway.services.traffic.probes.speeds import MAX_SIGNAL_WAIT_S

# Time beyond a crawl plus one red light is attributed to the driver, such as a stop to load.
MAX_SLOWDOWN_FACTOR = 5
# A row's past counts as at most this many traversals, so that it follows lasting changes.
MAX_RETAINED_TRAVERSAL_COUNT = 100
TOTAL_COUNT_PER_STATEMENT = 20_000

_HISTORY_LOCK_KEY = func.hashtext("edge_history")
_ADD_TOTALS = text("""
    INSERT INTO edge_history AS stored (
        region_id, updated_at, edge_id, hour_of_week, shape, road_class, engine_speed_kph,
        traversal_count, observed_s, engine_s
    )
    SELECT
        :region_id, :now, edge_id, hour_of_week, min(shape), min(road_class), max(engine_speed_kph),
        sum(traversal_count), sum(observed_s), sum(engine_s)
    FROM json_populate_recordset(CAST(NULL AS edge_history), CAST(:totals AS json))
    GROUP BY edge_id, hour_of_week
    ON CONFLICT (region_id, edge_id, hour_of_week) DO UPDATE SET
        updated_at = excluded.updated_at,
        (traversal_count, observed_s, engine_s) = (
            SELECT
                stored.traversal_count * weight + excluded.traversal_count,
                stored.observed_s * weight + excluded.observed_s,
                stored.engine_s * weight + excluded.engine_s
            FROM least(1, :max_retained_count / stored.traversal_count) AS weight
        )
""")


class EdgeTotal(NamedTuple):
    """An addition to one `EdgeHistoryRow`."""

    edge_id: int
    shape: str
    road_class: str
    engine_speed_kph: int
    hour_of_week: int
    traversal_count: float
    observed_s: float
    engine_s: float


def lock_history(session: Session) -> None:
    """Serialize the writers of the history, whose large updates could otherwise deadlock."""
    session.execute(select(func.pg_advisory_xact_lock(_HISTORY_LOCK_KEY)))


def try_lock_history(session: Session) -> bool:
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(_HISTORY_LOCK_KEY))))


def add_totals(
    session: Session, now: datetime, region_id: UUID, totals: Iterable[EdgeTotal]
) -> None:
    """The caller must hold the history lock."""
    for batch in batched(totals, TOTAL_COUNT_PER_STATEMENT):
        session.execute(
            _ADD_TOTALS,
            {
                "region_id": region_id,
                "now": now,
                "totals": msgspec.json.encode([total._asdict() for total in batch]).decode(),
                "max_retained_count": MAX_RETAINED_TRAVERSAL_COUNT,
            },
        )
        # PostgreSQL delivers identical events of one transaction once.
        publish_change(session, TrafficChange(has_new_history=True))


def convert_to_totals(traversals: Iterable[Traversal], time_zone: tzinfo) -> Iterator[EdgeTotal]:
    for traversal in filter(is_measurable, traversals):
        driving_s = compute_duration_s(traversal.distance_m, traversal.engine_speed_kph)
        max_duration_s = driving_s * MAX_SLOWDOWN_FACTOR + MAX_SIGNAL_WAIT_S
        yield EdgeTotal(
            edge_id=traversal.edge_id,
            shape=traversal.shape,
            road_class=traversal.road_class,
            engine_speed_kph=traversal.engine_speed_kph,
            hour_of_week=int(get_hour_of_week(traversal.start_timestamp, time_zone)),
            traversal_count=1,
            observed_s=min(traversal.duration_s, max_duration_s),
            engine_s=driving_s + traversal.transition_s,
        )
