"""Reports, votes and flags."""

from uuid import UUID

from fastapi import APIRouter

from clearway.routers.dependencies import BoundingBoxDep
from clearway.schemas.reports import ReportCreate, ReportDetail, ReportList, VoteCreate

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
def create_report(body: ReportCreate) -> ReportDetail:
    raise NotImplementedError


@router.get("/reports")
def list_reports(bbox: BoundingBoxDep) -> ReportList:
    raise NotImplementedError


@router.get("/reports/{report_id}")
def get_report(report_id: UUID) -> ReportDetail:
    raise NotImplementedError


@router.post("/reports/{report_id}/votes")
def create_vote(report_id: UUID, body: VoteCreate) -> ReportDetail:
    raise NotImplementedError


@router.post("/reports/{report_id}/flags")
def flag_report(report_id: UUID) -> ReportDetail:
    raise NotImplementedError
