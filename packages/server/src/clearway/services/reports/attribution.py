"""The link between a report and the user who made it."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from clearway.models.accounts import UserRow
from clearway.models.reports import ObservationRow, ReportRow
from clearway.services.reports.changes import publish_report


def get_public_name(user: UserRow) -> str | None:
    return None if user.anonymous_reports else user.display_name


def set_reporter_name(session: Session, user_id: UUID, name: str | None) -> None:
    changed_reports = session.scalars(
        update(ReportRow)
        .where(ReportRow.user_id == user_id, ReportRow.reporter_name.is_distinct_from(name))
        .values(reporter_name=name)
        .returning(ReportRow)
    ).all()
    for report in changed_reports:
        if report.ended_at is None:
            publish_report(session, "report.updated", report)


def anonymize_reports(session: Session, user_id: UUID) -> None:
    set_reporter_name(session, user_id, None)
    session.execute(update(ReportRow).filter_by(user_id=user_id).values(user_id=None))
    session.execute(delete(ObservationRow).filter_by(user_id=user_id))
