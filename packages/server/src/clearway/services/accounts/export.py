"""Collects the data that the server stores about a user."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.accounts import UserRow
from clearway.models.reports import FlagRow, ReportRow, VoteRow
from clearway.schemas.account.users import DataExport
from clearway.services.passes.user_passes import list_passes
from clearway.services.places import list_places
from clearway.services.reports.filters import is_reported_by
from clearway.services.trips.history import list_trips


def build_export(session: Session, now: datetime, user: UserRow) -> DataExport:
    reports = select(ReportRow).where(is_reported_by(user.id)).order_by(ReportRow.created_at)
    votes = select(VoteRow).filter_by(user_id=user.id).order_by(VoteRow.created_at)
    flagged_report_ids = select(FlagRow.report_id).filter_by(user_id=user.id)
    return DataExport(
        user=user,
        places=list_places(session, user),
        passes=list_passes(session, now, user),
        trips=list_trips(session, user, limit=None),
        reports=session.scalars(reports).all(),
        votes=session.scalars(votes).all(),
        flagged_report_ids=session.scalars(flagged_report_ids).all(),
    )
