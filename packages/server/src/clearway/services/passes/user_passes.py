"""The passes that a user holds, and their validity."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError
from clearway.models.accounts import UserRow
from clearway.models.regions import RegionRow
from clearway.models.routing import PassRow
from clearway.schemas.account.passes import Pass, PassInput, PassStatus
from clearway.services.accounts.users import lock_user
from clearway.services.passes.catalog import list_pass_types
from clearway.services.passes.pass_types import format_pass_type

MAX_PASS_COUNT = 50
EXPIRING_PERIOD = timedelta(days=7)
RENEWAL_PERIOD = timedelta(days=365)

_SELECT_VALID_PASSES = select(PassRow.kind, PassRow.region).where(
    PassRow.user_id == bindparam("user_id"),
    PassRow.valid_until.is_(None) | (PassRow.valid_until >= bindparam("day")),
)


def list_passes(session: Session, now: datetime, user: UserRow) -> list[Pass]:
    today = _get_local_date(session, now)
    query = select(PassRow).filter_by(user_id=user.id).order_by(PassRow.created_at, PassRow.label)
    return [_build_pass(row, today) for row in session.scalars(query)]


def create_pass(session: Session, now: datetime, user: UserRow, fields: PassInput) -> Pass:
    _require_known_type(session, fields)
    lock_user(session, user)
    pass_count = session.execute(select(func.count()).where(PassRow.user_id == user.id))
    if pass_count.scalar_one() >= MAX_PASS_COUNT:
        raise InvalidInputError(
            ErrorCode.LIMIT_REACHED, f"A user can hold at most {MAX_PASS_COUNT} passes."
        )
    row = PassRow(**dict(fields), user_id=user.id, created_at=now)
    session.add(row)
    session.flush()
    return _build_pass(row, _get_local_date(session, now))


def update_pass(
    session: Session, now: datetime, user: UserRow, pass_id: UUID, fields: PassInput
) -> Pass:
    row = _lock_pass(session, user, pass_id)
    # A pass stays renewable after an import has removed its zone from the catalog.
    if (fields.kind, fields.region) != (row.kind, row.region):
        _require_known_type(session, fields)
    for name, value in fields:
        setattr(row, name, value)
    return _build_pass(row, _get_local_date(session, now))


def delete_pass(session: Session, user: UserRow, pass_id: UUID) -> None:
    session.delete(_lock_pass(session, user, pass_id))


def list_held_pass_types(session: Session, user: UserRow | None, day: date) -> set[str]:
    """Return the types of the user's passes that are valid on `day`."""
    if user is None:
        return set()
    rows = session.connection().execute(_SELECT_VALID_PASSES, {"user_id": user.id, "day": day})
    return {format_pass_type(kind, region) for kind, region in rows}


def delete_unrenewed_passes(session: Session, now: datetime) -> None:
    """Delete passes that expired over `RENEWAL_PERIOD` ago. Expiry itself needs no write."""
    session.execute(delete(PassRow).where(PassRow.valid_until < (now - RENEWAL_PERIOD).date()))


def _require_known_type(session: Session, fields: PassInput) -> None:
    pass_type = format_pass_type(fields.kind, fields.region)
    if all(entry.type != pass_type for entry in list_pass_types(session)):
        raise InvalidInputError(
            ErrorCode.PASS_TYPE_UNKNOWN, f"Pass type {pass_type!r} is not in the catalog."
        )


def _lock_pass(session: Session, user: UserRow, pass_id: UUID) -> PassRow:
    row = session.scalar(select(PassRow).filter_by(id=pass_id, user_id=user.id).with_for_update())
    if row is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Pass {pass_id} does not exist.")
    return row


def _get_local_date(session: Session, now: datetime) -> date:
    time_zone = session.scalar(select(RegionRow.time_zone))
    return now.astimezone(ZoneInfo(time_zone) if time_zone else UTC).date()


def _get_status(valid_until: date | None, today: date) -> PassStatus:
    if valid_until is None or valid_until > today + EXPIRING_PERIOD:
        return "valid"
    return "expired" if valid_until < today else "expiring"


def _build_pass(row: PassRow, today: date) -> Pass:
    return Pass(
        id=row.id,
        user_id=row.user_id,
        type=format_pass_type(row.kind, row.region),
        kind=row.kind,
        region=row.region,
        label=row.label,
        valid_until=row.valid_until,
        status=_get_status(row.valid_until, today),
    )
