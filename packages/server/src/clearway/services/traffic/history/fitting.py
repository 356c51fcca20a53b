"""Fits the speed model to the stored totals.

The model is a product of corrections, from coarse groups to fine ones. Each correction is the ratio
of a group's observed time to the time predicted so far, shrunk towards 1 when the group has few
traversals. So a thinly measured edge falls back to its road class and hour.
"""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from sqlalchemy import Executable, Row, case, func, select
from sqlalchemy.orm import Session

from clearway.models.traffic import EdgeHistoryRow
from clearway.services.engine.path_edges import ROAD_CLASSES
from clearway.services.geometry import FloatArray
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.history.model import IntArray, SpeedModel
from clearway.services.traffic.history.week import (
    FIRST_WEEKEND_HOUR,
    HOURS_PER_DAY,
    HOURS_PER_WEEK,
    PERIOD_BY_HOUR,
    PERIOD_COUNT,
)


class Shrinkage(NamedTuple):
    min_count: int
    """A group with fewer traversals gets no correction."""
    prior_count: int
    """A group with this many traversals gets half of its correction."""


# A trip across a city has about 100 traversals.
REGION_SHRINKAGE = Shrinkage(min_count=200, prior_count=200)
EDGE_SHRINKAGE = Shrinkage(min_count=3, prior_count=3)
EDGE_PERIOD_SHRINKAGE = Shrinkage(min_count=3, prior_count=10)
# Fewer periods may all be rush hours, which say nothing about the rest of the week.
MIN_PERIOD_COUNT_TO_EXTRAPOLATE = 6
EDGE_COUNT_PER_BATCH = 2000

_SUMS = (
    func.sum(EdgeHistoryRow.traversal_count).label("traversal_count"),
    func.sum(EdgeHistoryRow.observed_s).label("observed_s"),
    func.sum(EdgeHistoryRow.engine_s).label("engine_s"),
)


class _Totals(NamedTuple):
    """Matrices of one shape."""

    counts: FloatArray
    observed_s: FloatArray
    expected_s: FloatArray


def fit_speed_model(session: Session, region: ActiveRegion) -> SpeedModel:
    totals = _load_class_totals(session, region.id)
    hours, classes = np.meshgrid(np.arange(HOURS_PER_WEEK), np.arange(len(ROAD_CLASSES)))
    periods = PERIOD_BY_HOUR[hours]
    pooled_factors = np.ones(totals.counts.shape)
    for groups in (classes, hours % HOURS_PER_DAY, periods, classes * PERIOD_COUNT + periods):
        pooled_factors = _correct_factors(pooled_factors, totals, groups, REGION_SHRINKAGE)
    class_factors = _correct_factors(pooled_factors, totals, hours, REGION_SHRINKAGE)
    period_factors = np.ones((len(ROAD_CLASSES), PERIOD_COUNT))
    period_factors[classes, periods] = pooled_factors

    speeds_kph: dict[int, int] = {}
    factor_batches = []
    for rows in session.execute(_select_edge_totals(region.id)).partitions():
        speeds_kph |= {row.edge_id: row.engine_speed_kph for row in rows}
        factor_batches.append(_fit_edge_factors(rows, period_factors).astype(np.float32))
    edge_factors = np.concatenate([*factor_batches, np.ones((1, PERIOD_COUNT), np.float32)])

    period_counts = np.bincount(PERIOD_BY_HOUR, totals.counts.sum(axis=0))
    is_period_learned = period_counts >= EDGE_SHRINKAGE.min_count
    if np.sum(period_counts >= REGION_SHRINKAGE.min_count) >= MIN_PERIOD_COUNT_TO_EXTRAPOLATE:
        is_period_learned[:] = True
    class_factors[:, ~is_period_learned[PERIOD_BY_HOUR]] = 1
    edge_factors[:, ~is_period_learned] = 1
    return SpeedModel(
        time_zone=region.time_zone,
        is_hour_learned=is_period_learned[PERIOD_BY_HOUR],
        quietest_hour=int(np.argmin(totals.expected_s.sum(axis=1) @ class_factors)),
        class_factors=class_factors,
        edge_indices={edge_id: index for index, edge_id in enumerate(speeds_kph)},
        edge_factors=edge_factors,
        engine_speeds_kph=list(speeds_kph.values()),
    )


