"""Probe uploads."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from clearway.routers.authorization import SessionIdDep
from clearway.runtime import Runtime
from clearway.schemas.community.traffic import ProbeBatch
from clearway.services.auth.user_loader import UserLoader
from clearway.services.traffic.monitor import TrafficMonitor
from clearway.services.traffic.probes.ingestion import ingest_uploads
from clearway.services.traffic.probes.upload_queue import UploadQueue
from clearway.services.traffic.probes.uploads import UPLOAD_LIMIT, Upload, accept_fixes


@asynccontextmanager
async def run_upload_queue(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime

    def ingest_in_transaction(uploads: Sequence[Upload]) -> None:
        monitor: TrafficMonitor = app.state.traffic_monitor
        if region := runtime.regions.find_active():
            closures_by_edge = monitor.get_snapshot().closures_by_edge
            with runtime.session_factory.begin() as session:
                ingest_uploads(session, runtime.clock(), region, uploads, closures_by_edge)

    app.state.user_loader = UserLoader(runtime.session_factory, runtime.clock)
    app.state.upload_queue = UploadQueue(ingest_in_transaction)
    async with app.state.upload_queue.flush_periodically():
        yield


router = APIRouter(tags=["traffic"], lifespan=run_upload_queue)


# Unlike other endpoints, this takes no thread or transaction of its own: they would cost several
# times as much as matching the batch.
@router.post("/traffic/probes", status_code=202)
async def upload_probes(body: ProbeBatch, request: Request, session_id: SessionIdDep) -> None:
    state = request.app.state
    runtime: Runtime = state.runtime
    user_loader: UserLoader = state.user_loader
    upload_queue: UploadQueue = state.upload_queue

    user = await user_loader.get_user(session_id)
    runtime.rate_limiter.consume(UPLOAD_LIMIT, str(user.id))
    upload = accept_fixes(runtime.clock(), state.settings.jwt_secret, user, body.fixes)
    await upload_queue.add_upload(upload)
