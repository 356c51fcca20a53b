"""Lets a browser test start without the reports and traffic of earlier tests."""

from collections.abc import Callable

from fastapi import APIRouter
from sqlalchemy import delete

from clearway.models.accounts import RateLimitRow
from clearway.models.reports import ReportRow
from clearway.runtime import Runtime
from dev.loopback import create_dev_router
from dev.reset_traffic import reset_traffic


def create_reset_router(runtime: Runtime, seed_samples: Callable[[], None]) -> APIRouter:
    router = create_dev_router()

    @router.post("/reset", status_code=204)
    def reset_shared_state() -> None:
        with runtime.session_factory.begin() as session:
            reset_traffic(session)
            session.execute(delete(ReportRow))
            session.execute(delete(RateLimitRow))
        seed_samples()

    return router