def _correct_factors(
    factors: FloatArray, totals: _Totals, groups: IntArray, shrinkage: Shrinkage
) -> FloatArray:
    """Apply one correction to all cells that share a number in `groups`."""
    counts, observed_s, predicted_s = (
        np.bincount(groups.ravel(), values.ravel())
        for values in (totals.counts, totals.observed_s, totals.expected_s * factors)
    )
    has_data = (counts >= shrinkage.min_count) & (predicted_s > 0)
    ratios = np.divide(observed_s, predicted_s, out=np.ones(len(counts)), where=has_data)
    corrections = 1 + (ratios - 1) * counts / (counts + shrinkage.prior_count)
    corrected: FloatArray = factors * corrections[groups]
    return corrected


def _fit_edge_factors(rows: Sequence[Row[Any]], period_factors: FloatArray) -> FloatArray:
    """Return, by edge and period, what the road class in `period_factors` leaves unexplained."""
    totals = _Totals(*np.zeros((3, len(rows), PERIOD_COUNT)))
    for index, row in enumerate(rows):
        periods = np.array(row.periods)
        class_factors = period_factors[ROAD_CLASSES.index(row.road_class), periods]
        totals.counts[index, periods] = row.counts
        totals.observed_s[index, periods] = row.observed_s
        totals.expected_s[index, periods] = row.engine_s * class_factors
    periods, edges = np.meshgrid(np.arange(PERIOD_COUNT), np.arange(len(rows)))
    factors = _correct_factors(np.ones(edges.shape), totals, edges, EDGE_SHRINKAGE)
    return _correct_factors(factors, totals, edges * PERIOD_COUNT + periods, EDGE_PERIOD_SHRINKAGE)


def _load_class_totals(session: Session, region_id: UUID) -> _Totals:
    """Return the totals by road class and hour of the week."""
    values = np.zeros((3, len(ROAD_CLASSES), HOURS_PER_WEEK))
    keys = (EdgeHistoryRow.road_class, EdgeHistoryRow.hour_of_week)
    query = select(*keys, *_SUMS).where(EdgeHistoryRow.region_id == region_id).group_by(*keys)
    for road_class, hour, *sums in session.execute(query):
        values[:, ROAD_CLASSES.index(road_class), hour] = sums
    return _Totals(*values)


def _select_edge_totals(region_id: UUID) -> Executable:
    """Select one row for each edge, with its totals as arrays that parallel `periods`."""
    hour = EdgeHistoryRow.hour_of_week
    period = hour % HOURS_PER_DAY + case((hour >= FIRST_WEEKEND_HOUR, HOURS_PER_DAY), else_=0)
    by_period = (
        select(
            EdgeHistoryRow.edge_id,
            period.label("period"),
            func.min(EdgeHistoryRow.road_class).label("road_class"),
            func.max(EdgeHistoryRow.engine_speed_kph).label("engine_speed_kph"),
            *_SUMS,
        )
        .where(EdgeHistoryRow.region_id == region_id)
        .group_by(EdgeHistoryRow.edge_id, "period")
        .subquery()
    )
    return (
        select(
            by_period.c.edge_id,
            func.min(by_period.c.road_class).label("road_class"),
            func.max(by_period.c.engine_speed_kph).label("engine_speed_kph"),
            func.array_agg(by_period.c.period).label("periods"),
            func.array_agg(by_period.c.traversal_count).label("counts"),
            func.array_agg(by_period.c.observed_s).label("observed_s"),
            func.array_agg(by_period.c.engine_s).label("engine_s"),
        )
        .group_by(by_period.c.edge_id)
        .having(func.sum(by_period.c.traversal_count) >= EDGE_SHRINKAGE.min_count)
        .execution_options(yield_per=EDGE_COUNT_PER_BATCH)
    )
