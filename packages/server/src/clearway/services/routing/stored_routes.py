"""Stores, reads and expires the routes that were offered to a caller."""

from datetime import datetime, timedelta
from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, delete, insert, select, update
from sqlalchemy.orm import Session

from clearway.database import enable_asynchronous_commit
from clearway.errors import ErrorCode, NotFoundError
from clearway.models.accounts import UserRow
from clearway.models.routing import RouteRow, TripRow
from clearway.services.geometry import Line, decode_polyline

# Leaves the periodic jobs an hour of the 24 within which routes and trips must be deleted.
RETENTION_PERIOD = timedelta(hours=23)

_INSERT_ROUTE = insert(RouteRow)


def is_accessible_by(table: type[RouteRow | TripRow], user: UserRow | None) -> ColumnElement[bool]:
    """A guest's row stays accessible to that guest after signing in during the drive."""
    is_guest_row = table.user_id.is_(None)
    return is_guest_row | (table.user_id == user.id) if user else is_guest_row


def store_routes(session: Session, rows: list[dict[str, object]]) -> None:
    """Insert `rows`, each of which has a value for every column of `RouteRow`."""
    # The app replaces a route that a crash loses.
    enable_asynchronous_commit(session)
    session.connection().execute(_INSERT_ROUTE, rows)


def get_stored_route(session: Session, route_id: UUID, user: UserRow | None) -> RouteRow:
    route = session.scalar(
        select(RouteRow).where(RouteRow.id == route_id, is_accessible_by(RouteRow, user))
    )
    if route is None:
        raise NotFoundError(ErrorCode.ROUTE_EXPIRED, f"Route {route_id} is unknown or expired.")
    return route


def decode_route_line(route: RouteRow) -> Line:
    return Line(np.vstack([decode_polyline(polyline) for polyline in route.leg_polylines]))


def attach_route_to_trip(
    session: Session, now: datetime, route_id: UUID, user: UserRow | None, trip_id: UUID
) -> None:
    """Does nothing for an expired route, since the app can still drive its own copy."""
    session.execute(
        update(RouteRow)
        .where(RouteRow.id == route_id, is_accessible_by(RouteRow, user))
        .values(trip_id=trip_id, last_used_at=now)
    )


def delete_expired_routes(session: Session, now: datetime) -> None:
    session.execute(delete(RouteRow).where(RouteRow.last_used_at <= now - RETENTION_PERIOD))
