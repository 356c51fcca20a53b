"""Learned speeds, as factors on the engine's traffic-free duration of each edge."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, tzinfo

import numpy as np
from numpy.typing import NDArray

from clearway.services.engine.path_edges import ROAD_CLASSES, PathEdge
from clearway.services.geometry import FloatArray
from clearway.services.traffic.history.week import (
    HOURS_PER_WEEK,
    PERIOD_BY_HOUR,
    PERIOD_COUNT,
    SECONDS_PER_HOUR,
    get_hour_of_week,
)

MIN_BOTTLENECK_FACTOR = 1.5

type IntArray = NDArray[np.int64]


@dataclass(frozen=True, eq=False)
class SpeedModel:
    """An edge's factor is that of its road class times its own. The defaults change nothing."""

    time_zone: tzinfo = UTC
    is_hour_learned: NDArray[np.bool] = field(
        default_factory=lambda: np.zeros(HOURS_PER_WEEK, np.bool)
    )
    quietest_hour: int = 0
    class_factors: FloatArray = field(
        default_factory=lambda: np.ones((len(ROAD_CLASSES), HOURS_PER_WEEK))
    )
    edge_indices: dict[int, int] = field(default_factory=dict)
    """Maps an edge id to its index in `edge_factors` and `engine_speeds_kph`."""
    edge_factors: NDArray[np.float32] = field(
        default_factory=lambda: np.ones((1, PERIOD_COUNT), np.float32)
    )
    """One row for each learned edge, then a row of ones for all other edges."""
    engine_speeds_kph: Sequence[int] = ()

    def predict_factors(
        self, edges: Sequence[PathEdge], depart_at: datetime, elapsed_s: FloatArray
    ) -> tuple[FloatArray, FloatArray]:
        """Return each edge's factor at `elapsed_s` after `depart_at`, and at the quietest hour.

        A factor holds at the middle of its hour, and is interpolated towards a learned neighbor.
        """
        start_hour = get_hour_of_week(depart_at.timestamp(), self.time_zone)
        fractions, whole_hours = np.modf(start_hour + elapsed_s / SECONDS_PER_HOUR)
        hours = whole_hours.astype(np.int64) % HOURS_PER_WEEK
        neighbors = (hours + np.where(fractions < 0.5, -1, 1)) % HOURS_PER_WEEK
        weights = np.abs(fractions - 0.5) * self.is_hour_learned[neighbors]
        rows = np.stack((hours, neighbors, np.full_like(hours, self.quietest_hour)))
        factors, neighbor_factors, clear_factors = self._get_factors(edges, rows)
        return factors + (neighbor_factors - factors) * weights, clear_factors

    def list_bottlenecks(self, now: datetime) -> dict[int, float]:
        """Return a speed in km/h for each edge that is usually far slower than its class now."""
        period = PERIOD_BY_HOUR[int(get_hour_of_week(now.timestamp(), self.time_zone))]
        factors = self.edge_factors[:, period]
        edge_ids = list(self.edge_indices)
        return {
            edge_ids[index]: self.engine_speeds_kph[index] / float(factors[index])
            for index in np.flatnonzero(factors >= MIN_BOTTLENECK_FACTOR).tolist()
        }

    def _get_factors(self, edges: Sequence[PathEdge], hours: IntArray) -> FloatArray:
        class_indices = np.array([ROAD_CLASSES.index(edge.road_class) for edge in edges], int)
        edge_indices = np.array([self.edge_indices.get(edge.id, -1) for edge in edges], int)
        edge_factors = self.edge_factors[edge_indices, PERIOD_BY_HOUR[hours]]
        factors: FloatArray = self.class_factors[class_indices, hours] * edge_factors
        return factors
