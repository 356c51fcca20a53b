"""The moderation queue."""

from uuid import UUID

from fastapi import APIRouter, Depends

from clearway.routers.authorization import require_moderator
from clearway.routers.dependencies import NowDep, SessionDep
from clearway.schemas.community.reports import ModerationDecision, ModerationQueue, Report
from clearway.services.reports.moderation import apply_decision, list_queue

router = APIRouter(tags=["moderation"], dependencies=[Depends(require_moderator)])


@router.get("/moderation/reports")
def list_flagged_reports(session: SessionDep, now: NowDep) -> ModerationQueue:
    return ModerationQueue(reports=list_queue(session, now))


@router.post("/moderation/reports/{report_id}/decision")
def moderate_report(
    report_id: UUID, body: ModerationDecision, session: SessionDep, now: NowDep
) -> Report:
    return Report.model_validate(apply_decision(session, now, report_id, body))
