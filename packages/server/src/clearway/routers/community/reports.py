"""Reports, votes and flags."""

from uuid import UUID

from fastapi import APIRouter, Response

from clearway.routers.authorization import OptionalUserDep, UserDep
from clearway.routers.dependencies import BoundingBoxDep, NowDep, RuntimeDep, SessionDep
from clearway.schemas.community.reports import ReportCreate, ReportDetail, ReportList, VoteCreate
from clearway.services.reports import queries
from clearway.services.reports.feedback import add_flag, cast_vote
from clearway.services.reports.submission import submit_report

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
def create_report(
    body: ReportCreate, user: UserDep, session: SessionDep, now: NowDep, runtime: RuntimeDep
) -> ReportDetail:
    report = submit_report(session, now, runtime.regions.find_active(), user, body)
    return queries.build_report_detail(session, now, report, user)


@router.get("/reports", response_model=ReportList)
def list_reports(
    bbox: BoundingBoxDep, user: OptionalUserDep, session: SessionDep, now: NowDep
) -> Response:
    body = queries.list_reports_as_json(session, now, bbox, user.country if user else None)
    return Response(body, media_type="application/json")


@router.get("/reports/{report_id}")
def get_report(
    report_id: UUID, user: OptionalUserDep, session: SessionDep, now: NowDep
) -> ReportDetail:
    report = queries.get_report(session, report_id, user.country if user else None)
    return queries.build_report_detail(session, now, report, user)


@router.post("/reports/{report_id}/votes")
def create_vote(
    report_id: UUID, body: VoteCreate, user: UserDep, session: SessionDep, now: NowDep
) -> ReportDetail:
    report = cast_vote(session, now, user, report_id, body.value)
    return queries.build_report_detail(session, now, report, user)


@router.post("/reports/{report_id}/flags")
def flag_report(report_id: UUID, user: UserDep, session: SessionDep, now: NowDep) -> ReportDetail:
    report = add_flag(session, now, user, report_id)
    return queries.build_report_detail(session, now, report, user)
