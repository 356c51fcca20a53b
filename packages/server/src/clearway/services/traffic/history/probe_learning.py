"""Learns from expired probes, without keeping or trusting the data of any single driver."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import RegionRow
from clearway.services.engine.map_matching import Traversal
from clearway.services.traffic.history.totals import add_totals, convert_to_totals, try_lock_history
from clearway.services.traffic.probes.matching import compute_duration_s, measure_speed_kph
from clearway.services.traffic.probes.speeds import LIVE_WINDOW, group_by_edge_with_quorum
from clearway.services.traffic.probes.traversals import delete_traversals, list_traversals


def learn_expired_traversals(session: Session, now: datetime) -> None:
    """Delete the traversals that have left the live window, and learn those with a quorum."""
    time_zone = session.scalar(select(RegionRow.time_zone))
    if time_zone is None or not try_lock_history(session):
        return
    cutoff = now - LIVE_WINDOW
    expired_by_region = defaultdict(list)
    for region_id, traversal in delete_traversals(session, cutoff):
        expired_by_region[region_id].append(traversal)
    for region_id, expired in expired_by_region.items():
        learned = _select_learned_traversals(session, region_id, cutoff, expired)
        add_totals(session, now, region_id, convert_to_totals(learned, ZoneInfo(time_zone)))


def _select_learned_traversals(
    session: Session, region_id: UUID, cutoff: datetime, expired: list[Traversal]
) -> Iterator[Traversal]:
    """Live traversals count towards an edge's quorum, and are learned once they expire."""
    expired_set = set(expired)
    live = list_traversals(session, region_id, cutoff, {item.edge_id for item in expired})
    for traversals in group_by_edge_with_quorum([*expired, *live]).values():
        speeds_kph = sorted(map(measure_speed_kph, traversals))
        for traversal in traversals:
            if traversal in expired_set:
                # The slowest and the fastest driver each count at the speed of the next one.
                yield _clamp_speed(traversal, min_kph=speeds_kph[1], max_kph=speeds_kph[-2])


def _clamp_speed(traversal: Traversal, min_kph: float, max_kph: float) -> Traversal:
    speed_kph = min(max(measure_speed_kph(traversal), min_kph), max_kph)
    duration_s = compute_duration_s(traversal.distance_m, speed_kph)
    return traversal._replace(end_timestamp=traversal.start_timestamp + duration_s)
