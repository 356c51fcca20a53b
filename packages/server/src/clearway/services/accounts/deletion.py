"""Account deletion: immediate anonymization, then a purge."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from clearway.models.accounts import DeletionRequestRow, UserRow
from clearway.services.accounts.users import lock_user
from clearway.services.auth.sessions import revoke_user_sessions
from clearway.services.reports.attribution import anonymize_reports

PURGE_DELAY = timedelta(hours=24)


def request_deletion(session: Session, now: datetime, user: UserRow) -> DeletionRequestRow:
    lock_user(session, user)
    # Releasing the address lets the next sign-in start an empty account.
    user.email = None
    revoke_user_sessions(session, user.id)
    anonymize_reports(session, user.id)
    deletion_request = DeletionRequestRow(user_id=user.id, requested_at=now)
    session.add(deletion_request)
    session.flush()
    return deletion_request


def purge_deleted_accounts(session: Session, now: datetime) -> None:
    due_requests = session.scalars(
        select(DeletionRequestRow).where(
            DeletionRequestRow.status == "pending",
            DeletionRequestRow.requested_at <= now - PURGE_DELAY,
        )
    ).all()
    for deletion_request in due_requests:
        # Every foreign key to `users` either cascades or sets null.
        session.execute(delete(UserRow).where(UserRow.id == deletion_request.user_id))
        deletion_request.status = "done"
