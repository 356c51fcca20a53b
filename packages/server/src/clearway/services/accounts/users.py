"""Creates, finds and locks users."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, NotFoundError
from clearway.models.accounts import UserRow
from clearway.schemas.account.users import Role
from clearway.services.auth.sessions import SessionExpiredError

# Other drivers can see the display name, so it is never derived from the email address.
DEFAULT_DISPLAY_NAME = "Driver"


def normalize_email(email: str) -> str:
    return email.lower()


def get_or_create_user(session: Session, now: datetime, email: str) -> UserRow:
    email = normalize_email(email)
    return session.scalars(
        insert(UserRow)
        .values(email=email, display_name=DEFAULT_DISPLAY_NAME, created_at=now)
        # DO NOTHING would neither return nor lock an existing row.
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow)
    ).one()


def lock_user(session: Session, user: UserRow) -> None:
    """Serialize the user's requests until the transaction ends, and reload `user`.

    Take this lock before any lock on a report, so that transactions cannot deadlock.
    """
    session.refresh(user, with_for_update={"key_share": True})
    if user.email is None:
        raise SessionExpiredError


def set_role(session: Session, email: str, role: Role) -> None:
    user_id = session.scalar(
        update(UserRow)
        .where(UserRow.email == normalize_email(email))
        .values(role=role)
        .returning(UserRow.id)
    )
    if user_id is None:
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"No account has the email {email!r}. The user must sign in first."
        )
