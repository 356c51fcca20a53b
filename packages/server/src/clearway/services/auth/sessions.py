"""Revocable sessions: a signed token names a database row."""

from collections.abc import Collection
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, delete, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, UnauthorizedError
from clearway.events import Channel, publish_event
from clearway.models.accounts import SessionRow, UserRow

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"
MAX_CACHED_TOKEN_COUNT = 10_000

_SELECT_SESSION_USERS = (
    select(SessionRow.id, UserRow)
    .join_from(SessionRow, UserRow)
    .where(
        SessionRow.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        SessionRow.expires_at > bindparam("now"),
    )
)


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SESSION_EXPIRED, "The token is invalid, expired or revoked.")


def issue_token(session: Session, now: datetime, secret: SecretStr, user: UserRow) -> str:
    session_row = SessionRow(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(session_row)
    session.flush()
    claims = {"jti": str(session_row.id), "exp": session_row.expires_at}
    return jwt.encode(claims, _create_key(secret), TOKEN_ALGORITHM)


# The session row holds the same expiry as the token, and every use checks that row.
@lru_cache(MAX_CACHED_TOKEN_COUNT)
def decode_session_id(secret: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, _create_key(secret), [TOKEN_ALGORITHM], {"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error
    return UUID(claims["jti"])


def get_session_user(session: Session, now: datetime, session_id: UUID) -> UserRow:
    user = load_session_users(session, now, [session_id]).get(session_id)
    if user is None:
        raise SessionExpiredError
    return user


def load_session_users(
    session: Session, now: datetime, session_ids: Collection[UUID]
) -> dict[UUID, UserRow]:
    """Map each of `session_ids` that is still valid to its user."""
    rows = session.execute(_SELECT_SESSION_USERS, {"session_ids": list(session_ids), "now": now})
    return dict(rows.all())


def revoke_session(session: Session, session_id: UUID) -> None:
    _delete_sessions(session, SessionRow.id == session_id)


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    _delete_sessions(session, SessionRow.user_id == user_id)


def delete_expired_sessions(session: Session, now: datetime) -> None:
    _delete_sessions(session, SessionRow.expires_at <= now)


def publish_account_change(session: Session, user_id: UUID) -> None:
    """Make every worker reload the account behind the user's sockets."""
    for session_id in session.scalars(select(SessionRow.id).filter_by(user_id=user_id)).all():
        publish_event(session, Channel.SESSIONS, str(session_id))


def _create_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), TOKEN_ALGORITHM)


def _delete_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    statement = delete(SessionRow).where(condition).returning(SessionRow.id)
    for session_id in session.scalars(statement).all():
        publish_event(session, Channel.SESSIONS, str(session_id))
