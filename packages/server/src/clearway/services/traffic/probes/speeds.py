"""Combines the recent traversals of an edge into its live speed."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from itertools import accumulate, batched
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from clearway.services.engine.map_matching import Traversal
from clearway.services.traffic.probes.matching import is_measurable, measure_speed_kph
from clearway.services.traffic.probes.traversals import list_traversals

MIN_DRIVER_COUNT = 3
LIVE_WINDOW = timedelta(minutes=15)
WEIGHT_HALF_LIFE_S = 180
EDGE_COUNT_PER_QUERY = 2000


class ProbeSpeed(NamedTuple):
    speed_kph: float
    engine_speed_kph: int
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
        traversals_by_edge = defaultdict(list)
        for traversal in list_traversals(session, region_id, now - LIVE_WINDOW, batch):
            if is_measurable(traversal):
                traversals_by_edge[traversal.edge_id].append(traversal)
        for edge_id, traversals in traversals_by_edge.items():
            if len(traversals) >= MIN_DRIVER_COUNT:
                speeds[edge_id] = _combine_traversals(traversals)
    return speeds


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
        quorum_timestamp=timestamps[-MIN_DRIVER_COUNT],
        expiry_timestamp=timestamps[0] + LIVE_WINDOW.total_seconds(),
    )
