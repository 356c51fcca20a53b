"""Revocable sessions: a signed token names a database row."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, UnauthorizedError
from clearway.events import Channel, publish_event
from clearway.models.accounts import SessionRow, UserRow

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SESSION_EXPIRED, "The token is invalid, expired or revoked.")


def issue_token(session: Session, now: datetime, secret: SecretStr, user: UserRow) -> str:
    session_row = SessionRow(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(session_row)
    session.flush()
    claims = {"jti": str(session_row.id), "exp": session_row.expires_at}
    return jwt.encode(claims, secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(secret: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [TOKEN_ALGORITHM], {"require": ["jti", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error
    return UUID(claims["jti"])


def get_session_user(session: Session, now: datetime, session_id: UUID) -> UserRow:
    user = session.scalar(
        select(UserRow)
        .join(SessionRow)
        .where(SessionRow.id == session_id, SessionRow.expires_at > now)
    )
    if user is None:
        raise SessionExpiredError
    return user


def revoke_session(session: Session, session_id: UUID) -> None:
    _delete_sessions(session, SessionRow.id == session_id)


def revoke_user_sessions(session: Session, user_id: UUID) -> None:
    _delete_sessions(session, SessionRow.user_id == user_id)


def delete_expired_sessions(session: Session, now: datetime) -> None:
    _delete_sessions(session, SessionRow.expires_at <= now)


def publish_account_change(session: Session, user_id: UUID) -> None:
    """Make every worker reload the sessions and the country behind the user's sockets."""
    publish_event(session, Channel.SESSIONS, str(user_id))


def _delete_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    user_ids = session.scalars(delete(SessionRow).where(condition).returning(SessionRow.user_id))
    for user_id in set(user_ids):
        publish_account_change(session, user_id)
