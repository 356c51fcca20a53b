"""When a trip departs, and how long its path takes at that time."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from clearway.errors import ErrorCode, InvalidInputError
from clearway.schemas.navigation.route_requests import Itinerary, PlannedTime
from clearway.services.engine.path_edges import PathEdge
from clearway.services.traffic.snapshot import PathTiming, TrafficSnapshot

PLANNING_HORIZON = timedelta(days=7)
ARRIVAL_ITERATION_COUNT = 4


class Schedule(NamedTuple):
    depart_at: datetime
    duration_s: int
    timing: PathTiming

    @property
    def arrive_at(self) -> datetime:
        return self.depart_at + timedelta(seconds=self.duration_s)


def validate_planned_time(plan: PlannedTime, now: datetime) -> None:
    if plan.planned_at is None:
        return
    field_name = "departAt" if plan.depart_at else "arriveBy"
    if plan.planned_at <= now:
        raise InvalidInputError(
            ErrorCode.PLANNED_TIME_IN_PAST, f"{field_name} must be in the future."
        )
    if plan.planned_at > now + PLANNING_HORIZON:
        raise InvalidInputError(
            ErrorCode.PLANNED_TIME_TOO_FAR,
            f"{field_name} must be at most {PLANNING_HORIZON.days} days ahead.",
        )


def schedule_path(
    traffic: TrafficSnapshot, now: datetime, edges: Sequence[PathEdge], itinerary: Itinerary
) -> Schedule:
    """An `arrive_by` that cannot be met yields a departure now and a late arrival."""
    if itinerary.depart_at:
        timing = traffic.time_path(edges, itinerary.depart_at)
        return Schedule(itinerary.depart_at.astimezone(UTC), round(timing.duration_s), timing)
    if itinerary.arrive_by:
        schedule = _schedule_arrival(traffic, edges, itinerary.arrive_by.astimezone(UTC))
        if schedule.depart_at > now:
            return schedule
    timing = traffic.time_path(edges, None)
    return Schedule(now, round(timing.duration_s), timing)


def _schedule_arrival(
    traffic: TrafficSnapshot, edges: Sequence[PathEdge], arrive_by: datetime
) -> Schedule:
    # Departure time and duration depend on each other, so iterate toward a fixed point.
    depart_at = arrive_by
    for _ in range(ARRIVAL_ITERATION_COUNT):
        timing = traffic.time_path(edges, depart_at)
        duration_s = round(timing.duration_s)
        depart_at = arrive_by - timedelta(seconds=duration_s)
    return Schedule(depart_at, duration_s, timing)
