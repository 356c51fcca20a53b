"""Creates trips and moves them through their statuses."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError
from clearway.models.accounts import UserRow
from clearway.models.routing import TripRow
from clearway.schemas.navigation.trips import Trip, TripCreate, TripStatus, TripUpdate
from clearway.services.routing.schedule import validate_planned_time
from clearway.services.routing.stored_routes import attach_route_to_trip, is_accessible_by

NEXT_STATUSES: dict[TripStatus, set[TripStatus]] = {
    "planned": {"active", "cancelled"},
    "active": {"rerouted", "arrived", "cancelled"},
    "rerouted": {"active", "arrived", "cancelled"},
    "arrived": set(),
    "cancelled": set(),
}
# A distant `eta_at` would postpone the deletion of an abandoned trip.
MAX_TIME_OFFSET = timedelta(days=14)


def create_trip(session: Session, now: datetime, user: UserRow | None, fields: TripCreate) -> Trip:
    if fields.status == "planned":
        validate_planned_time(fields, now)
    _require_plausible_times(now, fields.eta_at, fields.planned_at)
    trip = TripRow(
        **fields.model_dump(by_alias=False, exclude={"route_id"}),
        user_id=user.id if user else None,
        created_at=now,
        updated_at=now,
    )
    session.add(trip)
    session.flush()
    if fields.route_id:
        attach_route_to_trip(session, now, fields.route_id, user, trip.id)
    return Trip.model_validate(trip)


def update_trip(
    session: Session, now: datetime, user: UserRow | None, trip_id: UUID, changes: TripUpdate
) -> Trip:
    _require_plausible_times(now, changes.eta_at)
    trip = session.scalar(
        select(TripRow)
        .where(TripRow.id == trip_id, is_accessible_by(TripRow, user))
        .with_for_update(key_share=True)
    )
    if trip is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Trip {trip_id} does not exist.")
    if trip.ended_at and changes.status == trip.status:
        # A repeated request, whose first response was lost.
        return Trip.model_validate(trip)
    if trip.ended_at or changes.status not in {None, trip.status, *NEXT_STATUSES[trip.status]}:
        raise InvalidInputError(
            ErrorCode.TRIP_STATUS_INVALID,
            f"A trip with status {trip.status!r} accepts no update with status {changes.status!r}.",
        )

    if changes.planned_at:
        _reschedule_trip(trip, changes, now)
    columns = changes.model_dump(by_alias=False, exclude_none=True, exclude={"route_id"})
    for name, value in columns.items():
        setattr(trip, name, value)
    trip.updated_at = now
    if not NEXT_STATUSES[trip.status]:
        trip.ended_at = now
    if changes.route_id:
        attach_route_to_trip(session, now, changes.route_id, user, trip.id)
    return Trip.model_validate(trip)


def _reschedule_trip(trip: TripRow, changes: TripUpdate, now: datetime) -> None:
    # A client may send the whole trip back after its planned time has passed.
    if (changes.depart_at, changes.arrive_by) != (trip.depart_at, trip.arrive_by):
        validate_planned_time(changes, now)
        trip.depart_at, trip.arrive_by = changes.depart_at, changes.arrive_by


def _require_plausible_times(now: datetime, *times: datetime | None) -> None:
    if any(time and abs(time - now) > MAX_TIME_OFFSET for time in times):
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"etaAt, departAt and arriveBy must be within {MAX_TIME_OFFSET.days} days of now.",
        )
