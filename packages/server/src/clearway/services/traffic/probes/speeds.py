"""Combines the recent traversals of an edge into its live speed."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from itertools import accumulate, batched
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from clearway.services.engine.map_matching import Traversal
from clearway.services.traffic.probes.matching import (
    compute_duration_s,
    is_measurable,
    measure_speed_kph,
)
from clearway.services.traffic.probes.traversals import list_traversals

MIN_DRIVER_COUNT = 3
LIVE_WINDOW = timedelta(minutes=15)
WEIGHT_HALF_LIFE_S = 180
MAX_SIGNAL_WAIT_S = 60
EDGE_COUNT_PER_QUERY = 2000


class ProbeSpeed(NamedTuple):
    speed_kph: float
    engine_speed_kph: int
    delay_s: float
    """The time that the median driver lost on the edge, relative to the engine's speed."""
    quorum_timestamp: float
    """MIN_DRIVER_COUNT drivers have been measured at or after this time."""
    expiry_timestamp: float
    """When the oldest traversal leaves LIVE_WINDOW, so that the speed must be computed again."""


def load_probe_speeds(
    session: Session, now: datetime, region_id: UUID, edge_ids: Collection[int]
) -> dict[int, ProbeSpeed]:
    """Return the speed of each of `edge_ids` that enough drivers traversed recently."""
    speeds = {}
    for batch in batched(edge_ids, EDGE_COUNT_PER_QUERY):
        recent = list_traversals(session, region_id, now - LIVE_WINDOW, batch)
        for edge_id, traversals in group_by_edge_with_quorum(recent).items():
            speeds[edge_id] = _combine_traversals(traversals)
    return speeds


def group_by_edge_with_quorum(traversals: Iterable[Traversal]) -> dict[int, list[Traversal]]:
    """Group the measurable `traversals`, and omit edges with fewer than MIN_DRIVER_COUNT."""
    groups = defaultdict(list)
    for traversal in filter(is_measurable, traversals):
        groups[traversal.edge_id].append(traversal)
    return {edge_id: group for edge_id, group in groups.items() if len(group) >= MIN_DRIVER_COUNT}


def _combine_traversals(traversals: list[Traversal]) -> ProbeSpeed:
    """Take the median weighted by recency, which one parked or speeding driver cannot skew."""
    timestamps = sorted(traversal.end_timestamp for traversal in traversals)
    # The newest driver weighs no more than the next one, and so never decides alone.
    ages_s = {item: max(timestamps[-2] - item.end_timestamp, 0) for item in traversals}
    by_speed = sorted(traversals, key=measure_speed_kph)
    weight_sums = list(accumulate(0.5 ** (ages_s[item] / WEIGHT_HALF_LIFE_S) for item in by_speed))
    median = by_speed[bisect_left(weight_sums, weight_sums[-1] / 2)]
    return ProbeSpeed(
        speed_kph=measure_speed_kph(median),
        engine_speed_kph=median.engine_speed_kph,
        delay_s=median.duration_s - compute_duration_s(median.distance_m, median.engine_speed_kph),
        quorum_timestamp=timestamps[-MIN_DRIVER_COUNT],
        expiry_timestamp=timestamps[0] + LIVE_WINDOW.total_seconds(),
    )
