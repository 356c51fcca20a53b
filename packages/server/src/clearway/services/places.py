"""A user's saved places."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, delete, func, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError
from clearway.models.accounts import SavedPlaceRow, UserRow
from clearway.schemas.account.places import SavedPlaceCreate
from clearway.services.accounts.users import lock_user

MAX_CUSTOM_PLACES = 200


def list_places(session: Session, user: UserRow) -> Sequence[SavedPlaceRow]:
    """Return home, work, and then the custom places by label."""
    kind_order = case({"home": 0, "work": 1}, value=SavedPlaceRow.kind, else_=2)
    return session.scalars(
        select(SavedPlaceRow)
        .filter_by(user_id=user.id)
        .order_by(kind_order, func.lower(SavedPlaceRow.label), SavedPlaceRow.id)
    ).all()


def get_place(session: Session, user: UserRow, place_id: UUID) -> SavedPlaceRow:
    place = session.scalar(select(SavedPlaceRow).filter_by(id=place_id, user_id=user.id))
    if place is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Saved place {place_id} does not exist.")
    return place


def save_place(session: Session, user: UserRow, fields: SavedPlaceCreate) -> SavedPlaceRow:
    lock_user(session, user)
    if fields.kind == "custom":
        _check_custom_place_limit(session, user)
    else:
        session.execute(delete(SavedPlaceRow).filter_by(user_id=user.id, kind=fields.kind))
    place = SavedPlaceRow(user_id=user.id, **dict(fields))
    session.add(place)
    session.flush()
    return place


def _check_custom_place_limit(session: Session, user: UserRow) -> None:
    place_count = session.scalars(
        select(func.count()).where(SavedPlaceRow.user_id == user.id, SavedPlaceRow.kind == "custom")
    ).one()
    if place_count >= MAX_CUSTOM_PLACES:
        raise InvalidInputError(
            ErrorCode.LIMIT_REACHED, f"An account holds at most {MAX_CUSTOM_PLACES} custom places."
        )
