"""An immutable view of a region's traffic, which times paths and lists closures."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import numpy as np
from msgspec import Struct

from clearway.schemas.community.reports import ReportType
from clearway.schemas.community.traffic import TrafficLevel
from clearway.services.engine.path_edges import PathEdge
from clearway.services.geometry import Coordinate
from clearway.services.traffic.history.model import SpeedModel
from clearway.services.traffic.live.fusion import CLOSED, EdgeCondition
from clearway.services.traffic.live.incidents import Incident
from clearway.services.traffic.live.layer import RenderedLayer
from clearway.services.traffic.probes.matching import compute_duration_s

# A live speed holds for edges reached before the start, and has no effect after the end.
LIVE_FADE_START_S = 1800
LIVE_FADE_END_S = 5400


class EdgeTiming(Struct):
    duration_s: float
    """Includes the transition to the next edge."""
    clear_duration_s: float
    """The duration without traffic; never above `duration_s`."""
    level: TrafficLevel | None
    """None without live data."""
    cause: ReportType | None
    """The type of the report that slows or closes the edge, if there is one."""


class PathTiming(NamedTuple):
    edges: list[EdgeTiming]
    duration_s: float
    clear_duration_s: float
    has_history: bool
    """False when nothing has been learned for the path at the time of travel."""


class Closure(NamedTuple):
    report_id: UUID
    coordinate: Coordinate
    heading_deg: int
    is_bidirectional: bool
    edge_ids: tuple[int, ...]


@dataclass(frozen=True)
class TrafficSnapshot:
    taken_at: datetime
    region_id: UUID | None = None
    model: SpeedModel = field(default_factory=SpeedModel)
    conditions: Mapping[int, EdgeCondition] = field(default_factory=dict)
    closures_by_edge: Mapping[int, Sequence[Incident]] = field(default_factory=dict)
    layer: RenderedLayer = field(default_factory=RenderedLayer)

    def time_path(self, edges: Sequence[PathEdge], depart_at: datetime | None) -> PathTiming:
        """Time a trip that starts now (None), or a planned one, which ignores live speeds."""
        engine_s = np.array(
            [
                compute_duration_s(edge.length_m, edge.speed_kph) + edge.end_junction.transition_s
                for edge in edges
            ]
        )
        factors, clear_factors = self.model.predict_factors(
            edges, depart_at or self.taken_at, engine_s.cumsum() - engine_s
        )
        learned_durations_s = (engine_s * factors).tolist()
        clear_durations_s = (engine_s * clear_factors).tolist()
        conditions = self.conditions if depart_at is None else {}
        timings = []
        elapsed_s = 0.0
        for edge, duration_s, clear_s in zip(
            edges, learned_durations_s, clear_durations_s, strict=True
        ):
            level = cause = None
            if condition := conditions.get(edge.id):
                level, cause = condition.level, condition.cause
                duration_s = _apply_condition(edge, condition, duration_s, elapsed_s)
            timings.append(EdgeTiming(duration_s, min(clear_s, duration_s), level, cause))
            elapsed_s += duration_s
        clear_duration_s = sum(timing.clear_duration_s for timing in timings)
        return PathTiming(
            timings, elapsed_s, clear_duration_s, has_history=bool(np.any(factors != 1))
        )

    def list_closures(self, at: datetime) -> list[Closure]:
        """Return the closures that still block every driver at `at`."""
        timestamp = at.timestamp()
        incidents = {
            incident.report_id: incident
            for closures in self.closures_by_edge.values()
            for incident in closures
            if incident.expiry_timestamp > timestamp
        }
        return [
            Closure(
                item.report_id,
                item.coordinate,
                item.heading_deg,
                item.is_bidirectional,
                item.edge_ids,
            )
            for item in incidents.values()
        ]


def _apply_condition(
    edge: PathEdge, condition: EdgeCondition, learned_s: float, elapsed_s: float
) -> float:
    """Return the duration of `edge` for a driver who reaches it `elapsed_s` from now."""
    if condition is CLOSED:
        return learned_s
    live_s = compute_duration_s(edge.length_m, condition.speed_kph)
    if not condition.is_measured:
        # A report never makes a road faster than it usually is.
        live_s = max(live_s + edge.end_junction.transition_s, learned_s)
    fade = (elapsed_s - LIVE_FADE_START_S) / (LIVE_FADE_END_S - LIVE_FADE_START_S)
    return live_s + (learned_s - live_s) * min(max(fade, 0), 1)
