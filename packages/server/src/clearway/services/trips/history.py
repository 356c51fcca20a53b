"""Lists trips, and deletes those that their driver does not keep."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.orm import Session

from clearway.models.accounts import UserRow
from clearway.models.routing import RouteRow, TripRow
from clearway.schemas.navigation.trips import Trip
from clearway.services.routing.stored_routes import RETENTION_PERIOD

MAX_LISTED_TRIPS = 200
ABANDONMENT_TIMEOUT = timedelta(hours=12)


def list_trips(session: Session, user: UserRow, limit: int | None = MAX_LISTED_TRIPS) -> list[Trip]:
    """Return the user's trips, newest first."""
    query = select(TripRow).filter_by(user_id=user.id).order_by(TripRow.created_at.desc())
    return [Trip.model_validate(trip) for trip in session.scalars(query.limit(limit))]


def delete_trip_history(session: Session, user: UserRow) -> None:
    """Delete ended trips and previewed routes. Planned trips and the present drive remain."""
    session.execute(delete(TripRow).filter_by(user_id=user.id).where(TripRow.ended_at.is_not(None)))
    session.execute(delete(RouteRow).filter_by(user_id=user.id, trip_id=None))


def cancel_abandoned_trips(session: Session, now: datetime) -> None:
    """End each trip that the app never closed, at the time when it was due to end."""
    due_at = func.greatest(TripRow.eta_at, TripRow.updated_at)
    session.execute(
        update(TripRow)
        .where(TripRow.ended_at.is_(None), due_at <= now - ABANDONMENT_TIMEOUT)
        .values(status="cancelled", ended_at=due_at)
    )


def delete_expired_trips(session: Session, now: datetime) -> None:
    keeps_history = exists().where(UserRow.id == TripRow.user_id, UserRow.keep_history)
    session.execute(
        delete(TripRow).where(TripRow.ended_at <= now - RETENTION_PERIOD, ~keeps_history)
    )
