"""An immutable view of a region's traffic, which times paths and lists closures."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Protocol
from uuid import UUID

from clearway.schemas.reports import ReportType
from clearway.schemas.traffic import TrafficLevel
from clearway.services.geometry import Coordinate


class TimedEdge(Protocol):
    @property
    def id(self) -> int: ...
    @property
    def road_class(self) -> str: ...
    @property
    def length_m(self) -> float: ...
    @property
    def speed_kph(self) -> float: ...
    @property
    def transition_s(self) -> float: ...


class EdgeTiming(NamedTuple):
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
    has_history: bool
    """False when nothing has been learned for the time of travel."""

    @property
    def duration_s(self) -> float:
        return sum(edge.duration_s for edge in self.edges)

    @property
    def clear_duration_s(self) -> float:
        return sum(edge.clear_duration_s for edge in self.edges)


class Closure(NamedTuple):
    report_id: UUID
    coordinate: Coordinate
    heading_deg: int
    is_bidirectional: bool
    edge_ids: tuple[int, ...]


@dataclass(frozen=True)
class TrafficSnapshot:
    now: datetime

    def time_path(self, edges: Sequence[TimedEdge], depart_at: datetime | None) -> PathTiming:
        """Time a trip that starts now (None), or a planned one, which ignores live speeds."""
        durations_s = [edge.length_m * 3.6 / edge.speed_kph + edge.transition_s for edge in edges]
        return PathTiming([EdgeTiming(value, value, None, None) for value in durations_s], False)

    def list_closures(self, at: datetime) -> list[Closure]:
        """Return the closures that still block every driver at `at`."""
        return []
