"""Liveness and readiness checks."""

from fastapi import APIRouter
from sqlalchemy import select

from clearway.errors import ErrorCode, UnavailableError
from clearway.routers.dependencies import RuntimeDep, SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204)
def check_readiness(session: SessionDep, runtime: RuntimeDep) -> None:
    """Succeeds when the database, the event listener and a road region are available."""
    session.execute(select(1))
    if not runtime.events.is_connected:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The event listener is reconnecting.")
    runtime.regions.get_active()
