"""The moderation queue."""

from uuid import UUID

from fastapi import APIRouter

from clearway.schemas.reports import ModerationDecision, ModerationQueue, Report

router = APIRouter(tags=["moderation"])


@router.get("/moderation/reports")
def list_flagged_reports() -> ModerationQueue:
    raise NotImplementedError


@router.post("/moderation/reports/{report_id}/decision")
def moderate_report(report_id: UUID, body: ModerationDecision) -> Report:
    raise NotImplementedError
